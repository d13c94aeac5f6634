import {spansOf, type Span} from './columns';
import type {Glyph} from './tesseract';

/** One Hangul syllable, or a run of other characters. */
export interface Piece extends Span, Glyph {
  /** The other model's reading of a long number. */
  secondOpinion?: Piece;
}

export const isSyllable = ({text}: Glyph) => /^[가-힣]$/.test(text);
export const isKoreanPrint = (glyph: Glyph) => isSyllable(glyph) || glyph.text === ':';

export function confidenceOf(parts: Glyph[]): number {
  const length = parts.reduce((sum, {text}) => sum + text.length, 0);
  return (
    parts.reduce((sum, {text, confidence}) => sum + text.length * confidence, 0) / (length || 1)
  );
}

export const spelled = (glyphs: Glyph[]) => ({
  text: glyphs
    .map(({text, startsWord}, index) => (index && startsWord ? ` ${text}` : text))
    .join(''),
  confidence: confidenceOf(glyphs),
});

/** Splits a list between every two neighbours that don't go together. */
export function runsOf<T>(
  items: T[],
  together: (previous: T, item: T, index: number) => boolean,
): T[][] {
  const runs: T[][] = [];
  items.forEach((item, index) => {
    if (index && together(items[index - 1]!, item, index)) runs.at(-1)!.push(item);
    else runs.push([item]);
  });
  return runs;
}

/** Groups the Korean model's glyphs and finds their spans, with an empty piece for ink that it skipped. */
export function piecesOf(glyphs: Glyph[], ink: Float32Array, textHeight: number): Piece[] {
  const endsLabel = (index: number) =>
    glyphs[index]!.text === ':' && (!index || isSyllable(glyphs[index - 1]!));
  const read = runsOf(
    glyphs,
    (a, b, index) => !isSyllable(a) && !isSyllable(b) && !endsLabel(index - 1),
  ).map(run => ({...run[0]!, ...spelled(run)}));
  const guesses = read.flatMap((piece, index) => {
    const next = read[index + 1];
    const end = piece.left + (isSyllable(piece) ? 0.9 : 0.3) * textHeight;
    const hasRoomAfter = (next?.left ?? ink.length) - end > 0.6 * textHeight;
    const skipped = {text: '', confidence: 0, left: end, startsWord: true};
    return hasRoomAfter && isKoreanPrint(piece) && (!next || isSyllable(next))
      ? [piece, skipped]
      : [piece];
  });
  const spans = spansOf(guesses, ink, textHeight);
  return guesses
    .map((guess, index) => ({...guess, ...spans[index]!}))
    .filter(({left, right}) => left < right);
}
