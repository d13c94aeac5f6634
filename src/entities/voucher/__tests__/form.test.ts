import {checkForm, formValuesOf} from '..';
import {dictionaryFor} from '../../../shared/i18n';

const strings = dictionaryFor('en');
const check = (typed, base = {}) =>
  checkForm(
    {...formValuesOf({name: 'Latte', expiryDate: '2027-01-01', ...base}), ...typed},
    strings,
    '2027-01-07',
  );

test.each([
  '2027-03-15',
  '2027.3.15',
  '2027. 3. 15.',
  '20270315',
  '270315',
  '27/3/15',
  '2027년 3월 15일',
  '2027년3월15일(월)까지',
  '２０２７．０３．１５',
  ' ~2027.03.15 23:59 ',
  '2027-03-15T00:00:00',
  'March 15th, 2027',
  '15-MAR-2027',
  '3/15/2027',
  '15.03.2027',
  '15/03/27',
  '27 3 15',
  '2027 Mar 15',
  '3월 15일',
  '2027년 3월 15일 23시 59분까지',
  '유효기간 : 2026.12.01 ~ 2027.03.15',
  '2026-12-01~03-15',
  '1월 1일부터 3월 15일까지',
  '\u202a2027.03.\u200b15\n',
])('"%s" is 15 March 2027', expiryDate => {
  expect(check({expiryDate}).details.expiryDate).toBe('2027-03-15');
});

test.each([
  ['28년 2월 27일', '2028-02-27'],
  ['28.02.27까지', '2028-02-27'],
  ['27.03.28', '2027-03-28'],
  ['25.12.31', '2025-12-31'],
  ['1월 7일', '2027-01-07'],
  ['1월 6일', '2028-01-06'],
])('"%s" is %s', (expiryDate, day) => {
  expect(check({expiryDate}).details.expiryDate).toBe(day);
});

test.each([
  ['2027.2.29', 'dateImpossible'],
  ['2027-13-01', 'dateImpossible'],
  ['03/04/2027', 'dateAmbiguous'],
  ['28/02/27', 'dateAmbiguous'],
  ['280227', 'dateAmbiguous'],
  ['2207-03-15', 'dateOutOfRange'],
  ['12/27', 'dateUnreadable'],
  ['12027.03.15', 'dateUnreadable'],
  ['2026.12.01 ~', 'dateUnreadable'],
  ['2027.03.15 ~ 2026.12.01', 'dateAmbiguous'],
  ['2027.03.15, 2027.04.01', 'dateAmbiguous'],
  ['27년 2월 30일', 'dateImpossible'],
  ['2027315', 'dateUnreadable'],
  [' ', 'dateMissing'],
])('"%s" is refused as %s', (expiryDate, problem) => {
  expect(check({expiryDate}).errors).toEqual({expiryDate: strings.form.problems[problem]});
});

test.each([
  ['0012 3456-7890', '001234567890'],
  ['００１２\u00a03456–7890\n', '001234567890'],
  [' AB-12 3456 ', 'AB-123456'],
])('the typed code %j is %s', (barcodeValue, code) => {
  expect(check({barcodeValue, barcodeFormat: 'CODE128'}).details.barcodeValue).toBe(code);
});

test('hyphens that a scanner read stay in the code', () => {
  expect(
    check({}, {barcodeValue: '1234-5678', barcodeFormat: 'CODE128'}).details.barcodeValue,
  ).toBe('1234-5678');
});

test('every problem is named at once, each at its field', () => {
  const {errors} = check({
    name: ' ',
    brand: '가'.repeat(41),
    expiryDate: '',
    barcodeValue: '쿠폰',
    barcodeFormat: 'CODE128',
  });
  expect(Object.keys(errors)).toEqual(['name', 'brand', 'expiryDate', 'barcodeValue']);
});

test('EAN13 needs 13 digits, unless there is no code at all', () => {
  expect(check({barcodeValue: '123', barcodeFormat: 'EAN13'}).errors.barcodeValue).toMatch(
    /13 digits/,
  );
  expect(check({barcodeValue: ' ', barcodeFormat: 'EAN13'}).details.barcodeFormat).toBe('NONE');
});

test('a name is tidied, and measured in characters', () => {
  expect(check({name: ' 라떼\n  두 잔'.normalize('NFD')}).details.name).toBe('라떼 두 잔');
  expect(check({name: '🎁'.repeat(60)}).errors).toEqual({});
});
