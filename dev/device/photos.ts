import {createStore, del, entries, set} from 'idb-keyval';
import type {PhotoFiles, PickedImage, Size} from '../../src/shared/device';

const JPEG_QUALITY = 0.95;
const MISSING_PHOTO = 'data:image/jpeg;base64,';

export const photoDatabase = createStore('dasseo-photos', 'photos');

/** Decodes off the main thread, upright by the file's EXIF. */
async function decode({uri}: PickedImage): Promise<ImageBitmap> {
  const response = await fetch(uri);
  return createImageBitmap(await response.blob());
}

/** Drawing the pixels afresh leaves all metadata behind. */
function toJpeg(bitmap: ImageBitmap, {width, height}: Size): Promise<Blob> {
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d', {willReadFrequently: true})!;
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();
  return canvas.convertToBlob({type: 'image/jpeg', quality: JPEG_QUALITY});
}

export async function openBrowserPhotos(): Promise<PhotoFiles> {
  // A stored Blob is only a handle, so this reads no pixels.
  const blobs = new Map(await entries<string, Blob>(photoDatabase));
  const urls = new Map<string, string>();

  return {
    async measure(image) {
      const bitmap = await decode(image);
      const {width, height} = bitmap;
      bitmap.close();
      return {width, height};
    },
    async store(image, size, id) {
      const name = `${id}.jpg`;
      const blob = await toJpeg(await decode(image), size);
      await set(name, blob, photoDatabase);
      blobs.set(name, blob);
      return name;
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
