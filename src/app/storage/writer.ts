import {DEFAULT_DATA, encodePart, STORED_PARTS, type StoredData} from '../../entities/stored-data';
import {secretCodesOf} from '../../entities/voucher';
import type {KeyValueStorage} from '../../shared/device';
import type {LoadedData} from './load';
import {redactRejected, setAside} from './rejected';

function deletedBetween({vouchers: before}: StoredData, {vouchers: after}: StoredData) {
  if (before === after) return [];
  const kept = new Set(after.items.map(({id}) => id));
  return before.items.filter(({id}) => !kept.has(id));
}

/** Commits the parts that differ from what storage holds. Its calls must not overlap. */
export function createWriter(storage: KeyValueStorage, loaded: LoadedData) {
  const {slots} = loaded;
  let {data: stored, repairedParts, unreadable} = loaded;

  return {
    stored: () => stored,

    async write(data: StoredData) {
      // Before its slot is written over.
      for (const text of unreadable) {
        await setAside(storage, text);
        unreadable = unreadable.slice(1);
      }
      const deleted = deletedBetween(stored, data);
      if (deleted.length > 0) await redactRejected(storage, secretCodesOf(deleted));

      const changed = STORED_PARTS.filter(
        part => data[part] !== stored[part] || repairedParts.includes(part),
      );
      if (changed.length > 0) {
        await slots.commit(
          changed.map(part => [part, JSON.stringify(encodePart(data[part]))]),
          {deletes: deleted.length > 0},
        );
      }
      stored = data;
      repairedParts = [];
      // The commit stands whatever happens here, and the next write or start tries again.
      await slots.refreshSpares().catch(console.warn);
    },

    async erase() {
      await slots.erase();
      stored = DEFAULT_DATA;
      repairedParts = [];
      unreadable = [];
    },
  };
}

export type Writer = ReturnType<typeof createWriter>;
