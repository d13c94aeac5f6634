import type {Reducer, Store} from '@reduxjs/toolkit';
import {persistReducer, persistStore, type Persistor} from 'redux-persist';
import {STORED_PARTS, type StoredData} from '../../entities/stored-data';
import type {RootState, Services} from '../../shared/store';
import {loadData} from './load';
import {rolledBack} from './status';
import {createWriteQueue, type WriteQueue} from './writeQueue';
import {createWriter} from './writer';

/** redux-persist over the two slots. Every change to a stored part reaches storage this way. */
export function createPersistence(
  {device, yieldToScreen}: Pick<Services, 'device' | 'yieldToScreen'>,
  rootReducer: Reducer<RootState>,
) {
  // Set by a load that succeeds. Until then nothing can be written.
  let queue: WriteQueue | undefined;
  let persistor: Persistor | undefined;

  const config = {
    key: 'root',
    whitelist: STORED_PARTS,
    // With a timeout, it takes a slow read for no data.
    timeout: 0,
    serialize: false,
    deserialize: false,
    storage: {
      getItem: async () => queue?.read(),
      setItem: async (_key: string, data: StoredData) => queue?.write(data),
      removeItem: async () => queue?.erase(),
    },
  };
  const reducer = persistReducer<RootState>(config, (state, action) =>
    rootReducer(state && rolledBack.match(action) ? {...state, ...action.payload} : state, action),
  );

  // redux-persist's own flush resolves even when the write fails.
  async function flush({hurry = false} = {}) {
    if (!queue) throw new Error('The stored data is not open');
    void persistor?.flush();
    if (hurry) queue.hurry();
    return queue.written();
  }

  return {
    reducer: reducer as unknown as Reducer<RootState>,
    flush,
    purge() {
      void persistor?.purge();
      return flush();
    },

    /** redux-persist waits on a timer before it hands a change over. */
    skipTimer: () => void persistor?.flush(),

    /** Fills the store from storage, or rejects having changed neither. */
    async load(store: Store<RootState>, abandonDamaged: boolean) {
      const loaded = await loadData(device, abandonDamaged);
      queue = createWriteQueue(createWriter(device.storage, loaded), {
        delay: yieldToScreen,
        rollBack(stored) {
          store.dispatch(rolledBack(stored));
          return store.getState();
        },
      });
      await new Promise<void>(resolve => (persistor = persistStore(store, null, resolve)));
      return loaded;
    },
  };
}
