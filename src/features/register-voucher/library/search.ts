import {nanoid} from 'nanoid/non-secure';
import {
  photosLookedAt,
  photosPutOff,
  selectLibraryMemory,
  type Find,
} from '../../../entities/library-memory';
import {selectSettings, settingsChanged} from '../../../entities/settings';
import {canReadLibrary, type LibraryAccess} from '../../../shared/device';
import {createTaskQueues, failureOf} from '../../../shared/lib';
import type {AppThunk} from '../../../shared/store';
import {lookAtPhoto} from './lookAtPhoto';
import {photosToLookAt} from './photosToLookAt';
import {
  accessObserved,
  searchChanged,
  searchStarted,
  selectListedSearch,
  selectSearch,
  type Search,
  type SearchOptions,
} from './slice';

/** How many photos a kill can make it look at twice. */
const PHOTOS_A_WRITE = 200;

const emptyBatch = () => ({opened: [] as string[], unopened: [] as string[], finds: [] as Find[]});

const lookThroughPhotos =
  (id: string, options: SearchOptions): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const report = (fields: Partial<Search>) => dispatch(searchChanged({...fields, id}));
    const latest = () => selectSearch(getState());
    const statusNow = () => (latest()?.id === id ? latest()?.status : 'replaced');

    let batch = emptyBatch();
    function storeBatch() {
      // There is no search after "Delete all data", which must stay deleted.
      const hasPhotos = batch.opened.length + batch.unopened.length > 0;
      if (hasPhotos && latest()) dispatch(photosLookedAt(batch));
      batch = emptyBatch();
    }

    const {queue, total} = await dispatch(photosToLookAt(options));
    let [done, unopened] = [0, 0];
    const reportProgress = () => report({total, looked: total - queue.length + done, unopened});
    reportProgress();
    try {
      for (const photo of queue) {
        if (statusNow() !== 'looking') break;
        const finds = await dispatch(lookAtPhoto(photo));
        batch[finds ? 'opened' : 'unopened'].push(photo.id);
        batch.finds = finds ?? [];
        if (!finds) unopened++;
        if (++done % PHOTOS_A_WRITE === 0 || batch.finds.length > 0) storeBatch();
        reportProgress();
      }
    } finally {
      storeBatch();
    }
    if (statusNow() === 'looking') report({status: 'done'});
    if (statusNow() === 'stopped') dispatch(photosPutOff(queue.slice(done).map(photo => photo.id)));
  };

/** Resolves to whether the library can be read. */
export const observeAccess =
  (answer: Promise<LibraryAccess>): AppThunk<Promise<boolean>> =>
  async dispatch =>
    canReadLibrary(dispatch(accessObserved(await answer)).payload);

const queueOf = createTaskQueues();

/** Takes over from any search that is running, once that has finished with its photo. */
export const searchLibrary =
  (options: SearchOptions): AppThunk<Promise<void>> =>
  async (dispatch, getState, services) => {
    const id = nanoid();
    dispatch(searchStarted({...options, id}));
    try {
      const {photoLibrary} = services.device;
      const canRead =
        (await dispatch(observeAccess(photoLibrary.access()))) ||
        (await dispatch(observeAccess(photoLibrary.requestAccess())));
      if (!canRead) return void dispatch(searchChanged({id, status: 'denied'}));

      // Only the first search turns this on, so that "off" in Settings lasts.
      const {seen, putOff} = selectLibraryMemory(getState());
      if (seen.length + putOff.length === 0) dispatch(settingsChanged({findNewPhotos: true}));
      await queueOf(services)(() => dispatch(lookThroughPhotos(id, options)));
    } catch (error) {
      dispatch(searchChanged({id, status: 'failed', failure: failureOf(error)}));
    }
  };

/** Never prompts, and leaves alone a search that is running or that the user has just stopped. */
export const lookOnOpening =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, {device: {photoLibrary}}) => {
    if (!(await dispatch(observeAccess(photoLibrary.access())))) return;
    const listed = selectListedSearch(getState());
    if (selectSearch(getState())?.status === 'looking' || listed?.status === 'stopped') return;
    // The list may have sent the user to the system's settings, for more access.
    if (listed || selectSettings(getState()).findNewPhotos) {
      await dispatch(searchLibrary({scope: listed?.scope ?? 'new', fillsList: listed !== null}));
    }
  };
