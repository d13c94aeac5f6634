import {name as appName} from '../../app.json';

/** Starts the app as a phone does: runs index.js, then mounts what it registered. */
export async function launch({ReactNative}) {
  // The phone's module registry is fresh, so it has yet to be set up.
  require('../setup');
  const register = jest.spyOn(ReactNative.AppRegistry, 'registerComponent');
  const {createElement} = require('react');
  const now = Date.now();
  const {act, fireEventAsync, renderAsync, waitFor} = require('@testing-library/react-native/pure');
  // Loading the testing library sets a fake clock back to the real time.
  jest.setSystemTime(now);
  require('../../index');

  const [, provideRoot]: any = register.mock.calls.find(([name]) => name === appName);
  const screen = await renderAsync(createElement(provideRoot()));
  const press = async (name: string) =>
    fireEventAsync.press(await screen.findByRole('button', {name, disabled: false}));
  return {screen, press, act, waitFor};
}

/** Leaves vouchers in the phone's storage, as an earlier run would have. */
export const storeVouchers = ({native}, items) =>
  native.RNAsyncStorage.setValues('', [
    {key: 'current', value: JSON.stringify({slots: {vouchers: 'a'}, staleSpares: false})},
    {key: 'vouchers/a/0', value: JSON.stringify({version: 2, data: {items}})},
  ]);
