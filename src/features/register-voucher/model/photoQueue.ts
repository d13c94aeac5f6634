import {readVouchers, type Reading} from '../../../entities/reading';
import {selectSavedBrands, type Photo} from '../../../entities/voucher';
import {recognizeInTime, type PickedImage, type ScannedBarcode} from '../../../shared/device';
import {createTaskQueue, fireAndForget} from '../../../shared/lib';
import {selectToday, type AppThunk} from '../../../shared/store';
import {importPhoto} from './importPhoto';

/** Fills in as work proceeds: first the photo, then its reading. Or the reason there is neither. */
export interface QueuedPhoto {
  photo?: Photo;
  reading?: Reading;
  failure?: {error: unknown};
}

export interface PhotoQueue {
  /** The photo now belongs to a voucher, for as long as `saving` doesn't fail. */
  keep<Result>(index: number, saving: Promise<Result>): Promise<Result>;
  skip(index: number): void;
  retry(index: number): void;
  /** Removes every photo that no voucher kept. */
  close(): void;
}

/** Imports and reads photos one after another, while the user reviews the earlier ones. */
export const openPhotoQueue =
  (
    images: PickedImage[],
    liveBarcodes: ScannedBarcode[],
    report: (index: number, progress: QueuedPhoto) => void,
  ): AppThunk<PhotoQueue> =>
  (_, getState, {device: {photos, recognizer}}) => {
    const unclaimed = new Map<number, Photo>();
    const skipped = new Set<number>();

    function skip(index: number) {
      const photo = unclaimed.get(index);
      skipped.add(index);
      unclaimed.delete(index);
      if (photo) fireAndForget(photos.remove(photo.name));
    }

    function hold(index: number, photo: Photo) {
      unclaimed.set(index, photo);
      if (skipped.has(index)) skip(index);
    }

    async function prepare(index: number) {
      const image = images[index];
      if (!image || skipped.has(index)) return;
      try {
        const {photo, size} = await importPhoto(photos, image);
        hold(index, photo);
        if (skipped.has(index)) return;
        report(index, {photo});

        const recognized = await recognizeInTime(recognizer, photos.uriOf(photo.name));
        const context = {
          today: selectToday(getState()),
          savedBrands: selectSavedBrands(getState()),
        };
        const [reading] = readVouchers({...recognized, size, liveBarcodes}, context).readings;
        report(index, {photo: {...photo, crop: reading.crop}, reading});
      } catch (error) {
        report(index, {failure: {error}});
      }
    }

    const inTurn = createTaskQueue();
    const enqueue = (index: number) => fireAndForget(inTurn(() => prepare(index)));
    images.forEach((_image, index) => enqueue(index));

    return {
      skip,
      async keep(index, saving) {
        const photo = unclaimed.get(index);
        unclaimed.delete(index);
        try {
          return await saving;
        } catch (error) {
          if (photo) hold(index, photo);
          throw error;
        }
      },
      retry(index) {
        report(index, {});
        enqueue(index);
      },
      close() {
        images.forEach((_image, index) => skip(index));
        fireAndForget(inTurn(() => Promise.all(images.map(image => photos.release(image)))));
      },
    };
  };
