import type {RefObject} from 'react';
import type {View} from 'react-native';

/** The card on screen: opaque, with `collapsable={false}`. */
export type CardView = RefObject<View | null>;

export interface GiftParcel {
  text: string;
  /** From `captureCard`. */
  cardUri: string;
}

/**
 * Each `open…` rejects only when nothing opened. Resolving says nothing about sending: Android
 * resolves at launch, and iOS reports a sent message as a failure.
 */
export interface GiftHandOff {
  /**
   * Draws all of the view, however it is scrolled or scaled, as a JPEG that messengers can read
   * until `clearSharedCopies`. Resolves to its URI.
   */
  captureCard(card: CardView): Promise<string>;
  openSmsComposer(parcel: GiftParcel): Promise<void>;
  openSmsLink(text: string): Promise<void>;
  canOpenKakaoTalk(): Promise<boolean>;
  openKakaoTalk(parcel: GiftParcel): Promise<void>;
  openShareSheet(parcel: GiftParcel): Promise<void>;
  clearSharedCopies(): Promise<void>;
}
