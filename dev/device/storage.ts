import {createStore, delMany, get, keys, set} from 'idb-keyval';
import type {KeyValueStorage} from '../../src/shared/device';
import {needRoom} from './phone';

const rows = createStore('dasseo-storage', 'rows');

export const storage: KeyValueStorage = {
  get: async key => (await get<string>(key, rows)) ?? null,
  async set(key, value) {
    needRoom();
    await set(key, value, rows);
  },
  remove: names => delMany(names, rows),
  keys: () => keys<string>(rows),
};
