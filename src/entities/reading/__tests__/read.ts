import {readVouchers} from '..';

export const TODAY = '2027-01-07';

/** A line set at `size` pixels, about as wide as print would be. */
export function lineAt(left, top, size, text) {
  const ems = [...text].reduce(
    (sum, one) => sum + (/[가-힣]/.test(one) ? 1 : one === ' ' ? 0.3 : 0.6),
    0,
  );
  return {text, frame: {left, top, width: ems * size, height: size}};
}

export const bars = (value, format = 'CODE128', frame) => ({value, format, frame});

export const readAll = (lines, {barcodes = [], savedBrands, ...rest} = {}) =>
  readVouchers(
    {lines: lines.map(line => (typeof line === 'string' ? {text: line} : line)), barcodes, ...rest},
    {today: TODAY, savedBrands},
  );

export const read = (lines, options) => readAll(lines, options).readings[0];

export const paste = text => readVouchers({text}, {today: TODAY});

export const moved = (lines, right, down) =>
  lines.map(({text, frame}) => ({
    text,
    frame: {...frame, left: frame.left + right, top: frame.top + down},
  }));

/** The commonest layout: picture, brand, name beside a logo, number, then a table. */
export const tableCard = ({
  heading = '골목식당',
  name = ['치즈떡볶이 세트'],
  shop = heading,
  number = '4410 8827 3051',
  date = '2027.03.15',
} = {}) => [
  lineAt(200, 300, 70, '진하고 고소한 우유'),
  lineAt(80, 740, 30, heading),
  lineAt(640, 770, 24, 'FRESH'),
  ...name.map((text, row) => lineAt(80, 790 + 50 * row, 38, text)),
  lineAt(240, 1100, 36, number),
  lineAt(100, 1200, 27, '교환처'),
  lineAt(100, 1285, 27, '유효기간'),
  lineAt(100, 1370, 27, '주문번호'),
  lineAt(500, 1200, 27, shop),
  lineAt(500, 1285, 27, date),
  lineAt(500, 1370, 27, '2027061512'),
  lineAt(220, 1470, 38, 'kakaotalk 선물하기'),
];
