import type {FoundLine} from './findLines';
import type {Look} from './lineImage';
import {mended} from './mend';
import {confidenceOf, type Piece} from './pieces';
import {inPhotoPixels} from './pixels';
import {readScripts} from './readScripts';

interface Verdict {
  /** The likeliest text, then a rival where the looks were split over a number. */
  texts: string[];
  confidence: number;
  /** Whether more than one look gave these letters. */
  isConfirmed: boolean;
}

const LOOKS: Look[] = [
  {textHeight: 26, stretch: 1, gamma: 1, sharpen: 0.6},
  {textHeight: 32, stretch: 1.05, gamma: 0.75, sharpen: 0},
  {textHeight: 22, stretch: 1.1, gamma: 1.3, sharpen: 1},
  {textHeight: 30, stretch: 0.9, gamma: 1.5, sharpen: 1.2},
  {textHeight: 28, stretch: 1.15, gamma: 1, sharpen: 0.3},
];
const HOPELESS = 90;
const CERTAIN = 98.5;
const SAME_PLACE = 0.3;
const NARROWEST_SPACE = 0.17;
const WIDEST_LETTER_GAP = 0.4;
const CLOSE_VOTE = 0.3;

const digitsOf = ({text}: Piece) => text.replace(/\D/g, '');
const lettersOf = (pieces: Piece[]) =>
  pieces.map(({text}) => text.replace(/[^\p{L}\p{N}]/gu, '').toLowerCase()).join('');

function textOf(pieces: Piece[]): string {
  const spaced = pieces.map(({text, left, startsWord}, index) => {
    const gap = left - (pieces[index - 1]?.right ?? left);
    return gap > (startsWord ? NARROWEST_SPACE : WIDEST_LETTER_GAP) ? ` ${text}` : text;
  });
  return mended(spaced.join(''));
}

const sumOf = <T>(items: T[], valueOf: (item: T) => number) =>
  items.reduce((sum, item) => sum + valueOf(item), 0);

const ranked = <T>(items: T[], scoreOf: (item: T) => number) =>
  items.map(item => ({item, score: scoreOf(item)})).sort((a, b) => b.score - a.score);

/** All that was read in a piece's place, the best backed first. */
function ballotFor(piece: Piece, readings: Piece[][]) {
  const {left, right} = piece;
  const votes = readings
    .flat()
    .filter(
      other => Math.max(Math.abs(other.left - left), Math.abs(other.right - right)) < SAME_PLACE,
    )
    .flatMap(other => (other.secondOpinion ? [other, other.secondOpinion] : [other]));
  const agreement = (a: Piece, b: Piece) =>
    a.text === b.text ? 1 : 0.8 * Number(lettersOf([a]) === lettersOf([b]));
  return ranked(
    votes.map(vote => ({...vote, left, right})),
    choice => sumOf(votes, vote => agreement(vote, choice) * Math.exp((vote.confidence - 100) / 8)),
  );
}

function verdictOn(readings: Piece[][]): Verdict {
  const backing = (piece: Piece) =>
    (ballotFor(piece, readings)[0]!.score * (piece.right - piece.left)) /
    (piece.secondOpinion ? 2 : 1);
  const base = ranked(readings, pieces => sumOf(pieces, backing))[0]!.item;
  const ballots = base.map(piece => ballotFor(piece, readings));
  const winners = ballots.map(([winner]) => winner!.item);
  const rivals = ballots.map(([winner, ...rest]) => {
    const digits = digitsOf(winner!.item);
    const rival = rest.find(
      ({item}) => digitsOf(item) !== digits && digitsOf(item).length === digits.length,
    );
    return rival && rival.score > CLOSE_VOTE * winner!.score ? rival.item : winner!.item;
  });
  const text = textOf(winners);
  const isDate = /\d\d\D{1,3}\d\d?[월.,/-] ?\d/.test(text);
  return {
    texts: isDate ? [...new Set([text, textOf(rivals)])] : [text],
    confidence: confidenceOf(winners),
    isConfirmed: readings.filter(pieces => lettersOf(pieces) === lettersOf(winners)).length > 1,
  };
}

function isSettled(readings: Piece[][]): boolean {
  const last = readings.at(-1)!;
  if (readings.every(pieces => confidenceOf(pieces) < HOPELESS)) return true;
  if (readings.length === 1)
    return last.every(piece => piece.confidence > CERTAIN && !digitsOf(piece));
  return (
    readings.filter(other => lettersOf(other) === lettersOf(last)).length >
    Math.max(1, 0.67 * readings.length)
  );
}

/**
 * Looks at a line in up to `mostLooks` ways until the readings agree, and puts them to the vote.
 * A later call goes on from the looks already taken.
 */
export function lineReader(line: FoundLine) {
  const readings: Piece[][] = [];
  return async (mostLooks = LOOKS.length) => {
    for (const look of LOOKS.slice(readings.length, mostLooks)) {
      if (readings.length && isSettled(readings)) break;
      readings.push(await readScripts(line, look));
    }
    return {...verdictOn(readings), frame: inPhotoPixels(line.view, line.frame)};
  };
}

export type LineReader = ReturnType<typeof lineReader>;
