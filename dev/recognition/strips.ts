import {absorb, heightOf, widthOf, type Mark} from './marks';
import type {Gray} from './pixels';

/** Marks in a row that may be one line of text. */
export interface Strip extends Mark {
  marks: Mark[];
}

const LOWEST_LINE = 13;

const overlapY = (a: Mark, b: Mark) => Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top);
const overlapX = (a: Mark, b: Mark) => Math.min(a.right, b.right) - Math.max(a.left, b.left);
const byHeight = (a: Strip, b: Strip) =>
  heightOf(a) < heightOf(b) ? ([a, b] as const) : ([b, a] as const);
const shareOf = ({marks}: Strip, test: (mark: Mark) => boolean) =>
  marks.filter(test).length / marks.length;

const sideBySide = (reach: number) => (a: Strip, b: Strip) => {
  const [low, tall] = byHeight(a, b);
  if (overlapY(a, b) < 0.55 * heightOf(low)) return false;
  const gap = -overlapX(a, b);
  const isMuchTaller = heightOf(tall) > 1.7 * heightOf(low);
  // A logo beside two lines would otherwise tie them together.
  if (isMuchTaller && gap > 0 && heightOf(tall) > 64 && (low.marks.length > 3 || gap > 14))
    return false;
  const isOtherInk = Math.abs(a.depth - b.depth) > 0.3 * Math.max(a.depth, b.depth);
  return gap <= (isOtherInk && !isMuchTaller ? Math.min(reach, 0.45) : reach) * heightOf(tall);
};

/** Syllables such as 스 and 국 are flat parts one over another, with nothing upright to tie them. */
function stacked(a: Strip, b: Strip): boolean {
  const [low, tall] = byHeight(a, b);
  const isFlat = (mark: Mark) => widthOf(mark) > 1.2 * heightOf(mark);
  const together = Math.max(a.bottom, b.bottom) - Math.min(a.top, b.top);
  return (
    overlapX(a, b) > 0.6 * Math.min(widthOf(a), widthOf(b)) &&
    -overlapY(a, b) < (heightOf(low) < 0.5 * heightOf(tall) ? 0.3 : 0.2) * heightOf(tall) &&
    shareOf(low, mark => isFlat(mark) && widthOf(mark) > 0.5 * together) > 0.5
  );
}

function merged(strips: Strip[], belong: (a: Strip, b: Strip) => boolean): Strip[] {
  const sorted = [...strips].sort((a, b) => a.top - b.top);
  const left = new Set(sorted);
  sorted.forEach((strip, from) => {
    if (!left.has(strip)) return;
    for (let at = from + 1; at < sorted.length; at++) {
      const other = sorted[at]!;
      if (other.top > strip.bottom + LOWEST_LINE) break;
      if (overlapX(strip, other) < -100 || !left.has(other) || !belong(strip, other)) continue;
      absorb(strip, other);
      strip.marks = strip.marks.concat(other.marks);
      left.delete(other);
    }
  });
  return left.size < strips.length ? merged([...left], belong) : sorted;
}

function isBarcode(strip: Strip): boolean {
  const isBar = (mark: Mark) => heightOf(mark) > Math.max(0.8 * heightOf(strip), 3 * widthOf(mark));
  return strip.marks.length > 8 && shareOf(strip, isBar) > 0.7;
}

/** Gathers marks into lines, nearest first, so that words form before anything far can claim them. */
export function stripsOf(marks: Mark[]): Strip[] {
  const single = marks.map(mark => ({...mark, marks: [mark]}));
  return [sideBySide(0.15), sideBySide(0.45), stacked, sideBySide(0.9), stacked]
    .reduce(merged, single)
    .filter(strip => heightOf(strip) >= LOWEST_LINE && heightOf(strip) < 130)
    .filter(strip => widthOf(strip) > 0.45 * heightOf(strip) && !isBarcode(strip));
}

/**
 * The tone of the paper around a strip, and how much of its border has that tone. Print has a plain
 * border; specks of a picture, and the gaps between light letters, don't.
 */
export function paperAround(strip: Strip, {data, width, height}: Gray) {
  const margin = Math.max(3, Math.round(0.12 * heightOf(strip)));
  const tones: number[] = [];
  const inside: number[] = [];
  for (let x = strip.left; x < strip.right; x++) {
    tones.push(data[Math.max(0, strip.top - margin) * width + x]!);
    tones.push(data[Math.min(height - 1, strip.bottom + margin) * width + x]!);
    inside.push(data[(strip.top + (x % heightOf(strip))) * width + x]!);
  }
  const paper = tones.sort((a, b) => a - b)[tones.length >> 1]!;
  const isLighterInside = inside.reduce((sum, tone) => sum + tone - paper, 0) > 0;
  const even = tones.filter(tone => Math.abs(tone - paper) < 0.15 * strip.depth).length;
  return {paper, plainness: isLighterInside ? 0 : even / tones.length};
}
