import {DEFAULT_DATA, encodePart, type StoredData} from '../../entities/stored-data';
import {differenceBetween, secretCodesOf} from '../../entities/voucher';
import type {KeyValueStorage} from '../../shared/device';
import {DISK_PARTS, EMPTY_DISK, hasLongList, toDisk} from './diskParts';
import type {LoadedData} from './load';
import {redactRejected, setAside} from './rejected';

function deletedBetween({vouchers: before}: StoredData, {vouchers: after}: StoredData) {
  const {was, now} = differenceBetween(before.items, after.items);
  const kept = new Set(now.map(({id}) => id));
  return was.filter(({id}) => !kept.has(id));
}

/** Commits the parts that differ from what storage holds. Its calls must not overlap. */
export function createWriter(storage: KeyValueStorage, loaded: LoadedData) {
  const {slots} = loaded;
  let {data: stored, disk, repairedParts, unreadable} = loaded;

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

      const next = toDisk(data, disk);
      const changed = DISK_PARTS.filter(
        part => next[part] !== disk[part] || repairedParts.includes(part),
      );
      if (changed.length > 0) {
        await slots.commit(
          changed.map(part => [part, JSON.stringify(encodePart(next[part]))]),
          {
            outdatesSpares:
              deleted.length > 0 || (changed.includes('vouchers') && hasLongList(next)),
          },
        );
      }
      stored = data;
      disk = next;
      repairedParts = [];
      // The commit stands whatever happens here, and the next write or start tries again.
      await slots.refreshSpares().catch(console.warn);
    },

    async erase() {
      await slots.erase();
      stored = DEFAULT_DATA;
      disk = EMPTY_DISK;
      repairedParts = [];
      unreadable = [];
    },
  };
}

export type Writer = ReturnType<typeof createWriter>;
