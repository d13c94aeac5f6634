import {nanoid} from 'nanoid/non-secure';
import type {Voucher} from '../../../entities/voucher';
import {pairVouchers} from './pairs';

const PLAIN_NAME = /^[\w-]{1,64}\.jpg$/;

interface Side {
  vouchers: Voucher[];
  files: Set<string>;
}

/**
 * For each photo that a backup's vouchers can get, its name on this phone. A photo keeps its name
 * only if that is plain and free, so no file here is ever written over.
 */
export function namePhotos(phone: Side, backup: Side): Map<string, string> {
  const taken = new Set([...phone.files, ...phone.vouchers.map(({photo}) => photo?.name)]);
  const names = new Map<string, string>();
  for (const name of backup.files) {
    names.set(name, PLAIN_NAME.test(name) && !taken.has(name) ? name : `${nanoid()}.jpg`);
  }
  // A stored photo never changes, so one voucher's photo under one name is one picture.
  for (const {incoming, here} of pairVouchers(phone.vouchers, backup.vouchers)) {
    const name = incoming.photo?.name;
    if (name && name === here?.photo?.name && phone.files.has(name)) names.set(name, name);
  }
  return names;
}
