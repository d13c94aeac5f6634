import {useState} from 'react';
import type {Voucher} from '../../entities/voucher';
import {useStatusActions} from '../../features/change-status';
import {useBrandSteps} from '../../features/step-through-brand';
import {useStrings} from '../../shared/i18n';
import {useAppNavigation} from '../../shared/routes';
import {ActionButton, ButtonRow} from '../../shared/ui';

/** The screen's two buttons. Once the voucher is used here, the main one offers its brand's next. */
export function MainActions({voucher}: {voucher: Voucher}) {
  const {gift, usage} = useStrings();
  const navigation = useAppNavigation();
  const {markUsed, undoUsed} = useStatusActions();
  const {count, step} = useBrandSteps(voucher);
  const [usedAtOnOpening] = useState(voucher.usedAt);
  const justUsed = voucher.usedReason === 'used' && voucher.usedAt !== usedAtOnOpening;

  const send = {label: gift.title, onPress: () => navigation.navigate('Gift', {id: voucher.id})};
  const next = {label: usage.showNext, onPress: () => step(1)};
  const toggle = voucher.usedAt
    ? {label: usage.undoUsed, onPress: () => undoUsed(voucher)}
    : {label: usage.markUsed, onPress: () => markUsed(voucher)};
  const [side, main] = justUsed && count > 1 ? [toggle, next] : [send, toggle];
  return (
    <ButtonRow>
      <ActionButton {...side} />
      <ActionButton {...main} kind="primary" />
    </ButtonRow>
  );
}
