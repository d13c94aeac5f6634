import {randomUUID} from 'node:crypto';
import type {Disk} from './disk';
import {SCREENSHOT} from './media';
import {nativeError} from './nativeModule';
import type {OS} from './phone';

export function createPhotoLibrary(os: OS, disk: Disk) {
  let lastRowId = 1_000_000_000;
  const library = {
    access: 'denied',
    /** What the user will answer to the prompt. */
    answer: 'full',
    /** Newest first. */
    photos: [] as {handle: string; image: typeof SCREENSHOT | null}[],
    /** A null image is damaged, or only in iCloud. Its other fields go with each copy. */
    add(image: typeof SCREENSHOT | null = SCREENSHOT, {takenLongAgo = false} = {}) {
      const handle = os === 'ios' ? `${randomUUID().toUpperCase()}/L0/001` : String(++lastRowId);
      // iOS sorts by the date taken, and Android by the date added.
      library.photos[os === 'ios' && takenLongAgo ? 'push' : 'unshift']({handle, image});
    },
  };

  const module = {
    getAccess: async () => library.access,
    requestAccess: jest.fn(async () => {
      if (library.access === 'denied') library.access = library.answer;
    }),
    getPage: jest.fn(async (offset: number, limit: number) =>
      library.photos.slice(offset, offset + limit).map(({handle}) => handle),
    ),
    writeJpeg: jest.fn(async (handle: string, path: string, shortEdge: number) => {
      const image = library.photos.find(photo => photo.handle === handle)?.image;
      if (!image) throw nativeError('Image', 'The file is not an image');
      const scale = Math.min(1, shortEdge / Math.min(image.width, image.height));
      const [width, height] = [image.width, image.height].map(side => Math.round(side * scale));
      disk.write(path, {...image, width, height});
    }),
  };

  return {library, module};
}
