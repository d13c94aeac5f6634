import {marksIn} from '../marks';
import {mended} from '../mend';
import {stripsOf} from '../strips';
import {tiltOf} from '../tilt';

const [width, height] = [600, 300];
const colourless = {width, height, data: new Uint8ClampedArray(width * height)};

/** A row of hollow squares, which are as good as letters to the line finder. */
const row = ({left, top, size, count, tone = 0, slope = 0}) =>
  Array.from({length: count}, (_, index) => {
    const x = index * (size + 4);
    return {left: left + x, top: Math.round(top + x * slope), size, tone};
  });

function pageWith(letters) {
  const data = new Uint8ClampedArray(width * height).fill(255);
  for (const {left, top, size, tone} of letters) {
    for (let y = 0; y < size; y++) {
      for (let x = 0; x < size; x++) {
        if (Math.min(x, y, size - 1 - x, size - 1 - y) < 4)
          data[(top + y) * width + left + x] = tone;
      }
    }
  }
  return {width, height, data};
}

test('a grey brand, a black name and the logo level with both stay apart', () => {
  const page = pageWith([
    ...row({left: 40, top: 100, size: 30, count: 4, tone: 170}),
    ...row({left: 40, top: 145, size: 40, count: 9}),
    {left: 456, top: 100, size: 85, tone: 0},
  ]);
  const strips = stripsOf(marksIn(page, colourless), page);
  expect(strips.map(({left, top, right, bottom}) => [left, top, right, bottom])).toEqual([
    [40, 100, 172, 130],
    [456, 100, 541, 185],
    [40, 145, 432, 185],
  ]);
});

test.each([-8, 0, 5])('lines at %d degrees are measured as such', degrees => {
  const slope = Math.tan((degrees * Math.PI) / 180);
  const page = pageWith(
    [100, 160].flatMap(top => row({left: 40, top, size: 30, count: 14, slope})),
  );
  const measured = (tiltOf(marksIn(page, colourless)) * 180) / Math.PI;
  expect(measured).toBeCloseTo(degrees, 0);
});

test.each([
  ['글레이즈드 도넷', '글레이즈드 도넛'],
  ['펠시콜라1.251', '펩시콜라1.25L'],
  ['우유 200m]', '우유 200ml'],
])('%j is mended to %j', (text, right) => {
  expect(mended(text)).toBe(right);
});

test.each([
  '참쌀선과',
  '도널드 덕 인형',
  '만두 빚기 체험',
  '쿠폰당 1회',
  '통팝콘',
  '콜라 1,500원',
  '마카롱 (5)',
  '[케이블 2m]',
])('%j is right as it is', text => {
  expect(mended(text)).toBe(text);
});
