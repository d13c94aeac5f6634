import {dayOf} from '../../../shared/lib';
import {words} from '../page/text';

export interface FoundDate {
  /** Null for a date that the calendar doesn't have. */
  day: string | null;
  start: number;
  end: number;
  /** The year was left out, day and month could be swapped, or a digit seems lost. */
  guessed: boolean;
}

interface Parts {
  year?: string;
  month: string;
  date: string;
  ambiguous?: boolean;
}

const MONTHS = words('jan feb mar apr may jun jul aug sep oct nov dec');
const MONTH = `(${MONTHS.join('|')})[a-z]{0,6}\\.?`;
const ORDINAL = '(\\d\\d?)(?:st|nd|rd|th)?';
const DOT = ' ?[.,/-]{1,2} ?';
// With a full year in front, 년 and 월 may be misread or a dot lost.
const LOOSE = '(?: ?[^\\d\\s~]{1,2} ?| )';
const BEFORE_TIME = '(?=\\d\\d:\\d\\d)';

const monthNumber = (name: string) => String(MONTHS.indexOf(name.toLowerCase()) + 1);
const yearFirst = (year: string, month: string, date: string) => ({year, month, date});
const yearless = (month: string, date: string) => ({month, date});

function yearLast(first: string, second: string, year: string): Parts {
  if (Number(first) > 12) return {year, month: second, date: first};
  return {year, month: first, date: second, ambiguous: Number(second) <= 12 && first !== second};
}

const spelling = (source: string, parts: (a: string, b: string, c: string) => Parts) => ({
  pattern: new RegExp(`(^|\\D)${source}(?:${BEFORE_TIME}|(?!\\d))`, 'gi'),
  parts,
});

/** Fuller spellings come first: text that one has taken is not offered to the next. */
const SPELLINGS = [
  spelling(`((?:19|20)\\d\\d)${LOOSE}(\\d\\d?)${LOOSE}(\\d\\d?)`, yearFirst),
  spelling(`${MONTH} ?${ORDINAL}[,. ]+(20\\d\\d)`, (name, date, year) =>
    yearFirst(year, monthNumber(name), date),
  ),
  spelling(`${ORDINAL}[ -]?${MONTH}[, -]*(20\\d\\d)`, (date, name, year) =>
    yearFirst(year, monthNumber(name), date),
  ),
  spelling(`(\\d\\d?)${DOT}(\\d\\d?)${DOT}(20\\d\\d)`, yearLast),
  // A colon or a rule before the date, read as a digit.
  spelling(`\\d(20\\d\\d)${DOT}(\\d\\d)${DOT}(\\d\\d)`, yearFirst),
  spelling('(20\\d\\d)[.,]?([01]\\d)[.,]?([0-3]\\d)', yearFirst),
  spelling(`(\\d\\d)(?:${DOT}| ?년 ?)(\\d\\d?)(?:${DOT}| ?월 ?)(\\d\\d?)`, yearFirst),
  // A short year, with a dot lost.
  spelling(
    '(?=\\d*(?:\\.\\d| ?까지))([23]\\d)\\.?([01]\\d)\\.?([0-3]\\d)',
    (year, month, date) => ({year, month, date, ambiguous: true}),
  ),
  spelling('(\\d\\d?) ?월 ?(\\d\\d?)(?= ?일)', yearless),
  spelling('(\\d\\d?)[./] ?(\\d\\d?)(?=\\.? ?(?:$|까지|~|\\([월화수목금토일]))', yearless),
];

/** Puts digits in place of the letters that they are misread as, keeping the text's length. */
const withDigitsRestored = (text: string) =>
  text.replace(/[\dOoIl|]{2,}(?![a-z])/g, run =>
    /\d/.test(run) ? run.replace(/o/gi, '0').replace(/[Il|](?=\d)|[Il]$/g, '1') : run,
  );

/** A date with no year falls on or after the range's start, or else in the year nearest today. */
function inLikelyYear(month: number, date: number, today: string, rangeStart?: string | null) {
  const from = rangeStart ?? today;
  const year = Number(from.slice(0, 4));
  const monthsAhead = month - Number(from.slice(5, 7));
  if (rangeStart) {
    const isEarlier = (monthsAhead || date - Number(from.slice(8))) < 0;
    return dayOf(year + Number(isEarlier), month, date);
  }
  return dayOf(year + Number(monthsAhead < -2) - Number(monthsAhead > 10), month, date);
}

/** Every date in a text, from left to right. */
export function findDates(text: string, today: string): FoundDate[] {
  if (!/\d.*\d/.test(text)) return [];
  let unread = withDigitsRestored(text);
  const spans: (Parts & {start: number; end: number})[] = [];
  for (const {pattern, parts} of SPELLINGS) {
    for (const match of unread.matchAll(pattern)) {
      const [whole, lead = '', a = '', b = '', c = ''] = match;
      const start = match.index + lead.length;
      const end = match.index + whole.length;
      spans.push({...parts(a, b, c), start, end});
      unread = unread.slice(0, start) + '#'.repeat(end - start) + unread.slice(end);
    }
  }
  let previous: string | null = null;
  return spans
    .sort((a, b) => a.start - b.start)
    .map(({year, month, date, ambiguous = false, start, end}) => {
      const lostDigit = month.startsWith('0') && date.length === 1;
      const guessed = ambiguous || lostDigit || (!year && !previous);
      previous = year
        ? dayOf(Number(year.padStart(4, '20')), Number(month), Number(date))
        : inLikelyYear(Number(month), Number(date), today, previous);
      return {day: previous, start, end, guessed};
    });
}
