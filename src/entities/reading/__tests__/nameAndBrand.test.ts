import {KNOWN_BRANDS} from '../../voucher';
import {lineAt, read, tableCard} from './read';

describe('the brand', () => {
  test.each([
    ['교환처: 전국 GS25 매장', 'GS25'],
    ['교환처 CU[금액권]', 'CU'],
    ['사용처 | 스티벅스', '스타벅스'],
    ['교환처: 6S25', 'GS25'],
    ['교환처: (S25', 'GS25'],
    ['교환처: 0U 매장', 'CU'],
    ['교환처: 스타벅', '스타벅스'],
    ['교환처: 백다방', '빽다방'],
    ['교환처 : GS25r금액권1', 'GS25'],
    ['교환처: 전국 골목서점 키오스크', '골목서점'],
    ['교환처: 이마트전용', '이마트'],
    ['교환처: STARBUCKS', '스타벅스'],
    ['고환처: 골목서점 전 매장', '골목서점'],
    ['교환처: 신촌치킨', '신촌치킨'],
    ['교환처: 1588-0000', ''],
  ])('of %j is %j', (text, brand) => {
    expect(read([text]).brand).toBe(brand);
  });

  test.each([
    ['커피인', '커피빈'],
    ['던칸', '던킨'],
    ['메기커피', '메가커피'],
  ])('labelled %j stays so, with %j on offer', (brand, otherBrand) => {
    expect(read([`교환처: ${brand}`])).toMatchObject({brand, otherBrand, unsure: ['brand']});
    expect(read(tableCard({heading: brand}))).toMatchObject({brand, otherBrand});
  });

  test('is mended where the page names the known brand too', () => {
    expect(read(['COFFEE BEAN', '상품명: 라떼', '교환처: 커피인'])).toMatchObject({
      brand: '커피빈',
      otherBrand: '커피인',
    });
  });

  test('needs a check when it holds stray signs', () => {
    expect(read(['교환처: 골목r서점'])).toMatchObject({brand: '골목r서점', unsure: ['brand']});
  });

  test('is not the scrap of a logo that follows its label', () => {
    expect(read(['교환처', 'Gm', '유효기간', '골목서점', '2027.03.15']).brand).toBe('골목서점');
  });

  test('is known in each of its spellings, for 150 brands or more', () => {
    expect(KNOWN_BRANDS.length).toBeGreaterThanOrEqual(150);
    for (const spellings of KNOWN_BRANDS) {
      for (const spelling of spellings)
        expect(spellings).toContain(read([`교환처: ${spelling}`]).brand);
    }
  });

  test('is the line over the name when the label gives a phone number', () => {
    const lines = tableCard({heading: '골목서점', name: ['도서 교환권'], shop: '1588-0000'});
    expect(read(lines)).toMatchObject({
      brand: '골목서점',
      unsure: expect.arrayContaining(['brand']),
    });
  });

  test('takes the spelling that the user has saved', () => {
    expect(read(['교환처: 골목서짐'], {savedBrands: ['골목 서점']}).brand).toBe('골목 서점');
    expect(read(['교환처: 메가MGC커피'], {savedBrands: ['메가커피']}).brand).toBe('메가커피');
  });

  test('is a guess when only a logo gives it', () => {
    expect(read(['OLIVE YOUNG', '상품명: 립밤'])).toMatchObject({
      brand: '올리브영',
      unsure: ['brand'],
    });
  });

  test.each([
    ['[골목서점] 도서 교환권', '골목서점', '도서 교환권'],
    ['GS25_롯데)초코바', 'GS25', '롯데)초코바'],
    ['[스타벅스1카페 라떼', '스타벅스', '카페 라떼'],
    ['[생일선물] 딸기 케이크', '', '[생일선물] 딸기 케이크'],
    ['(ICE)카페라떼', '', '(ICE)카페라떼'],
  ])('in %j is %j', (text, brand, name) => {
    expect(read([text, '2027.03.15까지'])).toMatchObject({brand, name});
  });
});

describe('the name', () => {
  test.each([
    [['순살 반반치킨+치즈볼+콜라1.', '25L'], '순살 반반치킨+치즈볼+콜라1.25L'],
    [
      ['둘이서 먹는 디저트 (카페 아메', '리카노 2잔+부드러운 딸기 생크', '림 조각)'],
      '둘이서 먹는 디저트 (카페 아메리카노 2잔+부드러운 딸기 생크림 조각)',
    ],
    [['골라 담는 모바일 3만원', '교환권'], '골라 담는 모바일 3만원 교환권'],
    [['카페 아메리키노'], '카페 아메리카노'],
    [['오늘도 수고했어요'], '오늘도 수고했어요'],
    [['[선물하기 단독] 립밤'], '[선물하기 단독] 립밤'],
    [['치즈떡볶이'], '치즈떡볶이'],
    [['r골목식당1치즈떡볶이'], '치즈떡볶이'],
    [['[골목식탕치즈떡볶이'], '치즈떡볶이'],
    [['골목식당치즈떡볶이'], '골목식당 치즈떡볶이'],
    [['[골목식당 단독] 치즈떡볶이'], '[골목식당 단독] 치즈떡볶이'],
  ])('printed as %j is %j', (name, whole) => {
    expect(read(tableCard({heading: '골목식당', name}))).toMatchObject({
      name: whole,
      brand: '골목식당',
    });
  });

  test('goes on under its label, but not into the notice after it', () => {
    const lines = [
      lineAt(40, 100, 30, '▶상품명: 딸기가 가득 올라간 생크'),
      lineAt(40, 140, 30, '림 케이크와 홍차 두 잔'),
      lineAt(40, 180, 30, '매장에 보여 주세요.'),
    ];
    expect(read(lines).name).toBe('딸기가 가득 올라간 생크림 케이크와 홍차 두 잔');
  });

  test('is the longest line, for a check, when nothing else tells', () => {
    expect(read(['유효기간 2027.03.15', '겨울 한정 손뜨개 목도리', '1234'])).toMatchObject({
      name: '겨울 한정 손뜨개 목도리',
      unsure: ['name'],
    });
  });

  test('needs a check when it holds stray signs', () => {
    expect(read(['상품명: 치즈|떡볶이']).unsure).toEqual(['name']);
    expect(read(['상품명: 롯데)초코바 [1+1]']).unsure).toEqual([]);
  });

  const DATE = '유효기간 2027.03.15';
  const apart = (...rows) => rows.map(([size, text], row) => lineAt(80, 1000 * row, size, text));

  // In each case the other clues favour another line.
  test.each([
    [
      'it stands under the brand',
      ['겨울 한정 신상', '1', '다이소', '수세미', '정성 가득한 우유'],
      '수세미',
    ],
    [
      'it leads into the details',
      [
        lineAt(80, 0, 30, '포근한 겨울 나기'),
        lineAt(80, 900, 30, '목도리'),
        lineAt(80, 1000, 30, DATE),
      ],
      '목도리',
    ],
    ['it has a tag', apart([30, '포근하고 따뜻한 겨울 나기'], [30, '[다이소] 수세미']), '수세미'],
    ['it is long', apart([30, '겨울'], [30, '손뜨개 목도리']), '손뜨개 목도리'],
    ['it names a product', apart([30, '포근한 겨울 나기'], [30, '카페 라떼']), '카페 라떼'],
    ['it is large', apart([30, '포근한 겨울 나기'], [40, '목도리'], [30, DATE]), '목도리'],
    [
      'it has a heading',
      [
        lineAt(80, 0, 30, '포근한 겨울 나기'),
        lineAt(80, 860, 30, '솔숲공방'),
        lineAt(80, 900, 30, '목도리'),
      ],
      '목도리',
    ],
    [
      'its rival heads another line',
      [lineAt(80, 0, 30, '솔숲 공방'), lineAt(80, 40, 30, 'No.1'), lineAt(80, 900, 30, '목도리')],
      '목도리',
    ],
    ['its rival is out of scale', apart([90, '겨울 나기'], [40, '목도리'], [30, DATE]), '목도리'],
    [
      'its rival lies among the details',
      apart(
        [30, '목도리'],
        [30, DATE],
        [30, '수량 1개'],
        [30, '주문일 2026.12.20'],
        [30, '포근한 겨울 나기'],
      ),
      '목도리',
    ],
    ['its rival is foreign lettering', apart([30, 'WINTER COLLECTION'], [30, '목도리']), '목도리'],
    ['its rival is a greeting', apart([30, '따뜻한 겨울 보내세요'], [30, '목도리']), '목도리'],
    ['its rival is a scrap', apart([30, '가 1 나 2 다 3'], [30, '목도리']), '목도리'],
  ])('is told by the clue that %s', (_, lines, name) => {
    expect(read(lines).name).toBe(name);
  });

  test('is never the status bar, a slogan or a button', () => {
    const lines = ['SKT 9:28', 'LTE 44%', '받은 선물함', '내 마음의 선물, 기프티쇼', '교환권 저장'];
    expect(read(lines)).toMatchObject({name: '', brand: ''});
  });
});

describe('a row that was read in pieces', () => {
  const after = ({frame}, text, {size = frame.height, drop = 0} = {}) =>
    lineAt(frame.left + frame.width + 20, frame.top + drop, size, text);
  const NAME = lineAt(80, 790, 38, '치즈떡볶이 세트');

  test('gives the whole brand', () => {
    const first = lineAt(500, 100, 27, 'Salt');
    const sign = after(first, '&');
    const lines = [after(sign, 'Straw'), lineAt(100, 100, 27, '교환처'), first, sign];
    expect(read(lines).brand).toBe('Salt & Straw');
  });

  test('flags a brand that a number follows', () => {
    const shop = lineAt(100, 100, 27, '교환처: 이마트');
    expect(read([shop, after(shop, '24')]).unsure).toContain('brand');
  });

  test.each([
    ['a size', after(NAME, 'L', {size: 30, drop: 6}), '치즈떡볶이 세트 L', false],
    ['a count', after(NAME, '2인분'), '치즈떡볶이 세트 2인분', false],
    ['a word', after(NAME, '곱빼기'), '치즈떡볶이 세트 곱빼기', true],
    ['a logo on its baseline', after(NAME, 'YUMMY'), '치즈떡볶이 세트', true],
    ['a logo in other type', after(NAME, '맛집', {size: 22}), '치즈떡볶이 세트', false],
  ])('gives the name that %s follows', (_, piece, name, flagged) => {
    const reading = read([...tableCard(), piece]);
    expect([reading.name, reading.unsure.includes('name')]).toEqual([name, flagged]);
  });
});
