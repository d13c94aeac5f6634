import {bootPhone, PLATFORMS, startDevice, startPhone} from '../../../test/native/phone';
import {EVENT_TYPE} from '../../../test/native/notifications';
import {dictionaryFor} from '../../shared/i18n';

const HOUR = 3_600_000;

const reminder = (changes = {}) => ({
  id: 'latte:3',
  voucherId: 'latte',
  fireAt: Date.now() + 72 * HOUR,
  title: '3 days left',
  body: '달빛제과 소금빵',
  silent: false,
  ...changes,
});

async function phoneWith(os, ...reminders) {
  const phone = startPhone(os);
  await phone.device.reminders.requestPermission();
  for (const one of reminders) await phone.device.reminders.schedule(one);
  return phone;
}

afterEach(() => jest.restoreAllMocks());

describe.each(PLATFORMS)('reminders on %s', os => {
  it('lists exactly what was scheduled', async () => {
    const planned = [
      reminder({body: 'B&R <b>1+1</b>\n🍦 &amp;'}),
      reminder({id: 'several', voucherId: null, silent: true}),
    ];
    const {device} = await phoneWith(os, ...planned);
    expect(await device.reminders.list()).toEqual(planned);
  });

  it('cancels a pending reminder and leaves a delivered one until everything is cleared', async () => {
    const {device, notifications} = await phoneWith(
      os,
      ...['a', 'b', 'c'].map(id => reminder({id})),
    );
    notifications.deliver('a');
    await device.reminders.cancel('a');
    await device.reminders.cancel('b');
    expect([...notifications.pending.keys()]).toEqual(['c']);
    expect([...notifications.shown.keys()]).toEqual(['a']);

    await device.reminders.clearAll();
    expect(notifications.pending.size + notifications.shown.size).toBe(0);
  });

  it('shows, corrects without a sound and clears a notification, among others in the tray', async () => {
    const {device, notifications} = await phoneWith(os);
    notifications.shown.set('group', {id: '2147483647', data: {}});
    const [first, corrected] = [reminder(), reminder({body: 'Corrected'})];
    const sounds = () => {
      const {android, ios} = notifications.shown.get(first.id);
      return os === 'ios' ? ios.sound !== undefined : !android.onlyAlertOnce;
    };
    await device.reminders.deliverNow(first);
    expect(sounds()).toBe(true);
    await device.reminders.updateDelivered(corrected);
    expect(sounds()).toBe(false);
    expect(await device.reminders.listDelivered()).toEqual([corrected]);
    await device.reminders.clearDelivered(first.id);
    expect(await device.reminders.listDelivered()).toEqual([]);
  });

  it('rejects a time that has passed', async () => {
    const {device} = await phoneWith(os);
    await expect(device.reminders.schedule(reminder({fireAt: Date.now() - HOUR}))).rejects.toThrow(
      'future',
    );
  });

  it.each([
    [true, 'granted', 'scheduled'],
    [false, 'denied', 'denied'],
  ])('is undetermined until the prompt is answered with %s', async (answer, status, outcome) => {
    const {device, notifications} = startPhone(os);
    notifications.user.answersPrompt = answer;
    await device.reminders.list();
    expect(await device.reminders.schedule(reminder())).toBe('denied');
    expect(await device.reminders.permissionStatus()).toBe('undetermined');

    expect(await device.reminders.requestPermission()).toBe(status);
    expect(await startDevice().reminders.permissionStatus()).toBe(status);
    expect(await device.reminders.schedule(reminder())).toBe(outcome);
    expect(notifications.pending.size).toBe(Number(answer));
  });

  describe('a tap', () => {
    const tap = reminder();

    it.each([false, true])('is reported (in the background: %s)', async inBackground => {
      const {device, notifications} = await phoneWith(os, tap);
      const listener = jest.fn();
      device.reminders.onTap(listener);
      const delivered = notifications.deliver(tap.id);
      for (const type of [EVENT_TYPE.delivered, EVENT_TYPE.press, EVENT_TYPE.dismissed]) {
        await notifications.report(type, delivered, {inBackground});
      }
      expect(listener.mock.calls).toEqual([[tap]]);
    });

    it('waits for the next listener while there is none, and reaches no later one', async () => {
      const {device, notifications} = await phoneWith(os, tap);
      const [gone, next, later] = [jest.fn(), jest.fn(), jest.fn()];
      device.reminders.onTap(gone)();
      await notifications.report(EVENT_TYPE.press, notifications.deliver(tap.id), {
        inBackground: true,
      });
      device.reminders.onTap(next)();
      device.reminders.onTap(later);
      expect([gone, next, later].map(one => one.mock.calls)).toEqual([[], [[tap]], []]);
    });

    it('that started the app is not reported again when the screens are mounted anew', async () => {
      const notification = (await phoneWith(os, tap)).notifications.deliver(tap.id);
      bootPhone(os).native.NotifeeApiModule.getInitialNotification.mockResolvedValue({
        notification,
      });
      const {reminders} = startDevice();
      expect(await new Promise(reminders.onTap)).toEqual(tap);

      const afterRemount = jest.fn();
      reminders.onTap(afterRemount);
      await reminders.list();
      expect(afterRemount).not.toHaveBeenCalled();
    });
  });
});

describe('on iOS', () => {
  it('offers "Mark used", which opens the app, for one voucher and not for several', async () => {
    const {notifications} = await phoneWith(
      'ios',
      reminder(),
      reminder({id: 'b', voucherId: null}),
    );
    const [[category]] = notifications.module.setNotificationCategories.mock.lastCall;
    expect(category.actions).toMatchObject([{title: 'Mark used', foreground: true}]);
    expect(notifications.deliver('latte:3').ios.categoryId).toBe(category.id);
    expect(notifications.deliver('b').ios.categoryId).toBeUndefined();
  });

  it('sounds unless the reminder is silent, and shows the text as it is', async () => {
    const {notifications} = await phoneWith(
      'ios',
      reminder({id: 'loud', body: 'B&R <1+1>'}),
      reminder({id: 'quiet', silent: true}),
    );
    expect(notifications.deliver('loud')).toMatchObject({
      body: 'B&R <1+1>',
      ios: {sound: 'default'},
    });
    const {ios} = notifications.deliver('quiet');
    expect([ios.sound, ios.interruptionLevel]).toEqual([undefined, 'passive']);
  });
});

describe('on Android', () => {
  it('sets an inexact alarm that wakes an idle phone, for a notification that opens the app', async () => {
    const planned = reminder();
    const {notifications} = await phoneWith('android', planned);
    const {AlarmType} = require('react-native-notify-kit');
    expect(notifications.pending.get(planned.id)).toMatchObject({
      trigger: {
        timestamp: planned.fireAt,
        alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE},
      },
      notification: {
        android: {
          timestamp: planned.fireAt,
          smallIcon: 'ic_notification',
          pressAction: {launchActivity: 'default'},
        },
      },
    });
  });

  it('takes no alarm for a silent notice', async () => {
    const {notifications} = await phoneWith('android', reminder({silent: true}));
    expect(notifications.pending.get('latte:3').trigger).not.toHaveProperty('alarmManager');
  });

  it('offers "Mark used", which opens nothing, for one voucher and not for several', async () => {
    const {notifications} = await phoneWith(
      'android',
      reminder(),
      reminder({id: 'b', voucherId: null}),
    );
    expect(notifications.deliver('latte:3').android.actions).toEqual([
      {title: 'Mark used', pressAction: {id: 'mark-used'}},
    ]);
    expect(notifications.deliver('b').android.actions).toBeUndefined();
  });

  it('is denied when version 1.0 was refused, though the library has never asked', async () => {
    const {device, notifications} = startPhone('android');
    notifications.user.allowed = false;
    notifications.channels.set('reminders', {});
    expect(await device.reminders.permissionStatus()).toBe('denied');
  });

  it('keeps a name from being read as HTML', async () => {
    const {notifications} = await phoneWith(
      'android',
      reminder({title: '<b>', body: 'B&R\n<1+1>'}),
    );
    const body = 'B&#38;R<br>&#60;1+1&#62;';
    expect(notifications.deliver('latte:3')).toMatchObject({
      title: '&#60;b&#62;',
      body,
      android: {style: {text: body}},
    });
  });

  it('has a sounding and a silent channel, named in the language of the moment', async () => {
    const {device, notifications, settings} = await phoneWith('android', reminder({id: 'loud'}));
    settings.languages = ['ko-KR'];
    await device.reminders.schedule(reminder({id: 'quiet', silent: true}));

    const channelOf = id => notifications.channels.get(notifications.deliver(id).android.channelId);
    const [loud, quiet] = ['loud', 'quiet'].map(channelOf);
    const {channel, silentChannel} = dictionaryFor('ko').reminders;
    expect([loud.name, loud.sound]).toEqual([channel, 'default']);
    expect([quiet.name, quiet.sound, quiet.vibration]).toEqual([silentChannel, undefined, false]);
  });

  it('is denied once the sounding channel is blocked, but not for the silent one alone', async () => {
    const {device, notifications} = await phoneWith('android');
    notifications.blockedChannels.add('silent-reminders');
    expect(await device.reminders.permissionStatus()).toBe('granted');
    notifications.blockedChannels.add('reminders');
    expect(await device.reminders.permissionStatus()).toBe('denied');
  });

  it('is never undetermined on Android 12, which has no prompt', async () => {
    const {device, notifications} = startPhone('android', {androidVersion: 32});
    notifications.user.allowed = false;
    expect(await device.reminders.permissionStatus()).toBe('denied');
  });

  it('sets the coming alarms again once a launch, in case a force stop cleared them', async () => {
    const start = Date.now();
    const dueIn = (id, hours) => reminder({id, fireAt: start + hours * HOUR});
    const [late, coming] = [dueIn('late', 47), dueIn('coming', 72)];
    const {native} = await phoneWith('android', late, coming);
    const setAlarm = native.NotifeeApiModule.createTriggerNotification.mockClear();

    jest.spyOn(Date, 'now').mockReturnValue(start + 48 * HOUR);
    const {reminders} = startDevice();
    expect(await reminders.list()).toEqual([late, coming]);
    await reminders.list();
    expect(setAlarm.mock.calls.map(([{id}]) => id)).toEqual(['coming']);
  });
});
