import {fireEvent, screen} from '@testing-library/react-native';
import {control, happen, launchWith, listedRows, tap} from '../../../test/app';
import {voucher} from '../../../test/vouchers';

const names = () => listedRows().map(row => row.split(',')[0]);

test('another month lists its own vouchers until a day is chosen, and Today returns', async () => {
  await launchWith(
    ['01-07', '02-03', '02-20'].map(day =>
      voucher({name: day, expiryDate: `2027-${day}`, usedReason: 'used'}),
    ),
  );
  await tap('Calendar', 'tab');
  await tap('Next month');
  expect(screen.getByText('The whole month')).toBeOnTheScreen();
  expect(names()).toEqual(['02-03', '02-20']);
  await tap(/^February 20, 2027/);
  expect(names()).toEqual(['02-20']);
  await tap('Next month');
  expect(screen.getByText('Nothing expires this month')).toBeOnTheScreen();
  expect(names()).toEqual([]);
  await tap('Today');
  expect(screen.getByText('Thursday, January 7')).toBeOnTheScreen();
  expect(names()).toEqual(['01-07']);
});

test('only the month on show has days to reach, however far and whichever way it is stepped', async () => {
  const days = () => screen.getAllByRole('button', {name: /^\w+ \d+, \d{4}/});
  await launchWith([voucher({expiryDate: '2027-04-30'})]);
  await tap('Calendar', 'tab');
  for (let step = 0; step < 3; step++) fireEvent.press(control('Next month'));
  await happen();
  expect(days()).toHaveLength(30);
  expect(days().at(-1)).toHaveAccessibleName('April 30, 2027, 1 voucher expires');
  await tap('Previous month');
  expect(days()).toHaveLength(31);
  expect(days()[0]).toHaveAccessibleName('March 1, 2027');
});
