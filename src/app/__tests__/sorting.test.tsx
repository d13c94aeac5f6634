import {screen, within} from '@testing-library/react-native';
import {Image, Keyboard} from 'react-native';
import {
  control,
  happen,
  launchWith,
  listedRows,
  restart,
  swipe,
  tap,
  type,
} from '../../../test/app';
import {storedVouchers, voucher} from '../../../test/vouchers';

const counts = () =>
  screen
    .getAllByRole('tab', {name: /\d$/})
    .map(tab => Number(tab.props.accessibilityLabel.split(' ')[1]));
const names = () => listedRows().map(row => row.split(',')[0]);

async function openList(vouchers, options) {
  const device = await launchWith(vouchers, options);
  await tap('Vouchers', 'tab');
  return device;
}

test('a voucher is good through its last day, and moves at midnight with the list open', async () => {
  const device = await openList([voucher({expiryDate: '2027-01-07'})], {
    now: '2027-01-07T23:59+09:00',
  });
  expect(listedRows()).toEqual(['Americano, Cafe B, Jan 7, D-Day']);
  await happen(() => device.phone.setClock('2027-01-08T00:00+09:00'));
  expect(counts()).toEqual([0, 0, 1]);
  expect(screen.getByText('Nothing to use')).toBeOnTheScreen();
});

test('used rows say when and how, and expired rows how long ago', async () => {
  await openList([
    voucher({name: 'Spent', usedReason: 'used', usedAt: '2026-12-30T16:00:00.000Z'}),
    voucher({name: 'Given', usedReason: 'gifted'}),
    voucher({name: 'Old', expiryDate: '2027-01-02'}),
  ]);
  await tap('Used 2', 'tab');
  expect(listedRows()).toEqual(['Spent, Cafe B, Used Dec 31, 2026', 'Given, Cafe B, Gifted Jan 5']);
  await tap('Expired 1', 'tab');
  expect(listedRows()).toEqual(['Old, Cafe B, Expired 5 days ago']);
});

test('marking used ticks, says where it went, and cancels the reminders', async () => {
  const device = await openList([voucher()]);
  await swipe(/Americano/);
  expect(screen.getByText('Moved to Used')).toBeOnTheScreen();
  expect(device.haptics.tick).toHaveBeenCalledTimes(1);
  expect(counts()).toEqual([0, 1, 0]);
  expect(device.reminders.pending).toEqual([]);
});

test("one voucher's snackbar does not follow onto another's barcode", async () => {
  await openList([voucher(), voucher({name: 'Latte'})]);
  await swipe(/Americano/);
  await tap(/Latte/);
  expect(screen.queryByText('Moved to Used')).toBeNull();
});

test('a snackbar goes by itself, and each new one gets its own six seconds', async () => {
  await openList([voucher(), voucher({name: 'Latte'})]);
  for (const name of [/Americano/, /Latte/]) {
    await swipe(name);
    await happen(() => jest.advanceTimersByTime(4000));
    expect(control('Undo')).toBeOnTheScreen();
  }
  await happen(() => jest.advanceTimersByTime(1000));
  expect(screen.queryByText('Moved to Used')).toBeNull();
});

test('undo past the date says Expired, and the snackbar takes that back exactly', async () => {
  const gifted = voucher({expiryDate: '2027-01-06', usedReason: 'gifted', giftMessage: 'Enjoy'});
  const device = await openList([gifted]);
  await tap('Used 1', 'tab');
  await swipe(/Americano/);
  expect(screen.getByText('Moved to Expired')).toBeOnTheScreen();
  await tap('Undo');
  expect(await storedVouchers(device)).toEqual([
    {...gifted, updatedAt: '2027-01-07T03:00:00.001Z'},
  ]);
});

test('brand order is 가나다, blind to case, ties by expiry, and is remembered', async () => {
  const device = await openList(
    [
      ['나무', '09'],
      ['CAFE B', '12'],
      ['cafe b', '11'],
      ['CAFE B', '10'],
      ['bakery A', '13'],
      ['가게', '14'],
    ].map(([brand, day]) => voucher({name: day, brand, expiryDate: `2027-01-${day}`})),
  );
  await tap('By expiry');
  await restart(device);
  await tap('Vouchers', 'tab');
  expect(names()).toEqual(['14', '09', '13', '10', '11', '12']);
});

test("brand order has one heading for all of a brand's spellings, and no brand last", async () => {
  await openList(
    ['Starbucks', '', 'GS25', '스타벅스'].map(brand => voucher({name: `From ${brand}`, brand})),
  );
  await tap('By expiry');
  const headings = screen.getAllByRole('heading').map(heading => heading.props.children);
  expect(headings).toEqual(['Vouchers', '스타벅스', 'GS25', 'No brand']);
});

test('"See all vouchers" starts from the whole Unused tab', async () => {
  await openList([...'ABCDEF'].map(name => voucher({name})));
  await tap('Expired 0', 'tab');
  await type('Search', 'nothing');
  await tap('Home', 'tab');
  await tap('See all vouchers');
  expect(names()).toHaveLength(6);
});

test('tab counts follow the search, and a match in another tab is one tap away', async () => {
  await openList([voucher(), voucher({name: 'Latte', usedReason: 'used'})]);
  await type('Search', 'latte');
  expect(screen.getByText('No results')).toBeOnTheScreen();
  expect(counts()).toEqual([0, 1, 0]);
  await tap('Show 1 in Used');
  expect(names()).toEqual(['Latte']);
});

test('an emptied list offers none of its old rows, and a hidden tab catches up when shown', async () => {
  await openList([voucher()]);
  await swipe(/Americano/);
  expect(listedRows()).toEqual([]);
  await tap('Home', 'tab');
  expect(screen.queryByRole('button', {name: /Americano/})).toBeNull();
  await tap('Undo');
  await tap('Vouchers', 'tab');
  expect(names()).toEqual(['Americano']);
});

test('a row that is refilled shows its new voucher’s picture, and opens that voucher', async () => {
  const pictures = () => within(control(/^(Fresh|Spent),/)).UNSAFE_getAllByType(Image);
  await openList([voucher({name: 'Fresh'}), voucher({name: 'Spent', usedReason: 'used'})]);
  await tap('Used 1', 'tab');
  expect(pictures().map(({props}) => props.source.uri)).toEqual(['file:///photos/Spent.jpg']);
  await tap(/^Spent,/);
  expect(control('Spent', 'heading')).toBeOnTheScreen();
});

test('opening a search result puts the keyboard away, so that it can’t cover the barcode', async () => {
  await openList([voucher()]);
  await type('Search', 'ameri');
  const dismiss = jest.spyOn(Keyboard, 'dismiss').mockClear();
  await tap(/^Americano,/);
  expect(dismiss).toHaveBeenCalled();
});
