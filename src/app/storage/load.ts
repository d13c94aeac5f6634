import {
  decodePart,
  DEFAULT_DATA,
  STORED_PARTS,
  UnreadableData,
  type StoredData,
  type StoredPart,
} from '../../entities/stored-data';
import type {KeyValueStorage, PhotoFiles} from '../../shared/device';
import {parseJson} from '../../shared/lib';
import {readRejectedVouchers, type RejectedText} from './rejected';
import {openSlots, type Slots} from './slots';

interface LoadedPart {
  part: StoredPart;
  data: StoredData[StoredPart];
  /** The spare copy had to stand in for the current one. */
  restored?: boolean;
  /** Single records or settings that could not be read. */
  rejected: unknown[];
  /** Whole copies that could not be read. Null for one that is missing. */
  damaged: (string | null)[];
}

async function loadPart(slots: Slots, part: StoredPart, mayAbandon: boolean): Promise<LoadedPart> {
  const empty = {part, data: DEFAULT_DATA[part], rejected: [], damaged: []};
  if (!slots.isCommitted(part)) return empty;

  const currentText = await slots.readCurrent(part);
  const current = decodePart(part, parseJson(currentText));
  if (current) return {...empty, ...current};

  const spareText = await slots.readSpare(part);
  const spare = decodePart(part, parseJson(spareText));
  if (spare) {
    slots.fallBack(part);
    return {part, ...spare, restored: true, damaged: [currentText]};
  }

  // No other part is worth keeping the user from their vouchers for.
  if (part === 'vouchers' && !mayAbandon) throw new UnreadableData('damaged');
  slots.abandon(part);
  return {...empty, damaged: [currentText, spareText]};
}

/** Reads and migrates every part. It writes nothing, so it works on a full disk. */
export async function loadData(
  {storage, photos}: {storage: KeyValueStorage; photos: Pick<PhotoFiles, 'list'>},
  abandonDamaged: boolean,
) {
  const slots = await openSlots(storage);
  const parts = await Promise.all(STORED_PARTS.map(part => loadPart(slots, part, abandonDamaged)));
  const data = Object.fromEntries(parts.map(loaded => [loaded.part, loaded.data])) as StoredData;
  const repaired = parts.filter(({rejected, damaged}) => rejected.length + damaged.length > 0);

  const unreadable: RejectedText[] = repaired.flatMap(({part, rejected, damaged}) =>
    [...damaged, rejected.length > 0 && JSON.stringify(rejected)].flatMap(text =>
      text ? {part, text} : [],
    ),
  );
  const setAsideBefore = await readRejectedVouchers(storage);
  const mayHaveLostVouchers =
    repaired.some(({part, damaged}) => part === 'vouchers' && damaged.length > 0) ||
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
    unreadable,
    repairedParts: repaired.map(({part}) => part),
    repairs: {
      restored: slots.guessed || parts.some(({restored}) => restored),
      reset: repaired.some(({part}) => part !== 'vouchers' && !slots.isCommitted(part)),
      rejected: parts.flatMap(({rejected}) => rejected).length,
    },
    /** All that is set aside and may name a photo. */
    rejectedText: [setAsideBefore, ...unreadable.map(({text}) => text)].join(),
  };
}

export type LoadedData = Awaited<ReturnType<typeof loadData>>;
