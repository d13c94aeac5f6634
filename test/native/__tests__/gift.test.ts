import {voucher} from '../../records';
import {launch, storeVouchers} from '../launch';
import {bootPhone, PLATFORMS} from '../phone';
import {CAPTURE} from '../viewShot';

beforeEach(() => jest.useFakeTimers({now: new Date('2027-01-07T12:00+09:00')}));
afterEach(() => jest.useRealTimers());

it.each(PLATFORMS)('hands the card to both messengers, then clears it away, on %s', async os => {
  const phone = bootPhone(os);
  const {ReactNative, native, sharing, disk} = phone;
  // The test renderer's views have no native tag.
  jest.spyOn(ReactNative, 'findNodeHandle', 'get').mockReturnValue(view => view && 42);
  await storeVouchers(phone, [voucher({photo: null})]);
  const {screen, press, act} = await launch(phone);

  for (const button of [/^Americano/, 'Send as gift', 'Text message', 'No', 'KakaoTalk', 'No']) {
    await press(button);
    await act(() => jest.advanceTimersByTimeAsync(1000));
  }
  const gift = {text: expect.stringContaining('No. 900012345678'), image: CAPTURE};
  expect(sharing.opened).toEqual([
    {...gift, target: 'sms'},
    {...gift, target: os === 'android' ? 'kakaotalk' : 'sheet'},
  ]);
  expect(native.RNCClipboard.setString).not.toHaveBeenCalled();

  for (const state of ['background', 'active']) await act(async () => phone.setAppState(state));
  expect(disk.files.size).toBe(0);
  await screen.unmountAsync();
});
