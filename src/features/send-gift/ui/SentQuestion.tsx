import {
  handOffEnded,
  isOwnWords,
  messageSent,
  selectHandOff,
  type HandOff,
} from '../../../entities/gift';
import {selectVoucher, type Voucher} from '../../../entities/voucher';
import {useStrings} from '../../../shared/i18n';
import {useAppDispatch, useAppSelector} from '../../../shared/store';
import {Dialog} from '../../../shared/ui';

/** Only the user knows whether a gift went out, so every hand-off ends in this question. */
export function SentQuestion({onSent}: {onSent(voucher: Voucher, handOff: HandOff): void}) {
  const strings = useStrings();
  const dispatch = useAppDispatch();
  const handOff = useAppSelector(state => (state.messengerOpen ? null : selectHandOff(state)));
  const voucher = useAppSelector(state => handOff && selectVoucher(state, handOff.voucherId));
  if (!handOff || !voucher) return null;

  const {gift} = strings;
  const close = () => dispatch(handOffEnded());
  const confirm = () => {
    onSent(voucher, handOff);
    if (isOwnWords(handOff.message, strings)) dispatch(messageSent(handOff.message));
    close();
  };
  return (
    <Dialog
      closesOnBackdrop={false}
      title={gift.question}
      lines={[gift.questionHint(voucher.name), ...(handOff.copied ? [gift.copied] : [])]}
      onDismiss={close}
      actions={[
        {label: gift.no, onPress: close},
        {label: gift.yes, kind: 'primary', onPress: confirm},
      ]}
    />
  );
}
