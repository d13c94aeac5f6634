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

  test('is never the status bar, a slogan or a button', () => {
    const lines = ['SKT 9:28', 'LTE 44%', '받은 선물함', '내 마음의 선물, 기프티쇼', '교환권 저장'];
    expect(read(lines)).toMatchObject({name: '', brand: ''});
  });
});
