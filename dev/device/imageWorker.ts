import {expose} from 'comlink';
import type {Size} from '../../src/shared/device';

const JPEG_QUALITY = 0.95;

/** Upright by the file's EXIF. */
async function withPixels<Result>(file: Blob, work: (bitmap: ImageBitmap) => Result) {
  const bitmap = await createImageBitmap(file);
  try {
    return await work(bitmap);
  } finally {
    bitmap.close();
  }
}

/** Drawing the pixels afresh leaves all metadata behind. */
async function toJpeg(bitmap: ImageBitmap, {width, height}: Size): Promise<Blob> {
  const canvas = new OffscreenCanvas(Math.round(width), Math.round(height));
  const context = canvas.getContext('2d', {willReadFrequently: true})!;
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  const jpeg = await canvas.convertToBlob({type: 'image/jpeg', quality: JPEG_QUALITY});
  // Frees the pixels now, and not at some later garbage collection.
  canvas.width = 0;
  return jpeg;
}

const imageWorker = {
  measure: (file: Blob) => withPixels(file, ({width, height}): Size => ({width, height})),
  resize: (file: Blob, size: Size) => withPixels(file, bitmap => toJpeg(bitmap, size)),
  limitShortEdge: (file: Blob, shortEdge: number) =>
    withPixels(file, bitmap => {
      const scale = Math.min(1, shortEdge / Math.min(bitmap.width, bitmap.height));
      return toJpeg(bitmap, {width: bitmap.width * scale, height: bitmap.height * scale});
    }),
};

export type ImageWorker = typeof imageWorker;

expose(imageWorker);
