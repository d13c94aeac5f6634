import type {Unsubscribe} from './system';

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface ScheduledReminder {
  id: string;
  /** Null when the notification stands for several vouchers. */
  voucherId: string | null;
  /** Milliseconds since the epoch. */
  fireAt: number;
  title: string;
  body: string;
  silent: boolean;
}

export type ReminderTap = Pick<ScheduledReminder, 'id' | 'voucherId'>;

export interface ReminderScheduler {
  /** What the device holds and has not delivered yet. */
  list(): Promise<ScheduledReminder[]>;
  /** Replaces a reminder with the same id. */
  schedule(reminder: ScheduledReminder): Promise<'scheduled' | 'denied'>;
  cancel(id: string): Promise<void>;
  /** Cancels what is pending and clears what was delivered. */
  clearAll(): Promise<void>;
  permissionStatus(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Reports the tap that started the app too. One tap may be reported more than once. */
  onTap(listener: (tap: ReminderTap) => void): Unsubscribe;
}
