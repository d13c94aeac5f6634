import {pickerAsset, SCREENSHOT} from '../../../test/native/media';
import {nativeError} from '../../../test/native/nativeModule';
import {bootPhone, PLATFORMS, startDevice, startPhone} from '../../../test/native/phone';

const STORED_SIZE = {width: 720, height: 1600};

describe.each(PLATFORMS)('the gallery on %s', os => {
  function pickWith(response, limit = 2) {
    const {device, native, disk} = startPhone(os);
    const picker = native.ImagePicker.launchImageLibrary;
    picker.mockImplementation((_options, answer) => answer(response(disk)));
    return {picker, picked: device.gallery.pick(limit)};
  }

  it('asks for unconverted photos up to the limit, and passes on all that come', async () => {
    const {picker, picked} = pickWith(disk => ({
      assets: [pickerAsset(os, disk), pickerAsset(os, disk, null), pickerAsset(os, disk)],
    }));
    const image = {
      uri: expect.stringMatching(/^file:/),
      name: expect.stringContaining('IMG_0412'),
      bytes: 482_113,
    };
    expect(await picked).toEqual([image, image, image]);
    expect(picker.mock.calls[0][0]).toMatchObject({
      mediaType: 'photo',
      selectionLimit: 2,
      quality: 1,
      assetRepresentationMode: 'current',
      includeExtra: false,
    });
  });

  it('never asks for more than the picker takes', () => {
    const {picker} = pickWith(() => ({didCancel: true}), 101);
    expect(picker.mock.calls[0][0].selectionLimit).toBe(100);
  });

  it('names a photo that iCloud did not deliver', async () => {
    const asset = {uri: 'file:///tmp/A1.jpg', fileName: 'IMG_0007', width: 0, height: 0};
    expect(await pickWith(() => ({assets: [asset]})).picked).toEqual([
      {uri: asset.uri, name: 'IMG_0007', missing: 'notDownloaded'},
    ]);
  });

  it.each([
    [{didCancel: true}, []],
    [{errorCode: 'permission'}, 'denied'],
  ])('turns %j into %j', async (response, result) => {
    expect(await pickWith(() => response).picked).toEqual(result);
  });

  it.each([
    [{errorCode: 'others', errorMessage: 'Unsupported file type'}, 'Unsupported file type'],
    [{errorCode: 'others'}, 'could not hand over'],
  ])('rejects on %j', async (response, reason) => {
    await expect(pickWith(() => response).picked).rejects.toThrow(reason);
  });
});

describe.each(PLATFORMS)('photo files on %s', os => {
  it('stores a resized copy by name, in a folder that is not backed up', async () => {
    const {device, disk} = startPhone(os);
    const [image] = await device.gallery.pick(1);
    expect(await device.photos.measure(image)).toEqual(SCREENSHOT);
    expect(await device.photos.store(image, STORED_SIZE, 'v1')).toBe('v1.jpg');
    await device.photos.release(image);

    const folder = `${disk.library.DocumentDirectoryPath}/photos`;
    expect([...disk.files]).toEqual([[`${folder}/v1.jpg`, STORED_SIZE]]);
    expect(disk.folders.get(folder)).toEqual({NSURLIsExcludedFromBackupKey: true});
    expect(device.photos.uriOf('v1.jpg')).toBe(`file://${folder}/v1.jpg`);
    expect(await device.photos.list()).toEqual(['v1.jpg']);
  });

  it('gives the same picture the same fingerprint', async () => {
    const {device, disk} = startPhone(os);
    const fingerprints = [];
    for (const [id, shows] of ['bread', 'bread', 'coffee'].entries()) {
      const image = pickerAsset(os, disk, {...SCREENSHOT, shows});
      const name = await device.photos.store(image, STORED_SIZE, `v${id}`);
      fingerprints.push(await device.photos.fingerprint(name));
    }
    expect(fingerprints[0]).toMatch(/^[0-9a-f]{64}$/);
    expect(fingerprints.map(each => each === fingerprints[0])).toEqual([true, true, false]);
  });

  it('lists nothing on a fresh install', async () => {
    expect(await startPhone(os).device.photos.list()).toEqual([]);
  });

  it('names the cause when the file is no image or the disk is full', async () => {
    const {device, native, disk} = startPhone(os);
    await expect(device.photos.measure(pickerAsset(os, disk, null))).rejects.toThrow(
      'not an image',
    );
    native.PhotoCodec.writeJpeg.mockRejectedValue(
      nativeError('Image', 'ENOSPC (No space left on device)'),
    );
    await expect(device.photos.store(pickerAsset(os, disk), STORED_SIZE, 'v1')).rejects.toThrow(
      'ENOSPC',
    );
  });

  it('removes a photo twice without complaint, but rejects when it stays', async () => {
    const {device, disk} = startPhone(os);
    const name = await device.photos.store(pickerAsset(os, disk), STORED_SIZE, 'v1');
    disk.library.unlink.mockRejectedValueOnce(nativeError('RNFS', 'Permission denied'));
    await expect(device.photos.remove(name)).rejects.toThrow('Permission denied');

    await Promise.all([device.photos.remove(name), device.photos.remove(name)]);
    expect(await device.photos.list()).toEqual([]);
  });

  it("never releases the user's original or a stored photo", async () => {
    const {device, disk} = startPhone(os);
    const original = 'file:///storage/emulated/0/DCIM/voucher.jpg';
    await disk.library.mkdir('/storage/emulated/0/DCIM');
    disk.write(original, SCREENSHOT);
    const stored = device.photos.uriOf(
      await device.photos.store({uri: original}, STORED_SIZE, 'v1'),
    );

    for (const uri of [original, stored]) {
      await device.photos.release({uri});
      expect(disk.has(uri)).toBe(true);
    }
  });

  it('removes, at the next launch, the picked files of a run that was killed', async () => {
    const {disk} = bootPhone(os);
    pickerAsset(os, disk);
    const otherFile = `${disk.temporary}/dasseo.lck`;
    disk.write(otherFile, null);
    startDevice();
    await new Promise(setImmediate);
    expect([...disk.files.keys()]).toEqual([otherFile]);
  });
});
