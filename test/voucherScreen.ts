import {launchWith, tap} from './app';
import {storedVouchers, voucher} from './vouchers';

/** Starts the app and opens a voucher with these fields, from the list's `tab`. */
export async function openVoucher(fields, {tab = 'Unused', others = []} = {}) {
  const device = await launchWith([voucher(fields), ...others]);
  await tap('Vouchers', 'tab');
  await tap(new RegExp(`^${tab} `), 'tab');
  await tap(/^Americano/);
  return {...device, stored: async () => (await storedVouchers(device))[0]};
}
