import {pickerAsset, SCREENSHOT} from '../../../test/native/media';
import {nativeError} from '../../../test/native/nativeModule';
import {PLATFORMS, startPhone} from '../../../test/native/phone';

const text = '생일 축하해! 👨‍👩‍👧\n1+1 & 50% off? #1';

async function phoneWithPhoto(os) {
  const phone = startPhone(os);
  const image = pickerAsset(os, phone.disk);
  const photoName = await phone.device.photos.store(image, SCREENSHOT, 'v1');
  await phone.device.photos.release(image);
  return {...phone, gifts: phone.device.gifts, parcel: {text, photoName}};
}

describe.each(PLATFORMS)('gifts on %s', os => {
  describe.each([
    ['openSmsComposer', 'sms'],
    ['openKakaoTalk', os === 'android' ? 'kakaotalk' : 'sheet'],
    ['openShareSheet', 'sheet'],
  ])('%s', (open, target) => {
    it('hands over the text as typed and the photo, a second time too', async () => {
      const {gifts, parcel, sharing} = await phoneWithPhoto(os);
      await gifts[open](parcel);
      await gifts[open](parcel);
      const handOff = {target, text, image: SCREENSHOT};
      expect(sharing.opened).toEqual([handOff, handOff]);
    });

    it.each([null, 'lost.jpg'])(
      'hands over the text alone when the photo is %s',
      async photoName => {
        const {device, sharing} = startPhone(os);
        await device.gifts[open]({text, photoName});
        expect(sharing.opened).toEqual([{target, text, image: null}]);
      },
    );
  });

  it('keeps the text whole in the sms: link', async () => {
    const {device, ReactNative} = startPhone(os);
    await device.gifts.openSmsLink(text);
    const [start, body] = ReactNative.Linking.openURL.mock.calls[0][0].split('=');
    expect(start).toBe(os === 'android' ? 'sms:?body' : 'sms:&body');
    expect(body).not.toMatch(/[&?#+\s]/);
    expect(decodeURIComponent(body)).toBe(text);
  });

  it('rejects when there is no SMS app', async () => {
    const {gifts, parcel, sharing} = await phoneWithPhoto(os);
    sharing.installed.delete('sms');
    await expect(gifts.openSmsComposer(parcel)).rejects.toThrow(/sms/i);
  });

  it('can go straight to KakaoTalk on Android alone, while it is installed', async () => {
    const {device, sharing} = startPhone(os);
    expect(await device.gifts.canOpenKakaoTalk()).toBe(os === 'android');
    sharing.installed.delete('kakaotalk');
    expect(await device.gifts.canOpenKakaoTalk()).toBe(false);
  });

  it('clears the shared copies, if there are any, and keeps the photo', async () => {
    const {gifts, parcel, disk} = await phoneWithPhoto(os);
    const before = [...disk.files.keys()];
    await gifts.clearSharedCopies();
    await gifts.openShareSheet(parcel);
    expect(disk.files.size).toBe(2);
    await gifts.clearSharedCopies();
    expect([...disk.files.keys()]).toEqual(before);
  });
});

it('resolves on iOS when sending fails inside the composer or the sheet', async () => {
  const {gifts, parcel, native} = await phoneWithPhoto('ios');
  native.RNShare.shareSingle.mockRejectedValue(nativeError('com.rnshare', 'Failed to send SMS.'));
  native.RNShare.open.mockRejectedValue(nativeError('error', 'activityError'));
  await expect(gifts.openSmsComposer(parcel)).resolves.toBeUndefined();
  await expect(gifts.openShareSheet(parcel)).resolves.toBeUndefined();
});
