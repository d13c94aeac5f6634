import type {GiftHandOff, GiftParcel} from '../../src/shared/device';
import {phone} from './phone';

const handOffTo = (channel: string) => async (parcel: GiftParcel) =>
  phone.set({lastHandOff: {channel, ...parcel}});

export const gifts: GiftHandOff = {
  openSmsComposer: handOffTo('Text message (SMS)'),
  openSmsLink: text => handOffTo('Text message (sms: link)')({text, photoName: null}),
  canOpenKakaoTalk: async () => phone.get().kakaoTalkInstalled,
  openKakaoTalk: handOffTo('KakaoTalk'),
  openShareSheet: handOffTo('Share sheet'),
  // The panel shows the stored photo itself, so there are no copies.
  clearSharedCopies: async () => {},
};
