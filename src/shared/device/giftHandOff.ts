export interface GiftParcel {
  text: string;
  photoName: string | null;
}

/**
 * Each `open…` rejects only when nothing opened. Resolving says nothing about sending: Android
 * resolves at launch, and iOS reports a sent message as a failure.
 */
export interface GiftHandOff {
  openSmsComposer(parcel: GiftParcel): Promise<void>;
  openSmsLink(text: string): Promise<void>;
  canOpenKakaoTalk(): Promise<boolean>;
  openKakaoTalk(parcel: GiftParcel): Promise<void>;
  openShareSheet(parcel: GiftParcel): Promise<void>;
  clearSharedCopies(): Promise<void>;
}
