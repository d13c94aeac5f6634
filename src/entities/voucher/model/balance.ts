import type {Voucher} from './voucher';

export const spentOf = ({spends}: Pick<Voucher, 'spends'>): number =>
  spends.reduce((sum, spend) => sum + spend.amount, 0);

/** The won left on a money voucher. Null for any other. */
export const balanceOf = (voucher: Pick<Voucher, 'amount' | 'spends'>): number | null =>
  voucher.amount === null ? null : Math.max(0, voucher.amount - spentOf(voucher));
