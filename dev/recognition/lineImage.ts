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

/** The Korean model's own input height, so that it scales nothing again. */
const HEIGHT = 48;
const SIDE = 8;
const FRINGE = 3;

/** Some columns of an image, centred on blank paper. */
export function onPaper(image: Gray, {left, right}: Span = {left: 0, right: image.width}): Gray {
  const width = right - left + 2 * SIDE;
  const top = (HEIGHT - image.height) >> 1;
  const data = new Uint8ClampedArray(width * HEIGHT).fill(255);
  for (let y = 0; y < image.height; y++) {
    const row = y * image.width;
    data.set(image.data.subarray(row + left, row + right), (y + top) * width + SIDE);
  }
  return {data, width, height: HEIGHT};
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
  return onPaper({...size, data});
}
