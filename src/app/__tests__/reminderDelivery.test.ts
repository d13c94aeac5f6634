import {settle, startHeadless} from '../../../test/headless';
import {deviceWith, storedVouchers, voucher} from '../../../test/vouchers';
import {settingsChanged} from '../../entities/settings';
import {changeVoucher, vouchersDeleted} from '../../entities/voucher';

jest.useFakeTimers();

const LAST_MORNING = '2027-01-17T09:05+09:00';
const USED = {usedAt: '2027-01-17T00:06:00.000Z', usedReason: 'used'};
/** So many that reminders due together share a notification. */
const CROWD = Array.from({length: 12}, (_, id) =>
  voucher({id: `v${id}`, expiryDate: '2027-06-01'}),
);
const TWO_IN_A_CROWD = [voucher(), voucher({name: 'Latte'}), ...CROWD];

/** The app on the eve of the vouchers' last day. */
async function phoneWith(vouchers, options) {
  const device = await deviceWith(vouchers, {now: '2027-01-16T20:00+09:00', ...options});
  const app = await startHeadless(device);
  const andSettle = act => value => (act(value), settle());
  return {
    ...device,
    app,
    change: andSettle(action => Promise.resolve(app.dispatch(action)).catch(() => {})),
    setClock: andSettle(device.phone.setClock),
    tray: () => device.reminders.delivered.map(({title, body}) => `${title}: ${body}`),
  };
}

describe('a last-day reminder comes once', () => {
  const ONCE = ['Cafe B Americano: Expires today'];

  test.each([
    ['later, after it was sent', '12:00', '20:00'],
    ['into the past, before it was sent', '08:30', '08:00'],
  ])('when the time moves %s', async (_, now, remindTime) => {
    const {setClock, change, tray} = await phoneWith([voucher()]);
    await setClock(`2027-01-17T${now}+09:00`);
    await change(settingsChanged({remindTime}));
    await setClock('2027-01-17T23:00+09:00');
    expect(tray()).toEqual(ONCE);
  });

  test.each(['time', 'zone'])(
    'and is an alert, when the %s moves there and back after an edit',
    async moved => {
      const {app, phone, setClock, change, tray} = await phoneWith([voucher()]);
      await setClock('2027-01-17T08:00+09:00');
      await change(changeVoucher('Americano', {memo: 'For lunch'}));
      for (const [remindTime, timeZone] of [
        ['07:00', 'Pacific/Auckland'],
        ['09:00', 'Asia/Seoul'],
      ]) {
        if (moved === 'time') await change(settingsChanged({remindTime}));
        else phone.timeZone = timeZone;
        await setClock(phone.now + 60_000);
        expect(app.getState().alerts.items).toMatchObject([{type: 'today'}]);
      }
      await setClock('2027-01-17T23:00+09:00');
      expect(tray()).toEqual(ONCE);
    },
  );

  test.each(['Europe/Paris', 'America/Los_Angeles'])(
    'after a flight from %s to Seoul, with the app opened that afternoon',
    async timeZone => {
      const device = await phoneWith([voucher()], {timeZone});
      // The phone is off in the air.
      device.reminders.dozing = true;
      device.app.stop();
      device.phone.timeZone = 'Asia/Seoul';
      await device.setClock('2027-01-17T14:00+09:00');
      await startHeadless(device);
      expect(device.tray()).toEqual(ONCE);
      device.reminders.dozing = false;
      await device.setClock('2027-01-17T23:00+09:00');
      expect(device.tray()).toEqual(ONCE);
    },
  );

  test('after a flight from Seoul to Paris, where it is 09:00 again', async () => {
    const {phone, setClock, tray} = await phoneWith([voucher()]);
    phone.timeZone = 'Europe/Paris';
    await setClock(LAST_MORNING);
    await setClock('2027-01-17T23:00+01:00');
    expect(tray()).toEqual(ONCE);
  });
});

describe('a reminder that Android is holding back', () => {
  async function dozingWith(vouchers) {
    const device = await phoneWith(vouchers);
    device.reminders.dozing = true;
    await device.setClock(LAST_MORNING);
    async function wake() {
      device.reminders.dozing = false;
      await device.setClock(device.phone.now);
      return device.tray();
    }
    return {...device, wake};
  }

  test('keeps its place through other changes', async () => {
    const {change, tray, wake} = await dozingWith([voucher()]);
    await change(settingsChanged({remindTime: '20:00'}));
    expect(tray()).toEqual([]);
    expect(await wake()).toEqual(['Cafe B Americano: Expires today']);
  });

  test.each([
    ['its voucher is used', changeVoucher('Americano', USED)],
    ['its voucher is extended', changeVoucher('Americano', {expiryDate: '2027-04-17'})],
    ['it is switched off', settingsChanged({remindToday: false})],
  ])('is dropped once %s', async (_, action) => {
    const {change, wake} = await dozingWith([voucher()]);
    await change(action);
    expect(await wake()).toEqual([]);
  });

  test('still comes for the others when the voucher that it names is used', async () => {
    const {change, wake} = await dozingWith(TWO_IN_A_CROWD);
    await change(changeVoucher('Americano', USED));
    expect(await wake()).toEqual(['Cafe B Latte: Expires today']);
  });

  test('does not say "Expires today" on the day after', async () => {
    const {setClock, wake} = await dozingWith([voucher()]);
    await setClock('2027-01-18T00:01+09:00');
    expect(await wake()).toEqual([]);
  });
});

describe('a delivered notification', () => {
  const spends = [{id: 'all', amount: 5000, spentAt: USED.usedAt}];

  test.each([
    ['used', changeVoucher('Americano', USED)],
    ['spent to zero', changeVoucher('Americano', {spends})],
    ['extended', changeVoucher('Americano', {expiryDate: '2027-04-17'})],
    ['deleted', vouchersDeleted([voucher()])],
  ])('is cleared, and its alert read, once its voucher is %s', async (_, action) => {
    const vouchers = [voucher({amount: 5000}), voucher({name: 'Latte'})];
    const {app, setClock, change, tray} = await phoneWith(vouchers);
    await setClock(LAST_MORNING);
    await change(action);
    expect(tray()).toEqual(['Cafe B Latte: Expires today']);
    expect(app.getState().alerts.items).toMatchObject([
      {voucherId: 'Americano', read: true},
      {voucherId: 'Latte', read: false},
    ]);
  });

  test('stays for the other vouchers that share it', async () => {
    const {setClock, change, tray} = await phoneWith(TWO_IN_A_CROWD);
    await setClock(LAST_MORNING);
    expect(tray()).toEqual(['Cafe B Americano: Expires today · 1 more voucher to check']);
    await change(changeVoucher('Americano', USED));
    expect(tray()).toEqual(['Cafe B Latte: Expires today']);
  });

  test('stays when the change cannot be stored', async () => {
    const {phone, setClock, change, tray} = await phoneWith([voucher()]);
    await setClock(LAST_MORNING);
    Object.assign(phone.disk, {full: true, delayMs: 100});
    await change(changeVoucher('Americano', USED));
    expect(tray()).toHaveLength(1);
  });

  test.each([
    ['its voucher is', [voucher()]],
    [
      'those that it counts are',
      [...TWO_IN_A_CROWD, voucher({id: 'old', expiryDate: '2026-12-31'})],
    ],
  ])('that version 1.0 scheduled stays until %s used', async (_, vouchers) => {
    const {reminders, setClock, change, tray} = await phoneWith(vouchers);
    reminders.pending.forEach(reminder => delete reminder.subject);
    await setClock(LAST_MORNING);
    await change(changeVoucher('Latte', USED));
    expect(tray()).toHaveLength(1);
    await change(changeVoucher('Americano', USED));
    expect(tray()).toEqual([]);
  });
});

describe('"Mark used" on a notification', () => {
  test('leaves a gifted voucher gifted', async () => {
    const device = await phoneWith([voucher()]);
    const [reminder] = device.reminders.pending;
    await device.change(changeVoucher('Americano', {...USED, usedReason: 'gifted'}));
    await Promise.all([device.reminders.markUsed(reminder), settle()]);
    expect(await storedVouchers(device)).toMatchObject([{usedReason: 'gifted'}]);
  });

  test('says why on a full disk, and can be pressed again', async () => {
    const device = await phoneWith([voucher()]);
    const {reminders, phone, tray} = device;
    const press = () => Promise.all([reminders.markUsed(reminders.delivered[0]), settle()]);
    await device.setClock(LAST_MORNING);
    phone.disk.full = true;
    await press();
    expect(tray()).toEqual([
      expect.stringMatching(/^Cafe B Americano: Not saved.* storage is full/),
    ]);

    phone.disk.full = false;
    await press();
    expect(await storedVouchers(device)).toMatchObject([{usedReason: 'used'}]);
    expect([...tray(), ...reminders.pending]).toEqual([]);
  });
});
