import {nativeError} from '../../../test/native/nativeModule';
import {PLATFORMS, startDevice, startPhone} from '../../../test/native/phone';

describe.each(PLATFORMS)('the photo library on %s', os => {
  async function withPhoto(image) {
    const phone = startPhone(os);
    phone.library.access = 'full';
    phone.library.add(image);
    const [photo] = await phone.device.photoLibrary.page(0, 1);
    return {...phone, copy: () => phone.device.photoLibrary.copy(photo, 1200)};
  }

  async function allIds({photoLibrary}) {
    const ids = [];
    for (let offset = 0; ids.length === offset; offset += 500) {
      ids.push(...(await photoLibrary.page(offset, 500)).map(({id}) => id));
    }
    return ids;
  }

  it.each(['full', 'partial', 'denied'])('asks only when told to, and reports %s', async answer => {
    const {device, library, native} = startPhone(os);
    library.answer = answer;
    library.add();
    expect(await device.photoLibrary.access()).toBe('denied');
    expect(await device.photoLibrary.page(0, 10)).toEqual([]);
    expect(native.PhotoLibrary.requestAccess).not.toHaveBeenCalled();
    expect(native.PhotoLibrary.getPage).not.toHaveBeenCalled();

    expect(await device.photoLibrary.requestAccess()).toBe(answer);
    expect(await device.photoLibrary.page(0, 10)).toHaveLength(answer === 'denied' ? 0 : 1);
  });

  it('is empty in a build without the permission, where the gallery still works', async () => {
    const {device, library} = startPhone(os);
    library.access = 'unavailable';
    library.add();
    expect(await device.photoLibrary.requestAccess()).toBe('unavailable');
    expect(await device.photoLibrary.page(0, 10)).toEqual([]);
    expect(await device.gallery.pick(1)).toHaveLength(1);
  });

  it('tells a picture saved today with an old date from 20,000 others, by a short id', async () => {
    const {device, library} = startPhone(os);
    library.access = 'full';
    for (let count = 0; count < 20_000; count++) library.add();
    const seen = new Set(await allIds(device));
    expect(seen.size).toBe(20_000);
    expect(JSON.stringify([...seen]).length).toBeLessThan(330_000);

    library.photos.shift();
    library.add(undefined, {takenLongAgo: true});
    expect((await allIds(device)).filter(id => !seen.has(id))).toHaveLength(1);
  });

  it.each([
    ['a camera photo', {width: 4032, height: 3024}, {width: 1600, height: 1200}],
    ['a long screenshot', {width: 1080, height: 9000}, {width: 1080, height: 9000}],
  ])('copies %s to a file that can be stored and released', async (_kind, original, scaled) => {
    const {device, disk, copy} = await withPhoto(original);
    const image = await copy();
    expect(await device.photos.measure(image)).toEqual(scaled);
    await device.photos.store(image, scaled, 'v1');
    await device.photos.release(image);
    expect([...disk.files.keys()]).toEqual([expect.stringMatching(/photos\/v1\.jpg$/)]);
  });

  it('gives nothing for a picture that is not on the phone', async () => {
    expect(await (await withPhoto(null)).copy()).toBeNull();
  });

  it('rejects on a full disk, and leaves no half of a file', async () => {
    const {native, disk, copy} = await withPhoto();
    native.PhotoLibrary.writeJpeg.mockImplementation(async (_handle, path) => {
      disk.write(path, null);
      throw nativeError('EUNSPECIFIED', 'write failed: ENOSPC (No space left on device)');
    });
    await expect(copy()).rejects.toThrow('ENOSPC');
    expect(disk.files.size).toBe(0);
  });

  it('removes, at the next launch, the copy that a killed run left', async () => {
    const {disk, copy} = await withPhoto();
    await copy();
    startDevice();
    await new Promise(setImmediate);
    expect(disk.files.size).toBe(0);
  });
});
