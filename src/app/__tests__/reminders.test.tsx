import {act, screen} from '@testing-library/react-native';
import {
  control,
  happen,
  launch,
  launchWith,
  listedRows,
  pickFromGallery,
  restart,
  tap,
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
    ['Cafe B Americano', 'Expires tomorrow', false],
    ['Cafe B Americano', 'Expires today', false],
    ['Cafe B Americano', 'Expired', true],
  ]);
});

test('past 50, reminders at one moment share a notification that lists them', async () => {
  const others = Array.from({length: 11}, (_, index) => voucher({name: `Later ${index}`}));
  const device = await launchWith([
    ...others,
    voucher({name: 'Urgent', expiryDate: '2027-01-11'}),
    voucher({name: 'Not due', expiryDate: '2027-01-12'}),
  ]);
  const shared = device.reminders.pending.find(({voucherId}) => voucherId === null);
  expect(shared).toMatchObject({
    title: 'Cafe B Urgent',
    body: 'Expires tomorrow · 11 more vouchers to check',
  });
  await happen(() => device.reminders.tap(shared));
  expect(screen.getByText('12 vouchers')).toBeOnTheScreen();
  expect(
    listedRows()
      .map(row => row.split(',')[0])
      .slice(0, 2),
  ).toEqual(['Urgent', 'Later 0']);
});

test('a reminder about a money voucher says what is left', async () => {
  const spends = [{id: 'lunch', amount: 12_700, spentAt: '2027-01-05T03:00:00.000Z'}];
  const device = await launchWith([voucher({amount: 20_000, spends})], {language: 'ko-KR'});
  expect(device.reminders.pending[2].body).toBe('내일까지예요 · 7,300원 남음');
});

test('"30 days before" is off until it is switched on, and the voucher lists what is to come', async () => {
  const device = await launchWith([voucher({expiryDate: '2027-03-01'})]);
  expect(times(device)[0]).toBe('02-22 09:00');
  await tap('Settings', 'tab');
  await tap('30 days before', 'switch');
  expect(times(device)[0]).toBe('01-30 09:00');
  await happen(() => device.reminders.tap(device.reminders.pending[0]));
  expect(
    screen.getByText('30, 7, 3 and 1 days before and on the last day, at 9:00 AM'),
  ).toBeOnTheScreen();
});

describe('the reminder time', () => {
  async function pick(...choices) {
    const device = await launchWith([voucher()]);
    await tap('Settings', 'tab');
    await tap('Reminder time, 9:00 AM');
    for (const choice of choices) await tap(choice, 'radio');
    return device;
  }

  test.each([
    ['AM', '00:30'],
    ['PM', '12:30'],
  ])('12:30 %s is stored as shown, also after a notification covered it', async (period, time) => {
    const device = await pick(period, '12', '30');
    await happen(() => device.reminders.tap(device.reminders.pending[0]));
    await tap('Back');
    expect(screen.getByText(`12:30 ${period}`)).toBeOnTheScreen();
    await tap('Save');
    expect(control(`Reminder time, 12:30 ${period}`)).toBeOnTheScreen();
    expect(times(device)[0]).toBe(`01-10 ${time}`);
  });

  test('goes back on a full disk, and says why', async () => {
    const device = await pick('PM');
    device.phone.disk.full = true;
    await tap('Save');
    expect(screen.getByText(/Not saved. Your phone's storage is full/)).toBeOnTheScreen();
    expect(control('Reminder time, 9:00 AM')).toBeOnTheScreen();
    expect(times(device)).toEqual(FIVE);
  });
});

test('the toggles and the time reshape the plan, and with all off nothing is pending', async () => {
  const device = await launchWith([voucher()]);
  await tap('Settings', 'tab');
  await tap('Expiry-day alert', 'switch');
  await tap('3 days before', 'switch');
  await tap(/Reminder time/);
  for (const choice of ['PM', '8', '05']) await tap(choice, 'radio');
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

test.each([
  ['fails', () => Promise.reject(new Error('Refused'))],
  ['never returns', () => new Promise(() => {})],
])('a call that %s stops no other, is shown, and is tried again', async (_, misbehave) => {
  const device = await deviceWith([voucher()]);
  const schedule = device.reminders.schedule.getMockImplementation();
  device.reminders.schedule.mockImplementation(reminder =>
    reminder.body.includes('7') ? misbehave() : schedule(reminder),
  );
  await launch(device);
  expect(times(device)).toEqual(FIVE.slice(1));
  await act(() => jest.advanceTimersByTimeAsync(15_000));
  expect(screen.getByText('Reminders are off')).toBeOnTheScreen();

  device.reminders.schedule.mockImplementation(schedule);
  await happen(() => device.phone.setClock(device.phone.now + 60_000));
  expect(times(device)).toEqual(FIVE);
  expect(screen.queryByText('Reminders are off')).toBeNull();
});

test('while the phone does not list its notifications, Retry asks it again', async () => {
  const device = await deviceWith([voucher()]);
  const list = jest.spyOn(device.reminders, 'list').mockReturnValue(new Promise(() => {}));
  await launch(device);
  await act(() => jest.advanceTimersByTimeAsync(15_000));
  list.mockRestore();
  await tap('Retry');
  expect(times(device)).toEqual(FIVE);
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

  test('is not asked for when it is already denied', async () => {
    await launchWith([voucher()], {permission: 'denied'});
    expect(screen.queryByText('Allow notifications?')).toBeNull();
    expect(control('Open settings')).toBeOnTheScreen();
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
