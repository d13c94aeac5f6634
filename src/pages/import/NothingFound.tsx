import {
  selectImportList,
  selectLibraryAccess,
  selectListedSearch,
} from '../../features/register-voucher';
import {canReadLibrary} from '../../shared/device';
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
  const canRead = canReadLibrary(useAppSelector(selectLibraryAccess));
  const obstacles = useSearchObstacles();
  if (useAppSelector(selectIsSaving) || !status) return null;
  if (status === 'looking' || status === 'stopped') {
    // Without access, this lies behind the system's prompt.
    const [title, hint] = canRead
      ? [library.noneYet, library.noneYetHint]
      : [library.find, library.why];
    return <EmptyState icon="findPhotos" title={title} hint={hint} />;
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
