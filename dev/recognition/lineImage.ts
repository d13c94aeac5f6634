import type {Span} from './columns';
import type {FoundLine} from './findLines';
import {grayOf, negativeOf, render, sharpened, type Gray} from './pixels';

/** One way to show a line to Tesseract. Its slips differ from one to the next. */
export interface Look {
  textHeight: number;
  stretch: number;
  /** Above 1 the strokes get bolder. */
  gamma: number;
  /** How strongly the blur of enlarged small print is undone. */
  sharpen: number;
}

/** Each model's own input height, at which it scales nothing again. */
export const MODEL_HEIGHT = {kor: 48, eng: 36};
const SIDE = 8;
const FRINGE = 3;

/** Some columns of an image, on blank paper of the given height. */
export function onPaper(image: Gray, {left, right}: Span, height: number): Gray {
  const width = right - left + 2 * SIDE;
  const top = (height - image.height) >> 1;
  const data = new Uint8ClampedArray(width * height).fill(255);
  for (let y = Math.max(0, top); y < Math.min(height, top + image.height); y++) {
    const row = (y - top) * image.width;
    data.set(image.data.subarray(row + left, row + right), y * width + SIDE);
  }
  return {data, width, height};
}

/** The line alone, black on white. */
export function lineImage(line: FoundLine, {textHeight, stretch, gamma, sharpen}: Look): Gray {
  const {view, frame, isLight, paper, depth} = line;
  const zoom = textHeight / frame.height;
  const fringe = FRINGE / zoom;
  const part = {
    left: frame.left - fringe,
    top: frame.top - fringe,
    width: frame.width + 2 * fringe,
    height: frame.height + 2 * fringe,
  };
  const size = {width: Math.ceil(part.width * zoom * stretch), height: textHeight + 2 * FRINGE};
  const drawn = sharpened(grayOf(render(view, part, size)), Math.round(zoom * view.scale), sharpen);
  const levels = Uint8ClampedArray.from(
    {length: 256},
    (_, tone) => 255 * Math.max(0, (tone - paper + depth) / (0.9 * depth)) ** gamma,
  );
  const data = (isLight ? negativeOf(drawn) : drawn).data.map(tone => levels[tone]!);
  return onPaper({...size, data}, {left: 0, right: size.width}, MODEL_HEIGHT.kor);
}
