import {screen} from '@testing-library/react-native';
import {
  control,
  happen,
  launch,
  launchWith,
  pickFromGallery,
  restart,
  swipe,
  tap,
  type,
} from '../../../test/app';
import {deviceWith, picture, voucher} from '../../../test/vouchers';

const times = ({reminders, phone: {timeZone}}) =>
  reminders.pending.map(({fireAt}) =>
    new Date(fireAt).toLocaleString('sv', {timeZone}).slice(5, 16),
  );
const FIVE = ['01-10 09:00', '01-14 09:00', '01-16 09:00', '01-17 09:00', '01-18 00:05'];

test('a voucher gets five reminders that name it, never its code, and the last is silent', async () => {
  const device = await launchWith([voucher()]);
  expect(times(device)).toEqual(FIVE);
  expect(device.reminders.pending.map(({title, body, silent}) => [title, body, silent])).toEqual([
    ['Cafe B Americano', 'Expires in 7 days', false],
    ['Cafe B Americano', 'Expires in 3 days', false],
    ['Cafe B Americano', 'Expires in 1 day', false],
    ['Cafe B Americano', 'Expires today', false],
    ['Cafe B Americano', 'Expired', true],
  ]);
});

test('past 50, reminders at one moment share a notification that opens the centre', async () => {
  const others = Array.from({length: 11}, (_, index) => voucher({name: `Later ${index}`}));
  const device = await launchWith([...others, voucher({name: 'Urgent', expiryDate: '2027-01-11'})]);
  const shared = device.reminders.pending.find(({voucherId}) => voucherId === null);
  expect(shared).toMatchObject({
    title: 'Cafe B Urgent',
    body: 'Expires in 1 day · 11 more vouchers to check',
  });
  await happen(() => device.reminders.tap(shared));
  expect(screen.getByRole('heading', {name: 'Notifications'})).toBeOnTheScreen();
});

test('the toggles and the time reshape the plan, and with all off nothing is pending', async () => {
  const device = await launchWith([voucher()]);
  await tap('Settings', 'tab');
  await tap('Expiry-day alert', 'switch');
  await tap('3 days before', 'switch');
  await tap(/Reminder time/);
  await type('Hour', '24');
  expect(control('Save')).toBeDisabled();
  await type('Hour', '20');
  await type('Minute', '5');
  await tap('Save');
  expect(times(device)).toEqual(['01-10 20:05', '01-16 20:05']);

  await tap('7 days before', 'switch');
  await tap('1 day before', 'switch');
  expect(times(device)).toEqual([]);
});

test('a start with nothing changed schedules and cancels nothing', async () => {
  const device = await launchWith([voucher()]);
  device.reminders.schedule.mockClear();
  await restart(device);
  expect(device.reminders.schedule).not.toHaveBeenCalled();
  expect(device.reminders.cancel).not.toHaveBeenCalled();
});

test('a new time zone or language is followed on return', async () => {
  const device = await launchWith([voucher()]);
  Object.assign(device.phone, {timeZone: 'America/Los_Angeles', language: 'ko-KR'});
  await happen(device.phone.comeBack);
  expect(times(device)).toEqual(FIVE);
  expect(device.reminders.pending[0].body).toBe('7일 남았어요');
  expect(control('Americano, Cafe B, 1월 17일, D-11')).toBeOnTheScreen();
});

test('one failure does not stop the rest, and is tried again', async () => {
  const device = await deviceWith([voucher()]);
  const schedule = device.reminders.schedule.getMockImplementation();
  device.reminders.schedule.mockImplementation(async reminder => {
    if (reminder.body.includes('7')) throw new Error('Refused');
    return schedule(reminder);
  });
  await launch(device);
  expect(times(device)).toEqual(FIVE.slice(1));
  device.reminders.schedule.mockImplementation(schedule);
  await happen(() => device.phone.setClock(device.phone.now + 60_000));
  expect(times(device)).toEqual(FIVE);
});

describe('a reminder that is due but not delivered', () => {
  async function dozingPhone() {
    const device = await launchWith([voucher()]);
    device.reminders.dozing = true;
    await happen(() => device.phone.setClock('2027-01-10T09:05+09:00'));
    return device;
  }

  test('keeps its place until its voucher is used', async () => {
    const device = await dozingPhone();
    expect(times(device)).toEqual(FIVE);
    await tap('Vouchers', 'tab');
    await swipe(/Americano/);
    expect(times(device)).toEqual([]);
  });

  test('gives its place up after a day', async () => {
    const device = await dozingPhone();
    await happen(() => device.phone.setClock('2027-01-11T09:05+09:00'));
    expect(times(device)).toEqual(FIVE.slice(1));
  });
});

test('the tap that started the app opens its voucher, exactly once', async () => {
  const device = await launchWith([voucher()]);
  const [first] = device.reminders.pending;
  const {onTap} = device.reminders;
  device.reminders.onTap = listener => (listener(first), onTap(listener));
  await restart(device);
  expect(screen.getByText('9000 1234 5678')).toBeOnTheScreen();
  await tap('Back');
  await happen(() => device.reminders.tap(first));
  expect(screen.queryByText('9000 1234 5678')).toBeNull();
});

test('a dialog left open does not cover the voucher that a notification opens', async () => {
  const device = await launchWith([voucher()]);
  await tap('Settings', 'tab');
  await tap('Delete all data');
  await happen(() => device.reminders.tap(device.reminders.pending[0]));
  expect(screen.getByText('9000 1234 5678')).toBeOnTheScreen();
  expect(screen.queryByText('Cancel')).toBeNull();
});

test('where the phone pauses unused apps, a far expiry asks for an exemption until it is given', async () => {
  const device = await deviceWith([voucher()]);
  device.system.hibernatesWhenUnused.mockResolvedValue(true);
  const asking = () => screen.queryByText('Keep reminders running') !== null;
  await launch(device);
  expect(asking()).toBe(false);
  await pickFromGallery(device, picture({expiry: '2027.12.01', code: '111122223333'}));
  await tap('Save');
  await tap('Not now');
  expect(asking()).toBe(false);

  await tap('Settings', 'tab');
  await tap('Open settings');
  device.system.hibernatesWhenUnused.mockResolvedValue(false);
  await happen(device.phone.comeBack);
  expect(asking()).toBe(false);
});

describe('permission', () => {
  test('while denied, Home and Settings say so, and granting it schedules on return', async () => {
    const device = await launchWith([], {permission: 'undetermined'});
    device.reminders.answer = 'denied';
    await pickFromGallery(device, picture());
    await tap('Save');
    await tap('Allow');
    expect(screen.getByText('Reminders are off')).toBeOnTheScreen();
    await tap('Settings', 'tab');
    await tap('Open settings');
    expect(device.system.openSettings).toHaveBeenCalled();

    device.reminders.permission = 'granted';
    await happen(device.phone.comeBack);
    expect(screen.queryByText('Reminders are off')).toBeNull();
    expect(times(device)).toEqual(FIVE);
  });

  test('is asked for once, and after "Not now" the banner can ask again', async () => {
    const device = await launchWith([voucher()], {permission: 'undetermined'});
    await tap('Not now');
    await restart(device);
    expect(screen.queryByText('Allow notifications?')).toBeNull();
    expect(device.reminders.requestPermission).not.toHaveBeenCalled();
    await tap('Allow');
    expect(times(device)).toEqual(FIVE);
  });
});
