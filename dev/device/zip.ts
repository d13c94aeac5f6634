import * as zip from '@zip.js/zip.js';
import {UnreadableZip, type ZipContents, type ZipFile, type ZipJob} from '../../src/shared/device';
import type {BrowserPhotos} from './photos';

const AES_256 = 3;
const BATCH = 16;

// Handing a small photo to a worker takes longer than packing it.
zip.configure({useWebWorkers: false});

const REASONS: Record<string, UnreadableZip['reason']> = {
  [zip.ERR_INVALID_PASSWORD]: 'wrongPassword',
  [zip.ERR_INVALID_UNCOMPRESSED_SIZE]: 'oversized',
};

function explain(error: Error): never {
  throw new UnreadableZip(REASONS[error.message] ?? 'damaged');
}

/** Each read of a blob waits on the browser, so several wait together. */
async function inBatches<Item>(
  items: Item[],
  job: ZipJob,
  work: (batch: Item[]) => Promise<unknown>,
) {
  for (let done = 0; done < items.length; done += BATCH) {
    await work(items.slice(done, done + BATCH));
    job.onProgress?.(Math.min(1, (done + BATCH) / items.length));
  }
}

export async function writeZip(
  {text, photos: {folder, names}}: ZipContents,
  {blobs}: BrowserPhotos,
  job: ZipJob,
): Promise<Blob> {
  const writer = new zip.ZipWriter(new zip.BlobWriter('application/zip'), {
    level: 0,
    password: job.password,
    encryptionStrength: AES_256,
    signal: job.signal,
  });
  await writer.add(text.path, new zip.TextReader(text.content));
  await inBatches(names, job, async batch => {
    const buffers = await Promise.all(batch.map(name => blobs.get(name)!.arrayBuffer()));
    for (const [index, buffer] of buffers.entries()) {
      await writer.add(
        `${folder}/${batch[index]}`,
        new zip.Uint8ArrayReader(new Uint8Array(buffer)),
      );
    }
  });
  return writer.close();
}

export function openZip(file: File, photos: BrowserPhotos): ZipFile {
  // The app judges the names, as it must on a phone.
  const options = {filenameValidation: 'tolerant', checkCrc32: true} as const;
  const reader = new zip.ZipReader(new zip.BlobReader(file), options);
  const files = new Map<string, zip.FileEntry>();
  const withSlashes = (path: string) => path.replaceAll('\\', '/');
  const unpack = (path: string, {password, signal}: ZipJob) =>
    files.get(withSlashes(path))!.arrayBuffer({password, signal}).catch(explain);

  return {
    firstBytes: count => file.slice(0, count).text(),
    async entries() {
      const entries = await reader.getEntries().catch(explain);
      return entries.map(entry => {
        if (!entry.directory) files.set(withSlashes(entry.filename), entry);
        return {path: entry.filename, bytes: entry.uncompressedSize, encrypted: entry.encrypted};
      });
    },
    readText: async ({path}, job) => new TextDecoder().decode(await unpack(path, job)),
    async unpackPhotos(folder, names, job) {
      const staged: [string, Blob][] = [];
      async function stage([name, storedName]: [string, string]) {
        const bytes = await unpack(`${folder.path}/${name}`, job);
        staged.push([storedName, new Blob([bytes], {type: 'image/jpeg'})]);
      }
      await inBatches([...names], job, batch => Promise.all(batch.map(stage)));
      await photos.add(staged);
    },
  };
}
