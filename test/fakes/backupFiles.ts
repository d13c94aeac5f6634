import {stopIfCancelled, UnreadableZip} from '../../src/shared/device';
import {bytesOf, firstBytesOf, zipOf} from '../zips';

export function fakeBackupFiles(disk) {
  const documents = {
    /** What the user has saved, by file name. */
    saved: new Map(),
    /** What the user picks next. Null cancels the picker. */
    toPick: null,
    cancelsSaving: false,
    hasStagedCopy: false,
  };

  async function write(job?) {
    await disk.alive();
    if (job) stopIfCancelled(job.signal);
    disk.needRoom();
    documents.hasStagedCopy = true;
  }

  function opened(zip) {
    async function unpack(path, job) {
      await write(job);
      if (job.password !== zip.password) throw new UnreadableZip('wrongPassword');
      const stated = zip.entries.find(entry => entry.path === path).bytes;
      if (bytesOf(zip.files[path]) > stated) throw new UnreadableZip('oversized');
      return zip.files[path];
    }
    return {
      firstBytes: async count => firstBytesOf(zip, count),
      async entries() {
        if (!zip.entries) throw new UnreadableZip('damaged');
        return zip.entries;
      },
      readText: ({path}, job) => unpack(path, job),
      async unpackPhotos(folder, names, job) {
        for (const [index, [name, storedName]] of [...names].entries()) {
          disk.photos.set(storedName, await unpack(`${folder.path}/${name}`, job));
          job.onProgress((index + 1) / names.size);
        }
      },
    };
  }

  const backupFiles = {
    freeBytes: jest.fn(async () => (disk.full ? 0 : 8e9)),
    photoSizes: async () => new Map([...disk.photos].map(([name, file]) => [name, bytesOf(file)])),
    async save(fileName, {text, photos}, job) {
      const files = {[text.path]: text.content};
      await write(job);
      for (const [index, name] of photos.names.entries()) {
        await write(job);
        files[`${photos.folder}/${name}`] = disk.photos.get(name);
        job.onProgress((index + 1) / photos.names.length);
      }
      if (documents.cancelsSaving) return 'cancelled';
      documents.saved.set(fileName, zipOf(files, job));
      return 'saved';
    },
    async pick() {
      const file = documents.toPick;
      if (file === null) return null;
      return {bytes: bytesOf(file), open: () => write().then(() => opened(file))};
    },
    clearStaging: async () => void (documents.hasStagedCopy = false),
  };
  return {documents, backupFiles};
}
