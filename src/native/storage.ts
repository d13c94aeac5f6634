import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import type {KeyValueStorage} from '../shared/device';

const database = createAsyncStorage('dasseo');

export const storage: KeyValueStorage = {
  get: key => database.getItem(key),
  set: (key, value) => database.setItem(key, value),
  remove: keys => database.removeMany(keys),
  keys: () => database.getAllKeys(),
};
