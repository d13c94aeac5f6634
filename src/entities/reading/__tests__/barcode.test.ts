import {bars, read} from './read';

const codeOf = ({barcodeValue, barcodeFormat, unsure}) => ({
  value: barcodeValue,
  format: barcodeFormat,
  unsure: unsure.includes('barcodeValue'),
});

const scanned = (...scans) =>
  codeOf(read([], {barcodes: scans.map(([format, value]) => bars(value, format))}));
const printed = (...texts) => codeOf(read(texts));

test('takes the longest bars before a QR code, and a QR code before other squares', () => {
  const qr = ['QR', 'A-LONGER-VALUE-THAN-ANY-BARS'];
  expect(scanned(qr, ['CODE128', '123456'], ['CODE128', '004412873390'])).toEqual({
    value: '004412873390',
    format: 'CODE128',
    unsure: true,
  });
  expect(scanned(['PDF417', '1234'], qr).format).toBe('QR');
});

test.each([
  ['ITF', '55210948337716'],
  ['CODE39', 'AB-1234'],
  ['UPC_A', '123456789012'],
  ['AZTEC', '43780062750200'],
  ['GS1_128', '0108801234567893101A\x1d2112'],
])('keeps %s as it was scanned', (format, value) => {
  expect(scanned([format, value])).toEqual({value, format, unsure: false});
});

test.each([
  ['UNKNOWN', '55210948337716'],
  ['EAN13', '8801234567890'],
])('keeps the value of %s %s, which the app cannot draw', (format, value) => {
  expect(scanned([format, value])).toMatchObject({value, format: 'NONE'});
});

test('reports a code over 64 characters rather than cut it', () => {
  const long = bars('x'.repeat(65), 'QR');
  expect(read([], {barcodes: [long]})).toMatchObject({barcodeValue: '', codeTooLong: true});
  expect(read([], {barcodes: [long, bars('111122223333')]}).codeTooLong).toBe(false);
});

test('asks for a check of one of two vouchers in a photo, or of a link', () => {
  expect(scanned(['CODE128', '111122223333'], ['CODE128', '444455556666']).unsure).toBe(true);
  expect(scanned(['CODE128', '111122223333'], ['CODE128', '111122223333']).unsure).toBe(false);
  expect(scanned(['QR', 'https://example.com/app']).unsure).toBe(true);
});

test.each([
  [['0044 1287 3390'], '004412873390', 'CODE128'],
  [['5485 - 6535 - 0079 - 0427'], '5485653500790427', 'CODE128'],
  [['9851 0574 6077 25 번호복사'], '98510574607725', 'CODE128'],
  [['주문번호 2026122018837261', '▶쿠폰번호: 73105528'], '73105528', 'CODE128'],
  [['GC-5894-XK338814'], 'GC-5894-XK338814', 'CODE128'],
  [['8801234567893'], '8801234567893', 'EAN13'],
])('with no readable bars, offers the number in %j for a check', (texts, value, format) => {
  expect(printed(...texts)).toEqual({value, format, unsure: true});
});

test.each([
  [['2938475610']],
  [['주문번호', '2026122018837261']],
  [['010-1234-5678']],
  [['0507-1234-5678']],
  [['유효기간 20261215 20270315']],
])('never takes the order number, phone number or dates in %j', texts => {
  expect(printed(...texts).value).toBe('');
});

describe('bars beside print', () => {
  const [code, other] = ['510822649037', '510831179037'];
  const product = bars('8801234567893', 'EAN13');
  const link = bars('https://example.com/app', 'QR');

  test.each([
    ['the print confirms them', ['5108 2264 9037'], [bars(code)], code],
    ['they only add a prefix', ['5108 2264 9037'], [bars(`99${code}`)], `99${code}`],
    ['the print lost a digit', ['쿠폰번호 5108 264 9037'], [bars(code)], code],
    [
      'a label names them beside a product code',
      ['쿠폰번호 5108 2264 9037'],
      [product, bars(code)],
      code,
    ],
    ['the other code is a link', ['5108 2264 9037'], [link, bars(code)], code],
    ['the other number is a PIN', ['인증번호 482913'], [bars(code)], code],
  ])('need no check when %s', (_, lines, barcodes, value) => {
    expect(codeOf(read(lines, {barcodes}))).toMatchObject({value, unsure: false});
  });

  test.each([
    ['the print differs', ['5108 3117 9037'], [bars(code)], other],
    ['they scan in two ways', ['5108 2264 9037'], [bars(other), bars(code)], other],
    ['one digit differs', ['5108 2264 9087'], [bars(code)], '510822649087'],
    ['they are only a part of the print', ['5108 2264 9037 44'], [bars(code, 'ITF')], `${code}44`],
    [
      'a product code has no label to tell it apart',
      ['5108 2264 9037'],
      [product, bars(code)],
      product.value,
    ],
    ['only the product code scans', ['쿠폰번호 5108 2264 9037'], [product], product.value],
    [
      'a product code scans over its own digits',
      ['8801234567893', '쿠폰번호 5108 2264 9037'],
      [product],
      product.value,
    ],
    ['only a link scans', ['5108 2264 9037'], [link], link.value],
  ])('need a check, and offer the other, when %s', (_, lines, barcodes, offered) => {
    const reading = read(lines, {barcodes});
    expect(codeOf(reading)).toMatchObject({value: code, unsure: true});
    expect(reading.otherCodes.map(({value}) => value)).toEqual([offered]);
  });

  test.each([
    ['is sure where the print confirms it', ['5108 2264 9037'], code, false],
    ['gives way to another number in print', ['5108 3117 9037'], other, true],
    ['needs a check where the photo shows no number', [], code, true],
  ])('a code that only the viewfinder saw %s', (_, lines, value, unsure) => {
    expect(codeOf(read(lines, {liveBarcodes: [bars(code)]}))).toMatchObject({value, unsure});
  });
});
