import {useStrings} from '../../../shared/i18n';
import {AppText, LiveText, Notice} from '../../../shared/ui';
import type {Preview} from '../model/importBackup';
import {useBackupDate} from './useBackupDate';

export function ImportPreview({backup: file, counts, takesSettings}: Preview) {
  const {backup} = useStrings();
  const dateOf = useBackupDate();
  return (
    <>
      <AppText kind="small" tone="secondary" centered>
        {backup.holds(file.vouchers.length, dateOf(file.exportedAt))}
      </AppText>
      <LiveText kind="strong" centered>
        {backup.changes(counts.added, counts.updated, counts.unchanged)}
      </LiveText>
      <AppText kind="small" tone="secondary" centered>
        {takesSettings ? backup.settingsHint : backup.mergeHint}
      </AppText>
      {counts.missingPhotos > 0 && <Notice text={backup.missingPhotos(counts.missingPhotos)} />}
      {file.damagedVouchers > 0 && <Notice text={backup.unreadable(file.damagedVouchers)} />}
    </>
  );
}
