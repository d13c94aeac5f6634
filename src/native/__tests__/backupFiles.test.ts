import {PLATFORMS, startDevice, startPhone} from '../../../test/native/phone';
import {zipOf} from '../../../test/zips';

const PHOTO = {width: 720, height: 1600, bytes: 1000};
const FILES = {'data.json': '{"name":"케이크"}', 'photos/a.jpg': PHOTO, 'photos/b.jpg': PHOTO};
const CONTENTS = {
  text: {path: 'data.json', content: FILES['data.json']},
  photos: {folder: 'photos', names: ['a.jpg', 'b.jpg']},
};
const FOLDER = {path: 'photos', bytes: 2000};
const B_AS_NEW = new Map([['b.jpg', 'new.jpg']]);

function newJob(password = '') {
  const controller = new AbortController();
  return {password, signal: controller.signal, onProgress: jest.fn(), controller};
}

describe.each(PLATFORMS)('saving a zip on %s', os => {
  async function phoneWithPhotos() {
    const phone = startPhone(os);
    await new Promise(setImmediate);
    const folder = `${phone.disk.library.DocumentDirectoryPath}/photos`;
    await phone.disk.library.mkdir(folder);
    for (const name of ['a', 'b', 'spare']) phone.disk.write(`${folder}/${name}.jpg`, PHOTO);
    const save = (job = newJob()) => phone.device.backupFiles.save('backup.zip', CONTENTS, job);
    return {...phone, save};
  }

  it('holds the text and the named photos, uncompressed, and reports progress', async () => {
    const {save, device, documents, native, disk} = await phoneWithPhotos();
    const job = newJob();
    expect((await device.backupFiles.photoSizes()).get('a.jpg')).toBe(1000);
    expect(await save(job)).toBe('saved');
    expect([...documents.saved]).toEqual([['backup.zip', zipOf(FILES)]]);
    expect(native.RNZipArchive.zipFolder.mock.calls[0][2]).toBe(0);
    expect(job.onProgress.mock.calls.map(([done]) => Math.round(done * 100))).toEqual([
      25, 50, 67, 83, 100,
    ]);
    await device.backupFiles.clearStaging();
    expect(disk.files.size).toBe(3);
  });

  it('encrypts with AES-256, which is not the default', async () => {
    const {save, native} = await phoneWithPhotos();
    await save(newJob('secret'));
    const [call] = native.RNZipArchive.zipFolderWithPassword.mock.calls;
    expect(call.slice(2)).toEqual(['secret', 'AES-256', 0]);
  });

  it('tells a cancelled picker from a failure, even one that resolves', async () => {
    const {save, documents, native} = await phoneWithPhotos();
    const error = 'No output stream found for destination file';
    native.RNDocumentPicker.writeDocuments.mockResolvedValueOnce([{uri: '', name: null, error}]);
    await expect(save()).rejects.toThrow(error);
    documents.cancels = true;
    expect(await save()).toBe('cancelled');
  });

  it('names a disk that fills up', async () => {
    const {save, disk} = await phoneWithPhotos();
    disk.space.free = 0;
    await expect(save()).rejects.toThrow('No space left');
  });

  it('on a cancel, stops the library and waits for it', async () => {
    const {save, documents, native} = await phoneWithPhotos();
    const job = newJob();
    const order = [];
    native.RNZipArchive.beforeEntry.mockImplementation(async () => {
      job.controller.abort();
      await new Promise(setImmediate);
      order.push('stopped');
    });
    await save(job).catch(() => order.push('rejected'));
    expect(order).toEqual(['stopped', 'rejected']);
    expect(documents.saved.size).toBe(0);
  });
});

describe.each(PLATFORMS)('a picked zip on %s', os => {
  async function open(file) {
    const phone = startPhone(os);
    await new Promise(setImmediate);
    phone.documents.toPick = file;
    const picked = await phone.device.backupFiles.pick();
    return {...phone, picked, zip: await picked.open()};
  }
  afterEach(() => jest.useRealTimers());

  it('gives its entries, its text and the wanted photos, and leaves nothing else', async () => {
    const file = zipOf(FILES, {password: 'secret'});
    const {zip, picked, device, disk} = await open(file);
    expect([picked.bytes, await zip.firstBytes(2)]).toEqual([file.bytes, 'PK']);
    expect(await zip.entries()).toEqual(file.entries);
    await expect(zip.readText(file.entries[0], newJob('guess'))).rejects.toThrow('wrongPassword');
    expect(await zip.readText(file.entries[0], newJob('secret'))).toBe(FILES['data.json']);
    await zip.unpackPhotos(FOLDER, B_AS_NEW, newJob('secret'));
    await device.backupFiles.clearStaging();
    expect([...disk.files]).toEqual([[expect.stringMatching(/s\/photos\/new\.jpg$/), PHOTO]]);
  });

  it('finds photos that Windows wrote with backslashes', async () => {
    const {zip, device} = await open(zipOf({'top\\photos\\b.jpg': PHOTO}));
    await zip.unpackPhotos({...FOLDER, path: 'top/photos'}, B_AS_NEW, newJob());
    expect(await device.photos.list()).toEqual(['new.jpg']);
  });

  it('has no first bytes when it is empty', async () => {
    expect(await (await open('')).zip.firstBytes(2)).toBe('');
  });

  it('is none when the user cancels', async () => {
    const {device, documents} = startPhone(os);
    documents.cancels = true;
    expect(await device.backupFiles.pick()).toBeNull();
  });

  it('is damaged when it is cut short, but not when the disk is full', async () => {
    const cut = await open(zipOf(FILES, {cutShort: true}));
    await expect(cut.zip.entries()).rejects.toThrow('damaged');
    const {zip, disk} = await open(zipOf(FILES));
    disk.space.free = 0;
    await expect(zip.unpackPhotos(FOLDER, B_AS_NEW, newJob())).rejects.toThrow('No space left');
  });

  it('stores no photo when it holds more than it states', async () => {
    const {zip, device} = await open(zipOf(FILES));
    const unpacking = zip.unpackPhotos({...FOLDER, bytes: 1999}, B_AS_NEW, newJob());
    await expect(unpacking).rejects.toThrow('oversized');
    expect(await device.photos.list()).toEqual([]);
  });

  it('is stopped halfway once it has outgrown its stated size', async () => {
    const {zip, native, disk} = await open(zipOf(FILES));
    jest.useFakeTimers();
    native.RNZipArchive.beforeEntry.mockImplementation(() => jest.advanceTimersByTimeAsync(1500));
    const unpacking = zip.unpackPhotos({...FOLDER, bytes: 10}, B_AS_NEW, newJob());
    await expect(unpacking).rejects.toThrow('oversized');
    expect([...disk.files.keys()].join()).not.toContain('b.jpg');
  });

  it('is gone after the next start, when the run that picked it was killed', async () => {
    const {disk, device} = await open(zipOf(FILES));
    await device.backupFiles.pick();
    expect(disk.files.size).toBe(os === 'ios' ? 2 : 1);
    startDevice();
    await new Promise(setImmediate);
    expect([...disk.files]).toEqual([]);
  });
});
