import {useState} from 'react';
import type {PickedFile} from '../../../shared/device';
import {useStrings} from '../../../shared/i18n';
import {Dialog, Notice, Spinner, useToast} from '../../../shared/ui';
import {causeOf} from '../model/problem';
import {ImportPreview} from './ImportPreview';
import {PasswordField} from './PasswordField';
import {Progress} from './Progress';
import {useImport} from './useImport';

export function ImportDialog({picked, onClose}: {picked: PickedFile; onClose(): void}) {
  const strings = useStrings();
  const {backup, common, storage} = strings;
  const toast = useToast();
  const [password, setPassword] = useState('');
  const {step, fraction} = useImport(picked, count => {
    toast(backup.imported(count));
    onClose();
  });

  const frame = {title: backup.importTitle, closesOnBackdrop: false, onDismiss: onClose};
  const cancel = {label: common.cancel, onPress: onClose};
  switch (step.name) {
    case 'opening':
      return (
        <Dialog {...frame} actions={[cancel]}>
          <Spinner label={backup.opening} />
        </Dialog>
      );
    case 'password': {
      const open = () => password !== '' && step.answer(password);
      const problem = {text: backup.problems.wrongPassword, problem: true};
      return (
        <Dialog
          {...frame}
          avoidsKeyboard
          lines={[backup.locked]}
          actions={[
            cancel,
            {label: backup.open, kind: 'primary', disabled: !password, onPress: open},
          ]}>
          <PasswordField
            note={password === step.wrong ? problem : undefined}
            value={password}
            onChangeText={setPassword}
            onSubmitEditing={open}
          />
        </Dialog>
      );
    }
    case 'preview':
      return (
        <Dialog
          {...frame}
          actions={[cancel, {label: backup.import, kind: 'primary', onPress: step.answer}]}>
          <ImportPreview {...step.preview} />
        </Dialog>
      );
    case 'importing':
      return (
        <Dialog {...frame} actions={[cancel]}>
          <Progress label={backup.importing} fraction={fraction} />
        </Dialog>
      );
    case 'failed':
      return (
        <Dialog
          title={backup.notImported}
          lines={[storage.untouched]}
          onDismiss={onClose}
          actions={[{label: common.ok, kind: 'primary', onPress: onClose}]}>
          <Notice problem text={causeOf(step.error, strings)} />
        </Dialog>
      );
  }
}
