import {instantOf} from '..';

test.each([
  ['an ordinary morning', '2027-01-17', '09:00', 'Asia/Seoul', '2027-01-17T00:00Z'],
  ['a half-hour zone', '2027-01-17', '00:05', 'Asia/Kolkata', '2027-01-16T18:35Z'],
  [
    'the morning clocks go forward',
    '2027-03-14',
    '09:00',
    'America/Los_Angeles',
    '2027-03-14T16:00Z',
  ],
  ['a skipped hour', '2027-03-14', '02:30', 'America/Los_Angeles', '2027-03-14T10:30Z'],
  ['a repeated hour', '2027-11-07', '01:30', 'America/Los_Angeles', '2027-11-07T08:30Z'],
  ['the morning clocks go back', '2027-11-07', '09:00', 'America/Los_Angeles', '2027-11-07T17:00Z'],
])('%s', (_, day, time, zone, utc) => {
  expect(instantOf(day, time, zone)).toBe(Date.parse(utc));
});
