import {useState} from 'react';
import {selectVouchers} from '../../../entities/voucher';
import {useStrings} from '../../../shared/i18n';
import {useAppDispatch, useAppSelector} from '../../../shared/store';
import {Dialog, Notice, useAsyncPress, useToast} from '../../../shared/ui';
import {exportBackup} from '../model/exportBackup';
import {causeOf} from '../model/problem';
import {PasswordField} from './PasswordField';
import {inWholePercent, Progress} from './Progress';

export function ExportDialog({onClose}: {onClose(): void}) {
  const strings = useStrings();
  const {backup, common} = strings;
  const dispatch = useAppDispatch();
  const toast = useToast();
  const count = useAppSelector(state => selectVouchers(state).length);
  const [controller] = useState(() => new AbortController());
  const [password, setPassword] = useState('');
  const [fraction, setFraction] = useState(0);
  const [cause, setCause] = useState<string>();

  const [start, running] = useAsyncPress(async () => {
    const {signal} = controller;
    const onProgress = (done: number) => setFraction(inWholePercent(done));
    onProgress(0);
    setCause(undefined);
    try {
      if ((await dispatch(exportBackup({password, signal, onProgress}))) === 'cancelled') return;
      toast(backup.exported);
      if (!signal.aborted) onClose();
    } catch (error) {
      setCause(causeOf(error, strings));
    }
  });

  function close() {
    controller.abort();
    onClose();
  }

  const cancel = {label: common.cancel, onPress: close};
  return (
    <Dialog
      avoidsKeyboard
      title={backup.exportTitle}
      lines={running || cause ? [] : [backup.exportHint(count)]}
      closesOnBackdrop={!running && password === ''}
      onDismiss={close}
      actions={
        running ? [cancel] : [cancel, {label: backup.export, kind: 'primary', onPress: start}]
      }>
      {running ? (
        <Progress label={backup.exporting} fraction={fraction} />
      ) : (
        <>
          {cause !== undefined && <Notice problem text={backup.notExported(cause)} />}
          <Notice text={backup.exportWarning} />
          {/* Shown, because a slip that nobody saw would lock the backup for good. */}
          <PasswordField
            shownAtFirst
            note={{text: backup.passwordHint}}
            value={password}
            onChangeText={setPassword}
          />
        </>
      )}
    </Dialog>
  );
}
