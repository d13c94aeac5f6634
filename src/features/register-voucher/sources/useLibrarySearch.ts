import {useStrings} from '../../../shared/i18n';
import {fireAndForget} from '../../../shared/lib';
import {useAppNavigation} from '../../../shared/routes';
import {useAppDispatch, useAppSelector} from '../../../shared/store';
import type {Action} from '../../../shared/ui';
import {searchLibrary} from '../library/search';
import {selectLibraryAccess, type SearchOptions} from '../library/slice';
import {listOpened} from '../list/slice';

/** Gives a function that opens the import list and fills it from the photo library. */
export function useLibrarySearch() {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  return (scope: SearchOptions['scope']) => {
    dispatch(listOpened());
    fireAndForget(dispatch(searchLibrary({scope, fillsList: true})));
    navigation.navigate('Import');
  };
}

/** Undefined in a build that can't ask for the library. */
export function useFindInPhotos(): Action | undefined {
  const {library} = useStrings();
  const search = useLibrarySearch();
  const available = useAppSelector(state => selectLibraryAccess(state) !== 'unavailable');
  return available ? {label: library.find, onPress: () => search('all')} : undefined;
}
