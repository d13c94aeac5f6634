import {screen} from '@testing-library/react-native';
import {control, field, happen, launchWith, restart, tap} from '../../../test/app';
import {backupFiles, backupOf, renamed} from '../../../test/backups';
import {exportBackup, importBackup, pickBackup} from '../../../test/backupScreens';
import {picture, storedData, voucher} from '../../../test/vouchers';
import {zipOf} from '../../../test/zips';

const numbered = (length, fields = {}) =>
  Array.from({length}, (_, n) => voucher({name: `v${n}`, barcodeValue: `70000${n}`, ...fields}));
const TWO = numbered(2);
const FILES = backupFiles(TWO);

const see = text => expect(screen.getByText(text)).toBeOnTheScreen();
const contentsOf = async device => ({
  data: await storedData(device),
  photos: new Map(device.phone.disk.photos),
  hasStagedCopy: device.phone.documents.hasStagedCopy,
});

let device, before;
beforeEach(async () => {
  device = await launchWith([voucher()]);
  before = await contentsOf(device);
});
const expectUntouched = async () => expect(await contentsOf(device)).toEqual(before);

async function waitUntil(percent, label) {
  for (let n = 0; n < 20 && control(label, 'progressbar').props['aria-valuenow'] < percent; n++) {
    await happen();
  }
  expect(control(label, 'progressbar')).toHaveAccessibilityValue({now: percent});
}

describe('importing', () => {
  test.each([
    ['empty', '', /is empty/],
    ['cut short', zipOf(FILES, {cutShort: true}), /cut short or damaged/],
    ['damaged inside', zipOf({'dasseo.json': FILES['dasseo.json'].slice(0, 99)}), /or damaged/],
    ['no zip', '%PDF-1.7', /isn't a Dasseo backup/],
    ["someone else's zip", zipOf({'photos/a.jpg': picture()}), /isn't a Dasseo backup/],
    ['two backups', zipOf({...FILES, ...renamed(FILES, path => `b/${path}`)}), /several backups/],
    ['from a newer version', backupOf(TWO, {version: 99}), /newer version/],
    ['over the limit', backupOf(numbered(5000, {photo: null})), /5,001 vouchers.*up to 5,000/],
    ['too large', zipOf({...FILES, 'photos/v0.jpg': {bytes: 9e9}}), /Free at least 1006 MB/],
    ...['../a.jpg', 'photos/../../a.jpg', '/a.jpg', '..\\a.jpg', 'C:\\a.jpg'].map(path => [
      `pointing at ${path}`,
      zipOf({...FILES, [path]: 'x'}),
      /point outside its folder/,
    ]),
    ['larger inside than stated', zipOf(FILES, {stated: {'dasseo.json': 9}}), /far larger size/],
    ['more data than any backup', zipOf(FILES, {stated: {'dasseo.json': 1e9}}), /far larger size/],
  ])('refuses a file that is %s, and names the cause', async (_, file, cause) => {
    await pickBackup(device, file);
    see(cause);
    await expectUntouched();
  });

  test('stops at a photo that is larger than stated', async () => {
    await importBackup(device, zipOf(FILES, {stated: {'photos/v1.jpg': 9}}));
    see(/far larger size/);
    await expectUntouched();
  });

  test('says before it starts that the photos have no room', async () => {
    device.backupFiles.freeBytes.mockResolvedValueOnce(8e9).mockResolvedValueOnce(5e6);
    await pickBackup(device, zipOf(FILES));
    see(/Free at least 1 MB/);
    await expectUntouched();
  });

  test('a cancel in the picker, at the password or at the preview changes nothing', async () => {
    await pickBackup(device, null);
    for (const file of [zipOf(FILES, {password: 'secret'}), zipOf(FILES)]) {
      await pickBackup(device, file);
      expect(device.phone.documents.hasStagedCopy).toBe(true);
      await tap('Cancel');
      await expectUntouched();
    }
  });

  test('shows progress, and a cancel halfway leaves no photo behind', async () => {
    await pickBackup(device, zipOf(FILES));
    device.phone.disk.delayMs = 3000;
    await tap('Import');
    await waitUntil(50, 'Importing…');
    device.phone.disk.delayMs = 0;
    await tap('Cancel');
    await happen(() => jest.advanceTimersByTime(3000));
    await expectUntouched();
  });

  test('a disk that fills up at any step leaves the old data, and no stray file', async () => {
    const {disk} = device.phone;
    let steps = 0;
    for (; ; steps++) {
      await pickBackup(device, zipOf(FILES));
      disk.writesLeft = 1e6 + steps;
      Object.defineProperty(disk, 'full', {get: () => disk.writesLeft < 1e6});
      await tap('Import');
      disk.writesLeft = Infinity;
      if (screen.queryByText('2 vouchers imported')) break;
      see(/storage is full/);
      await expectUntouched();
      await tap('OK');
    }
    expect(steps).toBeGreaterThan(TWO.length + 2);
  });

  test('a kill at any step leaves the old data or the new, and no stray photo', async () => {
    const {disk} = device.phone;
    let steps = 0;
    for (; ; steps++) {
      await pickBackup(device, zipOf(FILES));
      disk.writesLeft = steps;
      await tap('Import');
      disk.writesLeft = Infinity;
      await restart(device);
      const {data, photos} = await contentsOf(device);
      if (data.vouchers.items.length > 1) break;
      expect([data, photos]).toEqual([before.data, before.photos]);
    }
    expect(steps).toBeGreaterThan(TWO.length + 2);
    expect((await storedData(device)).vouchers.items).toEqual([voucher(), ...TWO]);
    expect(disk.photos.size).toBe(3);
  });
});

describe('exporting', () => {
  afterEach(() => expect(device.phone.documents.hasStagedCopy).toBe(false));

  test('names a full disk, keeps the password, and works once there is room', async () => {
    device.phone.disk.full = true;
    expect(await exportBackup(device, 'secret')).toBeUndefined();
    see(/No backup was made.*Free at least 6 MB/);
    see('Whoever has the file can spend your vouchers.');
    device.backupFiles.freeBytes.mockResolvedValueOnce(8e9);
    await tap('Export');
    see(/No backup was made.*storage is full/);
    await expectUntouched();

    device.phone.disk.full = false;
    await tap('Export');
    see('Backup saved');
    expect([...device.phone.documents.saved.values()]).toMatchObject([{password: 'secret'}]);
  });

  test('leaving the picker counts as no backup', async () => {
    device.phone.documents.cancelsSaving = true;
    await exportBackup(device, 'secret');
    expect(field('Password')).toHaveDisplayValue('secret');
    await expectUntouched();
  });

  test('shows progress, and a cancel halfway saves no file', async () => {
    device = await launchWith(TWO);
    device.phone.disk.delayMs = 3000;
    await exportBackup(device);
    await waitUntil(50, 'Exporting…');
    await tap('Cancel');
    await happen(() => jest.advanceTimersByTime(3000));
    see('No backup yet');
    expect(device.phone.documents.saved.size).toBe(0);
  });

  test('goes on without a photo whose file is gone', async () => {
    device.phone.disk.photos.clear();
    const {files} = await exportBackup(device);
    expect(files).toEqual({'dasseo.json': expect.stringContaining('900012345678')});
  });
});
