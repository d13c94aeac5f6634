import type {Day} from '../lib';
import type {Unsubscribe} from './system';

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

/** What a notification is about. It holds dates, as thousands of ids would not fit in one. */
export interface ReminderSubject {
  /** The day on which its words are true. */
  day: Day;
  /** It counts the vouchers that expire on these days, soonest first. */
  expiryDates: Day[];
  /** It reads "4 vouchers expire by 20 March". */
  summary: boolean;
}

export interface ScheduledReminder {
  id: string;
  /** Null when the notification stands for several vouchers. Any other offers "Mark used". */
  voucherId: string | null;
  /** Milliseconds since the epoch. */
  fireAt: number;
  title: string;
  body: string;
  silent: boolean;
  /** Absent from a report of a failure, and from what version 1.0 scheduled. */
  subject?: ReminderSubject;
}

/** What the phone may wake the app for, with no screen. */
export type ReminderEvent = {type: 'delivered' | 'markUsed'; reminder: ScheduledReminder};

export interface ReminderScheduler {
  /** What the device holds and has not delivered yet. */
  list(): Promise<ScheduledReminder[]>;
  /** Replaces a reminder with the same id. */
  schedule(reminder: ScheduledReminder): Promise<'scheduled' | 'denied'>;
  cancel(id: string): Promise<void>;
  deliverNow(reminder: ScheduledReminder): Promise<void>;
  /** What was delivered and is still in the phone's tray. */
  listDelivered(): Promise<ScheduledReminder[]>;
  /** Replaces the delivered one with the same id, without a sound. */
  updateDelivered(reminder: ScheduledReminder): Promise<void>;
  clearDelivered(id: string): Promise<void>;
  /** Cancels what is pending and clears what was delivered. */
  clearAll(): Promise<void>;
  permissionStatus(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Reports the tap that started the app too. One tap may be reported more than once. */
  onTap(listener: (reminder: ScheduledReminder) => void): Unsubscribe;
  /** Takes one handler, as the process starts. The process is kept alive until it resolves. */
  onEvent(handler: (event: ReminderEvent) => Promise<void>): Unsubscribe;
}
