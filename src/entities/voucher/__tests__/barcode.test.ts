import fc from 'fast-check';
import sharp from 'sharp';
import {scan} from '../../../../test/scanner';
import {SYMBOLOGIES} from '../../../shared/device';
import {barcodeProblem} from '../model/barcode';
import {drawBarcode} from '../ui/drawBarcode';
import {fitBars} from '../ui/fitBarcode';

const textOf = (alphabet, minLength, maxLength = minLength) =>
  fc.string({unit: fc.constantFrom(...alphabet), minLength, maxLength, size: 'max'});
const DIGITS = '0123456789';
const ANYTHING = textOf(
  [...DIGITS, ...'AZaz ^*-.]', '^FNC1', '^065', '\x1d', '쿠폰', '\ud83c'],
  3,
  12,
);
const CANDIDATES = {
  // With a 0 in front it has the very bars of a UPC-A.
  EAN13: textOf(DIGITS, 12).map(digits => `8${digits}`),
  EAN8: textOf(DIGITS, 7, 8),
  UPC_A: textOf(DIGITS, 11, 12),
  UPC_E: textOf(DIGITS, 7, 8),
  ITF: textOf(DIGITS, 1, 64),
  CODABAR: fc
    .tuple(textOf('ABCD1', 1), textOf(`${DIGITS}$:/.+-A`, 0, 20), textOf('ABCD1', 1))
    .map(parts => parts.join('')),
};

test.each(SYMBOLOGIES)('whatever %s accepts scans back as itself', format =>
  fc.assert(
    fc.asyncProperty(
      (CANDIDATES[format] ?? ANYTHING).filter(value => !barcodeProblem(value, format)),
      async value => {
        const {path, x, y, width, height} = drawBarcode(value, format);
        const xml = `<svg viewBox="${x} ${y} ${width} ${height}"><path d="${path}" fill-rule="evenodd"/></svg>`;
        const svg = sharp(Buffer.from(xml), {density: 144});
        const picture = await svg.flatten({background: 'white'}).png().toBuffer();
        expect(await scan(picture)).toEqual({format, value});
      },
    ),
    {seed: 16, numRuns: 25},
  ),
);

test.each([
  ['ITF', '1234567', 'itfLength'],
  ['CODABAR', '12345678', 'codabarShape'],
  ['EAN8', '1234567', 'ean8Length'],
  ['UPC_A', '036000291453', 'checkDigit'],
  ['UPC_E', '0012000003455', 'upcELength'],
  ['GS1_128', ']C10108801234567893', 'gs1Shape'],
  ['CODE39', '쿠폰', 'asciiOnly'],
  ['QR', 'gift \ud83c', 'brokenCharacter'],
  ['AZTEC', '\udf81 gift', 'brokenCharacter'],
  ['QR', 'gift 🎁', null],
])('%s with %j has the problem %s', (format, value, problem) => {
  expect(barcodeProblem(value, format)).toBe(problem);
});

describe('bars', () => {
  const dense = drawBarcode('ABCDEFGHIJKLMNOPQRST', 'CODE128');

  test('too dense for the screen are turned, at two pixels each and not one', () => {
    const {turned, height} = fitBars(dense, {width: 276, height: 424, density: 1.5});
    expect(turned).toBe(true);
    expect((height * 1.5) / dense.width).toBeCloseTo(2);
  });

  test.each([
    ['where they are wide enough', {width: 346, height: 700, density: 3}],
    ['where turning gains nothing', {width: 276, height: 300, density: 1.5}],
    ['at a fixed width', {width: 276, density: 1.5}],
  ])('stay level %s', (_, room) => {
    expect(fitBars(dense, room).turned).toBe(false);
    expect(fitBars(dense, room).width).toBeLessThanOrEqual(room.width);
  });

  test('are no wider on a tablet than on a large phone', () => {
    const usual = drawBarcode('900012345678', 'CODE128');
    expect(fitBars(usual, {width: 980, height: 1200, density: 2}).width).toBeLessThanOrEqual(400);
  });
});
