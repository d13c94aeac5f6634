import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {expect, test} from './app';
import {DEV_PORT} from './ports';

const ORDINARY_FIXTURES = ['receipt.jpg', 'wifi.jpg', 'chat.jpg', 'no-text.jpg'];

// Tesseract lacks the 찻 of the last, so as a new voucher it would rightly ask for a check.
const SAVED_BRANDS = ['골목24', '동글도넛', '초록찻집'];

async function drawAlbum(page) {
  await page.goto(`http://127.0.0.1:${DEV_PORT}`);
  return page.evaluate(`import('/album/drawAlbum.ts').then(album =>
    Promise.all([album.drawVouchers(32, '2027-01-07'), album.drawOrdinaryPhotos(4)]))`);
}

test('40 pictures, 23 new, 9 already saved and 8 ordinary, take three taps', async ({
  app,
  page,
}) => {
  test.slow();
  const [drawn, ordinary] = await drawAlbum(page);
  const pictures = [
    ...[...drawn.map(({picture}) => picture), ...ordinary].map(data => Buffer.from(data, 'base64')),
    ...ORDINARY_FIXTURES.map(name => readFileSync(join(__dirname, 'fixtures', name))),
  ];
  const mixed = pictures.map((_, index) => ({
    name: `IMG_${1000 + index}.jpg`,
    mimeType: 'image/jpeg',
    buffer: pictures[(index * 17) % 40],
  }));
  const saved = drawn.map(({voucher}) => voucher).filter(({brand}) => SAVED_BRANDS.includes(brand));
  expect(saved).toHaveLength(9);
  await app.open(saved);

  await app.tap('Add voucher');
  const chooser = page.waitForEvent('filechooser');
  await app.tap('Choose from gallery');
  await (await chooser).setFiles(mixed);
  await expect(app.text('of 40')).toBeVisible();
  await expect(app.screen.getByRole('progressbar')).toBeHidden({timeout: 480_000});
  await expect(app.text('23 to save · 17 left out')).toBeVisible({timeout: 1000});
  await app.tap('Save 23 vouchers');

  await expect(app.text('23 vouchers saved')).toBeVisible();
  await page.reload();
  await app.tap('Vouchers', 'tab');
  await expect(app.control('Unused 32', 'tab')).toBeVisible();
});
