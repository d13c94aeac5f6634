import {Platform} from 'react-native';
import notifyKit, {
  AlarmType,
  AuthorizationStatus,
  TriggerType,
  type Notification,
} from 'react-native-notify-kit';
import type {
  NotificationPermission,
  ReminderScheduler,
  ScheduledReminder,
} from '../../shared/device';
import {listenToNotifications} from './events';
import {CHANNEL, registerChannelsAndActions, reminderIn, toNotification} from './notification';

async function permissionStatus(): Promise<NotificationPermission> {
  const {authorizationStatus} = await notifyKit.getNotificationSettings();
  if (authorizationStatus === AuthorizationStatus.DENIED) return 'denied';
  if (authorizationStatus !== AuthorizationStatus.NOT_DETERMINED) {
    return (await notifyKit.isChannelBlocked(CHANNEL)) ? 'denied' : 'granted';
  }
  // On Android the library knows only of its own prompts. A channel shows any earlier answer.
  const answered = Platform.OS === 'android' && (await notifyKit.isChannelCreated(CHANNEL));
  return answered ? 'denied' : 'undetermined';
}

const setTrigger = async (reminder: ScheduledReminder) =>
  notifyKit.createTriggerNotification(toNotification(reminder), {
    type: TriggerType.TIMESTAMP,
    timestamp: reminder.fireAt,
    // Android allows an unused app one alarm a day, so a silent notice goes through WorkManager.
    // The others are inexact, as exact alarms need a permission that Android 14 denies.
    alarmManager: reminder.silent ? false : {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE},
  });

async function display(notification: Notification) {
  await registerChannelsAndActions();
  await notifyKit.displayNotification(notification);
}

const remindersIn = (rows: {notification: Notification}[]) =>
  rows.flatMap(({notification}) => reminderIn(notification) ?? []);

/** Call it as the bundle loads: Android delivers background events with no screen mounted. */
export function startReminders(): ReminderScheduler {
  let alarmsMayBeLost = Platform.OS === 'android';
  return {
    ...listenToNotifications(),
    async list() {
      const pending = remindersIn(await notifyKit.getTriggerNotifications());
      if (alarmsMayBeLost) {
        // A force stop clears Android's alarms, but not the library's list of them.
        alarmsMayBeLost = false;
        await Promise.allSettled(pending.filter(({fireAt}) => fireAt > Date.now()).map(setTrigger));
      }
      return pending;
    },
    async schedule(reminder) {
      if ((await permissionStatus()) !== 'granted') return 'denied';
      await registerChannelsAndActions();
      await setTrigger(reminder);
      return 'scheduled';
    },
    cancel: id => notifyKit.cancelTriggerNotification(id),
    deliverNow: reminder => display(toNotification(reminder)),
    listDelivered: async () => remindersIn(await notifyKit.getDisplayedNotifications()),
    updateDelivered: reminder => display(toNotification(reminder, {isUpdate: true})),
    clearDelivered: id => notifyKit.cancelDisplayedNotification(id),
    clearAll: () => notifyKit.cancelAllNotifications(),
    permissionStatus,
    async requestPermission() {
      await registerChannelsAndActions();
      await notifyKit.requestPermission({badge: false, carPlay: false});
      return permissionStatus();
    },
  };
}
