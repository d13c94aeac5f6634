import {bottomOf, rightOf, shareColumn, shareRow} from '../page/geometry';
import type {Line} from '../page/lines';
import type {Page} from '../page/page';
import {findDates} from './findDates';

/** What is read next: the piece to the right, or else the line below. */
function nextOf(line: Line, lines: Line[]): Line | undefined {
  const {frame} = line;
  if (!frame) return lines[lines.indexOf(line) + 1];
  return lines.find(({frame: other = frame}) =>
    shareRow(frame, other)
      ? other.left > rightOf(frame) - frame.height
      : other.top > frame.top &&
        other.top < bottomOf(frame) + 1.5 * frame.height &&
        shareColumn(frame, other),
  );
}

/** Joins on the next line where a date or a range is broken across the two. */
export function withItsRest(
  text: string,
  line: Line,
  page: Page,
  today: string,
): {text: string; rest?: Line} {
  const rest = nextOf(line, page.lines);
  if (!rest || page.fieldOn(rest) || !/^[-~.\d]/.test(rest.text)) return {text};
  const wholeDates = (part: string) =>
    findDates(part, today).filter(({day, guessed}) => day && !guessed).length;
  const own = wholeDates(text);

  const joined = text + rest.text;
  if (wholeDates(joined) > own + wholeDates(rest.text)) return {text: joined, rest};
  const isBeside = line.frame && shareRow(line.frame, rest.frame!);
  const isBrokenRange =
    own === 1 && (isBeside || /([~-]|부터)$/.test(text) || rest.text.startsWith('~'));
  return isBrokenRange ? {text: `${text} ${rest.text}`, rest} : {text};
}
