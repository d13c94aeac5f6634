import {counted} from './counted';

export const reminders = {
  reminders: {
    channel: 'Expiry reminders',
    silentChannel: 'Expired vouchers',
    daysLeft: (days: number) => {
      if (days < 0) return 'Expired';
      return days === 0 ? 'Expires today' : `Expires in ${counted(days, 'day')}`;
    },
    andMore: (count: number) => `${counted(count, 'more voucher')} to check`,
    lookAhead: (count: number, date: string) => `${count} vouchers expire by ${date}`,
    off: 'Reminders are off',
    offHint: 'Allow notifications to hear before a voucher expires.',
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
    upTo: (most: number) => `From 0 to ${most}`,
    permission: 'Notification permission',
    permissionStatus: {granted: 'Allowed', denied: 'Denied', undetermined: 'Not set'},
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
