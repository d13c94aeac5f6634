import type {KeyValueStorage} from '../../shared/device';
import {createTaskQueue} from '../../shared/lib';
import {encode, type StoredPart} from './format';
import type {LoadedPart} from './load';

/** Writes parts one at a time, and only those that differ from what storage holds. */
export function createWriter(
  storage: KeyValueStorage,
  parts: LoadedPart[],
  latest: (name: StoredPart) => object,
) {
  const inTurn = createTaskQueue();
  const slots = new Map(parts.map(part => [part.name, part.slots]));
  const stored = new Map(parts.filter(part => part.intact).map(part => [part.name, part.data]));

  return {
    write: (name: StoredPart) =>
      inTurn(async () => {
        const data = latest(name);
        if (data === stored.get(name)) return;
        await slots.get(name)?.write(encode(data));
        stored.set(name, data);
      }),
    erase: () =>
      inTurn(async () => {
        await storage.remove(await storage.keys());
        stored.clear();
      }),
  };
}
