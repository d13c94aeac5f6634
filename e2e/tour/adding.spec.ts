import {cpSync} from 'node:fs';
import {join} from 'node:path';
import {voucherMessage} from '../../test/pictures';
import {expect, test, voucher} from '../app';
import {tour} from './tour';

tour('adding', async ({app, t, inspect, visit, see}) => {
  await app.open(undefined, {cameraAllowed: false});
  await see('empty home', t.home.emptyTitle);
  await visit('add sheet', t.add.title);
  await visit('camera denied', t.add.camera);
  await app.choosePhotos(['not-an-image.jpg'], t.add.gallery);
  await see('refused file', t.review.notAnImage);
  await app.tap(t.review.retake);
  await app.choosePhotos(['no-text.jpg'], t.add.gallery);
  await see('nothing read', t.form.notDetected);
  await visit('date picker', t.form.pickDate);
  await app.tap(t.common.cancel);
  await app.field(t.form.name).fill('Latte');
  await visit('leave question', t.review.retake);
  await app.tap(t.form.discard);
  await app.choosePhotos(['ean13-2025-12-31.png'], t.add.gallery);
  await expect(app.field(t.form.expiryDate)).toHaveValue('2025-12-31');
  await inspect('review');
  // Or Save would first bring the flagged date into view.
  await app.field(t.form.expiryDate).evaluate(field => field.scrollIntoView({block: 'center'}));
  await inspect('flagged date');
  await visit('save warning', t.common.save);
  await app.tap(t.form.saveAnyway);
  await see('notification question', t.reminders.askTitle);
});

const MESSAGES = [
  voucherMessage('아이스 아메리카노 2잔 + 부드러운 생크림 카스텔라', '1111 2222 3333'),
  voucherMessage('제주 말차 라테', '9000 1234 5678'),
  voucherMessage('더블 치즈버거 세트', '4444 5555 6666').replace('2027.03.15', '03/04/2027'),
];

tour('import', async ({app, page, t, inspect, visit, see}) => {
  const saved = voucher({name: '제주 말차 라테', photo: null});
  await app.open([saved], {clipboard: MESSAGES.join('\n\n')});
  await app.tap(t.add.title);
  await visit('list', t.add.paste);
  await visit('extension', /^제주 말차 라테/);
  await app.tap(t.common.back);
  await app.tap(/^더블 치즈버거/);
  await app.text(t.form.otherDates).evaluate(label => label.scrollIntoView({block: 'center'}));
  await inspect('other date');
  await app.tap(t.common.back);
  await app.tap(t.importList.addMore);
  await app.choosePhotos(['not-an-image.jpg', 'no-text.jpg', 'stamped-used.jpg'], t.add.gallery);
  await expect(app.text(t.importList.summary.leftOut(2))).toBeVisible();
  await visit('leave question', t.common.back);
  await app.tap(t.importList.stay);
  await app.control(/^아이스.*2잔/).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 400);
    await expect(app.text(t.review.stamped)).toBeVisible({timeout: 300});
  }).toPass();
  await inspect('left out');
  await app.text(t.review.stamped).click();
  await see('stamped', t.review.stampedHint);
});

async function putInLibrary(page, fixture) {
  const folder = test.info().outputPath('library');
  cpSync(join(__dirname, '../fixtures', fixture), join(folder, fixture));
  // The panel shows only on a wide page.
  const phoneSize = page.viewportSize();
  await page.setViewportSize({...phoneSize, width: 1100});
  await page.getByLabel('Folder').setInputFiles(folder);
  await page.setViewportSize(phoneSize);
}

tour('photo library', async ({app, page, t, visit, see}) => {
  await app.open([], {libraryAccess: 'denied'});
  await visit('denied', t.library.find);
  await app.open([], {libraryAccess: 'partial'});
  await visit('nothing found', t.library.find);
  await app.tap(t.common.back);
  await putInLibrary(page, 'table-pink-0-saved.jpg');
  await see('home', t.library.newVouchers(1));

  // With its worker held back, the search stays at its first photo.
  const held = [];
  await page.route(/imageWorker/, route => held.push(route));
  await page.reload();
  await visit('looking', t.library.newVouchers(1));
  await visit('stopped', t.library.stop);
  await held[0].continue();
  await app.tap(t.library.resume);
  await see('found', t.importList.save(1));
  await visit('leave question', t.common.back);
});
