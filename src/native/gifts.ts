import {CachesDirectoryPath, copyFile, exists, mkdir} from '@dr.pogodin/react-native-fs';
import {Linking, Platform} from 'react-native';
import Share, {Social} from 'react-native-share';
import type {GiftHandOff, GiftParcel} from '../shared/device';
import {fileUri, photoPath, removeIfPresent} from './files';

/** Android lets other apps read from the cache folder only. */
const SHARED_FOLDER = `${CachesDirectoryPath}/gifts`;
const KAKAOTALK_PACKAGE = 'com.kakao.talk';
/** What iOS rejects with when the composer or the sheet did open, and sending failed there. */
const FAILURES_AFTER_OPENING = ['Failed to send SMS.', 'activityError'];

/** Without its photo file a gift still goes, since the text has the number and the date. */
async function contentOf({text, photoName}: GiftParcel) {
  if (photoName === null || !(await exists(photoPath(photoName)))) return {message: text};
  const copy = `${SHARED_FOLDER}/${photoName}`;
  await mkdir(SHARED_FOLDER);
  await removeIfPresent(copy);
  await copyFile(photoPath(photoName), copy);
  return {message: text, url: fileUri(copy), type: 'image/jpeg'};
}

function rethrowUnlessOpened(error: Error): void {
  if (!FAILURES_AFTER_OPENING.includes(error.message)) throw error;
}

export const gifts: GiftHandOff = {
  async openSmsComposer(parcel) {
    const content = await contentOf(parcel);
    // Android reads `recipient` without checking that it is there.
    await Share.shareSingle({...content, social: Social.Sms, recipient: ''}).catch(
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
    await Share.shareSingle({...(await contentOf(parcel)), social: Social.KakaoTalk});
  },
  async openShareSheet(parcel) {
    const content = await contentOf(parcel);
    await Share.open({...content, failOnCancel: false}).catch(rethrowUnlessOpened);
  },
  clearSharedCopies: () => removeIfPresent(SHARED_FOLDER),
};
