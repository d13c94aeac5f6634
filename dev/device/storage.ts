import {createStore, delMany, get, keys, set} from 'idb-keyval';
import type {KeyValueStorage} from '../../src/shared/device';
import {phone} from './phone';

const rows = createStore('dasseo-storage', 'rows');

export const storage: KeyValueStorage = {
  get: async key => (await get<string>(key, rows)) ?? null,
  async set(key, value) {
    if (phone.get().storageFull) throw new DOMException('No space left', 'QuotaExceededError');
    await set(key, value, rows);
  },
  remove: names => delMany(names, rows),
  keys: () => keys<string>(rows),
};
