import type {Frame, TextLine} from '../../../shared/device';
import {levelled, middleOf, widthInSyllables} from './geometry';
import {labelOf, laterLabelOffsets, type Label} from './labels';
import {keyOf, tidy} from './text';

export interface Line extends TextLine {
  key: string;
  label?: Label;
}

type PlacedLine = Line & {frame: Frame};

const LONGEST_LINE = 300;
const LEAST_TILT = 0.03;
const MOST_TILT = 0.35;

function splitAtLabels({text, frame}: TextLine): TextLine[] {
  const starts = [0, ...laterLabelOffsets(text)];
  if (starts.length === 1) return [{text, frame}];
  const span = (part: string) =>
    ((frame?.width ?? 0) * widthInSyllables(part)) / widthInSyllables(text);
  return starts.map((start, at) => {
    const part = text.slice(start, starts[at + 1]).trim();
    return {
      text: part,
      frame: frame && {...frame, left: frame.left + span(text.slice(0, start)), width: span(part)},
    };
  });
}

const isPlaced = (line: Line): line is PlacedLine => Boolean(line.frame?.height);

const liesOnItsSide = (lines: PlacedLine[]) =>
  lines.filter(({frame}) => frame.height > frame.width).length > lines.length / 2;

/** Labels of one length stand in a straight column however they are aligned, so they show a tilt. */
function tiltOf(lines: PlacedLine[]): number {
  const column = lines.filter(({label, key}) => label && !label.rest && key.length === 4);
  const first = column[0]?.frame;
  const last = column[column.length - 1]?.frame;
  if (!first || !last || last.top - first.top < 3 * first.height) return 0;
  const slope = (first.left - last.left) / (last.top - first.top);
  return Math.abs(slope) > LEAST_TILT && Math.abs(slope) < MOST_TILT ? slope : 0;
}

const topDown = (lines: PlacedLine[]) =>
  [...lines].sort((a, b) => middleOf(a.frame) - middleOf(b.frame) || a.frame.left - b.frame.left);

/** Clean lines: all with level frames and from the top down, or all without and as they came. */
export function linesOf(recognized: readonly TextLine[]): Line[] {
  const lines: Line[] = recognized
    .flatMap(({text, frame}) => splitAtLabels({text: tidy(text.slice(0, LONGEST_LINE)), frame}))
    .map(line => ({...line, key: keyOf(line.text), label: labelOf(line.text)}))
    .filter(({key, text}) => key || /^[)\]]$/.test(text));
  const placed = lines.filter(isPlaced);
  if (placed.length < lines.length || liesOnItsSide(placed)) {
    return lines.map(({frame, ...line}) => line);
  }
  const slope = tiltOf(topDown(placed));
  return topDown(placed.map(line => ({...line, frame: levelled(line.frame, slope)})));
}
