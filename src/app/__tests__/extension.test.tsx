import {screen} from '@testing-library/react-native';
import {control, listedRows, tap} from '../../../test/app';
import {openVoucher} from '../../../test/voucherScreen';

test.each([
  ['Unused', '2027-02-06', '2027-05-06'],
  ['Expired', '2026-11-30', '2027-02-28'],
  ['Expired', '2026-03-01', '2027-04-07'],
])(
  'from %s, three months turn %s into %s, and Undo takes that back',
  async (tab, expiryDate, extended) => {
    const {stored} = await openVoucher({expiryDate}, {tab});
    await tap('Extended');
    await tap('3 months');
    expect(await stored()).toMatchObject({expiryDate: extended, differsFromPhoto: true});
    await tap('Undo');
    expect(await stored()).toMatchObject({expiryDate, differsFromPhoto: false});
  },
);

test('another date is never past, and returns an expired voucher to Unused with reminders', async () => {
  const {reminders} = await openVoucher({expiryDate: '2027-01-02'}, {tab: 'Expired'});
  await tap('Extended');
  await tap('Another date');
  expect(control('January 6, 2027')).toBeDisabled();
  await tap('January 31, 2027');
  expect(screen.getByText('Moved to Unused')).toBeOnTheScreen();
  expect(reminders.pending).toHaveLength(5);
});

test('"Refunded" files it under Used with its own tag, and can be undone', async () => {
  const {reminders, stored} = await openVoucher();
  await tap('Refunded');
  expect(reminders.pending).toEqual([]);
  await tap('Back');
  await tap('Used 1', 'tab');
  expect(listedRows()).toEqual(['Americano, Cafe B, Refunded Jan 7']);
  await tap(/^Americano/);
  await tap('Undo used');
  expect(await stored()).toMatchObject({usedAt: null, usedReason: null});
});

test('where the small print rules both out the screen says so, and leaves them to More', async () => {
  await openVoucher({noExtension: true});
  expect(screen.getByText(/can't be extended or refunded/)).toBeOnTheScreen();
  expect(screen.queryByText(/^(Extended|Refunded|The issuer may)/)).toBeNull();
  await tap('More');
  await tap('Extended');
  await tap('3 months');
  expect(screen.getByText('Extended to Apr 17')).toBeOnTheScreen();
});
