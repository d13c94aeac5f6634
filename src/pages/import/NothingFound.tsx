import {selectImportList, selectListedSearch} from '../../features/register-voucher';
import {useStrings} from '../../shared/i18n';
import {useAppSelector, type RootState} from '../../shared/store';
import {EmptyState} from '../../shared/ui';
import {useSearchObstacles} from './useSearchObstacles';

/** The list is also empty for a moment as its last rows are saved. */
function selectIsSaving(state: RootState) {
  const {items, isFinished} = selectImportList(state);
  return isFinished || items.some(({saving}) => saving);
}

/** Fills the list's place until a search of the photo library finds something. */
export function NothingFound({onAddMore}: {onAddMore(): void}) {
  const {library} = useStrings();
  const status = useAppSelector(state => selectListedSearch(state)?.status);
  const obstacles = useSearchObstacles();
  if (useAppSelector(selectIsSaving) || !status) return null;
  if (status === 'looking' || status === 'stopped') {
    return <EmptyState icon="findPhotos" title={library.find} hint={library.why} />;
  }
  return (
    <EmptyState
      icon="findPhotos"
      title={obstacles[0]?.title ?? library.noneFound}
      hint={obstacles.map(({text}) => text).join(' ') || library.noneFoundHint}
      actions={[
        ...obstacles.flatMap(({action}) => action ?? []),
        {label: library.otherWays, onPress: onAddMore},
      ]}
    />
  );
}
