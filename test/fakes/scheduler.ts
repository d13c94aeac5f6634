import {fakeEvent} from './events';

/** As strict as a phone: it refuses a 51st notification, and one in the past. */
export function fakeScheduler(now, permission) {
  const taps = fakeEvent();
  const events = fakeEvent();
  const report = event => Promise.all(events.listeners.map(handle => handle(event)));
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
      const due = scheduler.pending.filter(({fireAt}) => fireAt <= now());
      scheduler.pending = scheduler.pending.slice(due.length);
      scheduler.delivered.push(...due);
      return Promise.all(due.map(reminder => report({type: 'delivered', reminder})));
    },
    markUsed(reminder) {
      scheduler.clearDelivered(reminder.id);
      return report({type: 'markUsed', reminder});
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
    deliverNow: async reminder => void scheduler.delivered.push(reminder),
    listDelivered: async () => [...scheduler.delivered],
    async updateDelivered(reminder) {
      scheduler.delivered = scheduler.delivered.map(old =>
        old.id === reminder.id ? reminder : old,
      );
    },
    async clearDelivered(cleared) {
      scheduler.delivered = scheduler.delivered.filter(({id}) => id !== cleared);
    },
    clearAll: async () => void Object.assign(scheduler, {pending: [], delivered: []}),
    permissionStatus: async () => scheduler.permission,
    requestPermission: jest.fn(async () => (scheduler.permission = scheduler.answer)),
    onTap: taps.on,
    onEvent: events.on,
  };
  return scheduler;
}
