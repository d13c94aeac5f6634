import {memo} from 'react';
import {Thumbnail, useSummary, type Voucher} from '../../entities/voucher';
import {useStatusActions} from '../../features/change-status';
import {useStrings} from '../../shared/i18n';
import {useAppNavigation} from '../../shared/routes';
import {CORNER_RADIUS} from '../../shared/theme';
import {SwipeRow} from '../../shared/ui';
import {RowText} from './RowText';

export const VoucherRow = memo(function VoucherRow({voucher}: {voucher: Voucher}) {
  const {common, usage} = useStrings();
  const navigation = useAppNavigation();
  const statusActions = useStatusActions();
  const summary = useSummary(voucher);
  const {status, label} = summary;
  const action =
    status === 'used'
      ? {label: common.undo, onPress: () => statusActions.undoUsed(voucher)}
      : {label: usage.markUsed, onPress: () => statusActions.markUsed(voucher)};

  return (
    <SwipeRow
      identity={`${voucher.id} ${status}`}
      label={label}
      action={action}
      onPress={() => navigation.navigate('Voucher', {id: voucher.id})}>
      <Thumbnail photo={voucher.photo} width={48} height={48} corner={CORNER_RADIUS} />
      <RowText voucher={voucher} summary={summary} />
    </SwipeRow>
  );
});
