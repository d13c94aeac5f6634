import {photosForgotten, selectLibraryMemory} from '../../../entities/library-memory';
import type {LibraryPhoto, PhotoLibrary} from '../../../shared/device';
import type {AppThunk} from '../../../shared/store';
import {selectImportItems} from '../list/slice';
import {selectLibraryAccess, type SearchOptions} from './slice';

const PAGE_SIZE = 500;

async function listAll(library: PhotoLibrary): Promise<Map<string, LibraryPhoto>> {
  const photos = new Map<string, LibraryPhoto>();
  for (let offset = 0; ; offset += PAGE_SIZE) {
    const page = await library.page(offset, PAGE_SIZE);
    for (const photo of page) photos.set(photo.id, photo);
    if (page.length < PAGE_SIZE) return photos;
  }
}

/** First the earlier finds that the list lacks, then what was never seen, newest first. */
export const photosToLookAt =
  ({scope, fillsList}: SearchOptions): AppThunk<Promise<{queue: LibraryPhoto[]; total: number}>> =>
  async (dispatch, getState, {device}) => {
    const listed = await listAll(device.photoLibrary);
    const {seen, putOff, finds} = selectLibraryMemory(getState());
    const passed = new Set(scope === 'all' ? seen : [...seen, ...putOff]);
    const unseen = [...listed.values()].filter(({id}) => !passed.has(id));
    const found = [...new Set(finds.map(({photoId}) => photoId))];

    // With partial access, a photo that is not listed may only be hidden.
    const known = selectLibraryAccess(getState()) === 'full' ? [...seen, ...putOff] : found;
    const gone = known.filter(id => !listed.has(id));
    const writesAnyway = unseen.length > 0 || found.some(id => !listed.has(id));
    if (gone.length > 0 && writesAnyway) dispatch(photosForgotten(gone));

    const inList = new Set(selectImportItems(getState()).map(({libraryId}) => libraryId));
    const missing = fillsList ? found.filter(id => !inList.has(id)) : [];
    const queue = [...missing.flatMap(id => listed.get(id) ?? []), ...unseen];
    return {queue, total: scope === 'all' ? listed.size : queue.length};
  };
