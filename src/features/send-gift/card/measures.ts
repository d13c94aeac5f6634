/** In points, on every phone. The face is as wide as the pixel art's 80 columns at 4 points each. */
export const CARD_WIDTH = 360;
export const FACE_WIDTH = 320;
export const FACE_PADDING = 16;
