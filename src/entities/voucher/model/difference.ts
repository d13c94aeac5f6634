import type {Voucher} from './voucher';

/** Most changes leave most vouchers as and where they were. These are the others, in order. */
export function differenceBetween(before: Voucher[], after: Voucher[]) {
  const was: Voucher[] = [];
  const now: Voucher[] = [];
  const places = before === after ? 0 : Math.max(before.length, after.length);
  for (let place = 0; place < places; place++) {
    const old = before[place];
    const fresh = after[place];
    if (old === fresh) continue;
    if (old) was.push(old);
    if (fresh) now.push(fresh);
  }
  return {was, now};
}
