import type {Gray} from './pixels';

/** A connected patch of ink: a letter, a part of a syllable, or a speck of a picture. */
export interface Mark {
  left: number;
  top: number;
  right: number;
  bottom: number;
  area: number;
  /** How far its darkest pixel is from the paper. */
  depth: number;
  /** In how many places it runs on into a wide dark area, as a letter never does. */
  leaks: number;
}

const CELL = 4;
const WIDEST_STROKE_CELLS = 3;
const FAINTEST_INK = 30;
const TALLEST_LETTER = 100;
const SMALLEST_AREA = 5;
const MOST_LEAKS = 3;

export const widthOf = ({left, right}: Mark) => right - left;
export const heightOf = ({top, bottom}: Mark) => bottom - top;

export function absorb(mark: Mark, other: Mark): void {
  mark.left = Math.min(mark.left, other.left);
  mark.top = Math.min(mark.top, other.top);
  mark.right = Math.max(mark.right, other.right);
  mark.bottom = Math.max(mark.bottom, other.bottom);
  mark.depth = Math.max(mark.depth, other.depth);
  mark.area += other.area;
  mark.leaks += other.leaks;
}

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
        for (let at = Math.max(0, x - reach); at <= last; at++) {
          best = Math.max(best, Math.imul(sign, data[y * width + at]!));
        }
        flipped[x * height + y] = Math.abs(best);
      }
    }
    return {data: flipped, width: height, height: width};
  };
  return alongRowsThenFlip(alongRowsThenFlip(cells));
}

/** Each row's stretches of ink. Ink is what is darker than the paper around it, whatever its tone. */
function inkByRow(gray: Gray): Mark[][] {
  const {lightest, darkest} = cellExtremes(gray);
  const paper = spread(spread(lightest, WIDEST_STROKE_CELLS, 1), WIDEST_STROKE_CELLS + 1, -1).data;
  const ink = spread(darkest, 2, -1).data;
  return Array.from({length: gray.height}, (_, y) => {
    const runs: Mark[] = [];
    const row = Math.floor(y / CELL) * lightest.width;
    const darkens = (from: number, to: number, {depth}: Mark) =>
      Number(
        paper[row + Math.floor(from / CELL)]! - paper[row + Math.floor(to / CELL)]! > 0.7 * depth,
      );
    let run: Mark | undefined;
    for (let x = 0; x < gray.width; x++) {
      const cell = row + Math.floor(x / CELL);
      const depth = paper[cell]! - gray.data[y * gray.width + x]!;
      if (depth < FAINTEST_INK || depth < 0.4 * (paper[cell]! - ink[cell]!)) {
        if (run) run.leaks = darkens(run.left, run.left - 1, run) + darkens(x - 1, x, run);
        run = undefined;
        continue;
      }
      if (!run)
        runs.push((run = {left: x, top: y, right: x, bottom: y + 1, area: 0, depth, leaks: 0}));
      run.right++;
      run.area++;
      run.depth = Math.max(run.depth, depth);
    }
    return runs;
  });
}

function canBeLetter(mark: Mark): boolean {
  const [width, height] = [widthOf(mark), heightOf(mark)];
  const isRule =
    width > TALLEST_LETTER && (width > 10 * height || mark.area < 0.12 * width * height);
  return (
    mark.area >= SMALLEST_AREA && height <= TALLEST_LETTER && mark.leaks <= MOST_LEAKS && !isRule
  );
}

/** The dark marks that are small enough to be letters. */
export function marksIn(gray: Gray): Mark[] {
  const rows = inkByRow(gray);
  const absorbedBy = new Map<Mark, Mark>();
  const wholeOf = (run: Mark) => {
    let whole = run;
    for (let next; (next = absorbedBy.get(whole));) whole = next;
    return whole;
  };
  // Absorbing widens a run, so rows are compared by where their runs first lay.
  const spansByRow = rows.map(runs => runs.map(run => ({left: run.left, right: run.right, run})));
  spansByRow.forEach((spans, y) => {
    const above = spansByRow[y - 1] ?? [];
    let first = 0;
    for (const {left, right, run} of spans) {
      while (first < above.length && above[first]!.right < left) first++;
      for (let at = first; at < above.length && above[at]!.left <= right; at++) {
        const [upper, lower] = [wholeOf(above[at]!.run), wholeOf(run)];
        if (upper === lower) continue;
        absorb(upper, lower);
        absorbedBy.set(lower, upper);
      }
    }
  });
  return rows.flat().filter(mark => !absorbedBy.has(mark) && canBeLetter(mark));
}
