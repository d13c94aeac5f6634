import {readVoucher} from '../../src/entities/reading';
import {importPhoto} from '../../src/features/register-voucher/model/importPhoto';
import type {RecognitionResult} from '../../src/shared/device';
import {openBrowserPhotos} from '../device/photos';
import {createBrowserRecognizer} from '../recognition';

/** Takes the chosen file down the preview's own path. */
async function recognizeChosenFile(): Promise<RecognitionResult> {
  const file = document.querySelector('input')!.files![0]!;
  const image = {uri: URL.createObjectURL(file), bytes: file.size};
  const photos = await openBrowserPhotos();
  const {name} = await importPhoto(photos, image).finally(() => photos.release(image));
  return createBrowserRecognizer()
    .recognize(photos.uriOf(name))
    .finally(() => photos.remove(name));
}

const reader = {readVoucher, recognizeChosenFile};

declare global {
  interface Window {
    reader: typeof reader;
  }
}

window.reader = reader;
