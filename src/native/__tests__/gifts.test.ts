import {nativeError} from '../../../test/native/nativeModule';
import {PLATFORMS, startPhone} from '../../../test/native/phone';
import {CAPTURE} from '../../../test/native/viewShot';

const text = '생일 축하해! 👨‍👩‍👧\n1+1 & 50% off? #1';

const card = {current: 42};

async function phoneWithCard(os) {
  const phone = startPhone(os);
  const cardUri = await phone.device.gifts.captureCard(card);
  return {...phone, gifts: phone.device.gifts, parcel: {text, cardUri}};
}

describe.each(PLATFORMS)('gifts on %s', os => {
  describe.each([
    ['openSmsComposer', 'sms'],
    ['openKakaoTalk', os === 'android' ? 'kakaotalk' : 'sheet'],
    ['openShareSheet', 'sheet'],
  ])('%s', (open, target) => {
    it('hands over the text as typed and the card, a second time too', async () => {
      const {gifts, parcel, sharing} = await phoneWithCard(os);
      await gifts[open](parcel);
      await gifts[open](parcel);
      const handOff = {target, text, image: CAPTURE};
      expect(sharing.opened).toEqual([handOff, handOff]);
    });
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
    const {gifts, parcel, sharing} = await phoneWithCard(os);
    sharing.installed.delete('sms');
    await expect(gifts.openSmsComposer(parcel)).rejects.toThrow(/sms/i);
  });

  it('can go straight to KakaoTalk on Android alone, while it is installed', async () => {
    const {device, sharing} = startPhone(os);
    expect(await device.gifts.canOpenKakaoTalk()).toBe(os === 'android');
    sharing.installed.delete('kakaotalk');
    expect(await device.gifts.canOpenKakaoTalk()).toBe(false);
  });

  it('leaves an earlier card for its messenger, and no file at all once cleared', async () => {
    const {gifts, parcel, disk} = await phoneWithCard(os);
    expect(await gifts.captureCard(card)).not.toBe(parcel.cardUri);
    expect(disk.files.size).toBe(2);
    await gifts.clearSharedCopies();
    await gifts.clearSharedCopies();
    expect(disk.files.size).toBe(0);
  });

  it('rejects, and leaves no file, when the card has no view or no room', async () => {
    const {device, disk} = startPhone(os);
    await expect(device.gifts.captureCard({current: null})).rejects.toThrow(/view/);
    jest.spyOn(disk.library, 'copyFile').mockRejectedValue(nativeError('ENOSPC', 'No space left'));
    await expect(device.gifts.captureCard(card)).rejects.toThrow('No space left');
    expect(disk.files.size).toBe(0);
  });
});

it('resolves on iOS when sending fails inside the composer or the sheet', async () => {
  const {gifts, parcel, native} = await phoneWithCard('ios');
  native.RNShare.shareSingle.mockRejectedValue(nativeError('com.rnshare', 'Failed to send SMS.'));
  native.RNShare.open.mockRejectedValue(nativeError('error', 'activityError'));
  await expect(gifts.openSmsComposer(parcel)).resolves.toBeUndefined();
  await expect(gifts.openShareSheet(parcel)).resolves.toBeUndefined();
});
