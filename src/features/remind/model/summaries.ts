// In this file a day is a number: how many days it lies after today.

/** A voucher counts as announced by a notification in its last 14 days. */
export const LAST_DAYS = 14;

/** A summary on day `from` counts every voucher that expires from then up to day `to`. */
export interface SummarySpan {
  from: number;
  to: number;
}

/**
 * Works out which summaries are needed once exact reminders stop.
 * `expiries` go soonest first, and `offsets` are the days left that the user has switched on.
 */
export function createSummaryPlanner(expiries: number[], offsets: number[], yearEnd: number) {
  const close = offsets.filter(offset => offset >= 0 && offset < LAST_DAYS);
  // With only "30 days before" on, there is no later day to announce a voucher on.
  const announcing = close.length > 0 ? close : offsets;
  const earliest = Math.max(...announcing);
  const leastWarning = close.length > 0 ? 0 : earliest;
  const expiring = new Set(expiries);
  const isSwitchedOn = (day: number) => announcing.some(offset => expiring.has(day + offset));

  /** As few as announce the rest of the year, each at least `warning` days ahead if it can be. */
  return function summariesAfter(lastExactDay: number, warning: number) {
    const spans: SummarySpan[] = [];
    let announcedUpTo = lastExactDay + earliest;
    for (const expiry of expiries) {
      if (expiry <= announcedUpTo) continue;
      if (expiry > yearEnd) return {spans, coversAll: false};
      let from = expiry - Math.max(leastWarning, Math.min(warning, earliest));
      while (!isSwitchedOn(from)) from--;
      announcedUpTo = from + leastWarning + LAST_DAYS - 1;
      spans.push({from, to: announcedUpTo});
    }
    return {spans, coversAll: true};
  };
}
