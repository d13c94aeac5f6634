import {memo} from 'react';
import {shallowEqual} from 'react-redux';
import {Thumbnail, useSummary, type Voucher} from '../../entities/voucher';
import type {useStatusActions} from '../../features/change-status';
import {useStrings} from '../../shared/i18n';
import {useAppNavigation} from '../../shared/routes';
import {CORNER_RADIUS} from '../../shared/theme';
import {Checkbox, SwipeRow, useNextFrame} from '../../shared/ui';
import {RowText} from './RowText';

interface Props {
  voucher: Voucher;
  statusActions: ReturnType<typeof useStatusActions>;
  /** Undefined while the user is not selecting. */
  selected?: boolean;
  onToggle?(id: string): void;
}

// An undo leaves each voucher as it was, but for the time of its last change.
const drawnFrom = ({voucher, ...rest}: Props) => ({...voucher, ...rest, updatedAt: null});
const looksSame = (last: Props, next: Props) => shallowEqual(drawnFrom(last), drawnFrom(next));

export const VoucherRow = memo(function VoucherRow(props: Props) {
  const {voucher, statusActions, selected, onToggle} = props;
  const {common, list, usage} = useStrings();
  const navigation = useAppNavigation();
  const summary = useSummary(voucher);
  const {status, label} = summary;

  const selecting = selected !== undefined;
  // Its role and its swipe are not seen, and are slow to switch for a screenful of rows.
  const isCheckbox = useNextFrame(selecting);

  const open = () => navigation.navigate('Voucher', {id: voucher.id});
  const toggle = () => onToggle?.(voucher.id);
  const action =
    status === 'used'
      ? {label: common.undo, onPress: () => statusActions.undoUsed(voucher)}
      : {label: usage.markUsed, onPress: () => statusActions.markUsed(voucher)};

  return (
    <SwipeRow
      identity={`${voucher.id} ${status}`}
      label={label}
      // It stays while selecting: without it, lifting the finger would count as a tap.
      longPress={onToggle && {label: list.select, onPress: toggle}}
      onPress={selecting ? toggle : open}
      {...(isCheckbox ? {role: 'checkbox', 'aria-checked': selected === true} : {action})}>
      {selecting && <Checkbox checked={selected} />}
      <Thumbnail photo={voucher.photo} width={48} height={48} corner={CORNER_RADIUS} />
      <RowText voucher={voucher} summary={summary} />
    </SwipeRow>
  );
}, looksSame);
