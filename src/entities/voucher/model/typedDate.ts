import {addMonths, findDates, normalizeLine, TIME_OF_DAY, type Day} from '../../../shared/lib';

type DateProblem =
  'dateMissing' | 'dateUnreadable' | 'dateImpossible' | 'dateAmbiguous' | 'dateOutOfRange';

/** A date further from today than this probably has a slip in its year. */
export const FAR_OFF_YEARS = 10;

const LONGEST_TYPED = 200;
const OTHER_CENTURY = /^\D*(?:(?!20)\d{4}\D+\d\d?\D+\d\d?|\d\d?\D+\d\d?\D+(?!20)\d{4})\D*$/;
const RANGE_SIGN = /[~∼〜‐-―-]|부터|\b(?:to|until)\b/i;

/** Without its time of day, and with the dots that a typist may skip: 27 3 15, 270315. */
const asPrinted = (typed: string) =>
  normalizeLine(typed.normalize('NFKC').replace(TIME_OF_DAY, ''))
    .replace(/(\d) (?=\d)/g, '$1.')
    .replace(/\b(\d\d)(\d\d)(\d\d)\b/g, '$1.$2.$3');

/** Reads a date as a voucher may print it. A range gives its end, and 3월 15일 the next such day. */
export function parseTypedDate(typed: string, today: Day): {day: Day} | {problem: DateProblem} {
  if (!typed.trim()) return {problem: 'dateMissing'};
  if (typed.length > LONGEST_TYPED) return {problem: 'dateUnreadable'};
  const text = asPrinted(typed);
  if (OTHER_CENTURY.test(text)) return {problem: 'dateOutOfRange'};

  const isKorean = /[가-힣]/.test(text);
  const dates = findDates(text, {today, isKorean, isExact: true, yearlessFrom: today});
  const [first, last = first] = dates;
  if (!first || !last) return {problem: 'dateUnreadable'};
  const between = text.slice(first.end, last.start);
  const after = text.slice(last.end);
  const hasSpareDigits = /\d/.test(text.slice(0, first.start) + between + after);
  // 12/27 may as well be a month and a year.
  const isBarePair = last.guess === 'year' && !isKorean;
  if (hasSpareDigits || isBarePair || /~|부터/.test(after)) return {problem: 'dateUnreadable'};

  if (!first.day || !last.day) return {problem: 'dateImpossible'};
  const runsForwards = first.guess === 'year' || first.day <= last.day;
  const isOneDateOrRange = first === last || (RANGE_SIGN.test(between) && runsForwards);
  if (last.guess === 'order' || !isOneDateOrRange) return {problem: 'dateAmbiguous'};
  return last.day.startsWith('20') ? {day: last.day} : {problem: 'dateOutOfRange'};
}

export const isFarOff = (day: Day, today: Day): boolean =>
  day > addMonths(today, 12 * FAR_OFF_YEARS) || day < addMonths(today, -12 * FAR_OFF_YEARS);
