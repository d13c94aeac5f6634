import {useWindowDimensions} from 'react-native';
import type {PhotoFiles, ScheduledReminder} from '../../src/shared/device';
import {tapNotification} from '../device/reminders';
import {ClockControls, SystemControls} from './Controls';
import {Section, stamp, usePhone} from './parts';

const WIDE = 900;

const textOf = ({fireAt, title, body, silent}: ScheduledReminder) =>
  `${stamp(fireAt)} ${title}: ${body}${silent ? ' (silent)' : ''}`;

function Notifications() {
  const {pending, delivered} = usePhone();
  return (
    <>
      <h2>Delivered notifications ({delivered.length})</h2>
      <ul aria-label="Delivered notifications">
        {delivered.map((reminder, place) => (
          <li key={place}>
            <button onClick={() => tapNotification(reminder)}>{textOf(reminder)}</button>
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

function HandOff({photos}: {photos: PhotoFiles}) {
  const {lastHandOff, clipboard} = usePhone();
  return (
    <>
      <Section title="Last hand-off">
        <p>{lastHandOff?.channel ?? 'Nothing yet'}</p>
        {lastHandOff && <pre>{lastHandOff.text}</pre>}
        {lastHandOff?.photoName && (
          <img alt="Attached image" src={photos.uriOf(lastHandOff.photoName)} />
        )}
      </Section>
      {clipboard && (
        <Section title="Clipboard">
          <pre>{clipboard}</pre>
        </Section>
      )}
    </>
  );
}

/** Plays the phone's part, beside the app on a wide screen. */
export function DevicePanel({photos}: {photos: PhotoFiles}) {
  if (useWindowDimensions().width < WIDE) return null;
  return (
    <aside aria-label="Device panel">
      <h1>Device</h1>
      <ClockControls />
      <SystemControls />
      <Notifications />
      <HandOff photos={photos} />
    </aside>
  );
}
