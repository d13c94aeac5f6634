import {NOT_USED, type Voucher} from './voucher';

/** Korea's standard terms refund the rest once this much is spent, and ask more of small vouchers. */
const REFUND_PERCENT = {usual: 60, small: 80};
const SMALL_AMOUNT = 10_000;

export const spentOf = ({spends}: Pick<Voucher, 'spends'>): number =>
  spends.reduce((sum, spend) => sum + spend.amount, 0);

/** The won left on a money voucher. Null for any other. */
export const balanceOf = (voucher: Pick<Voucher, 'amount' | 'spends'>): number | null =>
  voucher.amount === null ? null : Math.max(0, voucher.amount - spentOf(voucher));

export function mayRefundRest(voucher: Voucher): boolean {
  const {amount, usedAt, noExtension} = voucher;
  if (amount === null || usedAt || noExtension) return false;
  const percent = amount > SMALL_AMOUNT ? REFUND_PERCENT.usual : REFUND_PERCENT.small;
  return 100 * spentOf(voucher) >= percent * amount;
}

function withoutLastSpends(voucher: Voucher): Voucher {
  const spends = [...voucher.spends];
  while (spends.length > 0 && balanceOf({...voucher, spends}) === 0) spends.pop();
  return {...voucher, spends};
}

/** A voucher with nothing left is Used, and comes back with its money. Every save passes here. */
export function sortedByBalance(voucher: Voucher, before?: Voucher): Voucher {
  const balance = balanceOf(voucher);
  const wasSpent = before !== undefined && before.usedAt !== null && balanceOf(before) === 0;
  if (balance === 0 && !voucher.usedAt) {
    // "Undo used" on an empty voucher can only mean the spend that emptied it.
    if (wasSpent) return withoutLastSpends(voucher);
    return {...voucher, usedAt: voucher.updatedAt, usedReason: 'used'};
  }
  const comesBack = wasSpent && Boolean(balance) && voucher.usedReason === 'used';
  return comesBack ? {...voucher, ...NOT_USED} : voucher;
}
