import {inkByRow, type Mark} from './ink';
import type {Gray} from './pixels';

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

function canBeLetter(mark: Mark): boolean {
  const [width, height] = [widthOf(mark), heightOf(mark)];
  const isRule =
    width > TALLEST_LETTER && (width > 10 * height || mark.area < 0.12 * width * height);
  return (
    mark.area >= SMALLEST_AREA && height <= TALLEST_LETTER && mark.leaks <= MOST_LEAKS && !isRule
  );
}

/** The dark marks that are small enough to be letters. */
export function marksIn(gray: Gray, chroma: Gray): Mark[] {
  const rows = inkByRow(gray, chroma);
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
      for (let index = first; index < above.length && above[index]!.left <= right; index++) {
        const [upper, lower] = [wholeOf(above[index]!.run), wholeOf(run)];
        if (upper === lower) continue;
        absorb(upper, lower);
        absorbedBy.set(lower, upper);
      }
    }
  });
  return rows.flat().filter(mark => !absorbedBy.has(mark) && canBeLetter(mark));
}
