import {nanoid} from 'nanoid/non-secure';
import type {Photo} from '../../../entities/voucher';
import type {PhotoFiles, PickedImage, Size} from '../../../shared/device';

export const MAX_PHOTO_MB = 50;
const LONG_EDGE = 1600;
// Any narrower, and a long screenshot loses its barcode.
const MIN_SHORT_EDGE = 720;

export type Refusal = 'notAnImage' | 'tooLarge' | NonNullable<PickedImage['missing']>;

export class PhotoRefused extends Error {
  constructor(readonly reason: Refusal) {
    super(reason);
  }
}

function storedSizeOf({width, height}: Size): Size {
  const wanted = Math.max(
    LONG_EDGE / Math.max(width, height),
    MIN_SHORT_EDGE / Math.min(width, height),
  );
  const scale = Math.min(1, wanted);
  return {width: Math.round(width * scale), height: Math.round(height * scale)};
}

/** Copies a picked image into the app's storage, resized to `size`. */
export async function importPhoto(
  photos: PhotoFiles,
  image: PickedImage,
): Promise<{photo: Photo; size: Size}> {
  if (image.missing) throw new PhotoRefused(image.missing);
  if ((image.bytes ?? 0) > MAX_PHOTO_MB * 1024 * 1024) throw new PhotoRefused('tooLarge');
  const original = await photos.measure(image).catch(() => {
    throw new PhotoRefused('notAnImage');
  });
  const size = storedSizeOf(original);
  const name = await photos.store(image, size, nanoid());
  const aspect = original.width / original.height;
  // Without one, only a duplicate that has no code goes unnoticed.
  const fingerprint = await photos.fingerprint(name).catch(() => null);
  return {photo: {name, aspect, crop: null, fingerprint}, size};
}
