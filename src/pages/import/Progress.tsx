import {StyleSheet, View} from 'react-native';
import {
  isUnread,
  searchStopped,
  selectImportList,
  selectListedSearch,
  useLibrarySearch,
} from '../../features/register-voucher';
import {useStrings} from '../../shared/i18n';
import {useAppDispatch, useAppSelector} from '../../shared/store';
import {AppText, Chip, layout, ProgressBar, type Action} from '../../shared/ui';

interface Props {
  label: string;
  done: number;
  total: number;
  action?: Action;
}

function Progress({label, done, total, action}: Props) {
  const {importList} = useStrings();
  return (
    <View style={[layout.gutters, styles.progress]}>
      <View style={layout.row}>
        <View style={layout.fill}>
          <AppText kind="smallStrong">{label}</AppText>
          {total > 0 && (
            <AppText kind="small" tone="secondary">
              {importList.position(done, total)}
            </AppText>
          )}
        </View>
        {action && <Chip key={action.label} {...action} />}
      </View>
      <ProgressBar label={label} fraction={total > 0 ? done / total : 0} />
    </View>
  );
}

export function ReadingProgress() {
  const {importList} = useStrings();
  const {items, queued} = useAppSelector(selectImportList);
  const unread = items.filter(isUnread).length;
  return (
    unread > 0 && <Progress label={importList.reading} done={queued - unread} total={queued} />
  );
}

export function SearchProgress() {
  const {library} = useStrings();
  const dispatch = useAppDispatch();
  const searchAgain = useLibrarySearch();
  const search = useAppSelector(selectListedSearch);
  if (search?.status !== 'looking' && search?.status !== 'stopped') return null;

  const {status, looked, total} = search;
  const actions = {
    looking: {label: library.stop, onPress: () => dispatch(searchStopped())},
    stopped: {label: library.resume, onPress: () => searchAgain('all')},
  };
  return <Progress label={library[status]} done={looked} total={total} action={actions[status]} />;
}

const styles = StyleSheet.create({progress: {gap: 8, paddingBottom: 8}});
