import {useWindowDimensions} from 'react-native';
import {ClockControls, SystemControls} from './Controls';
import {HandOff} from './HandOff';
import {Notifications} from './Notifications';
import {ClipboardControls, LibraryControls, ShareControls} from './Sources';

const WIDE = 900;

/** Plays the phone's part, beside the app on a wide screen. */
export function DevicePanel() {
  if (useWindowDimensions().width < WIDE) return null;
  return (
    <aside aria-label="Device panel">
      <h1>Device</h1>
      <ClockControls />
      <SystemControls />
      <Notifications />
      <LibraryControls />
      <ShareControls />
      <ClipboardControls />
      <HandOff />
    </aside>
  );
}
