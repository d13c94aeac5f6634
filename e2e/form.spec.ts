import {expect, test} from './app';

test('Save first brings a flagged field into view, even on a double tap', async ({app, page}) => {
  await page.setViewportSize({width: 320, height: 568});
  await app.open([]);
  await app.tap('Add voucher');
  await app.choosePhotos(['no-text.jpg']);
  await expect(app.text('Not detected')).toHaveCount(4);
  await app.field('Expiry date').fill('2027-03-15');
  await app.field('Name').fill('Latte');
  await app.control('View photo').scrollIntoViewIfNeeded();
  await expect(app.field('Barcode value')).not.toBeInViewport();

  await app.control('Save').dblclick({delay: 40});
  await expect(app.text('Check the marked field')).toBeVisible();
  await expect(app.text('Not detected').last()).toBeInViewport({ratio: 1});
  await app.tap('Save');
  await expect(app.rows()).toHaveText([/Latte/]);
});
