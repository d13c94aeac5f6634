import {fireEvent, screen} from '@testing-library/react-native';
import {control, field, happen, listedRows, tap, type} from '../../../test/app';
import {openVoucher} from '../../../test/voucherScreen';

const spent = (...amounts) =>
  amounts.map(amount => ({id: `${amount}`, amount, spentAt: '2027-01-02T03:00:00.000Z'}));
const undoAt = index =>
  happen(() => fireEvent.press(screen.getAllByRole('button', {name: 'Undo'}).at(index)));

async function spend(typed) {
  await tap('Use part');
  await type('Amount spent', typed);
  await tap('Save');
}

test('an ordinary voucher has no control for money, steps or extension', async () => {
  await openVoucher({expiryDate: '2027-02-07'});
  expect(screen.getAllByRole('button').map(({props}) => props.accessibilityLabel)).toEqual([
    'Back',
    'Edit',
    'Delete',
    '9000 1234 5678',
    'View photo',
    'Send as gift',
    'Mark used',
  ]);
});

test('a spend lowers what is left, on the screen and in its row', async () => {
  await openVoucher({amount: 30_000});
  await spend('2만 2700');
  expect(screen.getByText('₩7,300 left')).toBeOnTheScreen();
  expect(screen.getByText('₩22,700')).toBeOnTheScreen();
  expect(screen.getByText('Spent ₩22,700, leaving ₩7,300')).toBeOnTheScreen();
  await tap('Back');
  expect(listedRows()).toEqual(['Americano, Cafe B, ₩7,300 left, Jan 17, D-10']);
});

test('too much, zero and an ambiguous amount are named at the field', async () => {
  const {stored} = await openVoucher({amount: 30_000, spends: spent(22_700)});
  await tap('Use part');
  for (const [typed, problem] of [
    ['7,301', /more than the balance of ₩7,300/],
    ['0원', /more than 0/],
    ['2.700', /more than one amount/],
    ['', /Enter an amount/],
  ]) {
    await type('Amount spent', typed);
    await tap('Save');
    expect(field('Amount spent').props.accessibilityHint).toMatch(problem);
  }
  expect((await stored()).spends).toHaveLength(1);
});

test('"All of it" moves it to Used, and undoing any spend brings it back', async () => {
  const {reminders, stored} = await openVoucher({amount: 30_000, spends: spent(4000)});
  await tap('Use part');
  await tap('All of it');
  expect(screen.getByText('Moved to Used')).toBeOnTheScreen();
  expect(reminders.pending).toEqual([]);

  await undoAt(1);
  expect(await stored()).toMatchObject({usedAt: null, spends: [{amount: 26_000}]});
  expect(reminders.pending).toHaveLength(5);
});

test('"Undo used" on an empty voucher takes back its last spend, and Undo restores that', async () => {
  const empty = {amount: 5000, spends: spent(3000, 2000), usedReason: 'used'};
  const {stored} = await openVoucher(empty, {tab: 'Used'});
  await tap('Undo used');
  expect(screen.getByText('₩2,000 left')).toBeOnTheScreen();
  await undoAt(-1);
  expect(await stored()).toMatchObject({...empty, usedAt: '2027-01-05T03:00:00.000Z'});
});

test.each([
  [20_000, 11_999],
  [10_000, 7999],
])('of %d, the refund line comes one won after %d', async (amount, almost) => {
  await openVoucher({amount, spends: spent(almost), expiryDate: '2027-12-31'});
  expect(screen.queryByText('The shop may refund the rest.')).toBeNull();
  await spend('1');
  expect(screen.getByText('The shop may refund the rest.')).toBeOnTheScreen();
  await tap('More');
  expect(control('Refunded')).toBeOnTheScreen();
});

test('a spend that cannot be stored is named, keeps what was typed and counts once', async () => {
  const {phone, stored} = await openVoucher({amount: 5000});
  phone.disk.full = true;
  await spend('5000');
  expect(screen.getByText(/^Not saved/)).toBeOnTheScreen();
  phone.disk.full = false;
  await tap('Save');
  expect(await stored()).toMatchObject({usedReason: 'used', spends: [{amount: 5000}]});
});

test.each(['Use part', 'Extended'])(
  'a notification\'s "Mark used" closes the dialog of "%s" for good',
  async opener => {
    const {reminders} = await openVoucher({amount: 5000});
    await tap(opener);
    await happen(() => reminders.markUsed(reminders.pending[0]));
    await tap('Undo used');
    expect(screen.queryByText('Cancel')).toBeNull();
  },
);
