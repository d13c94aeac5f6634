import {screen} from '@testing-library/react-native';
import {control, tap} from '../../../test/app';
import {openVoucher} from '../../../test/voucherScreen';
import {voucher} from '../../../test/vouchers';

const others = [
  voucher({name: 'Mocha', brand: 'Starbucks', expiryDate: '2027-03-01'}),
  voucher({name: 'Latte', brand: '스타벅스', expiryDate: '2027-02-01'}),
  voucher({name: 'Spent', brand: '스타벅스', usedReason: 'used'}),
  voucher({name: 'Old', brand: '스타벅스', expiryDate: '2027-01-01'}),
  voucher({name: 'Bun', brand: 'Bakery A'}),
];

test("steps go round the brand's unused vouchers, in any spelling, soonest first", async () => {
  await openVoucher({brand: '스타벅스'}, {others});
  expect(screen.getByText('1 of 3')).toBeOnTheScreen();
  for (const [arrow, name] of [
    ['Next voucher', 'Latte'],
    ['Next voucher', 'Mocha'],
    ['Next voucher', 'Americano'],
    ['Previous voucher', 'Mocha'],
  ]) {
    await tap(arrow);
    expect(control(name, 'heading')).toBeOnTheScreen();
  }
  await tap('Back');
  expect(control('Unused 4', 'tab')).toBeOnTheScreen();
});

test('"Mark used" offers the next until none is left, and its snackbar stays behind', async () => {
  await openVoucher({brand: '스타벅스'}, {others: others.slice(1)});
  await tap('Mark used');
  await tap('Show next');
  expect(control('Latte', 'heading')).toBeOnTheScreen();
  expect(screen.queryByText('Moved to Used')).toBeNull();
  await tap('Mark used');
  expect(screen.queryByText('Show next')).toBeNull();
});

test('vouchers with no brand are not one brand', async () => {
  await openVoucher({brand: ''}, {others: [voucher({name: 'Latte', brand: ''})]});
  expect(screen.queryByLabelText('Next voucher')).toBeNull();
});
