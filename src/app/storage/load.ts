import type {KeyValueStorage} from '../../shared/device';
import {decode, STORED_PARTS, Unreadable, type StoredPart} from './format';
import {keysUnder, openSlots, writeChunks, type Slots} from './slots';

const REJECTED = 'rejected';

export interface LoadedPart {
  name: StoredPart;
  slots: Slots;
  data: object;
  /** Whether storage already holds exactly `data`. */
  intact: boolean;
  restored?: boolean;
  rejected: number;
  /** Text that held something unreadable. */
  doubtful: (string | null)[];
}

interface LoadOptions {
  now: number;
  defaults: Record<StoredPart, object>;
  /** The user agreed to go on without data that has no good copy. */
  abandonDamaged: boolean;
}

async function readPart(
  storage: KeyValueStorage,
  name: StoredPart,
  {defaults, abandonDamaged}: LoadOptions,
): Promise<LoadedPart> {
  const slots = await openSlots(storage, name);
  const empty = {name, slots, data: defaults[name], intact: false, rejected: 0, doubtful: []};

  const currentText = await slots.readCurrent();
  const current = decode(name, currentText, defaults[name]);
  if (current && slots.pointed) {
    const intact = current.rejected === 0;
    return {...empty, ...current, intact, doubtful: intact ? [] : [currentText]};
  }

  const previousText = await slots.readPrevious();
  const neverCompleted = !slots.pointed && previousText === null;
  if (neverCompleted && (currentText === null || current?.rejected === 0)) {
    return {...empty, ...current};
  }

  const doubtful = [currentText, previousText];
  if (current) return {...empty, ...current, restored: true, doubtful};
  const previous = decode(name, previousText, defaults[name]);
  if (!previous && !abandonDamaged) throw new Unreadable('damaged');
  slots.fallBack();
  return {...empty, ...previous, restored: previous !== null, doubtful};
}

/** Reads every part, or rejects having written nothing. */
export async function loadParts(storage: KeyValueStorage, options: LoadOptions) {
  const parts = await Promise.all(STORED_PARTS.map(name => readPart(storage, name, options)));
  for (const {name, doubtful} of parts) {
    for (const [index, text] of doubtful.entries()) {
      if (text) await writeChunks(storage, `${REJECTED}/${name}/${options.now}-${index}`, text);
    }
  }
  return parts;
}

export const hasRejectedData = async (storage: KeyValueStorage): Promise<boolean> =>
  (await keysUnder(storage, REJECTED)).length > 0;
