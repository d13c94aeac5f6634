import {memo} from 'react';
import type {ScheduledReminder} from '../../src/shared/device';
import {faults, pressMarkUsed, setFault, tapNotification} from '../device/reminders';
import {stamp, usePhone} from './parts';

const FAULTS = [
  ['holdsBack', 'Holds deliveries back'],
  ['refuses', 'Refuses to schedule'],
] as const;

const wordsOf = ({fireAt, title, body, silent}: ScheduledReminder) =>
  `${stamp(fireAt)} ${title}: ${body}${silent ? ' (silent)' : ''}`;

const InTray = memo(function InTray({reminder}: {reminder: ScheduledReminder}) {
  return (
    <li>
      <button onClick={() => tapNotification(reminder)}>{wordsOf(reminder)}</button>{' '}
      {reminder.voucherId !== null && (
        <button onClick={() => pressMarkUsed(reminder)}>Mark used</button>
      )}
    </li>
  );
});

function Delivered() {
  const delivered = usePhone('delivered');
  return (
    <>
      <h2>Delivered notifications ({delivered.length})</h2>
      <ul aria-label="Delivered notifications">
        {delivered.map(reminder => (
          <InTray key={reminder.id} reminder={reminder} />
        ))}
      </ul>
    </>
  );
}

function Pending() {
  const pending = usePhone('pending');
  return (
    <>
      <h2>Pending notifications ({pending.length})</h2>
      <ul aria-label="Pending notifications" tabIndex={0}>
        {pending.map(reminder => (
          <li key={reminder.id}>{wordsOf(reminder)}</li>
        ))}
      </ul>
    </>
  );
}

export function Notifications() {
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
      <Delivered />
      <Pending />
    </>
  );
}
