import {weeksOf} from '../day';

const datesOf = week => week.map(day => (day ? Number(day.slice(8)) : '.')).join(' ');

test.each([
  ['2026-02-14', 4, '1 2 3 4 5 6 7', '22 23 24 25 26 27 28'],
  ['2027-01-31', 6, '. . . . . 1 2', '31 . . . . . .'],
  ['2027-12-01', 5, '. . . 1 2 3 4', '26 27 28 29 30 31 .'],
  ['2028-02-01', 5, '. . 1 2 3 4 5', '27 28 29 . . . .'],
])('the month of %s has %i weeks, Sunday first', (day, count, first, last) => {
  const weeks = weeksOf(day).map(datesOf);
  expect([weeks.length, weeks[0], weeks.at(-1)]).toEqual([count, first, last]);
});
