import {getFSInfo, mkdir, readDir, type ReadDirResItemT} from '@dr.pogodin/react-native-fs';
import * as archive from 'react-native-zip-archive';
import {stopIfCancelled, UnreadableZip, type ZipEntry, type ZipJob} from '../../shared/device';
import {failureOf, fireAndForget} from '../../shared/lib';

const SIZE_CHECK_MS = 1000;
const FULL_DISK_BYTES = 1_000_000;

const REASONS: Record<string, UnreadableZip['reason']> = {
  [archive.ErrorCodes.WRONG_PASSWORD]: 'wrongPassword',
  [archive.ErrorCodes.CORRUPT_ARCHIVE]: 'damaged',
  [archive.ErrorCodes.UNZIP]: 'damaged',
  // What iOS says of a file that is no zip.
  [archive.ErrorCodes.FILE_NOT_FOUND]: 'damaged',
};

export const freeBytes = async () => (await getFSInfo()).freeSpace;

/** On iOS, the library's messages don't say that the disk is full. */
async function throwIfDiskIsFull(error: Error): Promise<void> {
  if (failureOf(error).storageFull || (await freeBytes()) < FULL_DISK_BYTES) {
    throw new Error('No space left on device');
  }
}

async function explainReadFailure(error: Error & {code: string}): Promise<never> {
  await throwIfDiskIsFull(error);
  const reason = REASONS[error.code];
  throw reason ? new UnreadableZip(reason) : error;
}

/** Given the signal, the library would reject while its native side is still writing. */
async function run(work: () => Promise<string>, {signal, onProgress}: ZipJob): Promise<void> {
  stopIfCancelled(signal);
  const cancel = () => fireAndForget(archive.cancel());
  const progress = archive.subscribe(event => onProgress?.(event.progress));
  signal.addEventListener('abort', cancel);
  await work().finally(() => {
    progress.remove();
    signal.removeEventListener('abort', cancel);
  });
}

/** Photos don't shrink, so nothing is compressed. A list of files would take quadratic time. */
export async function zipFolder(folder: string, zipPath: string, job: ZipJob): Promise<void> {
  const {EncryptionMethods, NO_COMPRESSION} = archive;
  const work = () =>
    job.password
      ? archive.zipWithPassword(folder, zipPath, job.password, {
          encryptionMethod: EncryptionMethods.AES_256,
          compressionLevel: NO_COMPRESSION,
        })
      : archive.zip(folder, zipPath, NO_COMPRESSION);
  await run(work, job).catch(async error => {
    await throwIfDiskIsFull(error);
    throw error;
  });
}

export async function listEntries(zipPath: string): Promise<ZipEntry[]> {
  const entries = await archive.listContents(zipPath).catch(explainReadFailure);
  return entries.map(({path, size, isEncrypted}) => ({path, bytes: size, encrypted: isEncrypted}));
}

async function filesUnder(folder: string): Promise<ReadDirResItemT[]> {
  const items = await readDir(folder);
  const nested = items.map(item => (item.isDirectory() ? filesUnder(item.path) : [item]));
  return (await Promise.all(nested)).flat();
}

/** Unpacks one file or folder of a zip, and resolves to each file's path by its name. */
export async function unzipPart(
  zipPath: string,
  part: {path: string; bytes: number},
  target: string,
  job: ZipJob,
): Promise<Map<string, string>> {
  // The library unpacks whatever an entry holds, and never looks at its stated size.
  async function checkedFiles() {
    const files = await filesUnder(target);
    if (files.reduce((sum, {size}) => sum + size, 0) <= part.bytes) return files;
    await archive.cancel();
    throw new UnreadableZip('oversized');
  }
  const work = () =>
    job.password
      ? archive.unzipWithPassword(zipPath, target, job.password, [part.path])
      : archive.unzip(zipPath, target, [part.path]);

  await mkdir(target);
  // A check that fails here stops the work, and then fails again below.
  const watch = setInterval(() => checkedFiles().catch(() => {}), SIZE_CHECK_MS);
  await run(work, job)
    .finally(() => clearInterval(watch))
    .catch(error => checkedFiles().then(() => explainReadFailure(error)));
  // iOS keeps a path that Windows wrote with backslashes as one name.
  return new Map((await checkedFiles()).map(({name, path}) => [name.replace(/.*\\/, ''), path]));
}
