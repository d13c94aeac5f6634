import type {TextLine} from '../../src/shared/device';
import {findLines} from './findLines';
import {lineReader, type LineReader} from './readLine';

const QUARTER_TURNS = [0, 1, 3, 2];
const LINES_TRIED = 8;
const CLEAR = 96;
const LEGIBLE = 90;
// Any speck of a picture reads as a character or two.
const LEGIBLE_IF_SHORT = 94.5;
const ENOUGH_CHARACTERS = 8;
// Digits and capitals are no proof: many read as others upside down.
const WORDS = /[가-힣]{2,}|\b[A-Z]?[a-z]{3,}\b|20\d\d[./-]\d\d/g;

/** How many characters of the longest lines read clearly at a first look. */
async function clearCharacters(readers: LineReader[]): Promise<number> {
  const tried = await Promise.all(readers.slice(0, LINES_TRIED).map(read => read(1)));
  return tried
    .filter(({confidence}) => confidence > CLEAR)
    .flatMap(({texts}) => texts[0]!.match(WORDS) ?? [])
    .join('').length;
}

/** A photo may lie on its side or upside down with nothing in the file to say so. */
async function uprightReaders(photo: ImageBitmap) {
  let best = {readers: [] as LineReader[], clear: -1};
  for (const quarterTurns of QUARTER_TURNS) {
    const readers = findLines(photo, quarterTurns).map(lineReader);
    const clear = await clearCharacters(readers);
    if (clear > best.clear) best = {readers, clear};
    if (clear >= ENOUGH_CHARACTERS) break;
  }
  return {readers: best.readers, hasPrint: best.clear >= ENOUGH_CHARACTERS};
}

/** Frames are those of the photo once upright and level. */
export async function readLines(photo: ImageBitmap): Promise<TextLine[]> {
  const {readers, hasPrint} = await uprightReaders(photo);
  const lines = await Promise.all(readers.map(read => read()));
  return lines
    .filter(({confidence, texts, isConfirmed}) => {
      const isLong = texts[0]!.replace(/ /g, '').length > 2;
      if (!hasPrint) return isLong && confidence > CLEAR;
      return confidence > (isLong || isConfirmed ? LEGIBLE : LEGIBLE_IF_SHORT);
    })
    .flatMap(({texts, frame}) => texts.map(text => ({text, frame})));
}
