import {useState} from 'react';
import {handOffEnded, isOwnWords, messageSent, type HandOff} from '../../../entities/gift';
import {saveVouchers, selectVoucher, type Voucher} from '../../../entities/voucher';
import {useStrings} from '../../../shared/i18n';
import {failureOf, fireAndForget} from '../../../shared/lib';
import {useAppDispatch, useAppSelector} from '../../../shared/store';
import {Dialog, Notice, useAsyncPress} from '../../../shared/ui';
import {clearOldSharedCopies} from '../model/handOff';
import {questionAnswered, questionHeld, selectUnansweredHandOff} from '../model/sentQuestion';

interface Props {
  /** Called once the voucher is stored as gifted, with what changed in it. */
  onSent(voucher: Voucher, changes: Partial<Voucher>): void;
}

function Question({handOff, voucher, onSent}: Props & {handOff: HandOff; voucher: Voucher}) {
  const {common, gift} = useStrings();
  const dispatch = useAppDispatch();
  const [failure, setFailure] = useState<string>();

  function decline() {
    dispatch(handOffEnded());
    dispatch(questionAnswered());
    fireAndForget(dispatch(clearOldSharedCopies()));
  }

  const [confirm, saving] = useAsyncPress(async () => {
    const {startedAt, message} = handOff;
    const changes = {usedAt: startedAt, usedReason: 'gifted', giftMessage: message} as const;
    const remembered = isOwnWords(message) ? [messageSent(message)] : [];
    try {
      dispatch(questionHeld(handOff));
      await dispatch(
        saveVouchers({
          change: [{id: voucher.id, ...changes}],
          alongWith: [handOffEnded(), ...remembered],
        }),
      );
    } catch (error) {
      return setFailure(common.notSaved(common.cause(failureOf(error))));
    }
    dispatch(questionAnswered());
    onSent(voucher, changes);
  });

  return (
    <Dialog
      closesOnBackdrop={false}
      title={gift.question}
      lines={[gift.questionHint(voucher.name)]}
      onDismiss={decline}
      actions={[
        {label: gift.no, busy: saving, onPress: decline},
        {label: gift.yes, kind: 'primary', busy: saving, onPress: confirm},
      ]}>
      {failure !== undefined && <Notice problem text={failure} />}
    </Dialog>
  );
}

/** Only the user knows whether a gift went out, so every hand-off ends in this question. */
export function SentQuestion({onSent}: Props) {
  const handOff = useAppSelector(selectUnansweredHandOff);
  const voucher = useAppSelector(state => handOff && selectVoucher(state, handOff.voucherId));
  return handOff && voucher && <Question handOff={handOff} voucher={voucher} onSent={onSent} />;
}
