import {driveKeyboard} from '../keyboard';
import {launch} from '../launch';
import {bootPhone, PLATFORMS} from '../phone';

const WINDOW = {width: 390, height: 844};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it.each(PLATFORMS)('keeps Save above a keyboard that opens, grows and closes on %s', async os => {
  const phone = bootPhone(os);
  const sendKeyboardEvent = driveKeyboard(phone);
  const {screen, press, act} = await launch(phone);
  const nextFrames = () => act(() => jest.advanceTimersByTimeAsync(100));
  await press('Add your first voucher');
  await press('Enter manually');

  let page = await screen.findByRole('button', {name: 'Save'});
  while (!page.props.jestAnimatedStyle) page = page.parent;
  await act(async () => {
    phone.emit('KeyboardController::windowDidResize', WINDOW);
    page.props.onLayout({nativeEvent: {layout: {x: 0, y: 0, ...WINDOW}}});
  });
  await nextFrames();

  for (const height of [290, 345, 0]) {
    sendKeyboardEvent('onKeyboardMoveStart', height);
    sendKeyboardEvent('onKeyboardMoveEnd', height);
    await nextFrames();
    expect(require('react-native-reanimated').getAnimatedStyle(page).paddingBottom).toBe(height);
  }
  await screen.unmountAsync();
});
