import {weakMapMemoize} from '@reduxjs/toolkit';
import {DAY_MS, utcMidnight, type Day} from './day';

// The zone is always passed by name: Hermes keeps the one it started in for Date's local methods.

const WEEK_MS = 7 * DAY_MS;
const MINUTE_MS = 60_000;

const offsetsIn = weakMapMemoize((timeZone: string) => {
  const format = new Intl.DateTimeFormat('en-US', {
    timeZone,
    hourCycle: 'h23',
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
  });
  const measure = (instant: number) => {
    const numbers = format.format(instant).match(/\d+/g) ?? [];
    const [month = 0, date, year = 0, hour = 0, minute] = numbers.map(Number);
    // Some engines write the hour after midnight as 24.
    return Date.UTC(year, month - 1, date, hour % 24, minute) - (instant - (instant % MINUTE_MS));
  };
  // Intl is slow on phones, so only a week with a clock change is measured more than once.
  const atStartOf = weakMapMemoize((week: number) => measure(week * WEEK_MS));
  return (instant: number) => {
    const week = Math.floor(instant / WEEK_MS);
    return atStartOf(week) === atStartOf(week + 1) ? atStartOf(week) : measure(instant);
  };
});

export function wallClock(instant: number, timeZone: string): {day: Day; time: string} {
  const shown = new Date(instant + offsetsIn(timeZone)(instant)).toISOString();
  return {day: shown.slice(0, 10), time: shown.slice(11, 16)};
}

/** When clocks show `time` (HH:mm): the first of a repeated hour, and later for a skipped one. */
export function instantOf(day: Day, time: string, timeZone: string): number {
  const offsetAt = offsetsIn(timeZone);
  const minutes = Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
  const shown = utcMidnight(day) + minutes * MINUTE_MS;
  const before = offsetAt(shown - DAY_MS);
  const fits = (offset: number) => offsetAt(shown - offset) === offset;
  return shown - ([before, offsetAt(shown + DAY_MS)].find(fits) ?? before);
}
