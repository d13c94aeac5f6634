import {useLayoutEffect, useRef, type ReactNode} from 'react';
import {Keyboard} from 'react-native';
import type {Voucher} from '../../entities/voucher';
import {CLEAR_OF_ADD_BUTTON} from '../../features/register-voucher';
import {RowList, type RowListControls} from '../../shared/ui';
import {VoucherRow} from '../../widgets/voucher-row';

const renderRow = ({item}: {item: Voucher}) => <VoucherRow voucher={item} />;

interface Props {
  vouchers: Voucher[];
  /** The list returns to its top when this changes. */
  view: string;
  empty: ReactNode;
}

export function VoucherList({vouchers, view, empty}: Props) {
  const list = useRef<RowListControls<Voucher>>(null);
  useLayoutEffect(() => {
    if (list.current?.getAbsoluteLastScrollOffset()) list.current.scrollToTop({animated: false});
  }, [view]);

  if (vouchers.length === 0) return empty;
  return (
    <RowList
      ref={list}
      view={view}
      data={vouchers}
      renderItem={renderRow}
      onScrollBeginDrag={Keyboard.dismiss}
      contentContainerStyle={CLEAR_OF_ADD_BUTTON}
    />
  );
}
