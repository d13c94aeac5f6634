import {counted} from './counted';

/** 7, 3 and 1. */
const listed = (numbers: number[]) => numbers.join(', ').replace(/, (\d+)$/, ' and $1');

export const reminders = {
  reminders: {
    channel: 'Expiry reminders',
    silentChannel: 'Expired vouchers',
    daysLeft: (days: number) => {
      if (days < 0) return 'Expired';
      return ['Expires today', 'Expires tomorrow'][days] ?? `Expires in ${days} days`;
    },
    expiresOn: (date: string) => `Expires on ${date}`,
    andMore: (count: number) => `${counted(count, 'more voucher')} to check`,
    summary: (count: number, date: string) => `${count} vouchers expire by ${date}`,
    openApp: 'Open the app to keep reminders coming',
    stillToCome: (offsets: number[], time: string) => {
      const before = offsets.filter(days => days > 0);
      if (before.length === 0) return `On the last day, at ${time}`;
      const lastDay = offsets.includes(0) ? ' and on the last day' : '';
      return `${listed(before)} ${before[0] === 1 ? 'day' : 'days'} before${lastDay}, at ${time}`;
    },
    noneLeft: 'No reminders left for this voucher.',
    off: 'Reminders are off',
    offHint: 'Allow notifications to hear before a voucher expires.',
    failingHint: "The phone isn't accepting reminders. If this goes on, restart it.",
    hibernation: 'Keep reminders running',
    hibernationHint:
      'Android stops the reminders of an app left unopened for months. Turn off "Pause app activity if unused".',
    allow: 'Allow',
    notNow: 'Not now',
    askTitle: 'Allow notifications?',
    askHint: 'Dasseo uses them only to remind you before a voucher expires.',
  },
  reminderSettings: {
    daysBefore: (days: number) => `${counted(days, 'day')} before`,
    expiryDay: 'Expiry-day alert',
    time: 'Reminder time',
    hour: 'Hour',
    minute: 'Minute',
    period: 'AM or PM',
    periods: {am: 'AM', pm: 'PM'},
    timeOfDay: (time: string, period: string) => `${time} ${period}`,
    permission: 'Notification permission',
    permissionStatus: {granted: 'Allowed', denied: 'Denied', undetermined: 'Not set'},
  },
  dueVouchers: {
    title: 'To check',
    count: (count: number) => counted(count, 'voucher'),
    emptyTitle: 'All done',
    emptyHint: 'These vouchers have been used, extended or deleted.',
  },
  alerts: {
    title: 'Notifications',
    unread: 'Unread',
    unreadCount: (count: number) => `${count} unread`,
    markAllRead: 'Mark all read',
    emptyTitle: 'All quiet',
    emptyHint: 'Alerts collect here as your vouchers near their last day.',
  },
};
