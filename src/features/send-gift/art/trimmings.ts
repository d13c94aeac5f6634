/** Small sprites that several pictures scatter about. */
export const SPARKLE = ['..w..', '..w..', 'ww.ww', '..w..', '..w..'];
export const TWINKLE = ['.w.', 'www', '.w.'];
export const SMALL_HEART = ['rr.rr', 'rrrrr', '.rrr.', '..r..'];
export const HEART = ['.rr.rr.', 'rwrrrrr', 'rrrrrrr', '.rrrrr.', '..rrr..', '...r...'];
