import {giftTextOf, handOffBegan, handOffEnded} from '../../../entities/gift';
import {loadBarcodeDrawing, type Voucher} from '../../../entities/voucher';
import {timestampOf, type CardView, type GiftHandOff} from '../../../shared/device';
import {afterPaint} from '../../../shared/lib';
import {commit, selectLanguage, type AppThunk} from '../../../shared/store';
import {
  messengerAsked,
  messengerFailed,
  messengerReported,
  selectOpenHandOff,
  selectOpeningChannels,
  type Channel,
} from './sentQuestion';

export interface Gift {
  voucher: Voucher;
  message: string;
  /** Null sends the text alone, which only a text message can do. */
  card: CardView | null;
}

async function open(channel: Channel, text: string, card: CardView | null, gifts: GiftHandOff) {
  if (!card) return gifts.openSmsLink(text);
  // The image is taken from the screen, which has to show the barcode and the last keystroke first.
  await loadBarcodeDrawing();
  await afterPaint();
  const parcel = {text, cardUri: await gifts.captureCard(card)};
  if (channel === 'sms') return gifts.openSmsComposer(parcel);
  const direct = await gifts.canOpenKakaoTalk();
  return direct ? gifts.openKakaoTalk(parcel) : gifts.openShareSheet(parcel);
}

/** Rejects, having changed nothing, when the messenger didn't open. A slow one holds up no other. */
export const handOffGift =
  ({voucher, message, card}: Gift, channel: Channel): AppThunk<Promise<void>> =>
  async (dispatch, getState, {device}) => {
    const isOpening = () => selectOpeningChannels(getState()).includes(channel);
    if (isOpening()) return;
    const text = giftTextOf(message, voucher, selectLanguage(getState()));
    const handOff = {voucherId: voucher.id, message, startedAt: timestampOf(device.clock)};
    dispatch(messengerAsked({channel, handOff}));
    // The system may kill the app behind the messenger. A full disk is no reason not to send.
    await dispatch(commit(handOffBegan(handOff))).catch(() => {});
    try {
      await open(channel, text, card, device.gifts);
      if (isOpening()) dispatch(messengerReported());
    } catch (error) {
      // By now the gift may have gone another way.
      if (!isOpening()) return;
      dispatch(messengerFailed(channel));
      if (!selectOpenHandOff(getState())) dispatch(handOffEnded());
      throw error;
    }
  };

/** A messenger may still be reading its copy until the user has answered for that gift. */
export const clearOldSharedCopies =
  (): AppThunk<Promise<void>> =>
  async (_, getState, {device}) => {
    if (!selectOpenHandOff(getState())) await device.gifts.clearSharedCopies();
  };
