import {bars, lineAt, read, tableCard} from './read';

const card = (options, ...more) =>
  read([...tableCard(options), ...more], {barcodes: [bars('441088273051')]});

describe('the amount', () => {
  test.each([
    ['기프트카드 3만원권', 30000],
    ['5천원권', 5000],
    ['모바일 상품권 7,500원', 7500],
    ['[3,000원] 모바일상품권', 3000],
    ['3만원금액권', 30000],
    ['상품권 1만 5천원권', 15000],
    ['e카드 10만원 교환권', 100000],
    ['오만원권', 50000],
    ['모바일상품권 3.000원', 3000],
    ['GS255천원권', 5000],
    ['GS25 10,000원', 10000],
    ['케이크 2만원권', 20000],
    ['케이크 3,000원 할인 쿠폰', null],
    ['2만원 이상 무료배송권', null],
    ['불고기버거 세트 (5,900원)', null],
    ['천원빵 5개', null],
    ['할머니 보쌈 세트 32,000원', null],
    ['비타500 100ml', null],
  ])('of %j is %j', (name, amount) => {
    expect(card({heading: 'GS25', name: [name]})).toMatchObject({amount, unsure: []});
  });

  test.each([
    ['may be a price', '손뜨개 목도리 12,000원', [], 12000],
    ['differs from the picture', '기프트카드 8만원권', [lineAt(200, 420, 60, '30,000원')], 80000],
    ['is only in the picture', '모바일 기프트카드', [lineAt(200, 420, 60, '30,000원')], 30000],
    ['may be a discount', '3천원 쿠폰', [], 3000],
    ['has letters for digits', '모바일상품권 1O,OOO원', [], 10000],
    ['has a misread unit', '모바일상품권 5전원권', [], 5000],
    ['has no unit', '기프트카드 3만', [], 30000],
    ['is split', '모바일상품권 1 5,000원', [], 5000],
    ['is half misread', '모바일상품권 2반5천원권', [], 5000],
    ['may have lost a digit', '기프트카드 만원권', [], 10000],
  ])('needs a check when it %s', (_, name, more, amount) => {
    expect(card({name: [name]}, ...more)).toMatchObject({amount, unsure: ['amount']});
  });
});

test.each([
  [['사용완료'], true],
  [['교환 완료 2027.01.02'], true],
  [['사용', 'COFFEE', '완료'], true],
  [['사용', 'COFFEE', '완로'], true],
  [[lineAt(80, 0, 30, '교환권 저장'), lineAt(400, 0, 30, '사용완료')], false],
  [['쿠폰상태: 사용완료'], true],
  [['이미 사용된 쿠폰입니다.'], true],
  [['※ 사용완료된 쿠폰은 다시 쓸 수 없습니다.'], false],
  [['사용가능 3', '사용완료 12'], false],
  [['사용완료 처리'], false],
])('%j looks used: %s', (lines, looksUsed) => {
  expect(read(lines)).toMatchObject({looksUsed});
});

test.each([
  [['※ 기간 연장 및 환불이 불가합니다.'], true],
  [['연장/환불 불가능'], true],
  [['본 쿠폰은 유효기간 연장 및 환', '불 대상이 아닙니다.'], true],
  [['This voucher cannot be extended.'], true],
  [['기간 연장 X, 환불 X'], true],
  [['연장 가능 여부 : 불가'], true],
  [['유효기간 경과 시 사용 불가하며 연장 및 환불 불가'], true],
  [['3개월씩 연장 가능합니다.', '단, 이벤트로 받은 경우 연장 불가'], false],
  [['연장 및 환불 문의 1588-0000 (주말 제외)'], false],
  [['- 선물함에서 유효기간 연장', '- 일부 매장 사용 불가'], false],
  [['공연장 내 음식물 반입 불가'], false],
  [['유효기간 연장 가능, 현금 교환 불가'], false],
  [['기간 연장', '일부 매장 사용 불가'], false],
  [['유효기간 만료 후에는 연장이 불가합니다.'], false],
  [['일부 상품은 연장이 불가할 수 있습니다.'], false],
])('%j rules out an extension: %s', (lines, noExtension) => {
  expect(read(lines)).toMatchObject({noExtension});
});

test('a PIN goes into the memo, unless it is the code itself', () => {
  const barcodes = [bars('441088273051')];
  expect(read(['4410 8827 3051', 'PIN번호', '3902'], {barcodes}).memo).toBe('PIN 3902');
  expect(read(['인증번호 4410 8827 3051'], {barcodes}).memo).toBe('');
});
