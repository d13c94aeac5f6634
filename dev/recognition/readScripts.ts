import {inkByColumn, trimmed, type Span} from './columns';
import type {FoundLine} from './findLines';
import {lineImage, MODEL_HEIGHT, onPaper, type Look} from './lineImage';
import {
  confidenceOf,
  isKoreanPrint,
  isSyllable,
  piecesOf,
  runsOf,
  spelled,
  type Piece,
} from './pieces';
import type {Gray} from './pixels';
import {readGlyphs, type Glyph} from './tesseract';

const SURE = 96;
const LEGIBLE_LATIN = 94;
const CLEAR_LATIN = 96.5;
const TOUCHING_COLUMNS = 6;
// What BH, C], L+ and the like look like to the Korean model.
const LATIN_IN_DISGUISE = /[매배태때이미디나내비]/;
// Unlike "of" and "Lt", which are what 아 and 나 look like to the English one.
const TRUE_LATIN = /[A-Z][A-Z+\])\d]|[[(\d][A-Z]|[A-Za-z][a-z]{2}|\d ?(?:m|k?g)/;

const LATIN_FOR_ONE_SYLLABLE = /^[RM]$|[A-Z][+\])]/;
const HANGUL_IN_DISGUISE = /^(?:[IT]T|BE|[ACEHLOZ]H|O[FIL])$|[|}]/;

const isLongNumber = ({text}: Glyph) => /^\W*(?:\d\W*){6,}$/.test(text);

async function asLatin(image: Gray, {left, right}: Span, startsWord = false): Promise<Piece> {
  // With no Hangul around them capitals fill the line's whole height, and need more room.
  const isWholeLine = right - left > image.width - 32;
  const height = isWholeLine ? image.height : MODEL_HEIGHT.eng;
  const glyphs = await readGlyphs(
    onPaper(image, {left: left - 1, right: right + 1}, height),
    'eng',
  );
  return {...spelled(glyphs), left, right, startsWord};
}

/** The English model tends to drop a bracket at the very edge of what it is shown. */
function withBracketsOf(korean: Piece, latin: Piece): Piece {
  const opening = /^\w/.test(latin.text) ? /^[([)\]]/.exec(korean.text) : null;
  const closing = /[A-Z\d]$/.test(latin.text) ? /[)\]]$/.exec(korean.text) : null;
  const inner = opening?.[0] === ']' ? latin.text.replace(/^[1lIJ]/, '') : latin.text;
  return korean.text.length > 1
    ? {...latin, text: `${opening ?? ''}${inner}${closing ?? ''}`}
    : latin;
}

function betterOf(korean: Piece, latin: Piece): Piece {
  const isNonsense = /[^ -~×※…]/.test(korean.text);
  const hasLetters =
    /[a-z]/i.test(latin.text) && latin.confidence > LEGIBLE_LATIN && !isLongNumber(korean);
  const latinWins =
    latin.text && (isNonsense || hasLetters || latin.confidence > korean.confidence);
  const [winner, loser] = latinWins ? [withBracketsOf(korean, latin), korean] : [korean, latin];
  return isLongNumber(winner) ? {...winner, secondOpinion: loser} : winner;
}

/** The Korean model has no Latin letters: it gives digits, loose jamo or doubtful syllables for them. */
async function withLatin(image: Gray, pieces: Piece[]): Promise<Piece[]> {
  const first = pieces[0]!;
  const latin = await asLatin(
    image,
    {left: first.left, right: pieces.at(-1)!.right},
    first.startsWord,
  );
  if (!pieces.some(isKoreanPrint)) {
    const korean = {...latin, ...spelled(pieces)};
    const isFound =
      latin.confidence > LEGIBLE_LATIN &&
      /^[A-Z\d+]/.test(latin.text) &&
      !HANGUL_IN_DISGUISE.test(latin.text);
    return korean.text || isFound ? [betterOf(korean, latin)] : [];
  }
  const isClearer = latin.confidence > Math.max(CLEAR_LATIN, confidenceOf(pieces));
  const isLikely = (pieces.length === 1 ? LATIN_FOR_ONE_SYLLABLE : TRUE_LATIN).test(latin.text);
  if (isClearer && isLikely && !HANGUL_IN_DISGUISE.test(latin.text)) return [latin];
  return rereadWhere(image, pieces, piece => !isKoreanPrint(piece));
}

async function rereadWhere(image: Gray, pieces: Piece[], test: (piece: Piece) => boolean) {
  const runs = runsOf(pieces, (a, b) => test(a) && test(b));
  const reread = await Promise.all(runs.map(run => (test(run[0]!) ? withLatin(image, run) : run)));
  return reread.flat();
}

function mayBeLatin(piece: Piece, line: Piece[]): boolean {
  if (!isSyllable(piece)) return !isKoreanPrint(piece);
  if ('년월일'.includes(piece.text)) return false;
  const touches = (other: Piece) =>
    Math.max(other.left - piece.right, piece.left - other.right) <= TOUCHING_COLUMNS;
  const isDoubtful = (other: Piece) => !isKoreanPrint(other) || other.confidence < SURE;
  return (
    isDoubtful(piece) ||
    (LATIN_IN_DISGUISE.test(piece.text) && line.some(other => touches(other) && isDoubtful(other)))
  );
}

/**
 * Reads a line in Korean, and its other stretches again in English. Tesseract would choose one
 * language for a whole word, which garbles 콜라1.25L. Spans are in text heights from the left.
 */
export async function readScripts(line: FoundLine, look: Look): Promise<Piece[]> {
  const image = lineImage(line, look);
  const ink = inkByColumn(image);
  const whole = trimmed(ink, {left: 0, right: image.width});
  if (whole.left === whole.right) return [];
  const unit = look.textHeight * look.stretch;
  const korean = piecesOf(await readGlyphs(image, 'kor'), ink, unit);
  const sure = korean.filter(piece => !mayBeLatin(piece, korean)).length;
  let pieces = await rereadWhere(image, korean, piece => mayBeLatin(piece, korean));
  if (!korean.length || (pieces.some(isSyllable) && sure * unit < (whole.right - whole.left) / 3)) {
    const latin = await asLatin(image, whole);
    const isWords = /[a-z]{3}|^[a-z]+$/i.test(latin.text);
    if (isWords && latin.confidence > Math.max(SURE, confidenceOf(pieces))) pieces = [latin];
  }
  const place = (column: number) => (column - whole.left) / unit;
  return pieces.map(piece => ({...piece, left: place(piece.left), right: place(piece.right)}));
}
