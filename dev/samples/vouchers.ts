import type {Voucher} from '../../src/entities/voucher';
import {addDays, DAY_MS, type Day} from '../../src/shared/lib';

export const PHOTO_SIZE = {width: 720, height: 1400};

/** Made-up shops, so that no sample can pass for a real voucher. */
export const PRODUCTS = [
  {brand: '꼬꼬마을', name: '후라이드+콜라 1.25L', picture: 'fried-chicken', hue: 28},
  {brand: '구름커피', name: '아이스 아메리카노 2잔', picture: 'coffee-cup', hue: 160},
  {
    brand: '달빛제과',
    name: '케이크 2만원권',
    picture: 'desert-cake',
    hue: 345,
    amount: 20_000,
    spent: 6500,
  },
  {brand: 'Oven Nine', name: '페퍼로니 피자 L', picture: 'pizza', hue: 10},
  {brand: '달빛제과', name: '소금빵 4개입 선물 상자', picture: 'bread', hue: 45},
  {
    brand: '눈꽃상회',
    name: '모바일 금액권 3만원권',
    picture: 'desert-icecream',
    hue: 200,
    amount: 30_000,
    spent: 22_700,
  },
  {brand: 'Bun & Bun', name: '더블 치즈버거 세트', picture: 'hamburger', hue: 55},
  {brand: '골목24', name: '모바일 상품권 5,000원', picture: 'milk', hue: 260, amount: 5000},
  {brand: '동글도넛', name: '글레이즈드 하프 더즌', picture: 'desert-donut', hue: 320},
  {brand: '초록찻집', name: '제주 말차 라테', picture: 'tea', hue: 110},
  {brand: '바다초밥', name: '모둠 초밥 2인', picture: 'sushi', hue: 220},
];

const FIRST_DAYS_LEFT = [0, 3, 6, 15, 15, 41, 96, -5, 11, 180, -40];

/** The same vouchers for the same count: a few telling cases, then a spread over the year. */
export function sampleVouchers(count: number, today: Day, now: number): Voucher[] {
  const daysAgo = (days: number) => new Date(now - days * DAY_MS).toISOString();
  return Array.from({length: count}, (_, index) => {
    const {brand, name, amount = null, spent} = PRODUCTS[index % PRODUCTS.length]!;
    const round = Math.floor(index / PRODUCTS.length);
    const usedReason = ([null, 'used', 'gifted'] as const)[Math.max(0, (index % 10) - 7)]!;
    return {
      id: `sample-${index}`,
      name,
      brand: round > 1 ? `${brand} ${(round % 15) + 1}호점` : brand,
      expiryDate: addDays(today, FIRST_DAYS_LEFT[index] ?? ((index * 137) % 400) - 35),
      barcodeValue: String(900_000_000_000 + (((index + 1) * 38_461_538_467) % 99_999_999_977)),
      barcodeFormat: 'CODE128',
      photo: {
        name: `sample-${index}.jpg`,
        aspect: PHOTO_SIZE.width / PHOTO_SIZE.height,
        crop: {left: 0, top: 0, width: 1, height: 1},
        fingerprint: null,
      },
      memo: '',
      amount,
      spends: spent ? [{id: `spend-${index}`, amount: spent, spentAt: daysAgo(45)}] : [],
      noExtension: false,
      differsFromPhoto: false,
      usedAt: usedReason && daysAgo((index % 20) + 1),
      usedReason,
      giftMessage: usedReason === 'gifted' ? '시험 보느라 고생했어. 맛있게 먹어!' : null,
      createdAt: daysAgo(60),
      updatedAt: daysAgo(60),
    };
  });
}
