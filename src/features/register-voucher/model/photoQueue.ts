import {readVoucher, type Reading} from '../../../entities/reading';
import {selectSavedBrands, type Photo} from '../../../entities/voucher';
import {recognizeInTime, type PickedImage, type ScannedBarcode} from '../../../shared/device';
import {createTurns, inBackground} from '../../../shared/lib';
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
  keep<Result>(at: number, saving: Promise<Result>): Promise<Result>;
  skip(at: number): void;
  retry(at: number): void;
  /** Removes every photo that no voucher kept. */
  close(): void;
}

/** Imports and reads photos one after another, while the user reviews the earlier ones. */
export const openPhotoQueue =
  (
    images: PickedImage[],
    liveBarcodes: ScannedBarcode[],
    report: (at: number, progress: QueuedPhoto) => void,
  ): AppThunk<PhotoQueue> =>
  (_, getState, {device: {photos, recognizer}}) => {
    const unclaimed = new Map<number, Photo>();
    const skipped = new Set<number>();

    function skip(at: number) {
      const photo = unclaimed.get(at);
      skipped.add(at);
      unclaimed.delete(at);
      if (photo) inBackground(photos.remove(photo.name));
    }

    function hold(at: number, photo: Photo) {
      unclaimed.set(at, photo);
      if (skipped.has(at)) skip(at);
    }

    async function prepare(at: number) {
      const image = images[at];
      if (!image || skipped.has(at)) return;
      try {
        const photo = await importPhoto(photos, image);
        hold(at, photo);
        if (skipped.has(at)) return;
        report(at, {photo});

        const {lines, barcodes} = await recognizeInTime(recognizer, photos.uriOf(photo.name));
        const context = {
          today: selectToday(getState()),
          savedBrands: selectSavedBrands(getState()),
        };
        const live = barcodes.length === 0 && liveBarcodes.length > 0;
        const reading = readVoucher({lines, barcodes: live ? liveBarcodes : barcodes}, context);
        report(at, {photo, reading});
      } catch (error) {
        report(at, {failure: {error}});
      }
    }

    const inTurn = createTurns();
    const enqueue = (at: number) => inBackground(inTurn(() => prepare(at)));
    images.forEach((_image, at) => enqueue(at));

    return {
      skip,
      async keep(at, saving) {
        const photo = unclaimed.get(at);
        unclaimed.delete(at);
        try {
          return await saving;
        } catch (error) {
          if (photo) hold(at, photo);
          throw error;
        }
      },
      retry(at) {
        report(at, {});
        enqueue(at);
      },
      close() {
        images.forEach((_image, at) => skip(at));
        inBackground(inTurn(() => Promise.all(images.map(image => photos.release(image)))));
      },
    };
  };
