import fc from 'fast-check';
import {barcodeProblem, LIMITS} from '../../voucher';
import layouts from './fixtures/layouts.json';
import {read} from './read';

// Print doesn't show whether a line broke at a space.
const unspaced = fields => ({...fields, name: fields.name.replace(/ /g, '')});

/** The upright boxes that a recogniser puts around the lines of a tilted photo. */
function tilted(lines, degrees) {
  const [sin, cos] = [Math.sin, Math.cos].map(of => of((degrees * Math.PI) / 180));
  return lines.map(({text, frame}) => {
    const [x, y] = [frame.left + frame.width / 2, frame.top + frame.height / 2];
    const width = frame.width * cos + frame.height * Math.abs(sin);
    const height = frame.height * cos + frame.width * Math.abs(sin);
    return {
      text,
      frame: {
        left: x * cos - y * sin - width / 2,
        top: x * sin + y * cos - height / 2,
        width,
        height,
      },
    };
  });
}

describe.each(layouts)('$id', ({lines, barcodes, expected}) => {
  const expectRead = given =>
    expect(unspaced(read(given, {barcodes}))).toMatchObject(unspaced(expected));

  test('is read whole, with no doubt about its date or code', () => {
    expectRead(lines);
    expect(['name', 'brand']).toEqual(expect.arrayContaining(read(lines, {barcodes}).unsure));
  });

  test('is read in any line order', () => {
    fc.assert(fc.property(fc.shuffledSubarray(lines, {minLength: lines.length}), expectRead), {
      seed: 3,
      numRuns: 5,
    });
  });

  test.each([-6, 4])('keeps its expiry and brand at a tilt of %d degrees', degrees => {
    const {expiryDate, brand} = expected;
    expect(read(tilted(lines, degrees))).toMatchObject({expiryDate, brand});
  });
});

test('a photo with nothing on it gives empty fields', () => {
  expect(read([])).toEqual({
    name: '',
    brand: '',
    expiryDate: '',
    barcodeValue: '',
    barcodeFormat: 'NONE',
    amount: null,
    memo: '',
    looksUsed: false,
    looksExpired: false,
    noExtension: false,
    crop: null,
    unsure: [],
    otherCodes: [],
    otherDates: [],
    otherBrand: null,
    codeTooLong: false,
  });
});

test('any jumble of lines gives fields that the form can hold', () => {
  const scraps = fc.constantFrom(...layouts.flatMap(({lines}) => lines.map(({text}) => text)));
  const text = fc
    .array(fc.oneof(scraps, fc.string({unit: 'grapheme'})), {maxLength: 5})
    .map(parts => parts.join(' '));
  const frame = fc.record({
    left: fc.nat(900),
    top: fc.nat(900),
    width: fc.nat(900),
    height: fc.nat(60),
  });
  const pages = fc.oneof(fc.array(fc.record({text})), fc.array(fc.record({text, frame})));
  fc.assert(
    fc.property(pages, lines => {
      const {name, brand, expiryDate, barcodeValue, barcodeFormat} = read(lines);
      expect(name.length).toBeLessThanOrEqual(LIMITS.name);
      expect(brand.length).toBeLessThanOrEqual(LIMITS.brand);
      expect(expiryDate).toMatch(/^(\d{4}-\d\d-\d\d)?$/);
      expect(barcodeProblem(barcodeValue, barcodeFormat)).toBeNull();
    }),
    {seed: 3, numRuns: 300},
  );
});
