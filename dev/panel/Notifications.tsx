import type {ScheduledReminder} from '../../src/shared/device';
import {pressMarkUsed, tapNotification} from '../device/reminders';
import {stamp, usePhone} from './parts';

const textOf = ({fireAt, title, body, silent}: ScheduledReminder) =>
  `${stamp(fireAt)} ${title}: ${body}${silent ? ' (silent)' : ''}`;

export function Notifications() {
  const {pending, delivered} = usePhone();
  return (
    <>
      <h2>Delivered notifications ({delivered.length})</h2>
      <ul aria-label="Delivered notifications">
        {delivered.map((reminder, place) => (
          <li key={place}>
            <button onClick={() => tapNotification(reminder)}>{textOf(reminder)}</button>
            {reminder.voucherId !== null && (
              <input type="button" value="Mark used" onClick={() => pressMarkUsed(reminder)} />
            )}
          </li>
        ))}
      </ul>
      <h2>Pending notifications ({pending.length})</h2>
      <ul aria-label="Pending notifications" tabIndex={0}>
        {pending.map(reminder => (
          <li key={reminder.id}>{textOf(reminder)}</li>
        ))}
      </ul>
    </>
  );
}
