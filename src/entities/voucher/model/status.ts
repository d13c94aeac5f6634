import type {Day} from '../../../shared/lib';
import type {Voucher} from './voucher';

export const STATUSES = ['unused', 'used', 'expired'] as const;
export type Status = (typeof STATUSES)[number];

/** A voucher is good through the whole of its last day. */
export function statusOf(voucher: Pick<Voucher, 'usedAt' | 'expiryDate'>, today: Day): Status {
  if (voucher.usedAt) return 'used';
  return today > voucher.expiryDate ? 'expired' : 'unused';
}

/** The status, with gifts and refunds told apart from what the holder spent. */
export const detailedStatusOf = (
  voucher: Voucher,
  today: Day,
): Status | NonNullable<Voucher['usedReason']> => voucher.usedReason ?? statusOf(voucher, today);

export function groupByStatus(vouchers: Voucher[], today: Day): Record<Status, Voucher[]> {
  const groups: Record<Status, Voucher[]> = {unused: [], used: [], expired: []};
  for (const voucher of vouchers) groups[statusOf(voucher, today)].push(voucher);
  return groups;
}

export const dDayLabel = (daysLeft: number): string => (daysLeft === 0 ? 'D-Day' : `D-${daysLeft}`);
