import {nanoid} from 'nanoid/non-secure';
import type {StoredPart} from '../../entities/stored-data';
import type {KeyValueStorage} from '../../shared/device';
import {compareText} from '../../shared/lib';
import {keysUnder, writeChunks} from './chunks';

const REJECTED = 'rejected';

/** Text that could not be read. It is kept, in case someone can mend it. */
export interface RejectedText {
  part: StoredPart;
  text: string;
}

export const setAside = (storage: KeyValueStorage, {part, text}: RejectedText) =>
  writeChunks(storage, `${REJECTED}/${part}/${nanoid()}`, text);

export async function readRejectedVouchers(storage: KeyValueStorage): Promise<string> {
  const keys = await keysUnder(storage, `${REJECTED}/vouchers`);
  keys.sort((a, b) => a.length - b.length || compareText(a, b));
  return (await Promise.all(keys.map(key => storage.get(key)))).join('');
}

/** Damaged text can hold the code of a healthy voucher, which has to go when that is deleted. */
export async function redactRejected(storage: KeyValueStorage, codes: string[]) {
  for (const key of await keysUnder(storage, REJECTED)) {
    const row = (await storage.get(key)) ?? '';
    const redacted = codes.reduce(
      (text, code) => text.replaceAll(JSON.stringify(code).slice(1, -1), ''),
      row,
    );
    if (redacted !== row) await storage.set(key, redacted);
  }
}
