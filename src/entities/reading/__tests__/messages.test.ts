import fc from 'fast-check';
import {holdsPin} from '..';
import {LIMITS} from '../../voucher';
import messages from './fixtures/messages.json';
import {paste} from './read';

const first = text => paste(text).readings[0];

test.each(messages)('the message $id', ({text, expected: {isVoucher = true, ...fields}}) => {
  expect(paste(text).isVoucher).toBe(isVoucher);
  expect(first(text)).toMatchObject(fields);
  if (isVoucher) expect(first(text).unsure).not.toContain('barcodeValue');
});

const ITEMS = [
  '상품명 : 카페 아메리키노',
  '교환처 : 커피인',
  '쿠폰번호 : 0731 5526 9048',
  '유효기간 : 27.03.15',
];

test.each([
  ['plain', ITEMS.join('\n')],
  ['with Windows line ends and blank lines', ITEMS.join('\r\n\r\n')],
  ['from a Mac, in separate letters', ITEMS.join('\n').normalize('NFD')],
  ['with invisible marks', `\ufeff${ITEMS.join('\u200e\n').replace(/ /g, '\u00a0\u200b')}`],
  ['on one line', ITEMS.map(item => `▶${item}`).join(' ')],
  ['on one line without bullets', ITEMS.join(' ')],
  ['split by slashes', ITEMS.join(' / ')],
  ['numbered', ITEMS.map((item, index) => `${index + 1}) ${item}`).join('\n')],
  ['with labels in brackets', ITEMS.map(item => `[${item.replace(' :', ']')}`).join('\n')],
  [
    'with values on the next line',
    ITEMS.map(item => `■ ${item.replace(' : ', '\n- ')}`).join('\n'),
  ],
  ...['ㅇ', '🎁', '✔️', 'ㆍ', '#'].map(sign => [
    `with ${sign} for a bullet`,
    ITEMS.map(item => `${sign} ${item}`).join('\n'),
  ]),
])('a message is read to the letter, %s', (_, text) => {
  expect(first(text)).toMatchObject({
    name: '카페 아메리키노',
    brand: '커피인',
    barcodeValue: '073155269048',
    expiryDate: '2027-03-15',
    unsure: [],
  });
});

test('a masked number is no code', () => {
  expect(first('쿠폰번호: 7403-1882-****\n유효기간: 2027.03.15').barcodeValue).toBe('');
});

test('each code of a pack has its own PIN', () => {
  const {readings} = paste(
    '상품명: 영화 관람권 2매\n쿠폰번호1: 740318825961 (PIN 1204)\n쿠폰번호2: 740318825962 (PIN 7781)\n유효기간: 2027.03.15',
  );
  expect(readings).toMatchObject([
    {barcodeValue: '740318825961', memo: 'PIN 1204', expiryDate: '2027-03-15', unsure: []},
    {barcodeValue: '740318825962', memo: 'PIN 7781', name: '영화 관람권 2매', unsure: []},
  ]);
});

test('two messages pasted together keep their own fields', () => {
  const {readings} = paste(
    `[솔숲온천] 선물이 왔어요\n상품명: 입장권\n쿠폰번호: 740318825961\n유효기간: 2027.03.15\n- 기간 연장 불가

[책마루] 고맙습니다\n상품명: 도서 1만원권\n쿠폰번호: 5529073144860021\n유효기간: 2027.05.01`,
  );
  expect(readings).toMatchObject([
    {brand: '솔숲온천', name: '입장권', expiryDate: '2027-03-15', noExtension: true, amount: null},
    {brand: '책마루', barcodeValue: '5529073144860021', noExtension: false, amount: 10000},
  ]);
});

test.each([
  ['PIN 390215', true],
  ['비번은 1234', true],
  ['인증번호 [482913]', true],
  ['4821', true],
  ['spinach 2027', false],
  ['비밀번호 4자리는 문자로', false],
  ['', false],
])('the memo %j holds a PIN: %s', (memo, holds) => {
  expect(holdsPin(memo)).toBe(holds);
});

test('any jumble of messages gives fields that the form can hold', () => {
  const line = fc.constantFrom(...messages.flatMap(({text}) => text.split('\n')));
  const texts = fc.array(fc.oneof(line, line, fc.constant('\n'), fc.string({unit: 'binary'})), {
    maxLength: 40,
    size: 'max',
  });
  fc.assert(
    fc.property(texts, parts => {
      for (const reading of paste(parts.join(' ')).readings) {
        for (const field of ['name', 'brand', 'barcodeValue', 'memo']) {
          expect(reading[field].length).toBeLessThanOrEqual(LIMITS[field]);
        }
      }
    }),
    {seed: 3, numRuns: 200},
  );
});
