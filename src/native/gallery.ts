import {launchImageLibrary} from 'react-native-image-picker';
import type {Gallery} from '../shared/device';

export const gallery: Gallery = {
  async pick(limit) {
    const {
      assets = [],
      errorCode,
      errorMessage,
    } = await launchImageLibrary({
      mediaType: 'photo',
      selectionLimit: limit,
      // PhotoCodec reads HEIC itself. The picker's conversion would compress each photo twice, and
      // on Android it deletes the file that it converted, even an original.
      assetRepresentationMode: 'current',
    });
    if (errorCode === 'permission') return 'denied';
    if (errorCode) throw new Error(errorMessage ?? 'The gallery could not hand over the photos');
    return assets.flatMap(({uri, fileSize}) => (uri ? [{uri, bytes: fileSize}] : []));
  },
};
