import {launch} from '../launch';
import {bootPhone, PLATFORMS} from '../phone';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it.each(PLATFORMS)("follows a change of the system's text size on %s", async os => {
  const phone = bootPhone(os);
  function setFontScale(fontScale) {
    const points = {width: 390, height: 844, scale: 2, fontScale};
    const pixels = {...points, width: 780, height: 1688, densityDpi: 320};
    phone.emit(
      'didUpdateDimensions',
      os === 'ios'
        ? {window: points, screen: points}
        : {windowPhysicalPixels: pixels, screenPhysicalPixels: pixels},
    );
  }

  const {screen, act} = await launch(phone);
  const {fireEventAsync} = require('@testing-library/react-native/pure');
  await fireEventAsync.press(await screen.findByRole('tab', {name: 'Vouchers'}));
  await act(() => setFontScale(1));
  expect(screen.getByLabelText('Search').props.placeholder).toBe('Name, brand or number');
  await act(() => setFontScale(1.5));
  expect(screen.getByLabelText('Search').props.placeholder).toBe('Search');
  await screen.unmountAsync();
});
