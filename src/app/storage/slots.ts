import type {KeyValueStorage} from '../../shared/device';

// Android can't read back a row of about 2 MB. This many UTF-16 units are at most 900 kB.
const CHUNK_LENGTH = 300_000;

type Slot = 'a' | 'b';

const otherThan = (slot: Slot): Slot => (slot === 'a' ? 'b' : 'a');

function chunksOf(text: string): string[] {
  const chunks: string[] = [];
  for (let start = 0; start < text.length;) {
    let end = start + CHUNK_LENGTH;
    // Half an emoji would not survive the trip through UTF-8.
    if ((text.codePointAt(end - 1) ?? 0) > 0xffff) end--;
    chunks.push(text.slice(start, end));
    start = end;
  }
  return chunks;
}

export const keysUnder = async (storage: KeyValueStorage, prefix: string): Promise<string[]> =>
  (await storage.keys()).filter(key => key.startsWith(`${prefix}/`));

export async function writeChunks(storage: KeyValueStorage, prefix: string, text: string) {
  // Cleared first, so that a write cut short can't pass for whole by ending in old chunks.
  await storage.remove(await keysUnder(storage, prefix));
  for (const [index, chunk] of chunksOf(text).entries())
    await storage.set(`${prefix}/${index}`, chunk);
}

async function readChunks(storage: KeyValueStorage, prefix: string): Promise<string | null> {
  const keys = await keysUnder(storage, prefix);
  const chunks = await Promise.all(keys.map((_, index) => storage.get(`${prefix}/${index}`)));
  return keys.length === 0 ? null : chunks.join('');
}

/** One value in two slots. A write fills the idle slot and then flips a pointer to it. */
export async function openSlots(storage: KeyValueStorage, name: string) {
  const pointerKey = `${name}/current`;
  const read = (slot: Slot) => readChunks(storage, `${name}/${slot}`);
  const lengthOf = async (slot: Slot) => (await read(slot))?.length ?? 0;

  const pointer = await storage.get(pointerKey);
  const pointed = pointer === 'a' || pointer === 'b';
  // Without a pointer, the fuller copy is the one that loses least.
  let current: Slot = pointed ? pointer : (await lengthOf('a')) > (await lengthOf('b')) ? 'a' : 'b';

  return {
    pointed,
    readCurrent: () => read(current),
    readPrevious: () => read(otherThan(current)),
    /** Has the next write replace the current copy, and spare the previous one. */
    fallBack() {
      current = otherThan(current);
    },
    async write(text: string) {
      const idle = otherThan(current);
      await writeChunks(storage, `${name}/${idle}`, text);
      await storage.set(pointerKey, idle);
      current = idle;
    },
  };
}

export type Slots = Awaited<ReturnType<typeof openSlots>>;
