import fc from 'fast-check';
import {addDays} from '../../../shared/lib';
import {lineAt, read, TODAY} from './read';

test.each(
  [
    ['유효기간 2027.03.15'],
    ['사용기한: 2027-03-15'],
    ['2027/03/15까지'],
    ['~27.03.15'],
    ['만료 27년 3월 15일'],
    ['유효기간 20270315'],
    ['유효기간 2027. 3. 15.(월) 23:59'],
    ['유 효 기 간 2027 년 03 월 15 일'],
    ['유효기간：２０２７．０３．１５'],
    ['유효기간 2O27,O3.l5'],
    ['유효기간 2027–03–15'],
    ['사용기한 12027.03.15'],
    ['유호기간 2027.03.15'],
    ['EXPIRES Mar 15, 2027'],
    ['Valid until 15th March 2027'],
    ['Expires 15/03/2027'],
    ['Expires 15/03/27'],
    ['Exp 3/15/27'],
    ['유효기간 2026.12.01 ~ 2027.03.15'],
    ['유효기간 2026.12.01 2027.03.15'],
    ['사용기간 2026.12.01~03.15'],
    ['유효기간 2027-02-01 00:00:00 ~ 2027-03-15 23:59:59'],
    ['유효기간 2027년 2월 1일(월요일) 오전 10시 ~ 3월 15일'],
    ['유효기간 구매일(2027.01.15)로부터 60일, 2027.03.15까지'],
    ['2026년 12월 1일부터 2027년 3월 15일까지'],
    ['유효기간 2026.12.01 ~', '2027.03.15'],
    ['■ 교환기간 : 2026-12-30 ~ 2027-', '03-15'],
    ['수량: 1개 유효기간: 2027.03.15'],
    ['유효기간: 2027.03.15 (기간 연장 및 환불 불가)'],
    ['유효기간 2027.03.15까지 (환불은 2031.03.15까지)'],
    ['Valid 15.12.2026-15.03.2027'],
    ['만료일', '2027.03.15'],
    ['유효기간 2027.03.15', '유효기간 만료 후 2031.03.15까지 환불 가능'],
    ['유효기간 2027.03.15', '유효기간 연장은 2027.02.13부터 가능'],
    ['유통기한 2027.11.02', '~ 2027.03.15'],
    ['주문일', '유효기간', '2026.12.20', '2027.03.15', '이벤트 기간 ~2027.06.30'],
  ].map(lines => [lines]),
)('is sure of the expiry in %j', lines => {
  const {expiryDate, unsure} = read(lines);
  expect(expiryDate).toBe('2027-03-15');
  expect(unsure).not.toContain('expiryDate');
});

test.each([
  '유효기간 2027.02.30',
  '유효기간 2027.01.01 ~ 2027.02.30',
  '유효기간 2026.12.01 ~',
  '주문일 2026.12.20',
  '2026년 12월 18일 금요일',
  '2026. 12. 24. 오후 8:12',
  '고객센터 02-2027-0315',
  '2027 0315 8841',
  '2099.12.31',
  '콜라 1.25',
])('finds no expiry in %j', text => {
  expect(read([text]).expiryDate).toBe('');
});

test.each([
  ['has no label', ['2027.03.15'], '2027-03-15'],
  ['has no year', ['유효기간 3월 15일까지'], '2027-03-15'],
  ['has no year and has just passed', ['유효기간 12월 31일까지'], '2026-12-31'],
  ['could be day or month first', ['Expires 03/04/2027'], '2027-03-04'],
  ['could have its year at either end', ['Valid until 28/02/27'], '2027-02-28'],
  ['is foreign, inside a Korean app', ['받은 선물함', 'Expires 28/02/27'], '2027-02-28'],
  [
    'shares its label with another',
    ['유효기간 평일 2027.03.15, 주말 2027.02.15까지'],
    '2027-03-15',
  ],
  ['is counted from a day beside it', ['유효기간 2027.02.01로부터 30일'], '2027-03-02'],
  ['has lost a dot', ['기간 : 2706.05 까지'], '2027-06-05'],
  ['seems to have lost a digit', ['유효기간 2027.03.1'], '2027-03-01'],
  ['has passed, as the start of a range would have', ['유효기간 2026.12.30'], '2026-12-30'],
  ['is labelled but long past', ['유효기간 2024.06.11'], '2024-06-11'],
  ['ends before it starts', ['유효기간 2026.12.01 ~ 2026.03.15'], '2026-03-15'],
  ['may start a range whose end is garbled', ['유효기간 2026.12.01 2027.931'], '2026-12-01'],
  [
    'was read twice with one digit apart',
    ['유효기간 2027.03.15', '안내', '2027.08.15'],
    '2027-03-15',
  ],
])('asks for a check when the date %s', (_, lines, day) => {
  const {expiryDate, unsure} = read(lines);
  expect(expiryDate).toBe(day);
  expect(unsure).toContain('expiryDate');
});

test('reads a short Korean date year first, and offers the other order of a foreign one', () => {
  expect(read(['교환처 CU', '유효기간 28/02/27'])).toMatchObject({
    expiryDate: '2028-02-27',
    unsure: [],
  });
  expect(read(['Valid until 28/02/27']).otherDates).toEqual(['2028-02-27']);
});

test('takes the latest of unlabelled dates and offers the next three', () => {
  expect(
    read(['2027.01.20', '2027.05.02', '2027.02.11', '2027.04.13', '2027.03.24']),
  ).toMatchObject({
    expiryDate: '2027-05-02',
    otherDates: ['2027-04-13', '2027-03-24', '2027-02-11'],
  });
});

test('counts a period from the issue date, with the safer end first', () => {
  expect(read(['발행일 2026.12.20', '유효기간 발행일로부터 30일'])).toMatchObject({
    expiryDate: '2027-01-18',
    otherDates: ['2027-01-19'],
    unsure: ['expiryDate'],
  });
});

test('pairs a label with the date on its row, whatever order they come in', () => {
  const lines = [
    lineAt(80, 100, 30, '유효기간'),
    lineAt(80, 180, 30, '행사기간'),
    lineAt(700, 180, 30, '2027.09.30'),
    lineAt(700, 100, 30, '2027.03.15'),
  ];
  expect(read(lines)).toMatchObject({expiryDate: '2027-03-15', otherDates: [], unsure: []});
});

test.each([
  ['a range that lost its tilde', '2027.02.01', '2027.03.15'],
  ['a date', '2027년 03월', '15일'],
])('joins %s that came as two pieces of one row', (_, first, second) => {
  const lines = [
    lineAt(80, 100, 30, '유효기간'),
    lineAt(400, 100, 30, first),
    lineAt(640, 100, 30, second),
  ];
  expect(read(lines)).toMatchObject({expiryDate: '2027-03-15', otherDates: []});
});

test('reads any day of the next five years in any common spelling', () => {
  const spellings = ['Y.M.D', 'Y-M-D', 'Y/m/d', 'Y년 m월 d일', 'y.M.D', 'YMD', 'Y. m. d.'];
  fc.assert(
    fc.property(
      fc.integer({min: 1, max: 1800}),
      fc.constantFrom(...spellings),
      (days, spelling) => {
        const day = addDays(TODAY, days);
        const [Y, M, D] = day.split('-');
        const parts = {Y, M, D, y: Y.slice(2), m: Number(M), d: Number(D)};
        const text = `유효기간 ${spelling.replace(/[ymd]/gi, part => parts[part])}`;
        expect(read([text])).toMatchObject({expiryDate: day, unsure: []});
      },
    ),
    {seed: 3, numRuns: 300},
  );
});

test.each([
  [
    'the expiry has lost its label',
    ['새해 적금', '2027.04.30까지', '카페 라떼', '2027년 03월 15일'],
  ],
  ['the label has lost its date', ['새해 적금', '2027.04.30까지', '카페 라떼', '유효기간']],
])('the last day of a banner needs a check when %s', (_, lines) => {
  expect(read(lines).unsure).toContain('expiryDate');
});

test.each([
  [['유효기간 2026.12.01'], true],
  [['2026.09.01 ~ 2026.12.01'], true],
  [['2022년 3월 1일까지'], true],
  [['유효기간 26.12.01'], true],
  [['2026.12.01'], false],
  [['유효기간 12월 1일'], false],
  [['유효기간 2026.12.01 ~ 2O2?.0#.0l'], false],
  [['유효기간 2026.12.01 2027.33.01'], false],
  [['유효기간 2026.12.01', '2?27.0#.01까지'], false],
  [['유효기간 2026.12.01', '2027.03.01'], false],
])('whether %j is plainly past: %s', (lines, looksExpired) => {
  expect(read(lines)).toMatchObject({looksExpired});
});
