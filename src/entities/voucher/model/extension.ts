import {addMonths, daysBetween, type Day} from '../../../shared/lib';
import {mayRefundRest} from './balance';
import type {Voucher} from './voucher';

const LAST_DAYS = 30;
const USUAL_MONTHS = 3;

/**
 * Issuers extend or refund in a voucher's last 30 days and after, unless its small print rules that
 * out. Before then, only the rest of a money voucher may be refunded.
 */
export function issuerOptionsOf(voucher: Voucher, today: Day) {
  if (voucher.usedAt) return null;
  if (daysBetween(today, voucher.expiryDate) > LAST_DAYS) {
    return mayRefundRest(voucher) ? 'refundRest' : null;
  }
  return voucher.noExtension ? 'ruledOut' : 'extendOrRefund';
}

/** Three months on from the expiry date, or from today where that would still be past. */
export function usualExtensionOf({expiryDate}: Voucher, today: Day): Day {
  const extended = addMonths(expiryDate, USUAL_MONTHS);
  return extended < today ? addMonths(today, USUAL_MONTHS) : extended;
}
