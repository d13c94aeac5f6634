import {eventSource} from './nativeModule';

const LIBRARY = 'react-native-keyboard-controller';

/**
 * Puts the library's own JavaScript in the place of its mock. Only the provider is a stand-in, as
 * its native view sends events straight to the UI thread. Gives the function that sends one.
 */
export function driveKeyboard({ReactNative}) {
  require('../setup');
  ReactNative.NativeModules.KeyboardController = {
    ...eventSource,
    getConstants: () => ({keyboardBorderRadius: 0}),
    setInputMode() {},
    setDefaultMode() {},
  };
  const {createElement} = require('react');
  const library = jest.requireActual(`${LIBRARY}/src`);
  const handlers = new Set<any>();
  const value = {
    reanimated: {height: {value: 0}, progress: {value: 0}},
    layout: {value: null},
    setKeyboardHandlers({workletEventHandler}) {
      handlers.add(workletEventHandler);
      return () => handlers.delete(workletEventHandler);
    },
  };
  jest.doMock(LIBRARY, () => ({
    ...library,
    KeyboardProvider: ({children}) => createElement(library.KeyboardContext, {value}, children),
  }));
  return (eventName: string, height: number) =>
    handlers.forEach(({worklet}) => worklet({eventName, height, progress: Math.sign(height)}));
}
