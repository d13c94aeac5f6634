import {screen} from '@testing-library/react-native';
import {control, happen, launch, pickFromGallery, restart, tap, type} from '../../../test/app';
import {startHeadless} from '../../../test/headless';
import {codeNumber, framedPicture, numberedPicture, ordinaryPicture} from '../../../test/pictures';
import {deviceWith, picture, storedData, storedVouchers, voucher} from '../../../test/vouchers';

const CARTON = ordinaryPicture('Fresh whole milk', [{value: '8801234567893', format: 'EAN13'}]);
const scenery = count => Array.from({length: count}, () => ordinaryPicture());

/** The last of `photos` is the newest. */
async function launchWithPhotos(photos, {vouchers = [], ...library} = {}) {
  const device = await deviceWith(vouchers);
  Object.assign(device.phone.library, library);
  photos.forEach(photo => device.phone.library.add(photo, {chosen: photo?.chosen}));
  return launch(device);
}

async function find() {
  await tap('Add voucher');
  await tap('Find in my photos');
}

const openAgain = ({phone}) => happen(() => (phone.leave(), phone.comeBack()));
const opened = device => device.photoLibrary.copy.mock.calls.map(([{id}]) => id);
const banner = () => screen.queryByText(/new vouchers? in your photos/)?.props.children;

/** Makes the search wait at its `number`th photo, and gives a function that lets it go on. */
function holdAt({photoLibrary: {copy}}, number) {
  const copyNow = copy.getMockImplementation();
  let release;
  copy.mockImplementation(async photo => {
    if (copy.mock.calls.length === number) await new Promise(resolve => (release = resolve));
    return copyNow(photo);
  });
  return () => happen(() => release());
}

test('it asks only when chosen, goes newest first, and reads and copies only what it must', async () => {
  const photos = [numberedPicture(1), ...scenery(2), CARTON, null, numberedPicture(2)];
  const device = await launchWithPhotos(photos);
  const {disk} = device.phone;
  const store = jest.spyOn(device.photos, 'store');
  expect(device.photoLibrary.requestAccess).not.toHaveBeenCalled();
  await tap('Find in my photos');

  expect(opened(device)).toEqual(['p6', 'p5', 'p4', 'p3', 'p2', 'p1']);
  expect(device.recognizer.recognize).toHaveBeenCalledTimes(3);
  expect(store).toHaveBeenCalledTimes(2);
  expect(disk.copies.size).toBe(0);
  expect(screen.getAllByRole('checkbox')).toHaveLength(2);
  expect(screen.queryByText(/left out/)).toBeNull();
  expect(screen.getByText(/1 photo didn't open/)).toBeOnTheScreen();
  expect([...disk.rows.values()].join()).not.toContain(codeNumber(1));

  await tap('Save 2 vouchers');
  expect(await storedVouchers(device)).toHaveLength(2);
  expect(banner()).toBeUndefined();
});

test('Stop holds through a restart, and the search resumes where it was', async () => {
  const device = await launchWithPhotos([picture(), ...scenery(600)]);
  const goOn = holdAt(device, 250);
  await find();
  expect(screen.getByText('249 of 601')).toBeOnTheScreen();
  await tap('Stop');
  await goOn();
  expect(control('Resume')).toBeOnTheScreen();
  await restart(device);
  expect(opened(device)).toHaveLength(250);

  await find();
  expect(control('Save 1 voucher')).toBeOnTheScreen();
  expect(opened(device)).toHaveLength(601);
  const writes = device.storage.set.mock.calls.filter(([key]) => key.startsWith('libraryMemory/'));
  expect(writes.length).toBeLessThan(6);
});

test('each opening looks only at what is new, and writes nothing when there is none', async () => {
  const device = await launchWithPhotos(scenery(3), {vouchers: [voucher()]});
  await find();
  expect(screen.getByText('No new vouchers')).toBeOnTheScreen();
  device.storage.set.mockClear();
  await restart(device);
  expect(device.storage.set).not.toHaveBeenCalled();

  const {library} = device.phone;
  const expired = numberedPicture(3, {expiry: '2026.12.01'});
  [numberedPicture(1), numberedPicture(1), picture(), expired].forEach(added => library.add(added));
  library.add(numberedPicture(2), {takenLongAgo: true});
  await openAgain(device);
  expect(banner()).toBe('2 new vouchers in your photos');
  expect(device.phone.disk.photos.size).toBe(1);

  await restart(device);
  expect(opened(device)).toHaveLength(8);
  await tap('2 new vouchers in your photos');
  await tap('Save 2 vouchers');
  expect(banner()).toBeUndefined();
});

test('a search goes on behind Home, where its finds wait', async () => {
  const device = await launchWithPhotos([numberedPicture(1), numberedPicture(2)]);
  const goOn = holdAt(device, 2);
  await find();
  await tap('Back');
  await tap('Later');
  await tap('1 new voucher in your photos');
  await goOn();
  expect(screen.getAllByRole('checkbox')).toHaveLength(2);

  device.phone.library.photos.pop();
  await restart(device);
  expect(banner()).toBe('1 new voucher in your photos');
});

test('what was unticked or discarded does not come back, even in a new photo', async () => {
  const device = await launchWithPhotos([numberedPicture(1), numberedPicture(2)]);
  await pickFromGallery(device, numberedPicture(3), numberedPicture(4));
  await tap('Back');
  await tap('Discard');
  await find();
  await tap('Include Coffee 1', 'checkbox');
  await tap('Save 1 voucher');

  [1, 3, 5].forEach(number => device.phone.library.add(numberedPicture(number)));
  await restart(device);
  await tap('1 new voucher in your photos');
  expect(screen.getAllByRole('checkbox')).toHaveLength(1);
  expect(control(/^Coffee 5/)).toBeOnTheScreen();
});

test('a voucher that came from the gallery and was deleted is not found', async () => {
  await launchWithPhotos([picture()], {vouchers: [voucher()]});
  await tap(/^Americano/);
  await tap('Delete');
  await tap('Delete');
  await tap('Find in my photos');
  expect(screen.getByText('No new vouchers')).toBeOnTheScreen();
});

test('a voucher that was deleted and then extended is new again', async () => {
  await launchWithPhotos([picture({expiry: '2027.04.10'})], {vouchers: [voucher()]});
  await tap(/^Americano/);
  await tap('Delete');
  await tap('Delete');
  await find();
  expect(control('Save 1 voucher')).toBeOnTheScreen();
});

test('an extension waits on Home through an edit of its voucher', async () => {
  await launchWithPhotos([picture({expiry: '2027.04.17'})], {vouchers: [voucher()]});
  await find();
  await tap('Back');
  await tap('Later');
  await tap(/^Americano/);
  await tap('Edit');
  await type('Memo', 'For Friday');
  await tap('Save');
  await tap('Back');
  await tap('1 new voucher in your photos');
  await tap('Update');
  expect(banner()).toBeUndefined();
});

test('a voucher whose only date is a past guess is news, to be checked', async () => {
  const device = await launchWithPhotos(scenery(1));
  await find();
  await tap('Back');
  const issued = picture();
  issued.content.lines[2] = {text: '2026.12.20'};
  device.phone.library.add(issued);
  await openAgain(device);
  await tap('1 new voucher in your photos');
  await tap('Check 1 voucher');
  await tap('Skip');
  expect(banner()).toBeUndefined();
});

test('a photo whose reading failed is read again by the next search', async () => {
  const device = await launchWithPhotos([picture()]);
  device.recognizer.recognize.mockRejectedValueOnce(new Error('Out of memory'));
  await find();
  await tap('Back');
  await find();
  expect(control('Save 1 voucher')).toBeOnTheScreen();
});

test('a voucher that another photo shows stamped as used is not news', async () => {
  await launchWithPhotos([picture(), framedPicture({extra: ['사용완료']}), picture()]);
  await find();
  await tap('Done');
  expect(control('Add your first voucher')).toBeOnTheScreen();
  expect(banner()).toBeUndefined();
});

test('Settings turns the look off, and another search does not turn it back on', async () => {
  const device = await launchWithPhotos(scenery(1));
  await find();
  await tap('Back');
  await tap('Settings', 'tab');
  await tap('Find vouchers in new photos', 'switch');
  await find();
  device.phone.library.add(picture());
  await restart(device);
  expect(opened(device)).toEqual(['p1']);

  await tap('Settings', 'tab');
  await tap('Find vouchers in new photos', 'switch');
  await tap('Home', 'tab');
  expect(banner()).toBe('1 new voucher in your photos');
});

test('a start with no screens does not look', async () => {
  const device = await launchWithPhotos(scenery(1));
  await find();
  await happen(screen.unmount);
  device.phone.library.add(picture());
  (await startHeadless(device)).stop();
  expect(opened(device)).toEqual(['p1']);
});

test.each([
  ['denied', /needs to see your photos/],
  ['partial', /only the photos you allowed/],
])('%s access is explained, and the search goes on once it is widened', async (answer, why) => {
  const device = await launchWithPhotos([picture({chosen: true}), numberedPicture(1)], {answer});
  await find();
  expect(screen.getByText(why)).toBeOnTheScreen();
  await tap('Open settings');
  expect(device.system.openSettings).toHaveBeenCalled();
  device.phone.library.access = 'full';
  await openAgain(device);
  expect(screen.getAllByRole('checkbox')).toHaveLength(2);
  expect(device.photoLibrary.requestAccess).toHaveBeenCalledTimes(1);
});

test('a build without the permission does not offer it', async () => {
  await launchWithPhotos([], {access: 'unavailable'});
  expect(screen.queryByText('Find in my photos')).toBeNull();
  await tap('Settings', 'tab');
  expect(screen.queryByText(/new photos/)).toBeNull();
  await tap('Add voucher');
  expect(screen.queryByText('Find in my photos')).toBeNull();
});

test('a full disk stops it with the cause, and no photo is passed over', async () => {
  const device = await launchWithPhotos([picture()]);
  device.phone.disk.full = true;
  await find();
  expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
  device.phone.disk.full = false;
  await tap('Retry');
  expect(control('Save 1 voucher')).toBeOnTheScreen();
});

test('deleting all data ends a search, which then stores nothing', async () => {
  const device = await launchWithPhotos([...scenery(2), picture(), ...scenery(1)]);
  const goOn = holdAt(device, 2);
  await find();
  await tap('Back');
  await tap('Settings', 'tab');
  await tap('Delete all data');
  await type(/DELETE/, 'DELETE');
  await tap('Delete');
  await goOn();
  expect(opened(device)).toHaveLength(2);
  expect((await storedData(device)).libraryMemory).toMatchObject({seen: [], finds: []});
});
