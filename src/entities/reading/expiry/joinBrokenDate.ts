import {bottomOf, rightOf, shareColumn, shareRow} from '../page/geometry';
import type {Line} from '../page/lines';
import type {Page} from '../page/page';
import {datesIn} from './datesIn';

/** What is read next: the piece to the right, or else the line below. */
function nextOf(line: Line, {before, after}: Page): Line | undefined {
  const {frame} = line;
  if (!frame) return after(line)[0];
  return [...before(line).reverse(), ...after(line)].find(({frame: other = frame}) =>
    shareRow(frame, other)
      ? other.left > rightOf(frame) - frame.height
      : other.top > frame.top &&
        other.top < bottomOf(frame) + 1.5 * frame.height &&
        shareColumn(frame, other),
  );
}

/** Joins on the next line where a date or a range is broken across the two. */
export function joinBrokenDate(
  text: string,
  line: Line,
  page: Page,
  today: string,
): {text: string; rest?: Line} {
  const rest = nextOf(line, page);
  if (!rest || page.fieldOn(rest) || !/^[-~.\d]/.test(rest.text)) return {text};
  const wholeDates = (part: string) =>
    datesIn(part, page, today).filter(({day, guess}) => day && !guess).length;
  const own = wholeDates(text);

  const joined = text + rest.text;
  if (!page.isExact && wholeDates(joined) > own + wholeDates(rest.text))
    return {text: joined, rest};
  const isBeside = line.frame && shareRow(line.frame, rest.frame!);
  const isBrokenRange =
    own === 1 && (isBeside || /([~-]|부터)$/.test(text) || rest.text.startsWith('~'));
  return isBrokenRange ? {text: `${text} ${rest.text}`, rest} : {text};
}
