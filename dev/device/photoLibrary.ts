import {createStore, delMany, get, set, setMany} from 'idb-keyval';
import type {LibraryAccess, PhotoLibrary} from '../../src/shared/device';
import {imageWorker, pickedImageOf} from './images';
import {needRoom, phone} from './phone';

/** With partial access, the app sees this many of the newest photos. */
export const PARTIAL_COUNT = 10;
const VISIBLE_COUNTS = {full: Infinity, partial: PARTIAL_COUNT, denied: 0, unavailable: 0};
/** The row with every id, newest first. The other rows are the files, by id. */
const INDEX = 'index';

const database = createStore('dasseo-library', 'photos');

const storedIds = async () => (await get<string[]>(INDEX, database)) ?? [];

/** Makes these files the library. One that was there before keeps its id, so it isn't new. */
export async function fillLibrary(files: File[]): Promise<void> {
  const photos = new Map(
    files
      .filter(file => file.type.startsWith('image/'))
      .sort((a, b) => b.lastModified - a.lastModified)
      .map(file => [`${file.name}:${file.size}`, file]),
  );
  const before = new Set(await storedIds());
  const added = [...photos].filter(([id]) => !before.has(id));
  const removed = [...before].filter(id => !photos.has(id));
  await setMany(added, database);
  await set(INDEX, [...photos.keys()], database);
  await delMany(removed, database);
  phone.set({libraryCount: photos.size});
}

async function access(): Promise<LibraryAccess> {
  const {libraryAccess} = phone.get();
  return libraryAccess === 'undetermined' ? 'denied' : libraryAccess;
}

export const photoLibrary: PhotoLibrary = {
  access,
  requestAccess() {
    if (phone.get().libraryAccess === 'undetermined') phone.set({libraryAccess: 'full'});
    return access();
  },
  async page(offset, limit) {
    const end = Math.min(offset + limit, VISIBLE_COUNTS[await access()]);
    return (await storedIds()).slice(offset, end).map(id => ({id, handle: id}));
  },
  async copy({handle}, shortEdge) {
    needRoom();
    const file = await get<File>(handle, database);
    if (!file) return null;
    return imageWorker()
      .limitShortEdge(file, shortEdge)
      .then(pickedImageOf, () => null);
  },
};
