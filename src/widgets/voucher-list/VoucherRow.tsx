import {memo} from 'react';
import {Thumbnail, useSummary, type Voucher} from '../../entities/voucher';
import {useStatusActions} from '../../features/change-status';
import {useStrings} from '../../shared/i18n';
import {useAppNavigation} from '../../shared/routes';
import {CORNER_RADIUS} from '../../shared/theme';
import {Checkbox, SwipeRow} from '../../shared/ui';
import {RowText} from './RowText';

interface Props {
  voucher: Voucher;
  /** Undefined while the user is not selecting. */
  selected?: boolean;
  onToggle?(id: string): void;
}

export const VoucherRow = memo(function VoucherRow({voucher, selected, onToggle}: Props) {
  const {common, list, usage} = useStrings();
  const navigation = useAppNavigation();
  const statusActions = useStatusActions();
  const summary = useSummary(voucher);
  const {status, label} = summary;

  const toggle = () => onToggle?.(voucher.id);
  const asCheckbox = {role: 'checkbox', 'aria-checked': selected, onPress: toggle} as const;
  const asButton = {
    onPress: () => navigation.navigate('Voucher', {id: voucher.id}),
    action:
      status === 'used'
        ? {label: common.undo, onPress: () => statusActions.undoUsed(voucher)}
        : {label: usage.markUsed, onPress: () => statusActions.markUsed(voucher)},
  };

  return (
    <SwipeRow
      identity={`${voucher.id} ${status}`}
      label={label}
      // It stays while selecting: without it, lifting the finger would count as a tap.
      longPress={onToggle && {label: list.select, onPress: toggle}}
      {...(selected === undefined ? asButton : asCheckbox)}>
      {selected !== undefined && <Checkbox checked={selected} />}
      <Thumbnail photo={voucher.photo} width={48} height={48} corner={CORNER_RADIUS} />
      <RowText voucher={voucher} summary={summary} />
    </SwipeRow>
  );
});
