import fc from 'fast-check';
import {voucher} from '../../../../test/records';
import {brandKeyOf, KNOWN_BRANDS, NICKNAMES} from '../../../entities/voucher';
import {search} from '../search';

const SHELF = Object.entries({
  iced: {brand: '스타벅스', name: '아이스 카페 아메리카노 T'},
  hot: {brand: '스타벅스', name: '아메리카노', usedReason: 'used'},
  store: {brand: 'GS25', name: '모바일 상품권 5,000원', barcodeValue: '004321876511'},
  pizza: {brand: "Domino's", name: '포테이토 L', memo: '엄마 생신 선물'},
  latte: {brand: 'Café Luna', name: 'Latte 2잔'},
  beauty: {brand: '올리브영 강남점', name: '기프트카드 3만원권', amount: 30_000},
}).map(([id, fields]) => voucher({id, ...fields}));

test.each([
  ['스타벅스 아메리카노', 'iced hot'],
  ['아메리카노 아이스', 'iced'],
  ['아이스카페', 'iced'],
  ['GS25 5000원', 'store'],
  ['gs 25 5000', 'store'],
  ['ＧＳ２５', 'store'],
  ['5000원', 'store'],
  ['30,000원', 'beauty'],
  ['Domino’s', 'pizza'],
  ['cafe', 'latte'],
  ['포테이토'.normalize('NFD'), 'pizza'],
  ['엄마', 'pizza'],
  // Half typed.
  ['아잇', 'iced'],
  ['3만우', 'beauty'],
  ['퐅', 'pizza'],
  // Initial consonants, which a keyboard may join.
  ['ㅅㅌㅂㅅ', 'iced hot'],
  ['ㅅㅌㅄ', 'iced hot'],
  ['ㅅㅌㅂㅅ 아이스', 'iced'],
  ['ㄷㅁㄴ', 'pizza'],
  // Other spellings and nicknames.
  ['starbucks', 'iced hot'],
  ['스벅 아이스', 'iced'],
  ['도미노피자', 'pizza'],
  ['올영', 'beauty'],
  ['olive young', 'beauty'],
  ['live', ''],
  // Numbers.
  ['765', 'store'],
  ['4321-87', 'store'],
  ['4321 87', 'store'],
  ['GS25 6511', 'store'],
  ['6511 0043', ''],
  ['아메리카노 2', ''],
  ['스타벅스 포테이토', ''],
])('"%s" finds: %s', (query, ids) => {
  expect(
    search(SHELF, query)
      .map(({id}) => id)
      .join(' '),
  ).toBe(ids);
});

test('whether a voucher matches never depends on another', () => {
  const words = SHELF.flatMap(({brand, name}) => `${brand} ${name}`.split(' '));
  const queries = fc.array(fc.constantFrom(...words), {maxLength: 3}).map(some => some.join(' '));
  const holds = fc.property(fc.subarray(SHELF), queries, (vouchers, query) => {
    expect(search(vouchers, query)).toEqual(vouchers.flatMap(one => search([one], query)));
  });
  fc.assert(holds, {seed: 2027, numRuns: 500});
});

test('each spelling and nickname stands for its own brand, and for no other', () => {
  expect(KNOWN_BRANDS.map(([usual]) => usual)).toEqual(
    expect.arrayContaining(Object.keys(NICKNAMES)),
  );
  const keys = KNOWN_BRANDS.flatMap(spellings => [
    ...new Set([...spellings, ...(NICKNAMES[spellings[0]] ?? [])].map(text => brandKeyOf(text))),
  ]);
  expect(keys).toHaveLength(KNOWN_BRANDS.length);
  expect(new Set(keys).size).toBe(KNOWN_BRANDS.length);
});
