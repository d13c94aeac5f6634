import {createHash} from 'node:crypto';

/** Rows and photos on one disk, which can be slow, fill up, or stop dead as when the app is killed. */
export function fakeDisk() {
  const disk = {
    rows: new Map(),
    photos: new Map(),
    /** The photo library's temporary copies, by URI. */
    copies: new Map(),
    full: false,
    writesLeft: Infinity,
    delayMs: 0,
    needRoom() {
      if (disk.full) throw new Error('write failed: ENOSPC (No space left on device)');
    },
    async alive() {
      if (disk.delayMs) await new Promise(resolve => setTimeout(resolve, disk.delayMs));
      if (disk.writesLeft-- <= 0) await new Promise(() => {});
    },
  };
  const {alive} = disk;

  const storage = {
    get: jest.fn(async key => disk.rows.get(key) ?? null),
    keys: async () => [...disk.rows.keys()],
    set: jest.fn(async (key, value) => {
      await alive();
      if (disk.full) throw new Error('database or disk is full (code 13 SQLITE_FULL)');
      // A phone stores UTF-8, which turns half an emoji into U+FFFD.
      disk.rows.set(key, Buffer.from(value).toString());
    }),
    async remove(keys) {
      await alive();
      keys.forEach(key => disk.rows.delete(key));
    },
  };

  const photos = {
    async measure({uri, size = disk.photos.get(uri.split('/').pop())?.size}) {
      if (!size) throw new Error('Not decodable');
      return size;
    },
    async store(image, size, id) {
      await alive();
      disk.needRoom();
      disk.photos.set(`${id}.jpg`, {...image, size});
      return `${id}.jpg`;
    },
    async fingerprint(name) {
      const {size, content} = disk.photos.get(name);
      return createHash('sha256').update(JSON.stringify({size, content})).digest('hex');
    },
    release: jest.fn(async ({uri}) => void disk.copies.delete(uri)),
    uriOf: name => `file:///photos/${name}`,
    list: async () => [...disk.photos.keys()],
    async remove(name) {
      await alive();
      disk.photos.delete(name);
    },
  };
  return {disk, storage, photos};
}
