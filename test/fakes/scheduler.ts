import {fakeEvent} from './events';

/** As strict as a phone: it refuses a 51st notification, and one in the past. */
export function fakeScheduler(now, permission) {
  const taps = fakeEvent();
  const scheduler = {
    permission,
    answer: 'granted',
    pending: [],
    delivered: [],
    /** Android may hold a due notification back. */
    dozing: false,
    tap: taps.emit,
    deliverDue() {
      if (scheduler.dozing) return;
      scheduler.delivered.push(...scheduler.pending.filter(({fireAt}) => fireAt <= now()));
      scheduler.pending = scheduler.pending.filter(({fireAt}) => fireAt > now());
    },

    list: async () => scheduler.pending.map(reminder => ({...reminder})),
    schedule: jest.fn(async reminder => {
      if (scheduler.permission !== 'granted') return 'denied';
      const others = scheduler.pending.filter(({id}) => id !== reminder.id);
      if (others.length >= 50) throw new Error('A 51st notification');
      if (reminder.fireAt <= now()) throw new Error('A notification in the past');
      scheduler.pending = [...others, reminder].sort((a, b) => a.fireAt - b.fireAt);
      return 'scheduled';
    }),
    cancel: jest.fn(async cancelled => {
      scheduler.pending = scheduler.pending.filter(({id}) => id !== cancelled);
    }),
    clearAll: async () => void Object.assign(scheduler, {pending: [], delivered: []}),
    permissionStatus: async () => scheduler.permission,
    requestPermission: jest.fn(async () => (scheduler.permission = scheduler.answer)),
    onTap: taps.on,
  };
  return scheduler;
}
