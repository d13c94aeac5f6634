import {expect, test, voucher} from './app';
import {DEV_PORT} from './ports';

test.describe('on the dev server', () => {
  test.use({baseURL: `http://127.0.0.1:${DEV_PORT}`});

  test('photo in, voucher saved, reminder out, barcode at the till', async ({app, page}) => {
    await app.open();
    await app.tap('Add your first voucher');
    await app.choosePhotos(['table-pink-0-saved.jpg']);
    await app.tap('Save');
    await app.tap('Allow');
    await expect(app.pending).toHaveCount(5);

    await page.reload();
    await expect(app.rows()).toHaveText([/BHC.*Jul 10/]);
    await app.panel.getByText('To next reminder').click();
    await app.panel.getByRole('button', {name: /Expires in 7 days/}).click();
    expect(await app.scan()).toEqual({format: 'CODE128', value: '32210324947927'});
    await expect(app.screen.getByAltText('Voucher photo')).not.toHaveJSProperty('naturalWidth', 0);
  });
});

test('rotated, transparent and very long photos are read, past a file that is no image', async ({
  app,
}) => {
  await app.open([]);
  await app.tap('Add voucher');
  await app.choosePhotos([
    'not-an-image.jpg',
    'square-1-camera-exif.jpg',
    'transparent.png',
    'framed-1-scroll.jpg',
  ]);
  await expect(app.text('It is not an image')).toBeVisible();
  for (const expiry of [/Feb 12/, /Mar 15/, /Oct 9/])
    await expect(app.control(expiry)).toBeVisible();
  await expect(app.control(/Check .*(date|barcode)/)).toHaveCount(0);
});

const CODES = [
  ['CODE128', '001234567890123456'],
  ['CODE128', 'AB12-CD34 EF56'],
  ['EAN13', '8801234567893'],
  ['QR', '쿠폰 https://example.com/?a=1&b=^065'],
  ['PDF417', '9000123456789012'],
  ['PDF417', 'Ab1-'.repeat(16)],
];

for (const colorScheme of ['light', 'dark']) {
  for (const width of [320, 390]) {
    test(`every format scans from a ${colorScheme} screen ${width} px wide`, async ({
      app,
      page,
    }) => {
      await page.setViewportSize({width, height: 640});
      await page.emulateMedia({colorScheme});
      await app.open(
        CODES.map(([barcodeFormat, barcodeValue], index) =>
          voucher({name: `Code ${index}`, barcodeFormat, barcodeValue, photo: null}),
        ),
      );
      await app.tap('Vouchers', 'tab');
      for (const [index, [format, value]] of CODES.entries()) {
        await app.tap(new RegExp(`^Code ${index}`));
        expect(await app.scan()).toEqual({format, value});
        await app.tap('Back');
      }
    });
  }
}
