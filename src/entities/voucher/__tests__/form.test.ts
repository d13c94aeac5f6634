import {checkForm, FORM_FIELDS, formValuesOf, isFarOff} from '..';
import {dictionaryFor} from '../../../shared/i18n';

const strings = dictionaryFor('en');
const check = (typed, spent = 0) => {
  const {barcodeValue: text = '', barcodeFormat: chosenFormat = null, ...rest} = typed;
  const values = formValuesOf({name: 'Latte', expiryDate: '2027-01-01'});
  const barcodeValue = {...values.barcodeValue, text, chosenFormat};
  return checkForm({...values, ...rest, barcodeValue}, {strings, today: '2027-01-07', spent});
};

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
  ['2037-01-07', false],
  ['2037-01-08', true],
  ['2017-01-07', false],
  ['2017-01-06', true],
])('%s is far off: %s', (day, far) => expect(isFarOff(day, '2027-01-07')).toBe(far));

test('every problem is named at once, each at its field', () => {
  const {errors} = check({
    name: ' ',
    brand: '가'.repeat(41),
    expiryDate: '',
    barcodeValue: '쿠폰',
    amount: '22.700',
    memo: '가'.repeat(201),
  });
  expect(Object.keys(errors).sort()).toEqual([...FORM_FIELDS].sort());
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

test.each(['👨‍👩‍👧‍👦', '👩🏽‍❤️‍💋‍👨🏿', '🏴󠁧󠁢󠁳󠁣󠁴󠁿', '🇰🇷', '1️⃣', '❤️‍🔥'])('%s is kept whole, and counts as one', emoji => {
  expect(check({name: emoji.repeat(60)}).details.name).toBe(emoji.repeat(60));
  expect(check({name: emoji.repeat(61)}).errors.name).toBe('Use at most 60 characters');
});

test('one letter under thousands of accents is too long', () => {
  expect(check({name: `a${'\u0301'.repeat(5000)}`}).errors.name).toMatch(/at most 60/);
});

test.each(['\u200b', '\u3164', '\uffa0', '\u2800', ' \u200d\ufe0f', '\ufeff\u2060', '\u0000'])(
  'a name of only %j is missing',
  name => expect(check({name}).errors).toEqual({name: 'Enter a name'}),
);

test('invisible characters are left out of every field, and a memo keeps its lines', () => {
  const typed = {
    name: '카페\u3164라\u200b떼\u202e',
    brand: '\ufeffCU',
    amount: '\u200b',
    memo: 'PIN 12\u00ad34\n엄마\n',
  };
  expect(check(typed).details).toMatchObject({
    name: '카페 라떼',
    brand: 'CU',
    amount: null,
    memo: 'PIN 1234\n엄마',
  });
});

test.each([
  ['', 0, null],
  ['2만원', 0, 20_000],
  ['12,700', 12_700, 12_700],
])('the amount "%s" with %d spent is %j', (amount, spent, won) => {
  expect(check({amount}, spent).details.amount).toBe(won);
});

test.each(['12699', ''])('the amount "%s" does not cover 12,700 spent', amount => {
  expect(check({amount}, 12_700).errors.amount).toMatch(/^₩12,700 is already spent/);
});
