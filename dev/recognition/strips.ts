import type {Mark} from './ink';
import {absorb, heightOf, widthOf} from './marks';
import type {Gray} from './pixels';

/** Marks in a row that may be one line of text. */
interface Strip extends Mark {
  marks: Mark[];
  /** Known once the marks have formed words. */
  paper?: number;
}

const LOWEST_LINE = 13;
const TALLEST_NAME = 64;
const TALLEST_LINE = 130;
const WIDEST_GAP = 60;
const MOST_MARKS_A_SQUARE = 7;
const LEAST_PLAINNESS = 0.78;

const overlapY = (a: Mark, b: Mark) => Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top);
const overlapX = (a: Mark, b: Mark) => Math.min(a.right, b.right) - Math.max(a.left, b.left);
const byHeight = (a: Strip, b: Strip) =>
  heightOf(a) < heightOf(b) ? ([a, b] as const) : ([b, a] as const);
const shareOf = ({marks}: Strip, test: (mark: Mark) => boolean) =>
  marks.filter(test).length / marks.length;

/** Tells a logo or a picture from the words beside it, which it would otherwise tie together. */
function areStrangers(low: Strip, tall: Strip, gap: number): boolean {
  const tints = [low, tall].map(({chroma, area}) => chroma / area);
  if (Math.abs((low.paper ?? 0) - (tall.paper ?? 0)) > 20) return true;
  if (heightOf(tall) > Math.max(TALLEST_NAME, 1.35 * heightOf(low)) && gap > 14) return true;
  if (Math.min(...tints) < 20 && Math.max(...tints) > 55) return true;
  const isPunctuation = low.marks.length <= 2 && low.area < 0.09 * heightOf(tall) ** 2;
  const isSpeck = Math.min(widthOf(low), widthOf(tall)) < 0.75 * heightOf(tall) && !isPunctuation;
  if (isSpeck && gap > 0.6 * heightOf(tall)) return true;
  if (heightOf(tall) > 1.7 * heightOf(low)) return low.marks.length > 3;
  const areWords = widthOf(low) > 1.2 * heightOf(tall) && widthOf(tall) > 1.2 * heightOf(tall);
  const drop = Math.abs(low.top + low.bottom - tall.top - tall.bottom) / 2;
  const isOtherInk = Math.abs(low.depth - tall.depth) > 0.3 * Math.max(low.depth, tall.depth);
  return (areWords && drop > 0.22 * heightOf(tall)) || (isOtherInk && gap > 0.5 * heightOf(tall));
}

const sideBySide = (reach: number) => (a: Strip, b: Strip) => {
  const [low, tall] = byHeight(a, b);
  const gap = -overlapX(a, b);
  if (overlapY(a, b) < 0.55 * heightOf(low) || gap > reach * heightOf(tall)) return false;
  return gap < Math.min(8, 0.2 * heightOf(tall)) || !areStrangers(low, tall, gap);
};

/** Syllables such as 스 and 국 are flat parts one over another, with nothing upright to tie them. */
function stacked(a: Strip, b: Strip): boolean {
  if (overlapX(a, b) < 0.6 * Math.min(widthOf(a), widthOf(b))) return false;
  const [low, tall] = byHeight(a, b);
  const gap = -overlapY(a, b);
  const together = heightOf(low) + gap + heightOf(tall);
  if (gap < -0.2 * heightOf(low) && together <= TALLEST_NAME) return true;
  const isFlat = (mark: Mark) => widthOf(mark) > Math.max(1.2 * heightOf(mark), 0.5 * together);
  const areWholeLines =
    gap > 2 && widthOf(low) > 1.5 * together && heightOf(low) > Math.max(20, 0.7 * heightOf(tall));
  const widestGap = (heightOf(low) < 0.5 * heightOf(tall) ? 0.35 : 0.2) * heightOf(tall);
  return gap < Math.min(10, widestGap) && shareOf(low, isFlat) > 0.5 && !areWholeLines;
}

function merged(strips: Strip[], belong: (a: Strip, b: Strip) => boolean): Strip[] {
  const sorted = [...strips].sort((a, b) => a.top - b.top);
  const kept = new Set(sorted);
  sorted.forEach((strip, from) => {
    if (!kept.has(strip)) return;
    for (let index = from + 1; index < sorted.length; index++) {
      const other = sorted[index]!;
      if (other.top > strip.bottom + LOWEST_LINE) break;
      if (-overlapX(strip, other) > WIDEST_GAP || !kept.has(other) || !belong(strip, other))
        continue;
      absorb(strip, other);
      strip.marks = strip.marks.concat(other.marks);
      kept.delete(other);
    }
  });
  return kept.size < strips.length ? merged([...kept], belong) : sorted;
}

function isBarcode(strip: Strip): boolean {
  const isBar = (mark: Mark) => heightOf(mark) > Math.max(0.8 * heightOf(strip), 3 * widthOf(mark));
  return strip.marks.length > 8 && shareOf(strip, isBar) > 0.7;
}

/** Print has plain paper above and below it. Specks of a picture, and gaps in light letters, don't. */
function surroundsOf(strip: Strip, {data, width, height}: Gray) {
  const rowAt = (y: number) => {
    const start = Math.min(height - 1, Math.max(0, y)) * width;
    return data.subarray(start + strip.left, start + strip.right);
  };
  const borderAt = (y: number) => {
    const tones = rowAt(y).toSorted();
    const tone = tones[tones.length >> 1]!;
    const even = tones.filter(other => Math.abs(other - tone) < 0.15 * strip.depth);
    return {tone, plainness: even.length / tones.length};
  };
  // Bars or a table's rule may lie close by, so each side has a second, nearer try.
  const margin = Math.max(3, Math.round(0.12 * heightOf(strip)));
  const sides = [
    [strip.top - margin, strip.top - 2],
    [strip.bottom + margin, strip.bottom + 1],
  ].map(rows => rows.map(borderAt));
  const paper = Math.min(...sides.map(rows => Math.max(...rows.map(({tone}) => tone))));
  const plainness =
    sides.reduce((sum, rows) => sum + Math.max(...rows.map(row => row.plainness)), 0) / 2;
  const lightestInside = Math.max(...rowAt((strip.top + strip.bottom) >> 1));
  const isSpeckled =
    strip.marks.length > 4 + (MOST_MARKS_A_SQUARE * widthOf(strip)) / heightOf(strip);
  return {
    paper,
    isPlain:
      plainness > LEAST_PLAINNESS && !isSpeckled && lightestInside < paper + 0.5 * strip.depth,
  };
}

/** Gathers marks into lines, nearest first, so that words form before anything far can claim them. */
export function stripsOf(marks: Mark[], gray: Gray): (Mark & {paper: number})[] {
  const printed = (strips: Strip[]) =>
    strips.map(strip => ({...strip, ...surroundsOf(strip, gray)})).filter(({isPlain}) => isPlain);
  const single = marks.map(mark => ({...mark, marks: [mark]}));
  const words = [sideBySide(0.15), sideBySide(0.3), sideBySide(0.45), stacked]
    .reduce(merged, single)
    .filter(strip => heightOf(strip) < TALLEST_LINE);
  return printed([sideBySide(1), stacked].reduce(merged, printed(words)))
    .filter(strip => heightOf(strip) >= LOWEST_LINE && widthOf(strip) > 0.45 * heightOf(strip))
    .filter(strip => !isBarcode(strip));
}
