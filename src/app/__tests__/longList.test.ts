import {settle, startHeadless} from '../../../test/headless';
import {deviceWith, storedVouchers, voucher} from '../../../test/vouchers';
import {changeVoucher, saveVouchers} from '../../entities/voucher';
import {deleteVouchers} from '../../features/delete-voucher/deleteVoucher';

jest.useFakeTimers();

const MANY = Array.from({length: 300}, (_, place) =>
  voucher({id: `v${place}`, barcodeValue: `CODE-${place}-END`}),
);
const LATTE = voucher({name: 'Latte', barcodeValue: 'LATTE-CODE'});

const everyRow = device => [...device.phone.disk.rows.values()].join();
const withMemos = async device => (await storedVouchers(device)).filter(({memo}) => memo);
const noteOnFirst = count =>
  saveVouchers({change: MANY.slice(0, count).map(({id}) => ({id, memo: 'Noted'}))});

/** Opens the app, makes each change in turn and closes it. Gives the state that it closed with. */
async function visit(device, ...changes) {
  const app = await startHeadless(device);
  for (const change of changes) {
    app.dispatch(change);
    await settle();
  }
  app.stop();
  return app.getState();
}

function damageCurrent({phone: {disk}}, part) {
  disk.rows.set(`${part}/${JSON.parse(disk.rows.get('current')).slots[part]}/0`, '{"version');
}

test('a change to a long list writes that voucher, and not the others', async () => {
  const device = await deviceWith(MANY);
  await visit(device, changeVoucher('v7', {memo: 'Noted'}));
  const {vouchers} = await visit(device, saveVouchers({add: [LATTE]}));
  expect(device.storage.set.mock.calls.join()).not.toContain('CODE-8-END');
  expect(vouchers.items).toHaveLength(301);
  expect(await storedVouchers(device)).toEqual(vouchers.items);
});

test('120 changes, one by one, are all there after a restart, and in order', async () => {
  const device = await deviceWith(MANY);
  await visit(device, ...MANY.slice(0, 120).map(({id}) => changeVoucher(id, {memo: 'Noted'})));
  expect(await withMemos(device)).toHaveLength(120);
  expect((await storedVouchers(device)).map(({id}) => id)).toEqual(MANY.map(({id}) => id));
});

test.each([
  ['its first change', 0],
  ['a later change', 3],
  ['the change that rewrites the list', 50],
])('killed at any step of %s, it reopens before or after it', async (_, earlier) => {
  const outcomes = new Set();
  for (let writes = 0; writes < 12; writes++) {
    const device = await deviceWith(MANY);
    await visit(device, noteOnFirst(earlier));
    device.phone.disk.writesLeft = writes;
    await visit(device, changeVoucher('v299', {memo: 'Noted'}));
    device.phone.disk.writesLeft = Infinity;
    expect((await visit(device)).storage.repairs).toBeNull();
    outcomes.add((await withMemos(device)).length);
  }
  expect([...outcomes]).toEqual([earlier, earlier + 1]);
});

test.each([
  ['added', LATTE],
  ['changed', MANY[0]],
])('no row holds the code of a voucher that was just %s and is deleted', async (_, gone) => {
  const device = await deviceWith(MANY);
  await visit(device, saveVouchers({add: [LATTE]}), noteOnFirst(2), deleteVouchers([gone]));
  expect(everyRow(device)).not.toContain(gone.barcodeValue);
  expect(await storedVouchers(device)).toHaveLength(300);
});

test('damage to the list loses no change, old or recent', async () => {
  const device = await deviceWith(MANY);
  await visit(device, noteOnFirst(40), noteOnFirst(60), changeVoucher('v299', {memo: 'Noted'}));
  damageCurrent(device, 'vouchers');
  await visit(device);
  expect(await withMemos(device)).toHaveLength(61);
});

test.each([0, 3])(
  'damage to the recent changes loses the last, and keeps its photo and the %i before it',
  async earlier => {
    const device = await deviceWith(MANY);
    await visit(device, noteOnFirst(earlier), saveVouchers({add: [LATTE]}));
    device.phone.disk.photos.set(LATTE.photo.name, {});
    damageCurrent(device, 'recentVouchers');
    expect((await visit(device)).storage.repairs).toMatchObject({restored: true, reset: false});
    expect((await visit(device)).storage.repairs).toBeNull();
    expect(await storedVouchers(device)).toHaveLength(300);
    expect(await withMemos(device)).toHaveLength(earlier);
    expect(device.phone.disk.photos.has(LATTE.photo.name)).toBe(true);
  },
);
