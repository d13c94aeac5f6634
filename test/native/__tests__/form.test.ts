import {launch} from '../launch';
import {bootPhone} from '../phone';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it.each([
  ['android', 'visible-password'],
  ['ios', 'numbers-and-punctuation'],
])('gives the barcode a keyboard that %s has', async (os, keyboardType) => {
  const {screen, press} = await launch(bootPhone(os));
  await press('Add your first voucher');
  await press('Enter manually');
  expect((await screen.findByLabelText('Barcode value')).props.keyboardType).toBe(keyboardType);
  await screen.unmountAsync();
});
