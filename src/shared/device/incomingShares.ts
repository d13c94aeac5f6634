import type {PickedImage} from './photos';
import type {Unsubscribe} from './system';

/** What another app sent: pictures, text, both, or nothing usable. iOS sends only pictures. */
export interface IncomingShare {
  /** Temporary copies, which the listener drops with `photos.release`. */
  images: PickedImage[];
  /** How many pictures came after the first `MAX_PHOTOS_AT_ONCE`, and weren't copied. */
  leftOut: number;
  /** As sent, of any length. Empty when there was none. */
  text: string;
}

export interface IncomingShares {
  /**
   * Each share comes exactly once, in the order sent. One that arrives while nobody listens, such as
   * the one that launched the app, waits for the next listener. So listen only once it can be kept.
   */
  onShare(listener: (share: IncomingShare) => void): Unsubscribe;
}
