import {createSlice, isAnyOf} from '@reduxjs/toolkit';
import {
  giftTextOf,
  handOffBegan,
  handOffEnded,
  messageCopied,
  selectHandOff,
} from '../../../entities/gift';
import type {Voucher} from '../../../entities/voucher';
import {timestampOf, type GiftHandOff, type GiftParcel} from '../../../shared/device';
import {appResumed, selectLanguage, type AppThunk} from '../../../shared/store';

export type Channel = 'sms' | 'kakaoTalk';

// Not stored: after a restart no messenger is open, and the question is due.
const messengerOpen = createSlice({
  name: 'messengerOpen',
  initialState: false,
  reducers: {messengerReported: () => false},
  extraReducers: builder =>
    builder
      .addCase(handOffBegan, () => true)
      .addMatcher(isAnyOf(appResumed, handOffEnded), () => false),
});

export const messengerOpenReducer = messengerOpen.reducer;

async function open(channel: Channel, parcel: GiftParcel, gifts: GiftHandOff) {
  if (channel === 'sms') {
    return gifts.openSmsComposer(parcel).catch(() => gifts.openSmsLink(parcel.text));
  }
  const direct = await gifts.canOpenKakaoTalk();
  return direct ? gifts.openKakaoTalk(parcel) : gifts.openShareSheet(parcel);
}

const succeeds = (work: Promise<unknown>) =>
  work.then(
    () => true,
    () => false,
  );

/** Rejects, having changed nothing, when no messenger opened. */
export const handOffGift =
  (voucher: Voucher, message: string, channel: Channel): AppThunk<Promise<void>> =>
  async (dispatch, getState, {device, vault}) => {
    if (selectHandOff(getState())?.voucherId === voucher.id) return;
    const text = giftTextOf(message, voucher, selectLanguage(getState()));
    const startedAt = timestampOf(device.clock);
    dispatch(
      handOffBegan({voucherId: voucher.id, message: message.trim(), copied: false, startedAt}),
    );

    // Messengers often drop the text that comes with an image.
    if (channel === 'kakaoTalk' && (await succeeds(device.clipboard.copy(text)))) {
      dispatch(messageCopied());
    }
    // The system may kill the app behind the messenger. A full disk is no reason not to send.
    await succeeds(vault.save('gifts'));
    try {
      await open(channel, {text, photoName: voucher.photo?.name ?? null}, device.gifts);
      dispatch(messengerOpen.actions.messengerReported());
    } catch (error) {
      dispatch(handOffEnded());
      throw error;
    }
  };

/** A messenger may still be reading its copy until the user has answered for that gift. */
export const clearOldSharedCopies =
  (): AppThunk<Promise<void>> =>
  async (_, getState, {device}) => {
    if (!selectHandOff(getState())) await device.gifts.clearSharedCopies();
  };
