import {launchImageLibrary, type Asset} from 'react-native-image-picker';
import {MAX_PHOTOS_AT_ONCE, type Gallery, type PickedImage} from '../shared/device';

function imageOf({uri = '', fileName: name, fileSize: bytes}: Asset): PickedImage {
  return bytes === undefined ? {uri, name, missing: 'notDownloaded'} : {uri, name, bytes};
}

export const gallery: Gallery = {
  async pick(limit) {
    const {
      assets = [],
      errorCode,
      errorMessage,
    } = await launchImageLibrary({
      mediaType: 'photo',
      // Any more would crash on Android.
      selectionLimit: Math.min(limit, MAX_PHOTOS_AT_ONCE),
      // PhotoCodec reads HEIC itself. The picker's conversion would compress each photo twice, and
      // on Android it deletes the file that it converted, even an original.
      assetRepresentationMode: 'current',
    });
    if (errorCode === 'permission') return 'denied';
    if (errorCode) throw new Error(errorMessage ?? 'The gallery could not hand over the photos');
    return assets.map(imageOf);
  },
};
