import moment from 'moment';

/** A calendar date as YYYY-MM-DD. It belongs to no time zone, and sorts as text. */
export type Day = string;

export const DAY_MS = 86_400_000;

export const utcMidnight = (day: Day): number =>
  Date.UTC(Number(day.slice(0, 4)), Number(day.slice(5, 7)) - 1, Number(day.slice(8, 10)));

const dayAtUtc = (instant: number): Day => new Date(instant).toISOString().slice(0, 10);

/** Null for a date that doesn't exist: 30 February is never rolled over into March. */
export function dayOf(year: number, month: number, date: number): Day | null {
  const built = new Date(Date.UTC(year, month - 1, date));
  const exists =
    built.getUTCFullYear() === year && built.getUTCMonth() === month - 1 && year <= 9999;
  return exists ? dayAtUtc(built.getTime()) : null;
}

export const addDays = (day: Day, count: number): Day =>
  dayAtUtc(utcMidnight(day) + count * DAY_MS);

export const daysBetween = (from: Day, to: Day): number =>
  (utcMidnight(to) - utcMidnight(from)) / DAY_MS;

export const startOfMonth = (day: Day): Day => `${day.slice(0, 7)}-01`;

export const inSameMonth = (a: Day, b: Day): boolean => startOfMonth(a) === startOfMonth(b);

/** The weeks of a day's month, Sunday first. The days of other months are null. */
export function weeksOf(month: Day): (Day | null)[][] {
  const first = startOfMonth(month);
  const blanks = new Date(utcMidnight(first)).getUTCDay();
  const lastDate = daysBetween(first, startOfMonth(addDays(first, 31)));
  const dayOn = (date: number) =>
    date < 1 || date > lastDate ? null : first.slice(0, 8) + String(date).padStart(2, '0');
  return Array.from({length: Math.ceil((blanks + lastDate) / 7)}, (_, week) =>
    [1, 2, 3, 4, 5, 6, 7].map(column => dayOn(7 * week + column - blanks)),
  );
}

/** Stops at the end of a shorter month: three months after 30 November is 28 February. */
export const addMonths = (day: Day, count: number): Day =>
  dayAtUtc(moment.utc(utcMidnight(day)).add(count, 'month').valueOf());

export const ENGLISH_MONTHS = moment.localeData('en').monthsShort();
