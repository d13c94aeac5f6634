import type {TextLine} from '../../src/shared/device';
import type {FoundLine} from './findLines';
import type {Look} from './lineImage';
import {confidenceOf, readScripts, type Piece} from './readScripts';

export interface ReadLine extends Required<TextLine> {
  confidence: number;
}

const LOOKS: Look[] = [
  {textHeight: 26, stretch: 1, gamma: 1},
  {textHeight: 32, stretch: 1.05, gamma: 0.75},
  {textHeight: 22, stretch: 1.1, gamma: 1.3},
  {textHeight: 30, stretch: 0.9, gamma: 1.5},
  {textHeight: 28, stretch: 1.2, gamma: 0.6},
];
const HOPELESS = 88;
const CERTAIN = 98.5;
const SAME_PLACE = 0.3;
const WORD_GAP = 0.3;

/** Tesseract's confidence is 100 plus five times the logarithm of the probability. */
const probabilityOf = ({confidence}: Piece) => Math.exp((confidence - 100) / 5);

const textOf = (pieces: Piece[]) =>
  pieces
    .map(({text, left}, at) => (at && left - pieces[at - 1]!.right > WORD_GAP ? ` ${text}` : text))
    .join('');

const lettersOf = (pieces: Piece[]) => textOf(pieces).replace(/[^\p{L}\p{N}]/gu, '');

const highest = <T>(items: T[], scoreOf: (item: T) => number) =>
  items.reduce((best, item) => (scoreOf(item) > scoreOf(best) ? item : best));

/** The reading that the others back most, with each of its pieces put to the vote. */
function consensusOf(readings: Piece[][]): Piece[] {
  const rivalsOf = (piece: Piece) =>
    readings
      .flat()
      .filter(
        ({left, right}) =>
          Math.max(Math.abs(left - piece.left), Math.abs(right - piece.right)) < SAME_PLACE,
      );
  const votesFor = (piece: Piece) =>
    rivalsOf(piece).reduce(
      (sum, rival) => sum + (rival.text === piece.text ? probabilityOf(rival) : 0),
      0,
    );
  const backing = (pieces: Piece[]) =>
    pieces.reduce((sum, piece) => sum + votesFor(piece) * (piece.right - piece.left), 0);
  return highest(readings, backing).map(piece => ({
    ...highest(rivalsOf(piece), votesFor),
    left: piece.left,
    right: piece.right,
  }));
}

/** Looks at a line in up to `mostLooks` ways, and stops once most of the readings agree. */
export async function readLine(line: FoundLine, mostLooks = LOOKS.length): Promise<ReadLine> {
  const readings: Piece[][] = [];
  for (const look of LOOKS.slice(0, mostLooks)) {
    const pieces = await readScripts(line, look);
    readings.push(pieces);
    const agreeing = readings.filter(other => lettersOf(other) === lettersOf(pieces)).length;
    if (agreeing > Math.max(1, readings.length / 2)) break;
    if (readings.every(one => confidenceOf(one) < HOPELESS)) break;
    if (readings.flat().every(({confidence}) => confidence > CERTAIN) && readings.length === 1)
      break;
  }
  const pieces = consensusOf(readings);
  return {text: textOf(pieces), confidence: confidenceOf(pieces), frame: line.frame};
}
