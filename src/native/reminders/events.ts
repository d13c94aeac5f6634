import {Platform} from 'react-native';
import notifyKit, {EventType, type Event} from 'react-native-notify-kit';
import type {ReminderEvent, ReminderScheduler, ScheduledReminder} from '../../shared/device';
import {fireAndForget} from '../../shared/lib';
import {createEventBuffer} from '../eventBuffer';
import {MARK_USED, reminderIn} from './notification';

export function listenToNotifications(): Pick<ReminderScheduler, 'onTap' | 'onEvent'> {
  const taps = createEventBuffer<ScheduledReminder>();
  let handle: ((event: ReminderEvent) => Promise<void>) | undefined;

  async function report({type, detail}: Event) {
    const reminder = reminderIn(detail.notification);
    if (!reminder) return;
    if (type === EventType.DELIVERED) return handle?.({type: 'delivered', reminder});
    if (type !== EventType.PRESS && type !== EventType.ACTION_PRESS) return;

    const marksUsed = detail.pressAction?.id === MARK_USED;
    // On iOS the action opens the app, which then shows the voucher as for a tap.
    if (!marksUsed || Platform.OS === 'ios') taps.post(reminder);
    if (marksUsed) await handle?.({type: 'markUsed', reminder});
  }

  notifyKit.onForegroundEvent(event => fireAndForget(report(event)));
  // Android ends a task only when it resolves.
  notifyKit.onBackgroundEvent(event => report(event).catch(console.warn));
  // Asked once only: later on, Android answers with the last tap, however old.
  fireAndForget(
    notifyKit.getInitialNotification().then(async detail => {
      if (detail) await report({type: EventType.PRESS, detail});
    }),
  );

  return {
    onTap: taps.subscribe,
    onEvent(handler) {
      handle = handler;
      return () => (handle = undefined);
    },
  };
}
