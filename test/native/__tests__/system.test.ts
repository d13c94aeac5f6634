import {launch} from '../launch';
import {bootPhone, PLATFORMS} from '../phone';
import {voucherPicture} from '../pictures';

beforeEach(() => jest.useFakeTimers({now: new Date('2027-03-05T12:00+09:00')}));
afterEach(() => jest.useRealTimers());

describe.each(PLATFORMS)('on %s', os => {
  it("follows the system's theme, bars included, and its language", async () => {
    const phone = bootPhone(os);
    const {native, settings, ReactNative} = phone;
    const barsAreOverDark = () =>
      os === 'ios'
        ? ReactNative.NativeModules.StatusBarManager.setStyle.mock.lastCall[0] === 'light-content'
        : native.WindowThemeAndroid.setSystemBars.mock.lastCall[0];
    const {screen, act} = await launch(phone);
    await screen.findByRole('tab', {name: 'Settings'});
    expect(barsAreOverDark()).toBe(false);

    await act(async () => settings.changeScheme({scheme: 'dark'}));
    expect(barsAreOverDark()).toBe(true);

    settings.languages = ['ko-KR'];
    await act(async () => ['background', 'active'].forEach(phone.setAppState));
    await screen.findByRole('tab', {name: '설정'});
    await screen.unmountAsync();
  });

  it('warns of a system that pauses unused apps, and ticks on "Mark used"', async () => {
    const phone = bootPhone(os);
    phone.chooseInGallery(voucherPicture(['상품명 소금빵', '유효기간 2027.12.15'], '985105746077'));
    const {screen, press} = await launch(phone);
    await press('Add voucher');
    await press('Choose from gallery');
    await screen.findByDisplayValue('소금빵');
    await press('Save');
    await press('Allow');
    await screen.findByRole('button', {name: /^소금빵/});
    expect(screen.queryByText('Keep reminders running') !== null).toBe(os === 'android');

    await press(/^소금빵/);
    await press('Mark used');
    expect(phone.native.RNHapticFeedback.trigger).toHaveBeenCalledTimes(1);
    await screen.unmountAsync();
  });
});
