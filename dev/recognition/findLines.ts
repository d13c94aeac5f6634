import type {Frame} from '../../src/shared/device';
import {heightOf, marksIn, widthOf} from './marks';
import {grayOf, negativeOf, render, viewOf, type View} from './pixels';
import {paperAround, stripsOf} from './strips';
import {tiltOf} from './tilt';

/** Where a line of print lies. Light print is described as it is in the negative. */
export interface FoundLine {
  view: View;
  frame: Frame;
  isLight: boolean;
  paper: number;
  depth: number;
}

const LEAST_PLAINNESS = 0.75;
const MOST_LINES = 60;

function layersOf(view: View) {
  const gray = grayOf(render(view));
  return [gray, negativeOf(gray)].map(layer => ({
    gray: layer,
    isLight: layer !== gray,
    marks: marksIn(layer),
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
  return layers
    .flatMap(({gray, isLight, marks}) =>
      stripsOf(marks).flatMap(strip => {
        const {paper, plainness} = paperAround(strip, gray);
        const frame = {
          left: strip.left,
          top: strip.top,
          width: widthOf(strip),
          height: heightOf(strip),
        };
        return plainness < LEAST_PLAINNESS
          ? []
          : [{view, frame, isLight, paper, depth: strip.depth}];
      }),
    )
    .sort((a, b) => length(b) - length(a))
    .slice(0, MOST_LINES);
}
