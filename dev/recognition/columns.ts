import type {Gray} from './pixels';

export interface Span {
  left: number;
  right: number;
}

const INK = 150;

/** How much ink each column of a line image holds, in pixels. */
export function inkByColumn({data, width}: Gray): Float32Array {
  const ink = new Float32Array(width);
  data.forEach((tone, index) => {
    if (tone < INK) ink[index % width]! += 1 - tone / 255;
  });
  return ink;
}

export function trimmed(ink: Float32Array, {left, right}: Span): Span {
  while (left < right && !ink[left]) left++;
  while (left < right && !ink[right - 1]) right--;
  return {left, right};
}

/** What Tesseract read at about `left`. An empty text stands for anything that it may have skipped. */
interface Guess {
  text: string;
  left: number;
}

interface Path {
  cost: number;
  cuts: number[];
}

const COST_OF_SKIP = 7;
// In text heights. Brackets make a line taller, and typefaces differ.
const SYLLABLE_WIDTHS = [0.72, 0.82, 0.92];

/** How unlikely it is for the text to be so many text heights wide. */
function misfit(text: string, width: number, syllableWidth: number): number {
  if (!text) return width ? COST_OF_SKIP : 0;
  if (text === ':') return ((width - 0.12) / 0.15) ** 2;
  if (text >= '가' && text <= '힣') return ((width - syllableWidth) / 0.12) ** 2;
  const expected = 0.25 * text.length + 0.25 * text.replace(/[ .,:;!'()[\]]/g, '').length;
  return ((width - expected) / (0.2 + 0.2 * expected)) ** 2;
}

/** Where a character can start: after blank paper, or at the thinnest point between two that touch. */
const canCutAt = (ink: Float32Array, index: number) =>
  ink[index]! > 0 &&
  (!ink[index - 1] || (ink[index]! <= ink[index - 1]! && ink[index]! < ink[index + 1]!));

/**
 * Tesseract places a character up to a syllable off. This finds the true spans: cuts near its
 * guesses that cross the least ink and leave all syllables about equally wide.
 */
export function spansOf(parts: Guess[], ink: Float32Array, textHeight: number): Span[] {
  const starts = [...ink.keys()].filter(index => canCutAt(ink, index));
  const endsByPart = parts.map((_, index) => {
    const guess = parts[index + 1]?.left;
    if (guess === undefined) return [{cut: ink.length, cost: 0}];
    return [...starts.filter(cut => Math.abs(cut - guess) < 1.5 * textHeight), ink.length].map(
      cut => {
        const crossing = ink[cut - 1] ? Math.min(5, 1.5 + ink[cut]! / 2) : 0;
        return {cut, cost: crossing + ((cut - guess) / (0.6 * textHeight)) ** 2};
      },
    );
  });
  const cheaper = (a: Path, b: Path) => (b.cost < a.cost ? b : a);
  const bestPath = (syllableWidth: number) =>
    parts.reduce<Path[]>(
      (paths, {text}, index) =>
        endsByPart[index]!.map(end =>
          paths
            .map(({cost, cuts}) => {
              const cut = Math.max(cuts[index]!, end.cut);
              const {left, right} = trimmed(ink, {left: cuts[index]!, right: cut});
              const fit = misfit(text, (right - left) / textHeight, syllableWidth);
              return {cost: cost + end.cost + fit, cuts: [...cuts, cut]};
            })
            .reduce(cheaper),
        ),
      [{cost: 0, cuts: [0]}],
    )[0]!;
  const {cuts} = SYLLABLE_WIDTHS.map(bestPath).reduce(cheaper);
  return parts.map((_, index) => trimmed(ink, {left: cuts[index]!, right: cuts[index + 1]!}));
}
