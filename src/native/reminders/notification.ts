import {Platform} from 'react-native';
import notifyKit, {
  AndroidCategory,
  AndroidImportance,
  AndroidStyle,
  type Notification,
} from 'react-native-notify-kit';
import type {ScheduledReminder} from '../../shared/device';
import {dictionaryFor, languageOf} from '../../shared/i18n';
import {system} from '../system';

export const CHANNEL = 'reminders';
export const MARK_USED = 'mark-used';
const SILENT_CHANNEL = 'silent-reminders';
const ONE_VOUCHER_CATEGORY = 'one-voucher';

const strings = () => dictionaryFor(languageOf(system.languages()));

/** Registering them again renames them, and keeps what the user has set. */
export async function registerChannelsAndActions(): Promise<void> {
  const {reminders, usage} = strings();
  const {channel, silentChannel} = reminders;
  await notifyKit.createChannels([
    {id: CHANNEL, name: channel, importance: AndroidImportance.HIGH, sound: 'default'},
    {id: SILENT_CHANNEL, name: silentChannel, importance: AndroidImportance.LOW, vibration: false},
  ]);
  await notifyKit.setNotificationCategories([
    // iOS starts no JavaScript for an action that leaves the app in the background.
    {id: ONE_VOUCHER_CATEGORY, actions: [{id: MARK_USED, title: usage.markUsed, foreground: true}]},
  ]);
}

/** Android renders a notification's text as HTML. */
const asPlainText = (text: string) =>
  Platform.OS === 'android'
    ? text.replace(/[&<>]/g, sign => `&#${sign.charCodeAt(0)};`).replace(/\n/g, '<br>')
    : text;

export function toNotification(reminder: ScheduledReminder, {isUpdate = false} = {}): Notification {
  const body = asPlainText(reminder.body);
  const aboutOne = reminder.voucherId !== null;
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
      onlyAlertOnce: isUpdate,
      // "Today" and "tomorrow" count from when it was due, however late it is shown.
      timestamp: reminder.fireAt,
      showTimestamp: true,
      style: {type: AndroidStyle.BIGTEXT, text: body},
      ...(aboutOne && {actions: [{title: strings().usage.markUsed, pressAction: {id: MARK_USED}}]}),
    },
    ios: {
      ...(reminder.silent || isUpdate ? {interruptionLevel: 'passive'} : {sound: 'default'}),
      ...(isUpdate && {foregroundPresentationOptions: {banner: false, list: true}}),
      ...(aboutOne && {categoryId: ONE_VOUCHER_CATEGORY}),
    },
  };
}

/** Null for one that the app didn't post, such as the heading that Android puts over a group. */
export function reminderIn(notification?: Notification): ScheduledReminder | null {
  const json = notification?.data?.reminder;
  return typeof json === 'string' ? JSON.parse(json) : null;
}
