import type {Gray} from './pixels';

export interface Span {
  left: number;
  right: number;
}

const INK = 150;

/** How much ink each column of a line image holds, in pixels. */
export function inkByColumn({data, width}: Gray): Float32Array {
  const ink = new Float32Array(width);
  data.forEach((tone, at) => {
    if (tone < INK) ink[at % width]! += 1 - tone / 255;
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

const COST_OF_SKIP = 4;

/** How unlikely it is for the text to be so many text heights wide. */
function misfit(text: string, width: number): number {
  if (!text) return width ? COST_OF_SKIP : 0;
  if (text === ':') return ((width - 0.12) / 0.15) ** 2;
  if (text >= '가' && text <= '힣') return ((width - 0.84) / 0.14) ** 2;
  return Number(!width);
}

interface Path {
  cost: number;
  cuts: number[];
}

/**
 * Tesseract places a character up to a syllable too far right. This finds the true spans: cuts near
 * its guesses that cross the least ink and leave each syllable about square.
 */
export function spansOf(parts: Guess[], ink: Float32Array, textHeight: number): Span[] {
  const widthOf = (span: Span) => {
    const {left, right} = trimmed(ink, span);
    return (right - left) / textHeight;
  };
  let paths: Path[] = [{cost: 0, cuts: [0]}];
  parts.forEach(({text}, at) => {
    const guess = parts[at + 1]?.left;
    const from = guess === undefined ? ink.length : Math.round(guess - 0.9 * textHeight);
    const to = guess === undefined ? ink.length : Math.round(guess + 0.5 * textHeight);
    const longer: Path[] = [];
    for (let cut = Math.max(0, from); cut <= Math.min(ink.length, to); cut++) {
      const shift = (cut - (guess ?? cut)) / textHeight;
      const costHere = Math.min(4, ink[cut] ? 1 + ink[cut]! / 2 : 0) + ((shift + 0.1) / 0.35) ** 2;
      let best: Path = {cost: Infinity, cuts: []};
      for (const {cost, cuts} of paths) {
        const left = cuts[at]!;
        const total = cost + costHere + misfit(text, widthOf({left, right: Math.max(left, cut)}));
        if (total < best.cost) best = {cost: total, cuts};
      }
      longer.push({cost: best.cost, cuts: [...best.cuts, Math.max(best.cuts[at]!, cut)]});
    }
    paths = longer;
  });
  const {cuts} = paths[0]!;
  return parts.map((_, at) => trimmed(ink, {left: cuts[at]!, right: cuts[at + 1]!}));
}
