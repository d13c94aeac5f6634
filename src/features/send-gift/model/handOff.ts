import {giftTextOf, handOffBegan, handOffEnded} from '../../../entities/gift';
import type {Voucher} from '../../../entities/voucher';
import {timestampOf, type GiftHandOff, type GiftParcel} from '../../../shared/device';
import {commit, selectLanguage, type AppThunk} from '../../../shared/store';
import {messengerReported, questionAnswered, selectOpenHandOff} from './sentQuestion';

export type Channel = 'sms' | 'kakaoTalk';

async function open(channel: Channel, parcel: GiftParcel, gifts: GiftHandOff) {
  if (channel === 'sms') {
    return gifts.openSmsComposer(parcel).catch(() => gifts.openSmsLink(parcel.text));
  }
  const direct = await gifts.canOpenKakaoTalk();
  return direct ? gifts.openKakaoTalk(parcel) : gifts.openShareSheet(parcel);
}

/** Rejects, having changed nothing, when no messenger opened. */
export const handOffGift =
  (voucher: Voucher, message: string, channel: Channel): AppThunk<Promise<void>> =>
  async (dispatch, getState, {device}) => {
    if (selectOpenHandOff(getState())?.voucherId === voucher.id) return;
    const text = giftTextOf(message, voucher, selectLanguage(getState()));
    const startedAt = timestampOf(device.clock);
    const handOff = {voucherId: voucher.id, message: message.trim(), startedAt};
    // The system may kill the app behind the messenger. A full disk is no reason not to send.
    await dispatch(commit(handOffBegan(handOff))).catch(() => {});
    // Messengers often drop the text that comes with an image.
    if (channel === 'kakaoTalk') await device.clipboard.copy(text).catch(() => {});
    try {
      await open(channel, {text, photoName: voucher.photo?.name ?? null}, device.gifts);
      dispatch(messengerReported());
    } catch (error) {
      dispatch(handOffEnded());
      dispatch(questionAnswered());
      throw error;
    }
  };

/** A messenger may still be reading its copy until the user has answered for that gift. */
export const clearOldSharedCopies =
  (): AppThunk<Promise<void>> =>
  async (_, getState, {device}) => {
    if (!selectOpenHandOff(getState())) await device.gifts.clearSharedCopies();
  };
