import type {TextLine} from '../../src/shared/device';
import {findLines, type FoundLine} from './findLines';
import {readLine} from './readLine';

const QUARTER_TURNS = [0, 1, 3, 2];
const LINES_TRIED = 6;
const CLEAR = 96.5;
const LEGIBLE = 90;
const ENOUGH_CHARACTERS = 20;

/** How many characters of the longest lines read clearly at a first look. */
async function clearCharacters(lines: FoundLine[]): Promise<number> {
  const tried = await Promise.all(lines.slice(0, LINES_TRIED).map(line => readLine(line, 1)));
  return tried
    .filter(({confidence}) => confidence > CLEAR)
    .flatMap(({texts}) => texts[0]!.match(/[\p{L}\p{N}]/gu) ?? []).length;
}

/** A photo may lie on its side or upside down with nothing in the file to say so. */
async function uprightLines(photo: ImageBitmap): Promise<FoundLine[]> {
  let best = {lines: [] as FoundLine[], clear: -1};
  for (const quarterTurns of QUARTER_TURNS) {
    const lines = findLines(photo, quarterTurns);
    const clear = await clearCharacters(lines);
    if (clear > best.clear) best = {lines, clear};
    if (clear >= ENOUGH_CHARACTERS) break;
  }
  return best.lines;
}

/** Frames are those of the photo once upright, level and scaled. */
export async function readLines(photo: ImageBitmap): Promise<TextLine[]> {
  const found = await uprightLines(photo);
  const lines = found.map(async line => {
    const {texts, confidence} = await readLine(line);
    return confidence > LEGIBLE ? texts.map(text => ({text, frame: line.frame})) : [];
  });
  return (await Promise.all(lines)).flat();
}
