import {createStore, del, entries, setMany} from 'idb-keyval';
import type {PhotoFiles} from '../../src/shared/device';
import {fileOf, imageWorker} from './images';
import {needRoom} from './phone';

const MISSING_PHOTO = 'data:image/jpeg;base64,';

export const photoDatabase = createStore('dasseo-photos', 'photos');

/** With the files themselves, which backups read and write. */
export interface BrowserPhotos extends PhotoFiles {
  blobs: ReadonlyMap<string, Blob>;
  add(files: [name: string, Blob][]): Promise<void>;
}

export async function openBrowserPhotos(): Promise<BrowserPhotos> {
  // A stored Blob is only a handle, so this reads no pixels.
  const blobs = new Map(await entries<string, Blob>(photoDatabase));
  const urls = new Map<string, string>();

  async function add(files: [string, Blob][]) {
    needRoom();
    await setMany(files, photoDatabase);
    for (const [name, blob] of files) blobs.set(name, blob);
  }

  return {
    blobs,
    add,
    measure: async image => imageWorker().measure(await fileOf(image)),
    async store(image, size, id) {
      const name = `${id}.jpg`;
      await add([[name, await imageWorker().resize(await fileOf(image), size)]]);
      return name;
    },
    async fingerprint(name) {
      const hash = await crypto.subtle.digest('SHA-256', await blobs.get(name)!.arrayBuffer());
      return Array.from(new Uint8Array(hash), byte => byte.toString(16).padStart(2, '0')).join('');
    },
    release: async ({uri}) => URL.revokeObjectURL(uri),
    uriOf(name) {
      const blob = blobs.get(name);
      if (blob && !urls.has(name)) urls.set(name, URL.createObjectURL(blob));
      return urls.get(name) ?? MISSING_PHOTO;
    },
    list: async () => [...blobs.keys()],
    async remove(name) {
      await del(name, photoDatabase);
      URL.revokeObjectURL(urls.get(name) ?? '');
      urls.delete(name);
      blobs.delete(name);
    },
  };
}
