import sharp from 'sharp';
import {scan} from '../test/scanner';
import {expect, test, voucher} from './app';
import {CODES} from './codes';

/** Sends the open voucher, and gives the image in "Last hand-off". */
async function sendCard(app, prepare = async () => {}) {
  await app.tap('Send as gift');
  await prepare();
  await app.tap('KakaoTalk');
  await app.tap('No');
  await app.tap('Back');
  const image = app.panel.getByRole('region', {name: 'Last hand-off'}).getByRole('img');
  return Buffer.from(
    await image.evaluate(async ({src}) => new Uint8Array(await (await fetch(src)).arrayBuffer())),
  );
}

const shrunk = async card =>
  sharp(await sharp(card).resize(480).jpeg({quality: 60}).toBuffer())
    .png()
    .toBuffer();

async function eachCard(app, codes, check) {
  await app.open(
    codes.map(([barcodeFormat, barcodeValue], index) =>
      voucher({
        name: `Gift ${index}`,
        expiryDate: '2027-05-01',
        barcodeFormat,
        barcodeValue,
        photo: null,
      }),
    ),
  );
  await app.tap('Vouchers', 'tab');
  for (const [index, [format, value]] of codes.entries()) {
    await app.tap(new RegExp(`^Gift ${index},`));
    await check(await sendCard(app), {format, value});
    await app.tap('Back');
  }
}

test("each symbology's card scans to the stored code", async ({app}) => {
  test.slow();
  await eachCard(app, CODES, async (card, code) => expect.soft(await scan(card)).toEqual(code));
});

test('Code 128 of any length still scans once a messenger has shrunk the card', async ({app}) => {
  const digits = [12, 13, 16, 20, 24, 28, 64].map(length =>
    '9851057460772'.repeat(5).slice(0, length),
  );
  const letters = [14, 20, 64].map(length => 'GC-K7xQ2m'.repeat(8).slice(0, length));
  const codes = [...digits, ...letters].map(value => ['CODE128', value]);
  await eachCard(app, codes, async (card, code) =>
    expect.soft(await scan(await shrunk(card))).toEqual(code),
  );
});

test('the card is the same in both themes and at any text size', async ({app, page}) => {
  const cards = [];
  for (const [colorScheme, textScale] of [
    ['light', 1],
    ['dark', 2],
  ]) {
    await page.emulateMedia({colorScheme});
    await app.open([voucher({photo: null})], {textScale});
    await app.rows().click();
    cards.push(await sendCard(app));
  }
  expect(cards[0].equals(cards[1])).toBe(true);
});

test('the card grows by each line of 300 characters, and has no box for none', async ({app}) => {
  await app.open([voucher({photo: null})]);
  await app.rows().click();
  const heights = [];
  for (const message of ['', '축하해 🎂', '축하해 👨‍👩‍👧\n'.repeat(50)]) {
    const card = await sendCard(app, () => app.field('Message').fill(message));
    expect(await scan(card)).toMatchObject({value: voucher().barcodeValue});
    heights.push((await sharp(card).metadata()).height / 2);
  }
  expect([heights[1] - heights[0], heights[2] - heights[1]]).toEqual([66, 49 * 24]);
});

test('a photo that is the only thing that scans is large enough to', async ({app}) => {
  await app.open([]);
  await app.tap('Add voucher');
  await app.choosePhotos(['table-pink-0-saved.jpg']);
  await expect(app.field('Barcode value')).not.toHaveValue('');
  const value = (await app.field('Barcode value').inputValue()).replaceAll(' ', '');
  await app.field('Barcode value').fill('');
  await app.tap('Save');
  await app.rows().click();
  expect(await scan(await sendCard(app))).toMatchObject({value});
});
