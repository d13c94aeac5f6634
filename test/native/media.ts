import {randomUUID} from 'node:crypto';
import {FILE_BYTES, type Disk} from './disk';
import {eventSource, nativeError} from './nativeModule';
import type {OS} from './phone';

export const SCREENSHOT = {width: 1080, height: 2400};

const BACK_CAMERA = {
  id: '0',
  position: 'back',
  physicalDevices: ['wide-angle-camera'],
  formats: [],
};

/** Copies a photo into the temporary folder and describes it, as the picker does. */
export function pickerAsset(os: OS, disk: Disk, size: typeof SCREENSHOT | null = SCREENSHOT) {
  const prefix = os === 'android' ? 'rn_image_picker_lib_temp_' : '';
  const uri = `file://${disk.temporary}/${prefix}${randomUUID()}.png`;
  const fileName = os === 'android' ? 'IMG_0412.png' : 'IMG_0412';
  disk.write(uri, size);
  return {uri, fileName, fileSize: FILE_BYTES, type: 'image/png', ...size};
}

export function createMediaModules(os: OS, disk: Disk) {
  async function measure(uri: string) {
    const size = disk.read(uri);
    if (!size) throw nativeError('Image', 'The file is not an image');
    return {width: size.width, height: size.height};
  }
  return {
    PhotoCodec: {
      measure,
      writeJpeg: jest.fn(async (uri: string, path: string, width: number, height: number) => {
        await measure(uri);
        disk.write(path, {...disk.read(uri), width, height});
      }),
    },
    ImagePicker: {
      launchImageLibrary: jest.fn((_options, answer) => answer({assets: [pickerAsset(os, disk)]})),
    },
    CameraDevices: {
      ...eventSource,
      getConstants: jest.fn(() => ({availableCameraDevices: [BACK_CAMERA]})),
    },
    CameraView: {
      requestCameraPermission: jest.fn(async () => 'granted'),
      async takePhoto() {
        const path = `${disk.temporary}/${randomUUID()}.jpg`;
        disk.write(path, {width: 3024, height: 4032});
        // The size is the sensor's. Android gives a bare path, and iOS a URL.
        return {
          path: os === 'ios' ? `file:///private${path}` : path,
          width: 4032,
          height: 3024,
          orientation: 'landscape-right',
        };
      },
    },
  };
}
