import {screen} from '@testing-library/react-native';
import {control, happen, launchWith, listedRows, swipe, tap} from '../../../test/app';
import {storedVouchers, voucher} from '../../../test/vouchers';

const chips = () => screen.getAllByRole('radio').map(chip => chip.props.accessibilityLabel);
const names = () => listedRows().map(row => row.split(',')[0]);

const WALLET = [
  voucher({name: 'Cake', brand: 'Starbucks', expiryDate: '2027-09-01'}),
  voucher({name: 'Latte', brand: '스벅', expiryDate: '2027-08-01'}),
  voucher({name: 'Mocha', brand: '스타벅스', usedReason: 'used'}),
  voucher({name: 'Tea', brand: '스타벅스', expiryDate: '2027-01-01'}),
  voucher({name: 'Bread', brand: 'Paris Baguette', expiryDate: '2027-01-09'}),
  voucher({name: 'Haircut', brand: ''}),
];

test("a brand's spellings are one chip, which counts and lists its unused vouchers", async () => {
  await launchWith(WALLET);
  expect(chips()).toEqual(['All', '스타벅스 2', 'Paris Baguette 1']);
  await tap('스타벅스 2', 'radio');
  expect(names()).toEqual(['Latte', 'Cake']);
  expect(screen.queryByText('Bread')).toBeNull();
  await tap('All', 'radio');
  expect(screen.getByText('Bread')).toBeOnTheScreen();
});

test('two vouchers for one order are shown and marked used in five taps', async () => {
  const device = await launchWith(WALLET);
  await tap('스타벅스 2', 'radio');
  await tap(/^Latte/);
  await tap('Mark used');
  await tap('Show next');
  expect(control('Cake', 'heading')).toBeOnTheScreen();
  await tap('Mark used');
  const used = (await storedVouchers(device)).filter(({usedAt}) => usedAt);
  expect(used.map(({name}) => name)).toEqual(['Cake', 'Latte', 'Mocha']);
});

test("once a brand's last voucher is spent, Home shows everything again, and stays so", async () => {
  await launchWith(WALLET);
  await tap('Paris Baguette 1', 'radio');
  await swipe(/Bread/);
  expect(names()).toEqual(['Haircut', 'Latte', 'Cake']);
  await tap('Undo');
  expect(control('All', 'radio')).toBeChecked();
});

test('cards and rows show what is left of a money voucher', async () => {
  const spends = [{id: 'lunch', amount: 12_700, spentAt: '2027-01-05T03:00:00.000Z'}];
  await launchWith([
    voucher({name: 'On a card', amount: 20_000, spends, expiryDate: '2027-01-09'}),
    voucher({name: 'In a row', amount: 50_000, spends}),
  ]);
  expect(control(/On a card/)).toHaveTextContent(/₩7,300 left/);
  expect(control(/In a row/)).toHaveTextContent(/₩37,300 left/);
});

test('Home is calm until a voucher comes within 7 days, and notices on return', async () => {
  const device = await launchWith([voucher({expiryDate: '2027-01-15'})]);
  expect(screen.getByText('Nothing expires in the next 7 days.')).toBeOnTheScreen();
  expect(screen.queryByText('Expiring soon')).toBeNull();
  device.phone.now += 86_400_000;
  await happen(device.phone.comeBack);
  expect(screen.getByText('Expiring soon')).toBeOnTheScreen();
  expect(control(/Americano.*D-7/)).toBeOnTheScreen();
  expect(screen.queryByText('Later')).toBeNull();
});
