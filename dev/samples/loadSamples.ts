import {keys, setMany} from 'idb-keyval';
import {loadData} from '../../src/app/storage/load';
import {createWriter} from '../../src/app/storage/writer';
import {LIMITS} from '../../src/entities/voucher';
import {wallClock} from '../../src/shared/lib';
import {clock} from '../device/clock';
import {photoDatabase} from '../device/photos';
import {reminders} from '../device/reminders';
import {storage} from '../device/storage';
import {drawPhoto} from './drawPhoto';
import {PRODUCTS, sampleVouchers} from './vouchers';

const DEFAULT_COUNT = 14;
// Past this many, vouchers borrow an earlier one's picture, each as a file of its own.
const DRAWN = 2 * PRODUCTS.length;

/** Puts made-up vouchers into storage, in place of earlier samples and beside anything else. */
export async function loadSamples(count: number) {
  const loaded = await loadData({storage, photos: {list: () => keys(photoDatabase)}}, false);
  const own = loaded.data.vouchers.items.filter(({id}) => !id.startsWith('sample-'));

  const today = wallClock(clock.now(), clock.timeZone()).day;
  const samples = sampleVouchers(
    Math.min(count || DEFAULT_COUNT, LIMITS.vouchers - own.length),
    today,
    clock.now(),
  );
  const pictures = await Promise.all(
    samples
      .slice(0, DRAWN)
      .map((voucher, index) => drawPhoto(voucher, PRODUCTS[index % PRODUCTS.length]!)),
  );
  await setMany(
    samples.map(({photo}, index) => [photo!.name, pictures[index % DRAWN]]),
    photoDatabase,
  );
  await createWriter(storage, loaded).write({
    ...loaded.data,
    vouchers: {items: [...own, ...samples]},
  });
  await reminders.requestPermission();
}
