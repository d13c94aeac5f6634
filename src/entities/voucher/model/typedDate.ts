import {dayOf, ENGLISH_MONTHS, type Day} from '../../../shared/lib';

type DateProblem =
  'dateMissing' | 'dateUnreadable' | 'dateImpossible' | 'dateAmbiguous' | 'dateOutOfRange';

type Parts = [year: string, month: string, date: string];

/** 28/02/27 read year first, as Koreans write it, would remind a year after a day-first voucher. */
function mayBeSoonerDayFirst([first, month, last]: Parts, today: Day): boolean {
  const dayFirst = dayOf(2000 + Number(last), Number(month), Number(first));
  return dayFirst !== null && dayFirst >= today && Number(last) < Number(first);
}

function partsOf(text: string): Parts | DateProblem {
  const numbers = text.match(/\d+/g) ?? [];
  const [first = '', second = '', third = ''] = numbers;
  const namedMonth = ENGLISH_MONTHS.findIndex(name => text.includes(name.toLowerCase())) + 1;

  if (namedMonth && numbers.length === 2) {
    if (first.length === 4) return [first, String(namedMonth), second];
    return second.length === 4 ? [second, String(namedMonth), first] : 'dateUnreadable';
  }
  if (numbers.length === 1 && /^(\d{6}|\d{8})$/.test(first)) {
    return [first.slice(0, -4), first.slice(-4, -2), first.slice(-2)];
  }
  if (numbers.length !== 3) return 'dateUnreadable';
  if (third.length !== 4) return first.length % 2 ? 'dateUnreadable' : [first, second, third];
  if (Number(first) > 12) return [third, second, first];
  const oneReading = Number(second) > 12 || Number(first) === Number(second);
  return oneReading ? [third, first, second] : 'dateAmbiguous';
}

/** Reads 2027-03-15, 2027.3.15, 20270315, 27/3/15, 2027년 3월 15일, Mar 15 2027 and the like. */
export function parseTypedDate(typed: string, today: Day): {day: Day} | {problem: DateProblem} {
  const text = typed
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\d{1,2}:\d\d(:\d\d)?/, '');
  if (!typed.trim()) return {problem: 'dateMissing'};

  const parts = partsOf(text);
  if (typeof parts === 'string') return {problem: parts};
  if (mayBeSoonerDayFirst(parts, today)) return {problem: 'dateAmbiguous'};
  const year = Number(parts[0]) + (parts[0].length === 2 ? 2000 : 0);
  if (year < 2000 || year > 2099) return {problem: 'dateOutOfRange'};
  const day = dayOf(year, Number(parts[1]), Number(parts[2]));
  return day ? {day} : {problem: 'dateImpossible'};
}
