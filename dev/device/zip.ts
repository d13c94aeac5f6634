import * as zip from '@zip.js/zip.js';
import {UnreadableZip, type ZipContents, type ZipFile, type ZipJob} from '../../src/shared/device';
import type {BrowserPhotos} from './photos';

const AES_256 = 3;

// Handing a small photo to a worker takes longer than packing it.
zip.configure({useWebWorkers: false});

const REASONS: Record<string, UnreadableZip['reason']> = {
  [zip.ERR_INVALID_PASSWORD]: 'wrongPassword',
  [zip.ERR_INVALID_UNCOMPRESSED_SIZE]: 'oversized',
};

function explain(error: Error): never {
  throw new UnreadableZip(REASONS[error.message] ?? 'damaged');
}

export async function writeZip(
  {text, photos: {folder, names}}: ZipContents,
  {blobs}: BrowserPhotos,
  {password, signal, onProgress}: ZipJob,
): Promise<Blob> {
  const writer = new zip.ZipWriter(new zip.BlobWriter('application/zip'), {
    level: 0,
    password,
    encryptionStrength: AES_256,
    signal,
  });
  await writer.add(text.path, new zip.TextReader(text.content));
  for (const [index, name] of names.entries()) {
    await writer.add(`${folder}/${name}`, new zip.BlobReader(blobs.get(name)!));
    onProgress?.((index + 1) / names.length);
  }
  return writer.close();
}

export function openZip(file: File, photos: BrowserPhotos): ZipFile {
  // The app judges the names, as it must on a phone.
  const options = {filenameValidation: 'tolerant', checkCrc32: true} as const;
  const reader = new zip.ZipReader(new zip.BlobReader(file), options);
  const files = new Map<string, zip.FileEntry>();
  const withSlashes = (path: string) => path.replaceAll('\\', '/');
  const unpack = (path: string, {password, signal}: ZipJob, type?: string): Promise<Blob> =>
    files
      .get(withSlashes(path))!
      .getData(new zip.BlobWriter(type), {password, signal})
      .catch(explain);

  return {
    firstBytes: count => file.slice(0, count).text(),
    async entries() {
      const entries = await reader.getEntries().catch(explain);
      return entries.map(entry => {
        if (!entry.directory) files.set(withSlashes(entry.filename), entry);
        return {path: entry.filename, bytes: entry.uncompressedSize, encrypted: entry.encrypted};
      });
    },
    readText: async ({path}, job) => (await unpack(path, job)).text(),
    async unpackPhotos(folder, names, job) {
      const staged: [string, Blob][] = [];
      for (const [name, storedName] of names) {
        staged.push([storedName, await unpack(`${folder.path}/${name}`, job, 'image/jpeg')]);
        job.onProgress?.(staged.length / names.size);
      }
      await photos.add(staged);
    },
  };
}
