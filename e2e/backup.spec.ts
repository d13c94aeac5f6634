import {readFileSync} from 'node:fs';
import {expect, test} from './app';
import {pickBackup, RELEASED_BACKUP, RELEASED_PASSWORD, unzipped, zipped} from './backups';

/** Runs in the page: the stored parts, and each photo's bytes as Base64. */
async function readDevice() {
  const done = request =>
    new Promise(resolve => (request.onsuccess = () => resolve(request.result)));
  async function entriesOf(database, store) {
    const rows = (await done(indexedDB.open(database))).transaction(store).objectStore(store);
    const [keys, values] = await Promise.all([done(rows.getAllKeys()), done(rows.getAll())]);
    return keys.map((key, index) => [key, values[index]]);
  }
  const rows = Object.fromEntries(await entriesOf('dasseo-storage', 'rows'));
  const {slots = {}} = JSON.parse(rows.current ?? '{}');
  const part = name => JSON.parse(rows[`${name}/${slots[name]}/0`] ?? '{}').data;
  const photos = {};
  for (const [name, blob] of await entriesOf('dasseo-photos', 'photos')) {
    photos[name] = new Uint8Array(await blob.arrayBuffer()).toBase64();
  }
  const vouchers = part('vouchers')?.items ?? [];
  return {vouchers, settings: part('settings'), gifts: part('gifts'), photos};
}

async function importBackup({app, page}, file, password = '') {
  await pickBackup({app, page}, file);
  if (password) {
    await app.field('Password').fill('another');
    await app.tap('Open');
    await expect(app.text('Wrong password')).toBeVisible();
    await app.field('Password').fill(password);
    await app.field('Password').press('Enter');
  }
  await app.tap('Import');
  await expect(app.text(/vouchers imported/)).toBeVisible();
}

for (const password of ['', '비밀 pass']) {
  test(`a backup undoes "Delete all data" byte for byte, with password "${password}"`, async ({
    app,
    page,
  }) => {
    await app.open(undefined, {path: '/?samples'});
    await app.tap('Settings', 'tab');
    await app.tap('Dark', 'radio');
    await app.tap('Export backup');
    await app.field('Password').fill(password);
    const [download] = await Promise.all([page.waitForEvent('download'), app.tap('Export')]);
    expect(download.suggestedFilename()).toBe('dasseo-backup-2027-01-07.zip');
    await expect
      .poll(async () => (await page.evaluate(readDevice)).settings.lastBackupAt)
      .toBeTruthy();
    const before = await page.evaluate(readDevice);
    expect(Object.keys(before.photos).length).toBeGreaterThan(10);

    await app.tap('Delete all data');
    await app.field('Type DELETE to confirm').fill('DELETE');
    await app.tap('Delete');
    await expect(app.text('All data deleted')).toBeVisible();
    expect(await page.evaluate(readDevice)).toEqual({vouchers: [], photos: {}});

    await importBackup({app, page}, readFileSync(await download.path()), password);
    expect(await page.evaluate(readDevice)).toEqual(before);
  });
}

test('the backup of version 1.1.0 imports whole', async ({app, page}) => {
  await app.open([]);
  await app.tap('Settings', 'tab');
  await importBackup({app, page}, RELEASED_BACKUP, RELEASED_PASSWORD);

  const files = await unzipped(RELEASED_BACKUP, RELEASED_PASSWORD);
  const {vouchers, settings, gifts, exportedAt} = JSON.parse(files['dasseo.json']);
  expect(await page.evaluate(readDevice)).toMatchObject({
    vouchers: vouchers.data.items,
    settings: {...settings.data, lastBackupAt: exportedAt},
    gifts: gifts.data,
    photos: {
      'cake.jpg': files['photos/cake.jpg'].toString('base64'),
      'pair.jpg': files['photos/pair.jpg'].toString('base64'),
    },
  });
});

test('bad files are named and change nothing, and one zipped again opens', async ({app, page}) => {
  const files = await unzipped(RELEASED_BACKUP, RELEASED_PASSWORD);
  const understated = await zipped(
    {'dasseo.json': ' '.repeat(20e6)},
    {zip64: false, dataDescriptor: false},
  );
  // The size, in the entry's own header and in the zip's directory.
  understated.writeUInt32LE(100, 22);
  understated.writeUInt32LE(100, understated.lastIndexOf('PK\x01\x02') + 24);

  await app.open([]);
  await app.tap('Settings', 'tab');
  for (const [file, cause] of [
    [Buffer.alloc(0), 'is empty'],
    [RELEASED_BACKUP.subarray(0, RELEASED_BACKUP.length / 2), 'cut short'],
    [files['photos/cake.jpg'], "isn't a Dasseo backup"],
    [await zipped({...files, '../cake.jpg': 'x'}), 'point outside'],
    [understated, 'far larger size'],
  ]) {
    await pickBackup({app, page}, file);
    await expect(app.text(cause)).toBeVisible();
    await app.tap('OK');
  }

  const inFolder = Object.entries(files).map(([path, content]) => [`백업/${path}`, content]);
  const again = await zipped({...Object.fromEntries(inFolder), '__MACOSX/백업/._dasseo.json': 'x'});
  const fullDisk = app.panel.getByLabel(/storage.*full/i);
  await pickBackup({app, page}, again);
  await expect(app.text('5 new, 0 updated, 0 already here')).toBeVisible();
  await fullDisk.check();
  await app.tap('Import');
  await expect(app.text('storage is full')).toBeVisible();
  expect(await page.evaluate(readDevice)).toEqual({vouchers: [], photos: {}});

  await fullDisk.uncheck();
  await app.tap('OK');
  await importBackup({app, page}, again);
  expect(Object.keys((await page.evaluate(readDevice)).photos)).toEqual(['cake.jpg', 'pair.jpg']);
});
