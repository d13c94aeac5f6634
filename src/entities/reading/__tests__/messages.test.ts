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

test.each([
  ['쿠폰번호 : 0731 5526 9048 27.03.15까지', '073155269048'],
  ['쿠폰번호 : 0731 5526 9048 5,000원', '073155269048'],
  ['쿠폰번호 : 0731 5526 9048 27', '07315526904827'],
  ['쿠폰 : 073155269048', '073155269048'],
  ['코드 : AB12CD34EF', 'AB12CD34EF'],
  ['새우버거/No.073155269048/2027.03.15', '073155269048'],
  ['멤버십 카드번호 : 6104123456789012\n쿠폰번호 : 073155269048', '073155269048'],
  ['바코드 : https://example.com/a\n1588-0000', ''],
])('the code in %j is %j', (text, barcodeValue) => {
  expect(first(text).barcodeValue).toBe(barcodeValue);
  expect(first(text).unsure).not.toContain('barcodeValue');
});

test('a booking number stands in for a missing code, for a check', () => {
  expect(first('예매번호 : 07315526')).toMatchObject({
    barcodeValue: '07315526',
    unsure: ['barcodeValue'],
  });
});

test.each([
  ['유효기간 : 2027.03.15 (2027.02.06~2027.02.09 사용 불가)', '2027-03-15'],
  ['2027.03.15까지\n2027.04.06~2027.04.09 휴무', '2027-03-15'],
  ['유효기간과 관계없이 2027.01.14까지만 취소돼요\n2027.03.15까지 사용', '2027-03-15'],
  ['입금기한 : 2027.01.14\n사용일 : 2027.03.15까지', '2027-03-15'],
  ['2027.03.15까지 사용할 수 있고 환불은 안 돼요', '2027-03-15'],
  ['~2027.03.15 연장 불가', '2027-03-15'],
  ['유효기간 : 2027년 3월 1일(월) ~ 15일(월)', '2027-03-15'],
  ['유효기간 내 미사용 시 2027.04.30까지 환불', ''],
  ['유효기간 : 2027년 1월 7일 ~ 30일간', ''],
  ['유효기간 : 2027년 13월 1일 ~ 15일', ''],
  ['유효기간 : 30일 (발행일 2027.01.07)', ''],
])('the expiry in %j is %j', (text, expiryDate) => {
  expect(first(text).expiryDate).toBe(expiryDate);
  expect(first(text).unsure).not.toContain('expiryDate');
});

test.each([
  ['유효기간 : 2027.01.08 이후 60일', '2027-03-08'],
  ['기간 : 4월 1일~9일', '2027-04-09'],
])('the expiry in %j is %j, for a check', (text, expiryDate) => {
  expect(first(text)).toMatchObject({expiryDate, unsure: ['expiryDate']});
});

test.each([
  '상품정보 : 수세미',
  '구매내역 : 수세미',
  '증정품 : 수세미',
  '교환권명 : 수세미',
  '상품 : 수세미 수량 : 1',
])('%j labels the name', text => {
  expect(first(text)).toMatchObject({name: '수세미', unsure: []});
});

test.each([
  '교환처 : 상품별 상이',
  '사용처 : 직영점 및 가맹점',
  '사용 매장 조회 : https://example.com',
  '교환처 사정에 따라 조기 품절',
  '쿠폰 : 1인 1매 사용 가능',
  '잔액 1,000원 이하는 환불 가능',
  '최대 충전금액 : 500,000원',
])('the note %j gives no field', note => {
  expect(first(`[할리스] 모바일 금액권\n- 쿠폰번호 : 073155269048\n- ${note}`)).toMatchObject({
    name: '모바일 금액권',
    brand: '할리스',
    amount: null,
  });
});

test.each(['안녕하세요, 솔숲다방입니다.', '<솔숲다방> 쿠폰이 왔어요', '[솔숲다방 모바일쿠폰]'])(
  'the opening %j suggests the brand',
  opening => {
    expect(first(`${opening}\n상품명 : 쌍화차`)).toMatchObject({
      brand: '솔숲다방',
      unsure: ['brand'],
    });
  },
);

test('a heading that only says 쿠폰 is not the name', () => {
  expect(first('[CU]모바일쿠폰\n바나나우유\n073155269048').name).toBe('바나나우유');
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
