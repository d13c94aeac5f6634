import {useState} from 'react';
import {useStrings} from '../../shared/i18n';
import {failureOf, withoutSeparators} from '../../shared/lib';
import {useAppDispatch} from '../../shared/store';
import {Dialog, TextField, useAsyncPress, useToast} from '../../shared/ui';
import {deleteAllData} from './deleteAllData';

export function DeleteAllDialog({onClose}: {onClose(): void}) {
  const {common, erase} = useStrings();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const [typed, setTyped] = useState('');
  const confirmed = withoutSeparators(typed).toUpperCase() === erase.word;

  const [confirm, busy] = useAsyncPress(async () => {
    await dispatch(deleteAllData()).then(
      () => toast(erase.done),
      error => toast(erase.failed(common.cause(failureOf(error)))),
    );
    onClose();
  });

  return (
    <Dialog
      avoidsKeyboard
      title={erase.title}
      lines={[erase.hint]}
      onDismiss={onClose}
      actions={[
        {label: common.cancel, onPress: onClose},
        {label: common.delete, kind: 'danger', disabled: !confirmed, busy, onPress: confirm},
      ]}>
      <TextField
        label={erase.typeWord(erase.word)}
        autoCapitalize="characters"
        autoCorrect={false}
        value={typed}
        onChangeText={setTyped}
      />
    </Dialog>
  );
}
