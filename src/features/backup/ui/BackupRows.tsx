import {useState} from 'react';
import {selectSettings} from '../../../entities/settings';
import type {PickedFile} from '../../../shared/device';
import {useStrings} from '../../../shared/i18n';
import {useAppDispatch, useAppSelector} from '../../../shared/store';
import {AppText, layout, MenuRow, useSinglePress, useToast} from '../../../shared/ui';
import {causeOf} from '../model/problem';
import {pickFile} from '../model/staging';
import {ExportDialog} from './ExportDialog';
import {ImportDialog} from './ImportDialog';
import {useBackupDate} from './useBackupDate';

export function BackupRows() {
  const strings = useStrings();
  const {backup} = strings;
  const dispatch = useAppDispatch();
  const toast = useToast();
  const dateOf = useBackupDate();
  const lastBackupAt = useAppSelector(state => selectSettings(state).lastBackupAt);
  const [exporting, setExporting] = useState(false);
  const [picked, setPicked] = useState<PickedFile | null>(null);
  const pick = useSinglePress(() =>
    dispatch(pickFile()).then(setPicked, error => toast(causeOf(error, strings))),
  );

  return (
    <>
      <AppText kind="small" tone="secondary" style={layout.gutters}>
        {backup.onlyHere}
      </AppText>
      <MenuRow
        icon="export"
        label={backup.exportTitle}
        hint={lastBackupAt ? backup.lastBackup(dateOf(lastBackupAt)) : backup.noBackup}
        onPress={() => setExporting(true)}
      />
      <MenuRow icon="import" label={backup.importTitle} hint={backup.importHint} onPress={pick} />
      {exporting && <ExportDialog onClose={() => setExporting(false)} />}
      {picked && <ImportDialog picked={picked} onClose={() => setPicked(null)} />}
    </>
  );
}
