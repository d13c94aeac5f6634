import {CachesDirectoryPath, copyFile, mkdir} from '@dr.pogodin/react-native-fs';
import {nanoid} from 'nanoid/non-secure';
import {Linking, Platform} from 'react-native';
import Share, {Social} from 'react-native-share';
import {captureRef, releaseCapture} from 'react-native-view-shot';
import type {GiftHandOff, GiftParcel} from '../shared/device';
import {fileUri, removeIfPresent} from './files';

/** Android lets other apps read from the inner cache only, and a capture may land in the outer. */
const SHARED_FOLDER = `${CachesDirectoryPath}/gifts`;
const JPEG_QUALITY = 0.92;
const KAKAOTALK_PACKAGE = 'com.kakao.talk';
/** What iOS rejects with when the composer or the sheet did open, and sending failed there. */
const FAILURES_AFTER_OPENING = ['Failed to send SMS.', 'activityError'];

const contentOf = ({text, cardUri}: GiftParcel) => ({
  message: text,
  url: cardUri,
  type: 'image/jpeg',
});

function rethrowUnlessOpened(error: Error): void {
  if (!FAILURES_AFTER_OPENING.includes(error.message)) throw error;
}

export const gifts: GiftHandOff = {
  async captureCard(card) {
    // iOS's default way of drawing gives a blank image for a tall view, and reports success.
    const capture = await captureRef(card, {
      format: 'jpg',
      quality: JPEG_QUALITY,
      useRenderInContext: true,
    });
    // A new name each time: a messenger may still be reading the last card.
    const copy = `${SHARED_FOLDER}/gift-${nanoid(8)}.jpg`;
    try {
      await mkdir(SHARED_FOLDER);
      await copyFile(capture, copy);
    } finally {
      releaseCapture(capture);
    }
    return fileUri(copy);
  },
  async openSmsComposer(parcel) {
    // Android reads `recipient` without checking that it is there.
    await Share.shareSingle({...contentOf(parcel), social: Social.Sms, recipient: ''}).catch(
      rethrowUnlessOpened,
    );
  },
  async openSmsLink(text) {
    const separator = Platform.OS === 'ios' ? '&' : '?';
    await Linking.openURL(`sms:${separator}body=${encodeURIComponent(text)}`);
  },
  canOpenKakaoTalk: async () =>
    Platform.OS === 'android' && (await Share.isPackageInstalled(KAKAOTALK_PACKAGE)).isInstalled,
  async openKakaoTalk(parcel) {
    // On iOS the library never answers for a target that it doesn't know.
    if (Platform.OS === 'ios') return gifts.openShareSheet(parcel);
    await Share.shareSingle({...contentOf(parcel), social: Social.KakaoTalk});
  },
  async openShareSheet(parcel) {
    await Share.open({...contentOf(parcel), failOnCancel: false}).catch(rethrowUnlessOpened);
  },
  clearSharedCopies: () => removeIfPresent(SHARED_FOLDER),
};
