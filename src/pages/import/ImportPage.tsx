import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useEffect, useState} from 'react';
import {
  AddSheet,
  closeList,
  selectImportList,
  selectImportRows,
} from '../../features/register-voucher';
import {useStrings} from '../../shared/i18n';
import type {RouteProps} from '../../shared/routes';
import {useAppDispatch, useAppSelector} from '../../shared/store';
import {IconOnlyButton, Page} from '../../shared/ui';
import {ImportFooter} from './ImportFooter';
import {ImportList} from './ImportList';
import {LeaveGuard} from './LeaveGuard';
import {ReadingProgress, SearchProgress} from './Progress';

export function ImportPage({navigation}: RouteProps<'Import'>) {
  const {importList} = useStrings();
  const dispatch = useAppDispatch();
  const rows = useAppSelector(selectImportRows);
  const finished = useAppSelector(state => selectImportList(state).isFinished);
  const [adding, setAdding] = useState(false);

  useEffect(() => () => dispatch(closeList()), [dispatch]);
  useFocusEffect(
    useCallback(() => {
      if (finished) navigation.goBack();
    }, [finished, navigation]),
  );

  return (
    <Page
      title={importList.title}
      onBack={navigation.goBack}
      tools={
        <IconOnlyButton icon="plus" label={importList.addMore} onPress={() => setAdding(true)} />
      }
      footer={<ImportFooter rows={rows} />}>
      <SearchProgress />
      <ReadingProgress />
      <ImportList rows={rows} onAddMore={() => setAdding(true)} />
      <LeaveGuard rows={rows} />
      {adding && <AddSheet onClose={() => setAdding(false)} />}
    </Page>
  );
}
