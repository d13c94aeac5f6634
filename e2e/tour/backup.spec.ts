import {pickBackup, RELEASED_BACKUP, RELEASED_PASSWORD, unzipped, zipped} from '../backups';
import {tour} from './tour';

tour('backup', async ({app, page, t, visit, see}) => {
  const pick = file => pickBackup({app, page}, file, t.backup.importTitle);
  const files = await unzipped(RELEASED_BACKUP, RELEASED_PASSWORD);
  delete files['photos/cake.jpg'];
  await app.open([]);
  await app.tap(t.tabs.Settings, 'tab');

  await pick(RELEASED_BACKUP.subarray(0, 100));
  await see('refused', t.backup.problems.damaged);
  await app.tap(t.common.ok);
  await pick(await zipped(files, {password: 'right'}));
  await app.field(t.backup.password).fill('wrong');
  await app.tap(t.backup.open);
  await see('wrong password', t.backup.problems.wrongPassword);
  await app.field(t.backup.password).fill('right');
  await app.tap(t.backup.open);
  await see('preview', t.backup.settingsHint);
  await app.tap(t.backup.import);
  await see('imported', t.backup.imported(5));

  await visit('export', t.backup.exportTitle);
  await app.field(t.backup.password).fill('right');
  // Encryption that never begins keeps the progress on screen.
  await page.evaluate(() => void (crypto.subtle.importKey = () => new Promise(() => {})));
  await visit('progress', t.backup.export);
});
