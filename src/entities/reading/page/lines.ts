import type {Frame, TextLine} from '../../../shared/device';
import {levelled, medianOf, middleOf, widthInSyllables} from './geometry';
import {labelOf, laterLabelOffsets, type Label} from './labels';
import {joinPieces} from './pieces';
import {keyOf, tidy} from './text';

export interface Line extends TextLine {
  key: string;
  label?: Label;
  /** Where it lies in the picture, while `frame` is levelled. */
  place?: Frame;
  /** A word that was read apart has been joined on. */
  mayHoldLogo?: boolean;
}

type PlacedLine = Line & {frame: Frame};

export const LONGEST_LINE = 300;
const LABELS_FOR_TILT = 12;
const LEAST_TILT = 0.03;
const MOST_TILT = 0.35;

export function splitAtLabels({text, frame}: TextLine): TextLine[] {
  const starts = [0, ...laterLabelOffsets(text)];
  if (starts.length === 1) return [{text, frame}];
  const span = (part: string) =>
    ((frame?.width ?? 0) * widthInSyllables(part)) / widthInSyllables(text);
  return starts.map((start, index) => {
    const part = text.slice(start, starts[index + 1]).trim();
    return {
      text: part,
      frame: frame && {...frame, left: frame.left + span(text.slice(0, start)), width: span(part)},
    };
  });
}

const isPlaced = (line: Line): line is PlacedLine => Boolean(line.frame?.height);

const liesOnItsSide = (lines: PlacedLine[]) =>
  lines.filter(({frame}) => frame.height > frame.width).length > lines.length / 2;

/** In a tilted photo the column of labels leans, and long lines get frames taller than their type. */
function tiltOf(lines: PlacedLine[]): number {
  const labels = lines
    .filter(({label}) => label)
    .slice(0, LABELS_FOR_TILT)
    .map(({frame}) => frame);
  if (labels.length < 3) return 0;
  const lean = medianOf(
    labels
      .flatMap((a, index) =>
        labels.slice(index + 1).map(b => (a.left - b.left) / (middleOf(b) - middleOf(a))),
      )
      .filter(slope => Math.abs(slope) < MOST_TILT),
  );
  const swelling = medianOf(
    lines
      .filter(({key}) => key.length > 5)
      .map(({text, frame}) => frame.height / frame.width - 1 / widthInSyllables(text)),
  );
  return Math.abs(lean) > LEAST_TILT && swelling > Math.abs(lean) / 2 ? lean : 0;
}

export const topDown = (placed: Line[]) =>
  [...placed].sort(
    (a, b) => middleOf(a.frame!) - middleOf(b.frame!) || a.frame!.left - b.frame!.left,
  );

const standsAlone = ({key, text}: Line) => key !== '' || /^[)\]]$/.test(text);

/** Clean lines: all with level frames and from the top down, or all without and as they came. */
export function linesOf(recognized: readonly TextLine[]): Line[] {
  const pieces: Line[] = recognized
    .flatMap(({text, frame}) => splitAtLabels({text: tidy(text.slice(0, LONGEST_LINE)), frame}))
    .map(line => ({...line, key: keyOf(line.text), label: labelOf(line.text, false)}))
    .filter(line => standsAlone(line) || /^[&+]$/.test(line.text));
  const lines = pieces.filter(standsAlone);
  const placed = lines.filter(isPlaced);
  if (placed.length < lines.length || liesOnItsSide(placed)) {
    return lines.map(({frame, ...line}) => line);
  }
  const slope = tiltOf(placed);
  const level = topDown(
    pieces
      .filter(isPlaced)
      .map(line => ({...line, place: line.frame, frame: levelled(line.frame, slope)})),
  );
  return joinPieces(level, neighboursIn(level)).filter(standsAlone);
}

/** Lines further apart than this have nothing to do with each other, which keeps long pages quick. */
const NEARBY_LINES = 24;

export interface Neighbours {
  /** The nearest first. */
  before(line: Line): Line[];
  after(line: Line): Line[];
}

export function neighboursIn(lines: Line[]): Neighbours {
  const indexes = new Map(lines.map((line, index) => [line, index]));
  return {
    before(line) {
      const index = indexes.get(line)!;
      return lines.slice(Math.max(0, index - NEARBY_LINES), index).reverse();
    },
    after(line) {
      const next = indexes.get(line)! + 1;
      return lines.slice(next, next + NEARBY_LINES);
    },
  };
}
