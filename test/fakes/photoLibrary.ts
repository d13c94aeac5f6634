import {canReadLibrary} from '../../src/shared/device';

export function fakePhotoLibrary(disk) {
  let lastId = 0;
  const library = {
    access: 'denied',
    /** What the user will answer to the prompt. */
    answer: 'full',
    /** Newest first. */
    photos: [],
    /** A null picture is only in iCloud. Partial access shows the `chosen` ones. */
    add(picture, {takenLongAgo = false, chosen = false} = {}) {
      library.photos[takenLongAgo ? 'push' : 'unshift']({id: `p${++lastId}`, picture, chosen});
    },
  };
  const visible = ({chosen}) =>
    canReadLibrary(library.access) && (chosen || library.access === 'full');

  const photoLibrary = {
    access: async () => library.access,
    requestAccess: jest.fn(async () => {
      if (library.access === 'denied') library.access = library.answer;
      return library.access;
    }),
    page: jest.fn(async (offset, limit) =>
      library.photos
        .filter(visible)
        .slice(offset, offset + limit)
        .map(({id}) => ({id, handle: id})),
    ),
    copy: jest.fn(async ({handle}) => {
      const picture = library.photos.find(({id}) => id === handle)?.picture;
      if (!picture) return null;
      disk.needRoom();
      const copy = {...picture, uri: `file:///tmp/${handle}.jpg`};
      disk.copies.set(copy.uri, copy);
      return copy;
    }),
  };
  return {library, photoLibrary};
}
