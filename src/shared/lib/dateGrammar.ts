import {dayOf, daysBetween, ENGLISH_MONTHS, type Day} from './day';

interface DateContext {
  today: Day;
  /** Korean dates put the year first. */
  isKorean: boolean;
  /** Typed or pasted, so that no character is misread. */
  isExact: boolean;
  /** A date without a year is the first such day from this one on. */
  yearlessFrom: Day;
}

export interface FoundDate {
  /** Null for a date that the calendar doesn't have. */
  day: Day | null;
  /** What it would be with its parts in another order. */
  otherDays: Day[];
  /** What had to be guessed. Reading 27.03.28 year first is no guess, though it has another day. */
  guess?: 'order' | 'year' | 'digits';
  start: number;
  end: number;
}

type Meaning = Pick<FoundDate, 'day' | 'guess'> & {otherDays?: Day[]};
type Parts = [string, string, string];
/** `previous` is the date to the left, which may start a range. */
type Interpret = (parts: Parts, context: DateContext, previous: Meaning) => Meaning;

/** Two digits are taken for a year only this near today. */
const NEAR_YEARS = 10;

const MONTHS = ENGLISH_MONTHS.map(name => name.toLowerCase());
const MONTH = `(${MONTHS.join('|')})[a-z]{0,6}\\.?`;
const ORDINAL = '(\\d\\d?)(?:st|nd|rd|th)?';
const DOT = ' ?[.,/·-]{1,2} ?';
// With a full year in front, 년 and 월 may be misread or a dot lost.
const LOOSE = '(?: ?[^\\d\\s~]{1,2} ?| )';
const BEFORE_TIME = '(?=\\d\\d:\\d\\d)';
// The middle of 15.12.2026-10.03.2027 is no date.
const NOT_BEFORE_YEAR = '(?![./]20\\d\\d(?![./년-]))';

export const TIME_OF_DAY = /\d\d?(?::\d\d)+(?:\.\d{3})?(?:\+\d\d:\d\d)?|\d+ ?[시분초]/g;

const fullYear = (year: string) => Number(year.padStart(4, '20'));

const dayFrom = (year: string, month: string, date: string) =>
  dayOf(fullYear(year), MONTHS.indexOf(month.toLowerCase()) + 1 || Number(month), Number(date));

const distinct = (days: (Day | null)[]) => [...new Set(days)].filter(day => day !== null).sort();

const yearFirst: Interpret = ([year, month, date], {isExact}) => {
  const lostDigit = !isExact && month.startsWith('0') && date.length === 1;
  return {day: dayFrom(year, month, date), guess: lostDigit ? 'digits' : undefined};
};

const yearLastDays = ([first, second, year]: Parts) =>
  distinct([dayFrom(year, first, second), dayFrom(year, second, first)]);

/** Of several days the next to come is the safest: a reminder may be early, but never late. */
function soonestOf(days: Day[], today: Day): Meaning {
  const day = days.find(one => one >= today) ?? days[days.length - 1] ?? null;
  const otherDays = days.filter(one => one !== day);
  return {day, otherDays, guess: otherDays.length > 0 ? 'order' : undefined};
}

const yearLast: Interpret = (parts, {today}) => soonestOf(yearLastDays(parts), today);

/** Outside Korean, 28/02/27 is read year first only if no other order gives a nearer day to come. */
const yearAtEitherEnd: Interpret = (parts, context, previous) => {
  const {today, isKorean} = context;
  const mayBeYear = (part: string) =>
    part.length === 2 && Math.abs(fullYear(part) - Number(today.slice(0, 4))) <= NEAR_YEARS;
  const usual = yearFirst(parts, context, previous);
  const rivals = yearLastDays(parts).filter(day => day !== usual.day);
  if (isKorean || !mayBeYear(parts[2]) || rivals.length === 0) return usual;
  if (!mayBeYear(parts[0])) return soonestOf(rivals, today);

  const distance = (day: Day | null) => (day ? Math.abs(daysBetween(today, day)) : Infinity);
  return rivals.some(day => day >= today && distance(day) < distance(usual.day))
    ? {...soonestOf(distinct([usual.day, ...rivals]), today), guess: 'order'}
    : {...usual, otherDays: rivals};
};

const yearless: Interpret = ([month, date], {yearlessFrom}, previous) => {
  const rangeStart = previous.guess === 'year' ? null : previous.day;
  const from = rangeStart ?? yearlessFrom;
  const hasPassed = `${month.padStart(2, '0')}-${date.padStart(2, '0')}` < from.slice(5);
  const year = Number(from.slice(0, 4)) + Number(hasPassed);
  return {day: dayOf(year, Number(month), Number(date)), guess: rangeStart ? undefined : 'year'};
};

/** The end of a range within one month. */
const monthless: Interpret = ([date], _, {day, guess}) => ({
  day: day && dayFrom(day.slice(0, 4), day.slice(5, 7), date),
  guess,
});

const spelling = (source: string, interpret: Interpret, isMisread = false) => ({
  pattern: new RegExp(`(^|\\D)${source}(?:${BEFORE_TIME}|(?!\\d))`, 'gi'),
  interpret,
  isMisread,
});
const misreading = (source: string, interpret: Interpret) => spelling(source, interpret, true);

/** Fuller spellings come first: text that one has taken is not offered to the next. */
const SPELLINGS = [
  spelling(`((?:19|20)\\d\\d)${LOOSE}(\\d\\d?)${LOOSE}(\\d\\d?)${NOT_BEFORE_YEAR}`, yearFirst),
  spelling(`${MONTH}[ /-]?${ORDINAL}[,. /-]+(20\\d\\d)`, yearLast),
  spelling(`${ORDINAL}(?: of |[. /-]*)${MONTH}[, /-]*(20\\d\\d)`, yearLast),
  spelling(`(20\\d\\d)[,. /-]*${MONTH}[ /-]?${ORDINAL}`, yearFirst),
  spelling(`(\\d\\d?)${DOT}(\\d\\d?)${DOT}(20\\d\\d)`, yearLast),
  // A colon or a rule before the date, read as a digit.
  misreading(`\\d(20\\d\\d)${DOT}(\\d\\d)${DOT}(\\d\\d)`, yearFirst),
  spelling('(20\\d\\d)[.,]?([01]\\d)[.,]?([0-3]\\d)', yearFirst),
  spelling(`(\\d\\d)(?:${DOT}| ?년 ?)(\\d\\d?)(?:${DOT}| ?월 ?)(\\d\\d?)`, yearAtEitherEnd),
  spelling('(\\d)/(\\d\\d?)/([23]\\d)', yearLast),
  // A short year, with a dot lost.
  misreading('(?=\\d*(?:\\.\\d| ?까지))([23]\\d)\\.?([01]\\d)\\.?([0-3]\\d)', parts => ({
    day: dayFrom(...parts),
    guess: 'digits',
  })),
  spelling('(\\d\\d?) ?월 ?(\\d\\d?)(?= ?일)', yearless),
  spelling('(\\d\\d?)[./] ?(\\d\\d?)(?=\\.? ?(?:$|까지|~|\\([월화수목금토일]))', yearless),
  spelling('(?<=~ ?)(\\d\\d)-(\\d\\d)(?!-)', yearless),
  // A # stands for a date already taken.
  spelling('(\\d\\d?)(?=일(?!간)|\\(.\\))(?<=#(?:일|일?\\(.\\)) ?~ ?\\d+)', monthless),
];

/** Puts digits in place of the letters that they are misread as, keeping the text's length. */
const withDigitsRestored = (text: string) =>
  text.replace(/[\dOoIl|]{2,}(?![a-z])/g, run =>
    /\d/.test(run) ? run.replace(/o/gi, '0').replace(/[Il|](?=\d)|[Il]$/g, '1') : run,
  );

function spansIn(text: string, isExact: boolean) {
  let unread = isExact ? text : withDigitsRestored(text);
  const spans: {parts: Parts; interpret: Interpret; start: number; end: number}[] = [];
  for (const {pattern, interpret, isMisread} of SPELLINGS) {
    if (!/\d/.test(unread)) break;
    if (isMisread && isExact) continue;
    unread = unread.replace(
      pattern,
      (whole: string, lead: string, ...found: (string | number)[]) => {
        const [a = '', b = '', c = ''] = found.slice(0, -2) as string[];
        const offset = found[found.length - 2] as number;
        spans.push({
          parts: [a, b, c],
          interpret,
          start: offset + lead.length,
          end: offset + whole.length,
        });
        return lead.padEnd(whole.length, '#');
      },
    );
  }
  return spans.sort((a, b) => a.start - b.start);
}

/** Every date in a line of print or typing, from left to right. */
export function findDates(text: string, context: DateContext): FoundDate[] {
  if (!/\d.*\d/.test(text)) return [];
  let previous: Meaning = {day: null};
  return spansIn(text, context.isExact).map(({parts, interpret, start, end}) => {
    const meaning = interpret(parts, context, previous);
    previous = meaning;
    return {otherDays: [], ...meaning, start, end};
  });
}
