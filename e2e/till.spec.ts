import {readFileSync} from 'node:fs';
import sharp from 'sharp';
import {prepareZXingModule, writeBarcode} from 'zxing-wasm/writer';
import {expect, test, voucher} from './app';
import {CODES} from './codes';
import {LONG} from './tour/vouchers';

prepareZXingModule({
  overrides: {wasmBinary: readFileSync(require.resolve('zxing-wasm/writer/zxing_writer.wasm'))},
});

test.use({viewport: {width: 320, height: 568}, colorScheme: 'dark'});

async function pictureOf(text, format, options = '') {
  const {image} = await writeBarcode(text, {format, options, scale: 4});
  const margins = {top: 200, bottom: 200, left: 80, right: 80, background: 'white'};
  const buffer = await sharp(await image.arrayBuffer())
    .extend(margins)
    .png()
    .toBuffer();
  return {name: `${format}.png`, mimeType: 'image/png', buffer};
}

async function scanAtTill(app) {
  await expect(app.control('Barcode', 'img')).toBeInViewport({ratio: 1});
  return app.scan();
}

test('each symbology goes from a picture to the till as the same code', async ({app, page}) => {
  test.slow();
  await app.open([]);
  await app.tap('Vouchers', 'tab');
  for (const [format, value, written, text = value, options] of CODES) {
    await app.tap('Add voucher');
    const chooser = page.waitForEvent('filechooser');
    await app.tap('Choose from gallery');
    await (await chooser).setFiles(await pictureOf(text, written, options));
    await expect(app.field('Barcode value')).not.toHaveValue('');
    await app.field('Name').fill(format);
    await app.field('Expiry date').fill('2027-05-01');
    await app.tap('Save');
    await app.screen.getByRole('status').getByRole('button').click();
    expect.soft(await scanAtTill(app)).toEqual({format, value});
    await app.tap('Back');
  }
});

test('under the longest name and a stamp, the code is wholly in view on opening', async ({app}) => {
  await app.open([voucher({...LONG, barcodeFormat: 'QR', expiryDate: '2027-01-01'})]);
  await app.tap('Vouchers', 'tab');
  await app.tap('Expired 1', 'tab');
  await app.rows().click();
  expect(await scanAtTill(app)).toEqual({format: 'QR', value: LONG.barcodeValue});
  const stamp = app.text(/^Expired$/).last();
  await expect(stamp).toHaveCSS('text-transform', 'uppercase');
  const {y, height} = await stamp.boundingBox();
  expect(y + height).toBeLessThan((await app.control('Barcode', 'img').boundingBox()).y);
});

test.describe('with large text', () => {
  test.use({textScale: 1.5});

  test('the taller buttons leave the bars and the number wholly in view', async ({app}) => {
    await app.open([voucher({name: LONG.name})]);
    await app.rows().click();
    await expect(app.control('Send as gift')).toBeVisible();
    await expect(app.control('Barcode', 'img')).toBeInViewport({ratio: 1});
    await expect(app.control('9000 1234 5678')).toBeInViewport({ratio: 1});
  });
});

test.describe('at 1.5× density', () => {
  test.use({deviceScaleFactor: 1.5});

  test('a 20-character code is turned lengthwise, and scans with a stamp too', async ({app}) => {
    const code = {format: 'CODE128', value: 'ABCDEFGHIJKLMNOPQRST'};
    await app.open([voucher({barcodeValue: code.value})]);
    await app.rows().click();
    expect(await scanAtTill(app)).toEqual(code);
    expect((await app.control('Barcode', 'img').boundingBox()).height).toBeGreaterThan(320);
    await app.tap('Mark used');
    await expect(app.text('Used Jan 7')).toBeVisible();
    await expect(app.screen.getByRole('status')).toBeHidden();
    expect(await scanAtTill(app)).toEqual(code);
  });
});

test("a swipe goes to the brand's next voucher", async ({app}) => {
  await app.open([voucher(), voucher({name: 'Latte', barcodeValue: '555577779999'})]);
  await app.tap(/^Americano/);
  await app.swipe(app.control('Barcode', 'img'));
  await expect(app.text('2 of 2')).toBeVisible();
  expect(await scanAtTill(app)).toEqual({format: 'CODE128', value: '555577779999'});
});
