import {hash, readdir, TemporaryDirectoryPath} from '@dr.pogodin/react-native-fs';
import type {PhotoFiles} from '../shared/device';
import {
  fileUri,
  makePrivateFolder,
  PHOTO_FOLDER,
  photoPath,
  removeIfPresent,
  temporaryPath,
} from './files';
import PhotoCodec from './specs/NativePhotoCodec';

const JPEG_QUALITY = 0.9;
/** How the picker names its copies on Android, and what it and the camera write otherwise. */
const PICKED_FILE = /^rn_image_picker_|\.(jpg|png|gif)$/;

/** Goes by name inside the app's temporary folder: an Android gallery may hand over an original. */
const removePickedFile = (name: string) => removeIfPresent(temporaryPath(name));

export const photos: PhotoFiles = {
  measure: ({uri}) => PhotoCodec.measure(uri),
  async store({uri}, size, id) {
    const name = `${id}.jpg`;
    await makePrivateFolder(PHOTO_FOLDER);
    await PhotoCodec.writeJpeg(uri, photoPath(name), size.width, size.height, JPEG_QUALITY);
    return name;
  },
  fingerprint: name => hash(photoPath(name), 'sha256'),
  release: ({uri}) => removePickedFile(uri.slice(uri.lastIndexOf('/') + 1)),
  uriOf: name => fileUri(photoPath(name)),
  async list() {
    await makePrivateFolder(PHOTO_FOLDER);
    return readdir(PHOTO_FOLDER);
  },
  remove: name => removeIfPresent(photoPath(name)),
};

/** A run that was killed releases nothing, and picked files still carry their location. */
export async function removeLeftoverPicks(): Promise<void> {
  const names = await readdir(TemporaryDirectoryPath);
  await Promise.all(names.filter(name => PICKED_FILE.test(name)).map(removePickedFile));
}
