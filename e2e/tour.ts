import {expect, voucher} from './app';

const LONG = {
  name: '아주 긴 이름'.padEnd(60, '가'),
  brand: 'W'.repeat(40),
  barcodeValue: '9'.repeat(64),
};

/** Visits every screen, sheet and dialog, and calls `inspect` on each. A new screen joins here. */
export async function tour({app, page}, t, inspect) {
  const {tap, control, field} = app;
  const back = () => tap(t.common.back);
  const cancel = () => tap(t.common.cancel);
  const starting = text => new RegExp(`^${text}`);
  const visit = async (place, name, role) => {
    await control(name, role).first().click();
    await inspect(place);
  };
  const see = async (place, text) => {
    await expect(app.text(text).first()).toBeVisible();
    await inspect(place);
  };

  await app.open(undefined, {cameraAllowed: false});
  await see('empty home', t.home.emptyTitle);
  await visit('no alerts', t.alerts.title);
  await back();
  await visit('empty list', t.tabs.Vouchers, 'tab');
  await visit('add sheet', t.add.title);
  await visit('camera denied', t.add.camera);
  await app.choosePhotos(
    ['not-an-image.jpg', 'no-text.jpg', 'ean13-2025-12-31.png'],
    t.add.gallery,
  );
  await see('refused file', t.review.notAnImage);
  await tap(t.review.skip);
  await see('nothing read', t.form.notDetected);
  await visit('date picker', t.form.pickDate);
  await cancel();
  await visit('leave question', t.common.back);
  await tap(t.form.keepEditing);
  await tap(t.review.skip);
  await expect(field(t.form.expiryDate)).toHaveValue('2025-12-31');
  await inspect('review');
  await visit('save warning', t.common.save);
  await tap(t.form.saveAnyway);
  await see('notification question', t.reminders.askTitle);
  await tap(t.reminders.notNow);
  await visit('settings', t.tabs.Settings, 'tab');
  await visit('time picker', starting(t.reminderSettings.time));
  await cancel();
  await visit('delete all', t.erase.title);
  await visit('about', t.common.cancel);

  const vouchers = [
    voucher({
      ...LONG,
      id: 'soon',
      expiryDate: '2027-01-10',
      barcodeFormat: 'QR',
      memo: 'Memo '.repeat(40),
    }),
    voucher({...LONG, id: 'later', expiryDate: '2029-12-20', photo: null}),
    voucher({...LONG, id: 'old', expiryDate: '2023-01-02', photo: null, barcodeFormat: 'NONE'}),
    voucher({
      ...LONG,
      id: 'gift',
      usedReason: 'gifted',
      usedAt: '2026-12-28T00:00:00.000Z',
      giftMessage: 'Enjoy!',
    }),
  ];
  await app.open(vouchers, {path: '/?samples=4', hibernates: true});
  await see('home', t.home.expiringSoon);
  await page.clock.setSystemTime(Date.now() + 2 * 86_400_000);
  await expect(control(t.alerts.title)).toHaveText(/\d/);
  await inspect('home with alerts');
  await tap(t.alerts.title);
  await app.swipe(control(starting(LONG.name)).first());
  await inspect('alerts');
  await back();
  await visit('calendar', t.tabs.Calendar, 'tab');
  await visit('list', t.tabs.Vouchers, 'tab');
  await visit('voucher', starting(LONG.name));
  await visit('delete question', t.common.delete);
  await cancel();
  await visit('edit', t.detail.edit);
  await back();
  await visit('gift', t.gift.title);
  await field(t.gift.message).fill('축하해 '.repeat(80));
  await inspect('gift too long');
  await visit('gift replaced', t.gift.templateNames.thanks, 'radio');
  await visit('sent question', t.gift.channels.kakaoTalk);
  await visit('gifted voucher', t.gift.yes);
  await tap(t.gift.title);
  await visit('gift warning', t.gift.channels.sms);
  await cancel();
  await back();
  await back();
  await tap(/^아이스/);
  await visit('photo', t.voucher.viewPhoto);
  await back();
  await back();
  await visit('used list', starting(t.voucher.status.used), 'tab');
  await visit('expired list', starting(t.voucher.status.expired), 'tab');
  await visit('expired voucher', starting(LONG.name));
  await back();
  await field(t.list.search).fill('아이스');
  await see('no results', t.list.noResults);
  await tap(t.list.clearSearch);
  await tap(t.add.title);
  await tap(t.add.camera);
  await see('camera', t.camera.aim);

  await app.open([{id: 'damaged'}]);
  await see('repair notice', t.storage.repairedTitle);
  await app.open([], {stored: 'damaged'});
  await see('load failure', t.storage.failedTitle);
  await visit('continue question', t.storage.continueWithout);
}
