import {voucher} from '../../records';
import {launch, storeVouchers} from '../launch';
import {bootPhone, PLATFORMS} from '../phone';

beforeEach(() => jest.useFakeTimers({now: new Date('2027-01-07T12:00+09:00')}));
afterEach(() => jest.useRealTimers());

it.each(PLATFORMS)('is bright and awake at the till, and copies the number, on %s', async os => {
  const phone = bootPhone(os);
  const {native, settings} = phone;
  const usersLevel = settings.brightness;
  await storeVouchers(phone, [voucher()]);
  const {screen, press, act} = await launch(phone);
  const wait = seconds => act(() => jest.advanceTimersByTimeAsync(seconds * 1000));

  for (const button of [/^Americano/, '9000 1234 5678', 'View photo', 'Back']) {
    await press(button);
    await wait(1);
  }
  expect(native.RNCClipboard.setString).toHaveBeenCalledWith('900012345678');
  expect(native.RNDeviceBrightness.setBrightnessLevel).not.toHaveBeenCalledWith(usersLevel);

  await wait(290);
  expect(settings).toMatchObject({brightness: 1, keptAwake: true});
  await wait(10);
  expect(settings).toMatchObject({brightness: 1, keptAwake: false});
  await press('Back');
  await wait(1);
  expect(settings.brightness).toBe(usersLevel);
  await screen.unmountAsync();
});
