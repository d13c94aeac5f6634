import {
  selectLibraryAccess,
  selectListedSearch,
  useLibrarySearch,
} from '../../features/register-voucher';
import {useDevice} from '../../shared/device';
import {useStrings} from '../../shared/i18n';
import {fireAndForget} from '../../shared/lib';
import {useAppSelector} from '../../shared/store';
import type {Action} from '../../shared/ui';

interface Obstacle {
  /** For one that ended the search. */
  title?: string;
  text: string;
  action?: Action;
}

/** Why a search that is over has not seen every photo. */
export function useSearchObstacles(): Obstacle[] {
  const {common, library} = useStrings();
  const {system} = useDevice();
  const searchAgain = useLibrarySearch();
  const access = useAppSelector(selectLibraryAccess);
  const search = useAppSelector(selectListedSearch, (last, next) => last?.status === next?.status);
  if (!search || search.status === 'looking') return [];

  const settings = {
    label: common.openSettings,
    onPress: () => fireAndForget(system.openSettings()),
  };
  if (search.status === 'denied') {
    return [{title: library.denied, text: library.why, action: settings}];
  }
  if (search.failure) {
    const retry = {label: common.retry, onPress: () => searchAgain(search.scope)};
    return [{title: library.failed, text: common.cause(search.failure), action: retry}];
  }
  return [
    ...(access === 'partial' ? [{text: library.partial, action: settings}] : []),
    ...(search.unopened > 0 ? [{text: library.unopened(search.unopened)}] : []),
  ];
}
