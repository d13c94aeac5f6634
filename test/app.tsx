import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {App, startApp} from '../src/app';
import {settle} from './headless';
import {deviceWith} from './vouchers';

jest.useFakeTimers();

/** Does something to the app or the phone, and waits for all that follows from it. */
export async function happen(event = () => {}) {
  await act(async () => void event());
  await act(settle);
  await act(settle);
}

let running;

/** Starts a new process on this phone, and ends the last one. */
export async function launch(device) {
  running?.stop();
  running = startApp(device);
  render(<App app={running} />);
  await happen();
  return device;
}

export async function restart(device) {
  screen.unmount();
  await happen();
  return launch(device);
}

export const launchWith = async (vouchers, options) => launch(await deviceWith(vouchers, options));

export const control = (name, role = 'button') => screen.getByRole(role, {name});
export const tap = (name, role) => happen(() => fireEvent.press(control(name, role)));

export const field = label => screen.getByLabelText(label);
export const type = (label, text) => happen(() => fireEvent.changeText(field(label), text));

/** A row's swipe action, taken the way a screen reader takes it. */
export const swipe = name =>
  happen(() =>
    fireEvent(control(name), 'accessibilityAction', {nativeEvent: {actionName: 'shortcut'}}),
  );

export const listedRows = () =>
  screen
    .queryAllByRole('button')
    .filter(row => row.props.accessibilityActions)
    .map(row => row.props.accessibilityLabel);

export async function pickFromGallery(device, ...pictures) {
  device.gallery.pick.mockResolvedValueOnce(pictures);
  await tap('Add voucher');
  await tap('Choose from gallery');
}
