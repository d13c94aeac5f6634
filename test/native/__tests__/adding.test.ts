import {voucherMessage} from '../../pictures';
import {launch} from '../launch';
import {bootPhone, PLATFORMS} from '../phone';
import {voucherPicture} from '../pictures';

const pictureOf = (name, code) =>
  voucherPicture([`상품명 ${name}`, '교환처 달빛제과', '유효기간 2027.03.15'], code);
const BREAD = pictureOf('소금빵 선물 상자', '985105746077');
const CAKE = pictureOf('딸기 생크림 케이크', '322103249479');

beforeEach(() => jest.useFakeTimers({now: new Date('2027-03-05T12:00+09:00')}));
afterEach(() => jest.useRealTimers());

/** Ends a test: Home counts the vouchers, and the disk holds their photos and no other file. */
async function expectSaved(phone, {screen, waitFor}, {vouchers, photos = vouchers}) {
  // The notification question may cover Home.
  const rows = () => screen.getAllByLabelText(/, D-10$/, {includeHiddenElements: true});
  await waitFor(() => expect(rows()).toHaveLength(vouchers));
  await waitFor(() => expect(screen.queryByRole('button', {name: 'Back'})).toBeNull());
  await waitFor(() =>
    expect([...phone.disk.files.keys()]).toEqual(
      Array(photos).fill(expect.stringContaining('/photos/')),
    ),
  );
  await screen.unmountAsync();
}

describe.each(PLATFORMS)('on %s', os => {
  it('saves an album from the gallery', async () => {
    const phone = bootPhone(os);
    phone.chooseInGallery(BREAD, voucherPicture(['Sunset']), null, CAKE);
    const app = await launch(phone);
    await app.press('Add voucher');
    await app.press('Choose from gallery');
    await app.screen.findByRole('button', {name: /^IMG_0412.*, It is not an image/});
    await app.press('Save 2 vouchers');
    await expectSaved(phone, app, {vouchers: 2});
  });

  it('finds a voucher in the photo library, and a new one on the next opening', async () => {
    const phone = bootPhone(os);
    [BREAD, undefined, null].forEach(image => phone.library.add(image));
    const app = await launch(phone);
    await app.press('Find in my photos');
    await app.press('Save 1 voucher');
    await app.screen.findByText('Allow notifications?');

    phone.library.add(CAKE, {takenLongAgo: true});
    await app.act(async () => ['background', 'active'].forEach(phone.setAppState));
    await app.press('Not now');
    await app.press('1 new voucher in your photos');
    await app.press('Save 1 voucher');
    expect(phone.native.PhotoLibrary.requestAccess).toHaveBeenCalledTimes(1);
    await expectSaved(phone, app, {vouchers: 2});
  });

  it('takes a shared picture once, with the app closed and in mid-edit', async () => {
    const phone = bootPhone(os);
    phone.shareToApp({files: [{image: BREAD}]});
    const app = await launch(phone);
    await app.screen.findByDisplayValue('소금빵 선물 상자');
    await app.act(async () => phone.shareToApp({files: [{image: CAKE}]}));
    for (const name of ['딸기 생크림 케이크', '소금빵 선물 상자']) {
      await app.screen.findByDisplayValue(name);
      await app.act(async () => ['background', 'active'].forEach(phone.setAppState));
      await app.press('Save');
    }
    await expectSaved(phone, app, {vouchers: 2});
  });

  it('reads a message from the clipboard', async () => {
    const phone = bootPhone(os);
    phone.native.RNCClipboard.getString.mockResolvedValue(voucherMessage());
    const app = await launch(phone);
    await app.press('Add voucher');
    await app.press('Paste text');
    await app.press('Save');
    await expectSaved(phone, app, {vouchers: 1, photos: 0});
  });

  it('reads a photo from the camera', async () => {
    const phone = bootPhone(os);
    const {CameraView} = phone.native;
    const {takePhoto} = CameraView;
    CameraView.takePhoto = async () => {
      const photo = await takePhoto();
      phone.disk.write(photo.path, BREAD);
      return photo;
    };
    // The test renderer gives no view a native tag.
    jest.spyOn(phone.ReactNative, 'findNodeHandle', 'get').mockReturnValue(() => 1);
    const app = await launch(phone);
    await app.press('Add voucher');
    await app.press('Take photo');
    await app.act(async () => app.screen.UNSAFE_getByType('CameraView').props.onInitialized());
    await app.press('Take photo');
    await app.press('Save');
    await expectSaved(phone, app, {vouchers: 1});
  });
});

it('takes many pictures and a text into one list on Android', async () => {
  const phone = bootPhone('android');
  phone.shareToApp({files: [{image: BREAD}, {image: CAKE}, {name: 'c.png', error: 'ENOSPC'}]});
  phone.shareToApp({text: voucherMessage()});
  const app = await launch(phone);
  await app.screen.findByRole('button', {name: /^c.png, There was no room/});
  await app.press('Save 3 vouchers');
  await expectSaved(phone, app, {vouchers: 3, photos: 2});
});
