import {readBarcode} from '..';

const scanned = (...scans) =>
  readBarcode({lines: [], barcodes: scans.map(([format, value]) => ({format, value}))});
const printed = (...texts) => readBarcode({lines: texts.map(text => ({text})), barcodes: []});

test('takes the longest bars before a QR code, and a QR code before other squares', () => {
  const qr = ['QR', 'A-LONGER-VALUE-THAN-ANY-BARS'];
  expect(scanned(qr, ['CODE128', '123456'], ['CODE128', '004412873390'])).toEqual({
    value: '004412873390',
    format: 'CODE128',
    unsure: false,
  });
  expect(scanned(['PDF417', '1234'], qr).format).toBe('QR');
});

test('turns UPC-A into the EAN-13 that it is', () => {
  expect(scanned(['UPC_A', '123456789012'])).toMatchObject({
    value: '0123456789012',
    format: 'EAN13',
  });
});

test.each([
  ['ITF', '55210948337716'],
  ['CODE39', 'AB-1234'],
  ['EAN13', '8801234567890'],
])('keeps the value of %s %s, which the app cannot draw', (format, value) => {
  expect(scanned([format, value])).toMatchObject({value, format: 'NONE'});
});

test('leaves a code over 64 characters empty rather than cut it', () => {
  expect(scanned(['QR', 'x'.repeat(65)])).toEqual({value: '', format: 'NONE', unsure: false});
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
