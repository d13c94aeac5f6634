import {nanoid} from 'nanoid/non-secure';
import {useState} from 'react';
import {changeVoucher, parseTypedAmount, type Voucher} from '../../entities/voucher';
import {timestampOf, useDevice} from '../../shared/device';
import {useStrings} from '../../shared/i18n';
import {failureOf} from '../../shared/lib';
import {useAppDispatch} from '../../shared/store';
import {Chip, Dialog, Freeze, Notice, TextField, useAsyncPress} from '../../shared/ui';

interface Props {
  voucher: Voucher;
  balance: number;
  onSpent(changes: Partial<Voucher>, won: number): void;
  onClose(): void;
}

export function SpendDialog({voucher, balance, onSpent, onClose}: Props) {
  const strings = useStrings();
  const {common, money} = strings;
  const dispatch = useAppDispatch();
  const {clock} = useDevice();
  const [typed, setTyped] = useState('');
  const [problem, setProblem] = useState<string>();
  const [failure, setFailure] = useState<string>();

  const [spend, storing] = useAsyncPress(async (amount: number) => {
    const spends = [...voucher.spends, {id: nanoid(), amount, spentAt: timestampOf(clock)}];
    try {
      await dispatch(changeVoucher(voucher.id, {spends}));
    } catch (error) {
      return setFailure(common.notSaved(common.cause(failureOf(error))));
    }
    onClose();
    onSpent({spends}, amount);
  });

  function save() {
    const amount = parseTypedAmount(typed);
    if ('problem' in amount) setProblem(strings.voucher.amountProblems[amount.problem]);
    else if (amount.won > balance) setProblem(money.overBalance(balance));
    else void spend(amount.won);
  }

  // Frozen, or it would flash the new balance as it closes.
  return (
    <Freeze frozen={storing}>
      <Dialog
        avoidsKeyboard
        title={money.usePart}
        lines={[strings.voucher.left(balance)]}
        closesOnBackdrop={typed === ''}
        onDismiss={onClose}
        actions={[
          {label: common.cancel, onPress: onClose},
          {label: common.save, kind: 'primary', onPress: save},
        ]}>
        <TextField
          autoFocus
          label={money.amountSpent}
          keyboardType="number-pad"
          value={typed}
          note={problem === undefined ? undefined : {text: problem, problem: true}}
          onChangeText={text => {
            setTyped(text);
            setProblem(undefined);
          }}
          onSubmitEditing={save}
        />
        <Chip label={money.allOfIt} onPress={() => spend(balance)} />
        {failure !== undefined && <Notice problem text={failure} />}
      </Dialog>
    </Freeze>
  );
}
