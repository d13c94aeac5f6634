import {readVouchers, type ReaderInput} from '../../src/entities/reading';
import {importPhoto} from '../../src/features/register-voucher/list/importPhoto';
import {openBrowserPhotos} from '../device/photos';
import {createBrowserRecognizer} from '../recognition';

/** Takes the chosen file down the preview's own path. */
async function recognizeChosenFile(): Promise<ReaderInput> {
  const file = document.querySelector('input')!.files![0]!;
  const image = {uri: URL.createObjectURL(file), bytes: file.size};
  const photos = await openBrowserPhotos();
  const {photo, size} = await importPhoto(photos, image).finally(() => photos.release(image));
  const recognized = await createBrowserRecognizer()
    .recognize(photos.uriOf(photo.name))
    .finally(() => photos.remove(photo.name));
  return {...recognized, size};
}

const reader = {readVouchers, recognizeChosenFile};

declare global {
  interface Window {
    reader: typeof reader;
  }
}

window.reader = reader;
