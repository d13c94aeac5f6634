import type {ReminderEvent, ReminderScheduler, ScheduledReminder} from '../../src/shared/device';
import {clock} from './clock';
import {createSignal, phone} from './phone';

const ANDROID_LIMIT = 50;

/** Ways in which a phone can let reminders down. They last until the page is reloaded. */
export const faults = {holdsBack: false, refuses: false};

const taps = createSignal<[ScheduledReminder]>();
const events = createSignal<[ReminderEvent]>();
const without = (id: string, list: ScheduledReminder[]) => list.filter(other => other.id !== id);

function deliver(due: ScheduledReminder[]) {
  if (phone.get().notificationPermission !== 'granted') return;
  const older = due.reduce((tray, {id}) => without(id, tray), phone.get().delivered);
  phone.set({delivered: [...due.toReversed(), ...older].slice(0, ANDROID_LIMIT)});
  due.forEach(reminder => events.emit({type: 'delivered', reminder}));
}

function deliverDue() {
  const {pending} = phone.get();
  const due = pending.filter(reminder => reminder.fireAt <= clock.now());
  if (due.length === 0 || faults.holdsBack) return;
  phone.set({pending: pending.slice(due.length)});
  deliver(due);
}
deliverDue();
clock.onTick(deliverDue);

export function setFault(fault: keyof typeof faults, on: boolean) {
  faults[fault] = on;
  deliverDue();
}

const removeFromTray = (id: string) => phone.set({delivered: without(id, phone.get().delivered)});

export function tapNotification(reminder: ScheduledReminder) {
  removeFromTray(reminder.id);
  taps.emit(reminder);
}

/** As on Android, where it opens no screen. */
export function pressMarkUsed(reminder: ScheduledReminder) {
  removeFromTray(reminder.id);
  events.emit({type: 'markUsed', reminder});
}

export const reminders: ReminderScheduler = {
  async list() {
    // A phone answers in a later task, so planning never shares one with what asked for it.
    await new Promise(resolve => setTimeout(resolve));
    deliverDue();
    return phone.get().pending;
  },
  async schedule(reminder) {
    if (phone.get().notificationPermission !== 'granted') return 'denied';
    if (faults.refuses) throw new Error('Refused');
    const others = without(reminder.id, phone.get().pending);
    if (others.length >= ANDROID_LIMIT) throw new Error('Too many pending notifications');
    phone.set({pending: [...others, reminder].sort((a, b) => a.fireAt - b.fireAt)});
    return 'scheduled';
  },
  cancel: async id => phone.set({pending: without(id, phone.get().pending)}),
  deliverNow: async reminder => deliver([reminder]),
  listDelivered: async () => phone.get().delivered,
  async updateDelivered(reminder) {
    const {delivered} = phone.get();
    phone.set({delivered: delivered.map(shown => (shown.id === reminder.id ? reminder : shown))});
  },
  clearDelivered: async id => removeFromTray(id),
  clearAll: async () => phone.set({pending: [], delivered: []}),
  permissionStatus: async () => phone.get().notificationPermission,
  async requestPermission() {
    if (phone.get().notificationPermission === 'undetermined') {
      phone.set({notificationPermission: 'granted'});
    }
    return phone.get().notificationPermission;
  },
  onTap: taps.on,
  onEvent: events.on,
};
