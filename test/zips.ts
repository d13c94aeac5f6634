const PHOTO_BYTES = 482_113;

/** A test's file is text, or an object that stands for a photo or a zip. */
export const bytesOf = content =>
  typeof content === 'string' ? Buffer.byteLength(content) : (content?.bytes ?? PHOTO_BYTES);

/** A zip of `files`, by path. `stated` has the sizes that it lies about. */
export function zipOf(files, {password = '', stated = {}, cutShort = false} = {}) {
  const entries = Object.entries(files).map(([path, content]) => ({
    path,
    bytes: stated[path] ?? bytesOf(content),
    encrypted: password !== '',
  }));
  const bytes = entries.reduce((sum, entry) => sum + entry.bytes, 22);
  return {files, password, bytes, entries: cutShort ? undefined : entries};
}

export const firstBytesOf = (content, count) =>
  (content.files ? 'PK\x03\x04' : String(content)).slice(0, count);
