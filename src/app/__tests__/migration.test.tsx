import {screen} from '@testing-library/react-native';
import {control, field, launch, tap} from '../../../test/app';
import {fakeDevice} from '../../../test/fakes/device';
import {settle, startHeadless} from '../../../test/headless';
import {picture, storedData} from '../../../test/vouchers';
import {settingsChanged} from '../../entities/settings';
import {saveVouchers} from '../../entities/voucher';
// What each format version left on phones. Never edit them.
import formatOne from './fixtures/format-1.json';
import formatTwo from './fixtures/format-2.json';
import formatThree from './fixtures/format-3.json';

function phoneWith(rows) {
  const device = fakeDevice();
  Object.entries(rows).forEach(([key, value]) => device.phone.disk.rows.set(key, value));
  return device;
}

function phoneFromVersionOne() {
  const device = phoneWith(formatOne);
  device.phone.disk.photos.set('cake.jpg', picture());
  return device;
}

const released = (part, rows = formatOne) => JSON.parse(rows[`${part}/a/0`]).data;

test.each([false, true])('version 1 opens whole and unannounced (full disk: %s)', async full => {
  const device = phoneFromVersionOne();
  device.phone.disk.full = full;
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  await launch(device);
  expect(device.screen.setThemeChoice).toHaveBeenCalledWith('dark');
  expect(device.phone.disk.photos.size).toBe(1);

  await tap('No');
  expect(screen.queryByText(/Not saved|damaged/)).toBeNull();
  await tap('Notifications');
  await tap(/^딸기 케이크 🍰, .*Expires in 7 days, Jan 5 .*Unread/);
  for (const text of ['달빛제과', '0012 3456 7890 5', 'From Mum']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
  await tap('Send as gift');
  expect(field('Message')).toHaveDisplayValue('반쯤 쓴 글');
  expect(control('Enjoy!')).toBeOnTheScreen();
  await tap('Back');
  await tap('Back');
  await tap('Back');
  await tap('Vouchers', 'tab');
  expect(control('By brand')).toBeOnTheScreen();
  await tap('Used 1', 'tab');
  await tap('Film ticket, Gifted Jan 5');
  expect(screen.getByText('Enjoy!')).toBeOnTheScreen();
});

test('a voucher that version 1 deleted leaves the spare slot, and a lost one keeps its photo', async () => {
  const device = phoneFromVersionOne();
  const {rows, photos} = device.phone.disk;
  rows.set('vouchers/b/0', formatOne['vouchers/a/0'].replace('0012345678905', 'DELETED-CODE'));
  rows.set('rejected/vouchers/1799290800000-0/0', '{"version":1,"data":{"ite');
  photos.set('lost.jpg', picture());
  (await startHeadless(device)).stop();
  photos.set('never-saved.jpg', picture());
  (await startHeadless(device)).stop();
  expect([...rows.values()].join()).not.toContain('DELETED-CODE');
  expect([...photos.keys()]).toEqual(['cake.jpg', 'lost.jpg']);
});

test('a GS1-128 that version 1 stored with its mark becomes one', async () => {
  const device = phoneFromVersionOne();
  const [cake] = released('vouchers').items;
  const items = [{...cake, barcodeValue: ']C10108801234567893', barcodeFormat: 'CODE128'}];
  device.phone.disk.rows.set('vouchers/a/0', JSON.stringify({version: 1, data: {items}}));
  expect((await storedData(device)).vouchers.items).toMatchObject([
    {barcodeValue: '0108801234567893', barcodeFormat: 'GS1_128'},
  ]);
});

test('killed at any step of its first commit, version 1 reopens before or after it', async () => {
  const outcomes = new Set();
  for (let writes = 0; writes < 16; writes++) {
    const device = phoneFromVersionOne();
    device.phone.disk.writesLeft = writes;
    const app = await startHeadless(device);
    app.dispatch(
      saveVouchers({
        change: [{id: 'film', noExtension: true, updatedAt: '2026-12-01T00:00:00.000Z'}],
        alongWith: [settingsChanged({remind30: true})],
      }),
    );
    await settle();
    app.stop();

    device.phone.disk.writesLeft = Infinity;
    const reopened = await startHeadless(device);
    reopened.stop();
    expect(reopened.getState().storage.repairs).toBeNull();
    const {vouchers, settings, alerts, gifts} = await storedData(device);
    expect(vouchers).toMatchObject(released('vouchers'));
    expect(settings).toMatchObject(released('settings'));
    expect(alerts.items).toMatchObject(released('alerts').items);
    expect(gifts.drafts).toMatchObject(released('gifts').drafts);
    expect(gifts.handOff.startedAt).toBe(released('gifts').handOff.at);
    outcomes.add(`${vouchers.items[1].noExtension} ${settings.remind30}`);
  }
  expect([...outcomes]).toEqual(['false false', 'true true']);
});

test('version 2 opens whole', async () => {
  const opened = await storedData(phoneWith(formatTwo));
  for (const part of Object.keys(JSON.parse(formatTwo.current).slots)) {
    expect(opened[part]).toMatchObject(released(part, formatTwo));
  }
});

test('version 3 opens whole, with its recent changes in place', async () => {
  const opened = await storedData(phoneWith(formatThree));
  const [, ...unchanged] = released('vouchers', formatThree).items;
  const [changed, added] = released('recentVouchers', formatThree).items;
  expect(opened.vouchers.items).toMatchObject([changed, ...unchanged, added]);
  for (const part of ['settings', 'alerts', 'gifts', 'libraryMemory']) {
    expect(opened[part]).toMatchObject(released(part, formatThree));
  }
});
