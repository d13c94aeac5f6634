import type {KeyValueStorage} from '../../shared/device';

// Android can't read back a row of about 2 MB. This many UTF-16 units are at most 900 kB.
const CHUNK_LENGTH = 300_000;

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

export const keysUnder = async (storage: KeyValueStorage, ...prefixes: string[]) =>
  (await storage.keys()).filter(key => prefixes.some(prefix => key.startsWith(`${prefix}/`)));

const removeWhere =
  (goes: (key: string) => boolean) =>
  async (storage: KeyValueStorage, ...prefixes: string[]) => {
    const keys = (await keysUnder(storage, ...prefixes)).filter(goes);
    if (keys.length > 0) await storage.remove(keys);
  };

export const removeChunks = removeWhere(() => true);

/** Leaves the first chunk for `writeChunks` to replace, which spares most commits a trip to storage. */
export const removeLaterChunks = removeWhere(key => !key.endsWith('/0'));

/** `removeLaterChunks` goes first, or a write cut short could pass for whole by ending in them. */
export async function writeChunks(storage: KeyValueStorage, prefix: string, text: string) {
  for (const [index, chunk] of chunksOf(text).entries()) {
    await storage.set(`${prefix}/${index}`, chunk);
  }
}

export async function readChunks(storage: KeyValueStorage, prefix: string) {
  const keys = await keysUnder(storage, prefix);
  const chunks = await Promise.all(keys.map((_, index) => storage.get(`${prefix}/${index}`)));
  return keys.length === 0 ? null : chunks.join('');
}
