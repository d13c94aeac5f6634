import {launch} from '../launch';
import {bootPhone, PLATFORMS} from '../phone';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

// The padding itself is worked out on the UI thread, which Jest doesn't have.
it.each(PLATFORMS)('puts Save in a view that follows the keyboard on %s', async os => {
  const {screen, press} = await launch(bootPhone(os));
  await press('Add your first voucher');
  await press('Enter manually');

  const around = [];
  for (let view = await screen.findByRole('button', {name: 'Save'}); view; view = view.parent) {
    around.push(view.props.behavior ?? view.type);
  }
  expect(around).toEqual(expect.arrayContaining(['padding', 'KeyboardProvider']));
  await screen.unmountAsync();
});
