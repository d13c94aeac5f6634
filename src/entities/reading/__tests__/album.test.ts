import {bars, lineAt, moved, readAll, tableCard} from './read';

const CODE = bars('769488791102');
const PRODUCT = bars('8801234567893', 'EAN13');

describe('what is a voucher', () => {
  test.each([
    [
      'a receipt',
      [
        '영수증',
        '매장명: 스타벅스 역삼점',
        '2027.01.04 12:41',
        '상품명 수량 금액',
        '카페 라떼 1 5,000',
        '쿠폰할인 -500',
        '교환/환불은 2027.02.03까지',
      ],
      CODE,
    ],
    [
      'a parcel',
      ['한길택배', '운송장번호 7694 8879 1102', '받는분 고객님', '품명 생활용품 1개', '11번가'],
      CODE,
    ],
    ['a carton', ['스타벅스 카페 라떼 270ml', '원재료명: 원유, 정제수', '2027.01.16까지'], PRODUCT],
    [
      'a membership card',
      ['CU 멤버십', '7694 8879 1102', '보유 쿠폰 2장', '쿠폰함', '보유 포인트 3,250P'],
      CODE,
    ],
    ['a chat', ['스타벅스 아메리카노 기프티콘 보냈어!', '3월 2일까지 써야 해']],
    ['a library notice', ['반납예정일: 2027.01.15까지', '회원번호: 769488791102']],
    ['a poster', ['겨울 축제', '2027.02.01 ~ 2027.02.14'], bars('https://example.com', 'QR')],
  ])('%s is not', (_, lines, ...barcodes) => {
    expect(readAll(lines, {barcodes}).isVoucher).toBe(false);
  });

  test.each([
    ['a money card without an expiry', ['골목서점', '도서 상품권 1만원권', '7694 8879 1102'], CODE],
    [
      'a card whose bars are unreadable',
      ['[던킨] 도넛 6개', '2027년 02월 26일까지', '7694 8879 1102'],
    ],
    ['a card whose code is cut off', ['[던킨] 도넛 6개', '2027년 02월 26일까지', 'SendBee']],
    ['a paper coupon without a code', ['골목식당 식사권', '유효기간 2027.03.15']],
    ['an unlabelled card from an unknown shop', ['솔숲공방', '손뜨개 목도리', '2027.03.15'], CODE],
    ['a card whose table is cut off', ['솔숲제과', '약과 세트', '7694 8879 1102'], CODE],
    [
      'goods from a known shop, undated',
      ['GS25', '광동)비타민 워터 100ml', '7694 8879 1102'],
      CODE,
    ],
    ['only a number and a last day', ['수세미', '7694 8879 1102', '~27.03.15']],
    ['bars whose print is illegible', ['7694 8879 1102'], CODE],
    ['only digits, under bars that are too blurred to scan', ['7694 8879 1102']],
    ['only a square code and its digits', ['7694 8879 1102'], bars('769488791102', 'QR')],
  ])('%s is', (_, lines, ...barcodes) => {
    expect(readAll(lines, {barcodes}).isVoucher).toBe(true);
  });

  test('in doubt it is one to check', () => {
    expect(
      readAll(['제품명: 종합 감기약', '사용기한 2028.03.15'], {barcodes: [PRODUCT]}),
    ).toMatchObject({
      isVoucher: true,
      readings: [{unsure: ['name']}],
    });
  });
});

describe('several vouchers in one picture', () => {
  const ONE = {
    name: '치즈떡볶이 세트',
    brand: '골목식당',
    expiryDate: '2027-03-15',
    barcodeValue: '441088273051',
    unsure: [],
  };
  const TWO = {
    name: '바나나맛 우유',
    brand: 'CU',
    expiryDate: '2027-05-26',
    barcodeValue: '9261292671530044',
    unsure: [],
  };
  const barcodes = [bars(TWO.barcodeValue), bars(ONE.barcodeValue)];
  const second = tableCard({
    heading: 'CU',
    name: [TWO.name],
    number: '9261 2926 7153 0044',
    date: '2027.05.26',
  });
  const numberFirst = [
    lineAt(500, 40, 40, 'giftishow'),
    lineAt(200, 500, 36, '9261 2926 7153 0044'),
    lineAt(60, 580, 27, '상품명 : 바나나맛 우유'),
    lineAt(60, 620, 27, '교환처 : CU'),
    lineAt(60, 660, 27, '유효기간 : ~ 2027.05.26'),
  ];

  test.each([
    ['one under the other', [...tableCard(), ...moved(second, 0, 1600)], [ONE, TWO]],
    ['side by side', [...moved(tableCard(), 0, 12), ...moved(second, 800, 0)], [ONE, TWO]],
    ['in two layouts', [...tableCard(), ...moved(numberFirst, 0, 1600)], [ONE, TWO]],
    ['with the number first', [...numberFirst, ...moved(tableCard(), 0, 720)], [TWO, ONE]],
    ['side by side in two layouts', [...tableCard(), ...moved(numberFirst, 800, 0)], [ONE, TWO]],
  ])('keep their own fields, %s', (_, lines, readings) => {
    expect(readAll(lines, {barcodes}).readings).toMatchObject(readings);
  });

  test('a stamp belongs to the card whose picture it is on', () => {
    const lines = [
      ...tableCard(),
      ...moved([lineAt(250, 150, 70, '사용완료'), ...second], 0, 1600),
    ];
    expect(readAll(lines, {barcodes}).readings).toMatchObject([
      {looksUsed: false},
      {looksUsed: true},
    ]);
  });

  test('one whose bars are unreadable still keeps its fields from the other', () => {
    const {readings} = readAll([...tableCard(), ...moved(second, 0, 1600)], {
      barcodes: [barcodes[0]],
    });
    expect(readings).toMatchObject([{...ONE, unsure: ['barcodeValue']}, TWO]);
  });

  test("one that is cut off never takes the other's date unasked", () => {
    const top = tableCard({heading: 'CU', name: [TWO.name], number: '9261 2926 7153'}).slice(0, 5);
    const [first, cutOff] = readAll([...tableCard(), ...moved(top, 0, 1600)], {
      barcodes: [bars(ONE.barcodeValue), bars('926129267153')],
    }).readings;
    expect(first).toMatchObject(ONE);
    expect(cutOff).toMatchObject({name: TWO.name, unsure: expect.arrayContaining(['expiryDate'])});
  });

  test('bars without digits are placed by their frames, or else need a check', () => {
    const lines = [...tableCard(), ...moved(second, 0, 1600)].filter(
      ({text}) => !/^\d{4} /.test(text),
    );
    const framed = [2550, 950].map((top, index) => ({
      ...barcodes[index],
      frame: {left: 150, top, width: 500, height: 130},
    }));
    expect(readAll(lines, {barcodes: framed}).readings).toMatchObject([ONE, TWO]);
    expect(readAll(lines, {barcodes}).readings[0].unsure).toContain('barcodeValue');
  });

  test("a pack's codes share its fields", () => {
    const codes = ['441088273050', ONE.barcodeValue];
    const lines = [...tableCard(), lineAt(240, 950, 36, '4410 8827 3050')];
    expect(
      readAll(lines, {barcodes: codes.map(code => bars(code)).reverse()}).readings,
    ).toMatchObject(codes.map(barcodeValue => ({...ONE, barcodeValue})));
  });
});
