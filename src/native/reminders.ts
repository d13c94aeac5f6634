import notifee, {
  AlarmType,
  AndroidCategory,
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import {Platform} from 'react-native';
import type {
  NotificationPermission,
  ReminderScheduler,
  ReminderTap,
  ScheduledReminder,
} from '../shared/device';
import {dictionaryFor, languageOf} from '../shared/i18n';
import {createEventBuffer} from './eventBuffer';
import {system} from './system';

const CHANNEL = 'reminders';
const SILENT_CHANNEL = 'silent-reminders';
const FIRST_ANDROID_THAT_ASKS = 33;

/** Creating them again renames them, and keeps what the user has set. */
function createChannels(): Promise<void> {
  const {channel, silentChannel} = dictionaryFor(languageOf(system.languages())).reminders;
  return notifee.createChannels([
    {id: CHANNEL, name: channel, importance: AndroidImportance.HIGH, sound: 'default'},
    {id: SILENT_CHANNEL, name: silentChannel, importance: AndroidImportance.LOW, vibration: false},
  ]);
}

async function permissionStatus(): Promise<NotificationPermission> {
  const {authorizationStatus} = await notifee.getNotificationSettings();
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'undetermined';
  if (authorizationStatus !== AuthorizationStatus.DENIED) {
    return (await notifee.isChannelBlocked(CHANNEL)) ? 'denied' : 'granted';
  }
  // Android says "denied" before it has asked. The channels exist from the first request on.
  const asks = Platform.OS === 'android' && Platform.Version >= FIRST_ANDROID_THAT_ASKS;
  return asks && !(await notifee.isChannelCreated(CHANNEL)) ? 'undetermined' : 'denied';
}

/** Android renders a notification's text as HTML. */
const asPlainText = (text: string) =>
  Platform.OS === 'android'
    ? text.replace(/[&<>]/g, sign => `&#${sign.charCodeAt(0)};`).replace(/\n/g, '<br>')
    : text;

function toNotification(reminder: ScheduledReminder): Notification {
  const body = asPlainText(reminder.body);
  return {
    id: reminder.id,
    title: asPlainText(reminder.title),
    body,
    data: {reminder: JSON.stringify(reminder)},
    android: {
      channelId: reminder.silent ? SILENT_CHANNEL : CHANNEL,
      category: AndroidCategory.REMINDER,
      smallIcon: 'ic_notification',
      pressAction: {id: 'default'},
      showTimestamp: true,
      style: {type: AndroidStyle.BIGTEXT, text: body},
    },
    ios: reminder.silent ? {interruptionLevel: 'passive'} : {sound: 'default'},
  };
}

function reminderIn(notification?: Notification): ScheduledReminder | null {
  const json = notification?.data?.reminder;
  return typeof json === 'string' ? JSON.parse(json) : null;
}

const arm = async (reminder: ScheduledReminder) =>
  notifee.createTriggerNotification(toNotification(reminder), {
    type: TriggerType.TIMESTAMP,
    timestamp: reminder.fireAt,
    // Exact alarms need a permission that Android 14 denies, and are then dropped without a word.
    alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE},
  });

async function listed(): Promise<ScheduledReminder[]> {
  const rows = await notifee.getTriggerNotifications();
  return rows.flatMap(({notification}) => reminderIn(notification) ?? []);
}

/** A force stop clears Android's alarms but not notifee's list of them. This makes the list true. */
async function restoreAlarms(): Promise<void> {
  const coming = (await listed()).filter(({fireAt}) => fireAt > Date.now());
  await Promise.allSettled(coming.map(arm));
}

function collectTaps() {
  const taps = createEventBuffer<ReminderTap>();
  const report = (notification?: Notification) => {
    const reminder = reminderIn(notification);
    if (reminder) taps.post({id: reminder.id, voucherId: reminder.voucherId});
  };
  const onEvent = async ({type, detail}: Event) => {
    if (type === EventType.PRESS) report(detail.notification);
  };
  notifee.onForegroundEvent(onEvent);
  notifee.onBackgroundEvent(onEvent);
  // Asked once only: later on, Android answers with the last tap, however old.
  notifee.getInitialNotification().then(initial => report(initial?.notification), console.warn);
  return taps;
}

/** Call it as the bundle loads: Android delivers background events with no screen mounted. */
export function startReminders(): ReminderScheduler {
  const taps = collectTaps();
  let alarmsMayBeLost = Platform.OS === 'android';
  return {
    async list() {
      if (alarmsMayBeLost) await restoreAlarms();
      alarmsMayBeLost = false;
      return listed();
    },
    async schedule(reminder) {
      if ((await permissionStatus()) !== 'granted') return 'denied';
      await createChannels();
      await arm(reminder);
      return 'scheduled';
    },
    cancel: id => notifee.cancelTriggerNotification(id),
    clearAll: () => notifee.cancelAllNotifications(),
    permissionStatus,
    async requestPermission() {
      await createChannels();
      await notifee.requestPermission({badge: false, carPlay: false});
      return permissionStatus();
    },
    onTap: taps.subscribe,
  };
}
