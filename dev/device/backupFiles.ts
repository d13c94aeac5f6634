import type {BackupFiles} from '../../src/shared/device';
import {chooseFiles} from './chooseFiles';
import {needRoom, phone} from './phone';
import type {BrowserPhotos} from './photos';

function download(file: Blob, fileName: string) {
  const href = URL.createObjectURL(file);
  Object.assign(document.createElement('a'), {href, download: fileName}).click();
  URL.revokeObjectURL(href);
}

export const browserBackupFiles = (photos: BrowserPhotos): BackupFiles => ({
  async freeBytes() {
    const {quota = Infinity, usage = 0} = await navigator.storage.estimate();
    return phone.get().storageFull ? 0 : quota - usage;
  },
  photoSizes: async () => new Map([...photos.blobs].map(([name, {size}]) => [name, size])),
  async save(fileName, contents, job) {
    const {writeZip} = await import('./zip');
    const file = await writeZip(contents, photos, job);
    job.signal.throwIfAborted();
    needRoom();
    download(file, fileName);
    return 'saved';
  },
  async pick() {
    const [file] = await chooseFiles();
    if (!file) return null;
    return {bytes: file.size, open: async () => (await import('./zip')).openZip(file, photos)};
  },
  // Staged copies are blobs here, which go with their last reference.
  clearStaging: async () => {},
});
