import {
  decodePart,
  UnreadableData,
  type StoredData,
  type StoredPart,
} from '../../entities/stored-data';
import type {KeyValueStorage, PhotoFiles} from '../../shared/device';
import {parseJson} from '../../shared/lib';
import {
  DISK_PARTS,
  EMPTY_DISK,
  fromDisk,
  storedPartOf,
  type DiskData,
  type DiskPart,
} from './diskParts';
import {readRejectedVouchers, type RejectedText} from './rejected';
import {openSlots, type Slots} from './slots';

interface LoadedPart {
  part: DiskPart;
  data: StoredData[StoredPart];
  /** The spare copy had to stand in for the current one. */
  restored?: boolean;
  /** Single records or settings that could not be read. */
  rejected: unknown[];
  /** Whole copies that could not be read. Null for one that is missing. */
  damaged: (string | null)[];
}

const holdsVouchers = (part: DiskPart) => storedPartOf(part) === 'vouchers';

async function loadPart(slots: Slots, part: DiskPart, mayAbandon: boolean): Promise<LoadedPart> {
  const empty = {part, data: EMPTY_DISK[part], rejected: [], damaged: []};
  if (!slots.isCommitted(part)) return empty;

  const decode = (text: string | null) => decodePart(storedPartOf(part), parseJson(text));
  const currentText = await slots.readCurrent(part);
  const current = decode(currentText);
  if (current) return {...empty, ...current};

  const spareText = await slots.readSpare(part);
  const spare = decode(spareText);
  if (spare) {
    slots.fallBack(part);
    return {part, ...spare, restored: true, damaged: [currentText]};
  }

  // No other part is worth keeping the user from their vouchers for.
  if (part === 'vouchers' && !mayAbandon) throw new UnreadableData('damaged');
  slots.abandon(part);
  // Without its recent changes, the list itself is the last good copy.
  return {...empty, restored: part === 'recentVouchers', damaged: [currentText, spareText]};
}

/** Reads and migrates every part. It writes nothing, so it works on a full disk. */
export async function loadData(
  {storage, photos}: {storage: KeyValueStorage; photos: Pick<PhotoFiles, 'list'>},
  abandonDamaged: boolean,
) {
  const slots = await openSlots(storage);
  const parts = await Promise.all(DISK_PARTS.map(part => loadPart(slots, part, abandonDamaged)));
  const disk = Object.fromEntries(parts.map(loaded => [loaded.part, loaded.data])) as DiskData;
  const data = fromDisk(disk);
  const repaired = parts.filter(({rejected, damaged}) => rejected.length + damaged.length > 0);

  const unreadable: RejectedText[] = repaired.flatMap(({part, rejected, damaged}) =>
    [...damaged, rejected.length > 0 && JSON.stringify(rejected)].flatMap(text =>
      text ? {part: storedPartOf(part), text} : [],
    ),
  );
  const setAsideBefore = await readRejectedVouchers(storage);
  const mayHaveLostVouchers =
    repaired.some(({part, damaged}) => holdsVouchers(part) && damaged.length > 0) ||
    // Version 1 named no photos when it set vouchers aside. It stopped sweeping instead.
    (slots.rebuilt && setAsideBefore !== '');
  if (mayHaveLostVouchers) {
    // A photo may be all that is left of a lost voucher. Naming it here keeps it from the sweep.
    const inUse = new Set(data.vouchers.items.map(({photo}) => photo?.name));
    const orphans = (await photos.list()).filter(name => !inUse.has(name));
    unreadable.push({part: 'vouchers', text: JSON.stringify({photos: orphans})});
  }

  return {
    slots,
    data,
    disk,
    unreadable,
    repairedParts: repaired.map(({part}) => part),
    repairs: {
      restored: slots.guessed || parts.some(({restored}) => restored),
      reset: repaired.some(({part}) => !holdsVouchers(part) && !slots.isCommitted(part)),
      rejected: parts.flatMap(({rejected}) => rejected).length,
    },
    /** All that is set aside and may name a photo. */
    rejectedText: [setAsideBefore, ...unreadable.map(({text}) => text)].join(),
  };
}

export type LoadedData = Awaited<ReturnType<typeof loadData>>;
