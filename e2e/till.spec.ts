import {readFileSync} from 'node:fs';
import sharp from 'sharp';
import {prepareZXingModule, writeBarcode} from 'zxing-wasm/writer';
import {scan} from '../test/scanner';
import {expect, test, voucher} from './app';
import {LONG} from './tour/vouchers';

prepareZXingModule({
  overrides: {wasmBinary: readFileSync(require.resolve('zxing-wasm/writer/zxing_writer.wasm'))},
});

test.use({viewport: {width: 320, height: 568}, colorScheme: 'dark'});

/** The app's format and value, then the same for ZXing, whose encoder is not the app's. */
const CODES = [
  ['CODE128', '98510574607725', 'Code128'],
  ['GS1_128', '1012AB\x1d21345678', 'Code128', '(10)12AB(21)345678', 'gs1'],
  ['CODE39', 'GC-4821-77', 'Code39'],
  ['CODE93', 'GC48217730', 'Code93'],
  ['CODABAR', 'A482177301B', 'Codabar'],
  ['ITF', '004821773015', 'ITF'],
  ['EAN13', '8801234567893', 'EAN13'],
  ['EAN8', '96385074', 'EAN8'],
  ['UPC_A', '036000291452', 'UPCA'],
  ['UPC_E', '01234565', 'UPCE'],
  ['QR', '쿠폰 4821 7730 1596', 'QRCode'],
  ['PDF417', '4821773015960001', 'PDF417'],
  ['AZTEC', '4821773015960002', 'Aztec'],
  ['DATA_MATRIX', '4821773015960003', 'DataMatrix'],
];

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
  return scan(await app.screen.screenshot());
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
