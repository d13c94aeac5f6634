import {canReadLibrary, type LibraryAccess, type PhotoLibrary} from '../shared/device';
import {failureOf} from '../shared/lib';
import {fileUri, newTemporaryPhotoPath, removeIfPresent} from './files';
import NativeLibrary from './specs/NativePhotoLibrary';

// Higher than a stored photo's, since a voucher's copy is compressed once more.
const JPEG_QUALITY = 0.95;
// Keeps all of Android's row id, and 48 random bits of the UUID that begins an iOS identifier.
const ID_LENGTH = 13;

const access = () => NativeLibrary.getAccess() as Promise<LibraryAccess>;

export const photoLibrary: PhotoLibrary = {
  access,
  async requestAccess() {
    await NativeLibrary.requestAccess();
    return access();
  },
  async page(offset, limit) {
    // Without access, iOS would prompt and Android 9 would throw.
    if (!canReadLibrary(await access())) return [];
    const handles = await NativeLibrary.getPage(offset, limit);
    return handles.map(handle => ({id: handle.slice(0, ID_LENGTH), handle}));
  },
  async copy({handle}, shortEdge) {
    const path = newTemporaryPhotoPath();
    try {
      await NativeLibrary.writeJpeg(handle, path, shortEdge, JPEG_QUALITY);
      return {uri: fileUri(path)};
    } catch (error) {
      await removeIfPresent(path);
      if (failureOf(error).storageFull) throw error;
      return null;
    }
  },
};
