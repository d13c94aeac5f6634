import {starting, tour} from './tour';
import {LONG, VOUCHERS} from './vouchers';

tour('form', async ({app, t, visit, see}) => {
  await app.open(VOUCHERS);
  await app.tap(t.add.title);
  await app.choosePhotos(['no-text.jpg'], t.add.gallery);
  await see('nothing read', t.form.notDetected);
  await app.field(t.form.name).fill('Latte');
  await app.field(t.form.expiryDate).fill('2072-03-15');
  await app.field(t.form.barcodeValue).fill('8801234567894');
  await visit('wrong check digit', t.common.save);
  await visit('formats', `${t.form.barcodeFormat}, EAN13`);
  await app.tap('Data Matrix', 'radio');
  await visit('amount', t.form.addAmount);
  await visit('far date', t.common.save);
  await app.tap(t.form.saveAnyway);

  await app.tap(t.tabs.Vouchers, 'tab');
  await app.control(starting(LONG.name)).first().click();
  await visit('edit', t.detail.edit);
  await app.tap(t.edit.rescan);
  await see('rescan', t.edit.rescanNone);
});
