import type {Frame} from '../../src/shared/device';
import {heightOf, marksIn, widthOf} from './marks';
import {chromaOf, grayOf, negativeOf, render, viewOf, type View} from './pixels';
import {stripsOf} from './strips';
import {tiltOf} from './tilt';

/** Where a line of print lies. Light print is described as it is in the negative. */
export interface FoundLine {
  view: View;
  frame: Frame;
  isLight: boolean;
  paper: number;
  depth: number;
}

const MOST_LINES = 60;

function isScrapOf(scrap: Frame, {left, top, width, height}: Frame): boolean {
  const [x, y] = [scrap.left + scrap.width / 2 - left, scrap.top + scrap.height / 2 - top];
  return scrap.width < Math.min(width, 2 * height) && x > 0 && x < width && y > 0 && y < height;
}

function layersOf(view: View) {
  const image = render(view);
  const [gray, chroma] = [grayOf(image), chromaOf(image)];
  return [gray, negativeOf(gray)].map(layer => ({
    gray: layer,
    isLight: layer !== gray,
    marks: marksIn(layer, chroma),
  }));
}

export function levelView(photo: ImageBitmap, quarterTurns = 0) {
  const upright = viewOf(photo, quarterTurns);
  const layers = layersOf(upright);
  const tilt = tiltOf(layers.flatMap(({marks}) => marks));
  if (!tilt) return {view: upright, layers};
  const view = viewOf(photo, quarterTurns, tilt);
  return {view, layers: layersOf(view)};
}

/**
 * The photo's lines of print, longest first. Tesseract's own page analysis is made for books: on a
 * voucher it drops grey print and runs the lines beside a logo together.
 */
export function findLines(photo: ImageBitmap, quarterTurns: number): FoundLine[] {
  const {view, layers} = levelView(photo, quarterTurns);
  const length = ({frame}: FoundLine) => frame.width / Math.sqrt(frame.height);
  const lines = layers.flatMap(({gray, isLight, marks}) =>
    stripsOf(marks, gray).map(strip => {
      const frame = {
        left: strip.left,
        top: strip.top,
        width: widthOf(strip),
        height: heightOf(strip),
      };
      return {view, frame, isLight, paper: strip.paper, depth: strip.depth};
    }),
  );
  return lines
    .filter(line => !lines.some(other => isScrapOf(line.frame, other.frame)))
    .sort((a, b) => length(b) - length(a))
    .slice(0, MOST_LINES);
}
