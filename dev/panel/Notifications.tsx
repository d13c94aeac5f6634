import {memo} from 'react';
import type {ScheduledReminder} from '../../src/shared/device';
import {faults, pressMarkUsed, setFault, tapNotification} from '../device/reminders';
import {stamp, usePhone} from './parts';

const FAULTS = [
  ['holdsBack', 'Holds deliveries back'],
  ['refuses', 'Refuses to schedule'],
] as const;

// The panel shares the app's thread, and asking the browser for its zone is slow.
const Words = memo(function Words({fireAt, title, body, silent}: ScheduledReminder) {
  return `${stamp(fireAt)} ${title}: ${body}${silent ? ' (silent)' : ''}`;
});

export function Notifications() {
  const {pending, delivered} = usePhone();
  return (
    <>
      <p>
        {FAULTS.map(([fault, label]) => (
          <label key={fault}>
            <input
              type="checkbox"
              defaultChecked={faults[fault]}
              onChange={({target}) => setFault(fault, target.checked)}
            />
            {label}
          </label>
        ))}
      </p>
      <h2>Delivered notifications ({delivered.length})</h2>
      <ul aria-label="Delivered notifications">
        {delivered.map((reminder, place) => (
          <li key={place}>
            <button onClick={() => tapNotification(reminder)}>
              <Words {...reminder} />
            </button>{' '}
            {reminder.voucherId !== null && (
              <button onClick={() => pressMarkUsed(reminder)}>Mark used</button>
            )}
          </li>
        ))}
      </ul>
      <h2>Pending notifications ({pending.length})</h2>
      <ul aria-label="Pending notifications" tabIndex={0}>
        {pending.map(reminder => (
          <li key={reminder.id}>
            <Words {...reminder} />
          </li>
        ))}
      </ul>
    </>
  );
}
