import type {FoundLine} from './findLines';
import {grayOf, negativeOf, render, type Gray} from './pixels';

/** One way to show a line to Tesseract. Its slips differ from one to the next. */
export interface Cut {
  height: number;
  stretch: number;
  margin: number;
  gamma: number;
}

/** The line alone, black on white, at the cut's size. */
export function lineImage({view, frame, isLight, paper, depth}: FoundLine, cut: Cut): Gray {
  const fringe = 0.08 * frame.height;
  const part = {
    left: frame.left - fringe,
    top: frame.top - fringe,
    width: frame.width + 2 * fringe,
    height: frame.height + 2 * fringe,
  };
  const size = {
    height: cut.height,
    width: Math.ceil((cut.stretch * cut.height * part.width) / part.height),
  };
  const drawn = grayOf(render(view, part, size));
  const tones = (isLight ? negativeOf(drawn) : drawn).data.map(
    tone => 255 * Math.max(0, (tone - paper + depth) / (0.92 * depth)) ** cut.gamma,
  );
  const side = cut.height >> 2;
  const [width, height] = [size.width + 2 * side, size.height + 2 * cut.margin];
  const data = new Uint8ClampedArray(width * height).fill(255);
  for (let y = 0; y < size.height; y++) {
    data.set(tones.subarray(y * size.width, (y + 1) * size.width), (y + cut.margin) * width + side);
  }
  return {data, width, height};
}
