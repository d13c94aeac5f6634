import type {ReminderScheduler, ReminderTap, ScheduledReminder} from '../../src/shared/device';
import {clock} from './clock';
import {createSignal, phone} from './phone';

const ANDROID_LIMIT = 50;

const taps = createSignal<[ReminderTap]>();
const without = (id: string, list: ScheduledReminder[]) => list.filter(other => other.id !== id);

function deliverDue() {
  const {pending, delivered, notificationPermission} = phone.get();
  const due = pending.filter(reminder => reminder.fireAt <= clock.now());
  if (due.length === 0) return;
  const shown = notificationPermission === 'granted' ? due.toReversed() : [];
  phone.set({
    pending: pending.slice(due.length),
    delivered: [...shown, ...delivered].slice(0, ANDROID_LIMIT),
  });
}
deliverDue();
clock.onTick(deliverDue);

export function tapNotification(reminder: ScheduledReminder) {
  phone.set({delivered: without(reminder.id, phone.get().delivered)});
  taps.emit(reminder);
}

export const reminders: ReminderScheduler = {
  async list() {
    deliverDue();
    return phone.get().pending;
  },
  async schedule(reminder) {
    if (phone.get().notificationPermission !== 'granted') return 'denied';
    const others = without(reminder.id, phone.get().pending);
    if (others.length >= ANDROID_LIMIT) throw new Error('Too many pending notifications');
    phone.set({pending: [...others, reminder].sort((a, b) => a.fireAt - b.fireAt)});
    return 'scheduled';
  },
  cancel: async id => phone.set({pending: without(id, phone.get().pending)}),
  clearAll: async () => phone.set({pending: [], delivered: []}),
  permissionStatus: async () => phone.get().notificationPermission,
  async requestPermission() {
    if (phone.get().notificationPermission === 'undetermined') {
      phone.set({notificationPermission: 'granted'});
    }
    return phone.get().notificationPermission;
  },
  onTap: taps.on,
};
