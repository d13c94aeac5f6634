import type {Disk} from './disk';
import type {OS} from './phone';

export const CAPTURE = {width: 1080, height: 2100, format: 'jpg'};

const ANDROID_OUTER_CACHE = '/storage/emulated/0/Android/data/app.dasseo/cache';

export function createViewShot(os: OS, disk: Disk) {
  const folder =
    os === 'android' ? ANDROID_OUTER_CACHE : `${disk.library.TemporaryDirectoryPath}ReactNative`;
  let count = 0;
  return {
    captureRef: jest.fn(async (_tag: number, {format, useRenderInContext}) => {
      const path = `${folder}/ReactNative-snapshot-image${++count}.${format}`;
      const blank = os === 'ios' && !useRenderInContext;
      await disk.library.mkdir(folder);
      disk.write(path, blank ? null : {...CAPTURE, format});
      return os === 'android' ? `file://${path}` : path;
    }),
    releaseCapture(uri: string) {
      // iOS passes over anything but its own bare path.
      if (os === 'android' || uri.startsWith(folder)) void disk.library.unlink(uri);
    },
  };
}
