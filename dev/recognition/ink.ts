import type {Gray} from './pixels';

/** A patch of ink: a letter, a part of a syllable, or a speck of a picture. */
export interface Mark {
  left: number;
  top: number;
  right: number;
  bottom: number;
  area: number;
  /** How far its darkest pixel is from the paper. */
  depth: number;
  /** How colourful its pixels are, summed. */
  chroma: number;
  /** How many of its pixels run on into a wide dark area, as a letter's never do. */
  leaks: number;
}

const CELL = 4;
const WIDEST_STROKE_CELLS = 3;
const FAINTEST_INK = 30;

function cellExtremes({data, width, height}: Gray): {lightest: Gray; darkest: Gray} {
  const size = {width: Math.ceil(width / CELL), height: Math.ceil(height / CELL)};
  const lightest = new Uint8ClampedArray(size.width * size.height);
  const darkest = new Uint8ClampedArray(lightest.length).fill(255);
  for (let y = 0; y < height; y++) {
    const row = Math.floor(y / CELL) * size.width;
    for (let x = 0; x < width; x++) {
      const cell = row + Math.floor(x / CELL);
      const tone = data[y * width + x]!;
      if (tone > lightest[cell]!) lightest[cell] = tone;
      if (tone < darkest[cell]!) darkest[cell] = tone;
    }
  }
  return {lightest: {...size, data: lightest}, darkest: {...size, data: darkest}};
}

/** Spreads the light (1) or the dark (-1) over `reach` cells in every direction. */
function spread(cells: Gray, reach: number, sign: 1 | -1): Gray {
  const alongRowsThenFlip = ({data, width, height}: Gray): Gray => {
    const flipped = new Uint8ClampedArray(data.length);
    for (let y = 0; y < height; y++) {
      for (let x = 0; x < width; x++) {
        let best = -255;
        const last = Math.min(width - 1, x + reach);
        for (let index = Math.max(0, x - reach); index <= last; index++) {
          best = Math.max(best, Math.imul(sign, data[y * width + index]!));
        }
        flipped[x * height + y] = Math.abs(best);
      }
    }
    return {data: flipped, width: height, height: width};
  };
  return alongRowsThenFlip(alongRowsThenFlip(cells));
}

/** Each row's stretches of ink. Ink is what is darker than the paper around it, whatever its tone. */
export function inkByRow(gray: Gray, chroma: Gray): Mark[][] {
  const {lightest, darkest} = cellExtremes(gray);
  const paper = spread(spread(lightest, WIDEST_STROKE_CELLS, 1), WIDEST_STROKE_CELLS + 1, -1).data;
  const ink = spread(darkest, 2, -1).data;
  const cellAt = (x: number, y: number) => ((y / CELL) | 0) * lightest.width + ((x / CELL) | 0);
  const darkestPaperBeside = (x: number, y: number) =>
    Math.min(paper[cellAt(x - 1, y - 1)]!, paper[cellAt(x + 1, y + 1)] ?? 255);
  return Array.from({length: gray.height}, (_, y) => {
    const runs: Mark[] = [];
    let run: Mark | undefined;
    for (let x = 0; x < gray.width; x++) {
      const cell = cellAt(x, y);
      const depth = paper[cell]! - gray.data[y * gray.width + x]!;
      if (depth < FAINTEST_INK || depth < 0.4 * (paper[cell]! - ink[cell]!)) {
        run = undefined;
        continue;
      }
      if (!run) {
        run = {left: x, top: y, right: x, bottom: y + 1, area: 0, depth, chroma: 0, leaks: 0};
        runs.push(run);
      }
      run.right++;
      run.area++;
      run.depth = Math.max(run.depth, depth);
      run.chroma += chroma.data[y * gray.width + x]!;
      run.leaks += Number(paper[cell]! - darkestPaperBeside(x, y) > 0.7 * depth);
    }
    return runs;
  });
}
