import {createStore, get, set} from 'idb-keyval';
import type {GiftHandOff, GiftParcel} from '../../src/shared/device';
import {phone} from './phone';

/** Pixels to a point, as on the coarsest phones. */
const DENSITY = 2;
const JPEG_QUALITY = 0.92;
const SLOW_MS = 5000;

const messenger = createStore('dasseo-messenger', 'cards');

async function handOff(channel: string, {text, cardUri}: GiftParcel) {
  const card = await (await fetch(cardUri)).blob();
  await set('last', card, messenger);
  URL.revokeObjectURL(phone.get().lastHandOff?.cardUri ?? '');
  phone.set({lastHandOff: {channel, text, cardUri: URL.createObjectURL(card)}});
}

const gifts: GiftHandOff = {
  async captureCard(card) {
    // Not `domToBlob`, which encodes in idle time, of which the spinner leaves little.
    const {domToJpeg} = await import('modern-screenshot');
    const node = card.current as unknown as HTMLElement;
    return domToJpeg(node, {
      // Its own size, and not the one that it is scaled to on screen.
      width: node.offsetWidth,
      height: node.offsetHeight,
      scale: DENSITY,
      quality: JPEG_QUALITY,
    });
  },
  async openSmsComposer(parcel) {
    if (!phone.get().smsTakesImages) throw new Error('No SMS app takes images');
    await handOff('Text message (SMS)', parcel);
  },
  openSmsLink: async text => phone.set({lastHandOff: {channel: 'Text message (sms: link)', text}}),
  canOpenKakaoTalk: async () => phone.get().kakaoTalkInstalled,
  async openKakaoTalk(parcel) {
    if (phone.get().slowKakaoTalk) await new Promise(resolve => setTimeout(resolve, SLOW_MS));
    await handOff('KakaoTalk', parcel);
  },
  openShareSheet: parcel => handOff('Share sheet', parcel),
  // The one card that is kept is the messenger's, and not the app's.
  clearSharedCopies: async () => {},
};

/** The last card outlives a restart, but its address doesn't. */
export async function openGifts(): Promise<GiftHandOff> {
  const {lastHandOff} = phone.get();
  if (lastHandOff?.cardUri) {
    const card = await get<Blob>('last', messenger);
    phone.set({lastHandOff: {...lastHandOff, cardUri: card && URL.createObjectURL(card)}});
  }
  return gifts;
}
