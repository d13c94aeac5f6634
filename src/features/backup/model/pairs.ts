import type {Voucher} from '../../../entities/voucher';

/** A backup's voucher, and the same voucher on this phone. */
interface Pair {
  incoming: Voucher;
  here: Voucher | undefined;
}

/** Pairs by id, and then by code. None is paired twice, so two that share a code both come back. */
export function pairVouchers(onPhone: Voucher[], inBackup: Voucher[]): Pair[] {
  const byId = new Map(onPhone.map(voucher => [voucher.id, voucher]));
  const backupIds = new Set(inBackup.map(({id}) => id));
  const unpairedByCode = new Map<string, Voucher[]>();
  for (const voucher of onPhone) {
    const code = voucher.barcodeValue;
    if (code === '' || backupIds.has(voucher.id)) continue;
    unpairedByCode.set(code, [...(unpairedByCode.get(code) ?? []), voucher]);
  }
  return inBackup.map(incoming => ({
    incoming,
    here: byId.get(incoming.id) ?? unpairedByCode.get(incoming.barcodeValue)?.shift(),
  }));
}
