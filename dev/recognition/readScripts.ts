import {inkByColumn, spansOf, trimmed, type Span} from './columns';
import type {FoundLine} from './findLines';
import {lineImage, onPaper, type Look} from './lineImage';
import type {Gray} from './pixels';
import {readGlyphs, type Glyph} from './tesseract';

/** One Hangul syllable, or a run of other characters. */
export interface Piece extends Span {
  text: string;
  confidence: number;
}

const SURE_SYLLABLE = 96;
const CLEAR_LATIN = 96.5;

export const isSyllable = ({text}: {text: string}) => /^[가-힣]$/.test(text);

export function confidenceOf(parts: {text: string; confidence: number}[]): number {
  const length = parts.reduce((sum, {text}) => sum + text.length, 0);
  return (
    parts.reduce((sum, {text, confidence}) => sum + text.length * confidence, 0) / (length || 1)
  );
}

const spelled = (glyphs: Glyph[]) => ({
  text: glyphs.map(({text, startsWord}, at) => (at && startsWord ? ` ${text}` : text)).join(''),
  confidence: confidenceOf(glyphs),
});

/** Neighbours that pass the test go together; every other item stands alone. */
function runsOf<T>(items: T[], test: (item: T) => boolean): T[][] {
  const runs: T[][] = [];
  items.forEach((item, at) => {
    if (at && test(item) && test(items[at - 1]!)) runs.at(-1)!.push(item);
    else runs.push([item]);
  });
  return runs;
}

async function asKorean(image: Gray, ink: Float32Array, syllableWidth: number): Promise<Piece[]> {
  const runs = runsOf(await readGlyphs(image, 'kor'), glyph => !isSyllable(glyph));
  const guesses = runs.map(([first]) => ({left: first!.left, isSyllable: isSyllable(first!)}));
  const spans = spansOf(guesses, ink, syllableWidth);
  return runs
    .map((run, at) => ({...spelled(run), ...spans[at]!}))
    .filter(({left, right}) => left < right);
}

async function asLatin(image: Gray, pieces: Span[]): Promise<Piece> {
  const span = {left: pieces[0]!.left, right: pieces.at(-1)!.right};
  const glyphs = await readGlyphs(
    onPaper(image, {left: span.left - 1, right: span.right + 1}),
    'eng',
  );
  return {...spelled(glyphs), ...span};
}

/** The Korean model has no Latin letters: it gives digits, loose jamo or doubtful syllables for them. */
async function withLatin(image: Gray, pieces: Piece[]): Promise<Piece[]> {
  const latin = await asLatin(image, pieces);
  const lead = latin.confidence - confidenceOf(pieces);
  if (!pieces.some(isSyllable)) {
    const isNonsense = /[^ -~×※]/.test(pieces[0]!.text);
    const handicap = /[a-z]/i.test(latin.text) ? 1.5 : 0;
    return latin.text && (isNonsense || lead > -handicap) ? [latin] : pieces;
  }
  if (latin.confidence > CLEAR_LATIN && lead > 1 && /^[^|]*[a-z+][^|]*$/i.test(latin.text))
    return [latin];
  return rereadWhere(image, pieces, piece => !isSyllable(piece));
}

async function rereadWhere(image: Gray, pieces: Piece[], test: (piece: Piece) => boolean) {
  const runs = runsOf(pieces, test).map(run => (test(run[0]!) ? withLatin(image, run) : run));
  return (await Promise.all(runs)).flat();
}

/**
 * Reads a line in Korean, and its other stretches again in English. Tesseract would choose one
 * language for a whole word, which garbles 콜라1.25L. Spans are in syllable widths from the left.
 */
export async function readScripts(line: FoundLine, look: Look): Promise<Piece[]> {
  const image = lineImage(line, look);
  const ink = inkByColumn(image);
  const whole = trimmed(ink, {left: 0, right: image.width});
  if (whole.left === whole.right) return [];
  const unit = look.textHeight * look.stretch;
  const korean = await asKorean(image, ink, unit);
  const isDoubtful = (piece: Piece) => !isSyllable(piece) || piece.confidence < SURE_SYLLABLE;
  const sure = korean.filter(piece => !isDoubtful(piece)).length;
  let pieces = await rereadWhere(image, korean, isDoubtful);
  if (!korean.length || (sure && sure * unit < (whole.right - whole.left) / 3)) {
    const latin = await asLatin(image, [whole]);
    if (/[a-z]{3}|^[a-z]+$/i.test(latin.text) && latin.confidence > confidenceOf(pieces))
      pieces = [latin];
  }
  const place = (column: number) => (column - whole.left) / unit;
  return pieces.map(piece => ({...piece, left: place(piece.left), right: place(piece.right)}));
}
