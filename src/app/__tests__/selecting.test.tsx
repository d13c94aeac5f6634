import {fireEvent, screen} from '@testing-library/react-native';
import {control, happen, launchWith, tap, type} from '../../../test/app';
import {storedVouchers, voucher} from '../../../test/vouchers';

const stored = async device =>
  (await storedVouchers(device)).map(({name, usedReason}) => `${name} ${usedReason ?? 'unused'}`);
const AT_FIRST = ['Latte unused', 'Iced latte unused', 'Cake unused', 'Mocha gifted'];

async function openList() {
  const device = await launchWith([
    ...['Latte', 'Iced latte', 'Cake'].map(name => voucher({name})),
    voucher({name: 'Mocha', usedReason: 'gifted'}),
  ]);
  await tap('Vouchers', 'tab');
  return device;
}

const hold = name => happen(() => fireEvent(control(name), 'longPress'));

test('a long press selects, several are marked used at once, and one Undo brings all back', async () => {
  const device = await openList();
  await hold(/^Latte/);
  await tap(/^Cake/, 'checkbox');
  expect(control('2 selected', 'heading')).toBeOnTheScreen();
  await tap('Mark used');
  expect(await stored(device)).toEqual([
    'Latte used',
    'Iced latte unused',
    'Cake used',
    'Mocha gifted',
  ]);
  expect(control('Unused 1', 'tab')).toBeOnTheScreen();
  await tap('Undo');
  expect(await stored(device)).toEqual(AT_FIRST);
});

test('"Select all" takes one tab, and deleting asks first', async () => {
  const device = await openList();
  await tap('Select');
  expect(control('Delete')).toBeDisabled();
  await tap('Select all');
  await tap('Delete');
  expect(screen.getByText('Delete 3 vouchers?')).toBeOnTheScreen();
  await tap('Cancel');
  expect(await stored(device)).toEqual(AT_FIRST);
  await tap('Delete');
  await tap('Delete');
  expect(await stored(device)).toEqual(['Mocha gifted']);
  expect([...device.phone.disk.photos.keys()]).toEqual(['Mocha.jpg']);
  expect(device.reminders.pending).toEqual([]);
});

test('a selected voucher that the search hides is left alone', async () => {
  const device = await openList();
  await hold(/^Cake/);
  await tap('Select all');
  await type('Search', 'latte');
  await tap('Delete');
  await tap('Delete');
  expect(await stored(device)).toEqual(['Cake unused', 'Mocha gifted']);
});

test('the question about deleting closes when midnight takes its vouchers off the tab', async () => {
  const device = await openList();
  await hold(/^Cake/);
  await tap('Delete');
  await happen(() => device.phone.setClock('2027-01-18T00:00+09:00'));
  expect(screen.queryByText('Cancel')).toBeNull();
  expect(await stored(device)).toEqual(AT_FIRST);
});

test('on a full disk none of them moves, and the cause is named', async () => {
  const device = await openList();
  await tap('Select');
  await tap('Select all');
  device.phone.disk.full = true;
  await tap('Mark used');
  expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
  expect(control('Unused 3', 'tab')).toBeOnTheScreen();
});

test("a screen reader selects by the row's action, and Back ends it", async () => {
  const device = await openList();
  await tap('Used 1', 'tab');
  const row = control(/^Mocha/);
  const {name} = row.props.accessibilityActions.find(({label}) => label === 'Select');
  await happen(() => fireEvent(row, 'accessibilityAction', {nativeEvent: {actionName: name}}));
  expect(control(/^Mocha/, 'checkbox')).toBeChecked();
  expect(screen.queryByText('Mark used')).toBeNull();
  await happen(device.phone.pressBack);
  expect(screen.queryByRole('checkbox')).toBeNull();
});
