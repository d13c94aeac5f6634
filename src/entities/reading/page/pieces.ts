import {boxAround, runsOn} from './geometry';
import {labelOf} from './labels';
import type {Line, Neighbours} from './lines';
import {hasHangul, keyOf} from './text';

const SIZE_OR_COUNT = /^(?:[SMLR]$|[\d(+&])/;

/** Labels, dates and numbers have their own ways of joining, and capitals after Korean may be a logo. */
const isNextPiece = (line: Line, next: Line) =>
  runsOn(line.frame!, next.frame!) &&
  !next.label &&
  line.label?.rest !== '' &&
  !/^\W*\d[\d .-]*(?:$|[년월일])/.test(next.text) &&
  !(hasHangul(line.text) && /^[A-Z]{2}/.test(next.text));

/** A recogniser may end a line at a wide space. */
export function joinPieces(lines: Line[], {before, after}: Neighbours): Line[] {
  const taken = new Set<Line>();
  const nextOf = new Map<Line, Line>();
  for (const line of lines) {
    const follows = (other: Line) => isNextPiece(line, other) && !taken.has(other);
    const next = after(line).find(follows) ?? before(line).find(follows);
    if (!next) continue;
    nextOf.set(line, next);
    taken.add(next);
  }
  const withRest = (line: Line): Line => {
    const next = nextOf.get(line);
    if (!next) return line;
    const rest = withRest(next);
    const text = `${line.text} ${rest.text}`;
    return {
      text,
      key: keyOf(text),
      label: labelOf(text, false),
      frame: boxAround([line.frame!, rest.frame!]),
      place: boxAround([line.place!, rest.place!]),
      mayHoldLogo: rest.mayHoldLogo || !SIZE_OR_COUNT.test(next.text),
    };
  };
  return lines.filter(line => !taken.has(line)).map(withRest);
}

/** Whether print that was not joined to it runs on along its row. */
export const mayBeCutShort = ({frame}: Line, lines: Line[]): boolean =>
  frame !== undefined && lines.some(next => !next.label && runsOn(frame, next.frame!));
