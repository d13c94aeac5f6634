import {encode} from '../src/app/storage/format';
import {openSlots} from '../src/app/storage/slots';
import {fakeDevice} from './fakes/device';
import {picture} from './records';

export * from './records';

export async function deviceWith(vouchers, options) {
  const device = fakeDevice(options);
  await (await openSlots(device.storage, 'vouchers')).write(encode({items: vouchers}));
  for (const {photo} of vouchers) if (photo) device.phone.disk.photos.set(photo.name, picture());
  device.storage.set.mockClear();
  return device;
}

export async function storedVouchers(device) {
  const text = await (await openSlots(device.storage, 'vouchers')).readCurrent();
  return text ? JSON.parse(text).data.items : [];
}
