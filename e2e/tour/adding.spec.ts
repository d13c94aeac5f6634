import {expect} from '../app';
import {tour} from './tour';

tour('adding', async ({app, t, inspect, visit, see}) => {
  await app.open(undefined, {cameraAllowed: false});
  await see('empty home', t.home.emptyTitle);
  await visit('add sheet', t.add.title);
  await visit('camera denied', t.add.camera);
  await app.choosePhotos(
    ['not-an-image.jpg', 'no-text.jpg', 'ean13-2025-12-31.png'],
    t.add.gallery,
  );
  await see('refused file', t.review.notAnImage);
  await app.tap(t.review.skip);
  await see('nothing read', t.form.notDetected);
  await visit('date picker', t.form.pickDate);
  await app.tap(t.common.cancel);
  await visit('leave question', t.common.back);
  await app.tap(t.form.keepEditing);
  await app.tap(t.review.skip);
  await expect(app.field(t.form.expiryDate)).toHaveValue('2025-12-31');
  await inspect('review');
  await visit('save warning', t.common.save);
  await app.tap(t.form.saveAnyway);
  await see('notification question', t.reminders.askTitle);
});
