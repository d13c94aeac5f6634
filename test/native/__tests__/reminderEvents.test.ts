import {voucher} from '../../records';
import {launch, storeVouchers} from '../launch';
import {EVENT_TYPE} from '../notifications';
import {bootPhone, PLATFORMS} from '../phone';

beforeEach(() => jest.useFakeTimers({now: new Date('2027-01-07T12:00+09:00')}));
afterEach(() => jest.useRealTimers());

const settle = () => jest.advanceTimersByTimeAsync(2000);
const soonest = ({pending}) =>
  [...pending.values()].sort((a, b) => a.trigger.timestamp - b.trigger.timestamp)[0];

async function rowsOf({native: {RNAsyncStorage}}) {
  return RNAsyncStorage.getValues('', await RNAsyncStorage.getKeys());
}

async function storedVouchers(phone) {
  const rows = new Map((await rowsOf(phone)).map(({key, value}) => [key, value]));
  const slot = JSON.parse(rows.get('current')).slots.vouchers;
  return JSON.parse(rows.get(`vouchers/${slot}/0`)).data.items;
}

/** Runs index.js and mounts nothing, as Android does for a background event. */
function startWithoutScreens() {
  require('../../setup');
  require('../../../index');
}

/** A phone on which the app planned its reminders, and whose process has since been killed. */
async function killedApp(os, items) {
  const first = bootPhone(os);
  first.notifications.user.allowed = true;
  await storeVouchers(first, items);
  startWithoutScreens();
  await settle();
  jest.clearAllTimers();

  const phone = bootPhone(os);
  const {notifications} = phone;
  await phone.native.RNAsyncStorage.setValues('', await rowsOf(first));
  notifications.user.allowed = true;
  first.notifications.pending.forEach((row, id) => notifications.pending.set(id, row));
  return phone;
}

function deliverNext({notifications}) {
  const {notification, trigger} = soonest(notifications);
  jest.setSystemTime(trigger.timestamp);
  return notifications.deliver(notification.id);
}

/** Gives what `look` sees at the moment when the task resolves, and Android may end the process. */
async function runTask({notifications}, type, notification, look) {
  const action = type === EVENT_TYPE.actionPress ? 'mark-used' : undefined;
  const task = notifications.report(type, notification, {inBackground: true, action}).then(look);
  await settle();
  return task;
}

describe('on Android, with the app killed', () => {
  it('a delivery fills the place that it frees, shows nothing twice and draws nothing', async () => {
    const items = Array.from({length: 20}, (_, index) =>
      voucher({id: `v${index}`, expiryDate: `${2027 + index}-01-17`}),
    );
    const phone = await killedApp('android', items);
    const {pending, shown} = phone.notifications;
    const loadEncoder = jest.fn(() => ({}));
    jest.doMock('@bwip-js/react-native', loadEncoder);

    const row = soonest(phone.notifications);
    const delivered = deliverNext(phone);
    // The event comes before the library deletes the row.
    pending.set(delivered.id, row);
    startWithoutScreens();
    const ids = await runTask(phone, EVENT_TYPE.delivered, delivered, () => [...pending.keys()]);
    jest.dontMock('@bwip-js/react-native');

    expect(ids).toHaveLength(50);
    expect(ids).not.toContain(delivered.id);
    expect([...shown.values()]).toEqual([delivered]);
    expect(loadEncoder).not.toHaveBeenCalled();
  });

  it('"Mark used" is stored, and the reminders are gone, before the task ends', async () => {
    const phone = await killedApp('android', [voucher()]);
    const {pending, shown} = phone.notifications;
    const [, second] = [deliverNext(phone), deliverNext(phone)];
    startWithoutScreens();
    const look = async () => [pending.size, shown.size, await storedVouchers(phone)];
    expect(await runTask(phone, EVENT_TYPE.actionPress, second, look)).toMatchObject([
      0,
      0,
      [{usedReason: 'used', usedAt: '2027-01-14T00:00:00.000Z'}],
    ]);
  });

  it('when the data cannot be read, nothing is written or cancelled, and a press says so', async () => {
    const phone = await killedApp('android', [voucher()]);
    const {notifications, native} = phone;
    native.RNAsyncStorage.getValues.mockRejectedValue(new Error('disk I/O error'));
    native.RNAsyncStorage.setValues.mockClear();
    const delivered = deliverNext(phone);
    startWithoutScreens();
    await runTask(phone, EVENT_TYPE.delivered, delivered);
    await runTask(phone, EVENT_TYPE.actionPress, delivered);

    expect(native.RNAsyncStorage.setValues).not.toHaveBeenCalled();
    expect(notifications.pending.size).toBe(4);
    expect([...notifications.shown.values()].at(-1).body).toBe(
      "Not saved. Can't open your vouchers",
    );
  });
});

it.each(PLATFORMS)(
  'on %s, the screens show a voucher that a notification marked used',
  async os => {
    const phone = await killedApp(os, [voucher()]);
    const {notifications} = phone;
    const notification = deliverNext(phone);
    // iOS opens the app for the action, and reports it both ways.
    const initial = os === 'ios' ? {notification, pressAction: {id: 'mark-used'}} : null;
    notifications.module.getInitialNotification.mockResolvedValue(initial);

    const {screen, act} = await launch(phone);
    await act(() => runTask(phone, EVENT_TYPE.actionPress, notification));
    await act(settle);
    expect(await storedVouchers(phone)).toMatchObject([{usedReason: 'used'}]);
    expect(screen.queryByRole('button', {name: 'Undo used'}) !== null).toBe(os === 'ios');
    expect(screen.queryByRole('button', {name: /^Americano/})).toBeNull();
    expect(notifications.pending.size + notifications.shown.size).toBe(0);
    await screen.unmountAsync();
  },
);
