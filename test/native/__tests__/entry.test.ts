import {launch} from '../launch';
import {EVENT_TYPE} from '../notifications';
import {bootPhone, PLATFORMS} from '../phone';
import {voucherPicture} from '../pictures';

beforeEach(() => jest.useFakeTimers({now: new Date('2027-03-05T12:00+09:00')}));
afterEach(() => jest.useRealTimers());

it.each(PLATFORMS)('registers a voucher from the gallery and reminds of it on %s', async os => {
  const phone = bootPhone(os);
  const {native, notifications, disk, settings} = phone;
  phone.chooseInGallery(
    voucherPicture(
      ['상품명 소금빵 4개입 선물 상자', '교환처 달빛제과', '유효기간 2027.03.15'],
      '98510574607725',
    ),
  );

  const {screen, press, act, waitFor} = await launch(phone);
  await press('Add your first voucher');
  await press('Choose from gallery');
  await screen.findByDisplayValue('2027-03-15');
  await press('Save');
  await press('Allow');

  await waitFor(() => expect(notifications.pending.size).toBe(5));
  const pending = [...notifications.pending.values()];
  expect(pending.map(({trigger}) => trigger.timestamp)).toEqual(
    ['08T09:00', '12T09:00', '14T09:00', '15T09:00', '16T00:05'].map(time =>
      Date.parse(`2027-03-${time}+09:00`),
    ),
  );
  expect(JSON.stringify(pending)).toContain('소금빵 4개입 선물 상자');
  expect(JSON.stringify(pending)).not.toContain('98510574607725');
  expect(JSON.stringify(native.RNAsyncStorage.setValues.mock.calls)).toContain('98510574607725');
  expect([...disk.files]).toMatchObject([
    [expect.stringMatching(/\/photos\/.+\.jpg$/), {width: 720, height: 1600}],
  ]);

  await act(() => notifications.report(EVENT_TYPE.press, pending[0].notification));
  await screen.findByText('9851 0574 6077 25');
  await waitFor(() => expect(settings.brightness).toBe(1));
  await screen.unmountAsync();
});
