import {
  copyFile,
  DocumentDirectoryPath,
  mkdir,
  moveFile,
  read,
  readdir,
  readDir,
  readFile,
  stat,
  TemporaryDirectoryPath,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import {errorCodes, isErrorWithCode, pick, saveDocuments} from '@react-native-documents/picker';
import {Platform} from 'react-native';
import {
  stopIfCancelled,
  UnreadableZip,
  type BackupFiles,
  type ZipContents,
  type ZipFile,
  type ZipJob,
} from '../../shared/device';
import {
  fileUri,
  makePrivateFolder,
  PHOTO_FOLDER,
  photoPath,
  removeIfPresent,
  temporaryPath,
} from '../files';
import {freeBytes, listEntries, unzipPart, zipFolder} from './zip';

/** Not in the cache, which Android may empty halfway through a backup. */
const STAGING = `${DocumentDirectoryPath}/backup-staging`;
const TO_ZIP = `${STAGING}/contents`;
const PICKED_ZIP = `${STAGING}/picked.zip`;
/** The folder in which the iOS picker leaves its copy is named for the app. */
const PICKER_INBOX = /-Inbox$/;

/** The job, reporting its progress as the stretch from `start` to `end` of the whole. */
const stretchOf = (job: ZipJob, start: number, end: number): ZipJob => ({
  ...job,
  onProgress: fraction => job.onProgress?.(start + fraction * (end - start)),
});

async function oneByOne<Item>(items: Item[], job: ZipJob, work: (item: Item) => Promise<void>) {
  for (const [index, item] of items.entries()) {
    stopIfCancelled(job.signal);
    await work(item);
    job.onProgress?.((index + 1) / items.length);
  }
}

function noneIfCancelled(error: unknown): [] {
  if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return [];
  throw error;
}

async function stageZip(zipPath: string, {text, photos}: ZipContents, job: ZipJob) {
  const folder = `${TO_ZIP}/${photos.folder}`;
  // Android would add to a zip that is already there.
  await removeIfPresent(STAGING);
  await makePrivateFolder(STAGING);
  await mkdir(folder);
  await writeFile(`${TO_ZIP}/${text.path}`, text.content);
  await oneByOne(photos.names, stretchOf(job, 0, 0.5), name =>
    copyFile(photoPath(name), `${folder}/${name}`),
  );
  await zipFolder(TO_ZIP, zipPath, stretchOf(job, 0.5, 1));
  // Makes room for the copy that the user saves.
  await removeIfPresent(TO_ZIP);
}

const pickedZip: ZipFile = {
  // On Android, the library's `read` doesn't allow for an empty file.
  firstBytes: async count =>
    (await stat(PICKED_ZIP)).size > 0 ? read(PICKED_ZIP, count, 0, 'ascii') : '',
  entries: () => listEntries(PICKED_ZIP),
  async readText(entry, job) {
    const [path] = (await unzipPart(PICKED_ZIP, entry, `${STAGING}/text`, job)).values();
    // The library passes over an entry that is a link.
    if (!path) throw new UnreadableZip('damaged');
    return readFile(path);
  },
  async unpackPhotos(folder, names, job) {
    const paths = await unzipPart(PICKED_ZIP, folder, `${STAGING}/photos`, stretchOf(job, 0, 0.8));
    await makePrivateFolder(PHOTO_FOLDER);
    await oneByOne([...names], stretchOf(job, 0.8, 1), async ([name, storedName]) => {
      const path = paths.get(name);
      if (!path) throw new UnreadableZip('damaged');
      await moveFile(path, photoPath(storedName));
    });
  },
};

/** The picker's own `keepLocalCopy` makes a folder with a random name, which a kill would leave. */
async function stagePicked(uri: string): Promise<ZipFile> {
  await makePrivateFolder(STAGING);
  if (Platform.OS === 'ios') await moveFile(decodeURIComponent(uri), PICKED_ZIP);
  else await copyFile(uri, PICKED_ZIP);
  return pickedZip;
}

export const backupFiles: BackupFiles = {
  freeBytes,
  async photoSizes() {
    await makePrivateFolder(PHOTO_FOLDER);
    return new Map((await readDir(PHOTO_FOLDER)).map(({name, size}) => [name, size]));
  },
  async save(fileName, contents, job) {
    // iOS takes the name from the file.
    const zipPath = `${STAGING}/${fileName}`;
    await stageZip(zipPath, contents, job);
    stopIfCancelled(job.signal);
    const [saved] = await saveDocuments({
      sourceUris: [fileUri(zipPath)],
      fileName,
      mimeType: 'application/zip',
      copy: true,
    }).catch(noneIfCancelled);
    if (saved?.error) throw new Error(saved.error);
    return saved ? 'saved' : 'cancelled';
  },
  async pick() {
    // Any type, since messengers and drives don't agree on a zip's.
    const [picked] = await pick({mode: 'import'}).catch(noneIfCancelled);
    return picked ? {bytes: picked.size, open: () => stagePicked(picked.uri)} : null;
  },
  async clearStaging() {
    const inboxes = (await readdir(TemporaryDirectoryPath)).filter(name => PICKER_INBOX.test(name));
    await Promise.all([STAGING, ...inboxes.map(temporaryPath)].map(removeIfPresent));
  },
};
