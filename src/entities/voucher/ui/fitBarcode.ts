import type {Size} from '../../../shared/device';

export const BAR_HEIGHT = 132;
/** A hand scanner's beam takes in no more than this, about 6 cm. */
const MAX_WIDTH = 400;
const MAX_SQUARE = 240;
/** What a square code may take of the room's height, so that its voucher's name shows with it. */
const SQUARE_SHARE = 0.5;

/** In points. A thinner bar is lost when a messenger shrinks the image, and a wider one is no help. */
const SENT_BAR = {thinnest: 1.5, widest: 3};
const SENT_BAR_HEIGHT = 96;

interface Room {
  width: number;
  /** Without it, bars are never turned. */
  height?: number;
  /** Device pixels to a point. */
  density: number;
}

/** Whole device pixels for each bar keep the edges sharp, which scanners like. */
const snapToPixels = (scale: number, density: number) =>
  Math.floor(scale * density) / density || scale;

export function fitSquare(code: Size, {width, height = Infinity, density}: Room) {
  const tallest = Math.min(MAX_SQUARE, Math.max(BAR_HEIGHT, height * SQUARE_SHARE));
  const widest = Math.min(width, MAX_WIDTH);
  const scale = snapToPixels(Math.min(widest / code.width, tallest / code.height), density);
  return {width: code.width * scale, height: code.height * scale, turned: false};
}

/** Bars thinner than a point are hard to scan, so they are turned if that makes them wider. */
export function fitBars(code: Size, {width, height = 0, density}: Room) {
  const wideEnough = Math.ceil(density) / density;
  const across = snapToPixels(
    Math.min(width / code.width, Math.max(wideEnough, MAX_WIDTH / code.width)),
    density,
  );
  const lengthwise = Math.min(wideEnough, snapToPixels(height / code.width, density));
  return across < 1 && lengthwise > across
    ? {width: BAR_HEIGHT, height: code.width * lengthwise, turned: true}
    : {width: code.width * across, height: BAR_HEIGHT, turned: false};
}

/** An image that is sent gets resampled on its way, so width counts and whole pixels don't. */
export function fitSentBars(code: Size, {width}: Room) {
  const across = Math.min(width / code.width, SENT_BAR.widest);
  return across < SENT_BAR.thinnest
    ? {width: BAR_HEIGHT, height: code.width * SENT_BAR.thinnest, turned: true}
    : {width: code.width * across, height: SENT_BAR_HEIGHT, turned: false};
}
