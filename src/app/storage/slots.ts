import {z} from 'zod';
import type {KeyValueStorage} from '../../shared/device';
import {parseJson} from '../../shared/lib';
import {readChunks, removeChunks, removeLaterChunks, writeChunks} from './chunks';
import {DISK_PARTS, type DiskPart} from './diskParts';

const POINTER_KEY = 'current';
const versionOnePointerKey = (part: DiskPart) => `${part}/current`;

const slotSchema = z.enum(['a', 'b']);
const pointerSchema = z.object({
  /** A part that is not named was never committed. */
  slots: z.record(z.string(), slotSchema.optional()),
  /** The spare slots may still hold a deleted voucher, or lie many changes behind. */
  staleSpares: z.boolean(),
});

type Slot = z.infer<typeof slotSchema>;
type Pointer = z.infer<typeof pointerSchema>;

const otherThan = (slot: Slot | undefined): Slot => (slot === 'a' ? 'b' : 'a');

/** For data from version 1, which has a pointer for each part, and for a damaged pointer. */
async function rebuildPointer(storage: KeyValueStorage) {
  const pointer: Pointer = {slots: {}, staleSpares: false};
  let guessed = false;
  const find = async (part: DiskPart) => {
    const named = slotSchema.safeParse(await storage.get(versionOnePointerKey(part))).data;
    if (named) return named;
    const a = await readChunks(storage, `${part}/a`);
    const b = await readChunks(storage, `${part}/b`);
    // A lone copy that is cut short is a first write that never finished.
    if (a === null || b === null) return parseJson(a ?? b) ? (a === null ? 'b' : 'a') : undefined;
    guessed = true;
    // The fuller copy is the one that loses least.
    return a.length > b.length ? 'a' : 'b';
  };
  await Promise.all(DISK_PARTS.map(async part => (pointer.slots[part] = await find(part))));
  // Version 1 left a deleted voucher in its spare slot.
  pointer.staleSpares = Object.values(pointer.slots).some(Boolean);
  return {pointer, guessed};
}

/** Each part has two slots. A commit fills the spare ones, and then flips one pointer to them all. */
export async function openSlots(storage: KeyValueStorage) {
  const stored = pointerSchema.safeParse(parseJson(await storage.get(POINTER_KEY))).data;
  const found = stored ? {pointer: stored, guessed: false} : await rebuildPointer(storage);
  let {pointer} = found;
  let pointerIsStored = stored !== undefined;

  const spareOf = (part: DiskPart) => `${part}/${otherThan(pointer.slots[part])}`;
  const isCommitted = (part: DiskPart) => pointer.slots[part] !== undefined;
  const readCurrent = (part: DiskPart) => readChunks(storage, `${part}/${pointer.slots[part]}`);

  async function storePointer(next: Pointer) {
    await storage.set(POINTER_KEY, JSON.stringify(next));
    pointer = next;
    pointerIsStored = true;
  }

  /** Goes before any write to a slot. Without a pointer, half a write could be taken for data. */
  async function storePointerIfNew() {
    if (pointerIsStored) return;
    await storePointer(pointer);
    await storage.remove(DISK_PARTS.map(versionOnePointerKey));
  }

  function pointAt(part: DiskPart, slot: Slot | undefined) {
    pointer.slots[part] = slot;
    pointerIsStored = false;
  }

  return {
    /** There was no pointer to read, as in data from version 1. */
    rebuilt: stored === undefined,
    /** The pointer was damaged, and which copy is the current one had to be guessed. */
    guessed: found.guessed,
    isCommitted,
    readCurrent,
    readSpare: (part: DiskPart) => readChunks(storage, spareOf(part)),
    /** Has the next commit replace the damaged copy, and keep the good one. */
    fallBack: (part: DiskPart) => pointAt(part, otherThan(pointer.slots[part])),
    abandon: (part: DiskPart) => pointAt(part, undefined),

    async commit(texts: [DiskPart, string][], {outdatesSpares}: {outdatesSpares: boolean}) {
      await storePointerIfNew();
      const flipped = texts.map(([part]) => [part, otherThan(pointer.slots[part])] as const);
      const spares = texts.map(([part]) => spareOf(part));
      try {
        await removeLaterChunks(storage, ...spares);
        for (const [part, text] of texts) await writeChunks(storage, spareOf(part), text);
        await storePointer({
          slots: {...pointer.slots, ...Object.fromEntries(flipped)},
          staleSpares: pointer.staleSpares || outdatesSpares,
        });
      } catch (error) {
        // A change that was refused must not come back as the last good copy.
        await removeChunks(storage, ...spares).catch(console.warn);
        throw error;
      }
    },

    /** After a commit that outdates them, makes each spare slot a copy of the current one. */
    async refreshSpares() {
      if (!pointer.staleSpares) return;
      await storePointerIfNew();
      const unused = DISK_PARTS.map(part => (isCommitted(part) ? spareOf(part) : part));
      await removeChunks(storage, ...unused);
      for (const part of DISK_PARTS.filter(isCommitted)) {
        await writeChunks(storage, spareOf(part), (await readCurrent(part)) ?? '');
      }
      await storePointer({...pointer, staleSpares: false});
    },

    async erase() {
      await storage.remove(await storage.keys());
      pointer = {slots: {}, staleSpares: false};
      pointerIsStored = false;
    },
  };
}

export type Slots = Awaited<ReturnType<typeof openSlots>>;
