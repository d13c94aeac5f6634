import {loadData} from '../src/app/storage/load';
import {createWriter} from '../src/app/storage/writer';
import {fakeDevice} from './fakes/device';
import {picture} from './records';

export * from './records';

export async function deviceWith(vouchers, options) {
  const device = fakeDevice(options);
  const loaded = await loadData(device, false);
  await createWriter(device.storage, loaded).write({...loaded.data, vouchers: {items: vouchers}});
  for (const {photo} of vouchers) if (photo) device.phone.disk.photos.set(photo.name, picture());
  device.storage.set.mockClear();
  return device;
}

/** What the next start would find. */
export const storedData = async device => (await loadData(device, false)).data;

export const storedVouchers = async device => (await storedData(device)).vouchers.items;
