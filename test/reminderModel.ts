// What a user may expect of reminders, judged by their words alone. It shares no code with the app.

const DAY = 86_400_000;
const TOGGLES = {30: 'remind30', 7: 'remind7', 3: 'remind3', 1: 'remind1', 0: 'remindToday'};
const LONG_DATE = new Intl.DateTimeFormat('en-GB', {
  day: 'numeric',
  month: 'long',
  timeZone: 'UTC',
});
const ASKING = ' · Open the app to keep reminders coming';

export const dayNumber = date => Date.parse(date) / DAY;
export const dateOf = day => new Date(day * DAY).toISOString().slice(0, 10);

export const settingsWith = offsets =>
  Object.fromEntries(Object.entries(TOGGLES).map(([days, key]) => [key, offsets.includes(+days)]));

const phraseFor = left =>
  ({'-1': 'Expired', 0: 'Expires today', 1: 'Expires tomorrow'})[left] ?? `Expires in ${left} days`;

/** `vouchers` have a name each and no brand. `switchedOn` are the toggles, as days before expiry. */
export function reminderModel(vouchers, switchedOn, timeZone) {
  const offsets = switchedOn.includes(0) ? [...switchedOn, -1] : switchedOn;
  const all = vouchers.map(({name, expiryDate}) => ({name, expiry: dayNumber(expiryDate)}));
  const clock = new Intl.DateTimeFormat('sv', {timeZone, dateStyle: 'short', timeStyle: 'short'});

  function readSummary(day, [, count, by], body) {
    const last = all.find(
      ({expiry}) => expiry >= day && expiry < day + 60 && LONG_DATE.format(expiry * DAY) === by,
    );
    const counted = all.filter(({expiry}) => expiry >= day && expiry <= last.expiry);
    const [name, phrase] = body.split(' · ');
    return {counted, name, phrase, count: Number(count)};
  }

  function readExact(day, name, body, silent) {
    const due = all.filter(({expiry}) => offsets.includes(expiry - day) && expiry < day === silent);
    const [phrase, more] = body.split(' · ');
    const counted = more ? due : due.filter(voucher => voucher.name === name);
    return {counted, name, phrase, count: 1 + parseInt(more ?? 0)};
  }

  return {
    /** Every reminder from the day after `today` on. */
    expected: today =>
      all.flatMap(({name, expiry}) =>
        offsets.filter(left => expiry - left > today).map(left => ({name, left, expiry})),
      ),

    /** Checks that a notification is true as it fires, and gives what it tells of each voucher. */
    read({fireAt, title, body: fullBody, silent}) {
      const [date, time] = clock.format(fireAt).split(' ');
      const day = dayNumber(date);
      const body = fullBody.replace(ASKING, '');
      const summary = /^(\d+) vouchers expire by (.+)$/.exec(title);
      const {counted, name, phrase, count} = summary
        ? readSummary(day, summary, body)
        : readExact(day, title, body, silent);
      const soonest = Math.min(...counted.map(({expiry}) => expiry));

      expect({
        time,
        count,
        phrase,
        named: counted.find(voucher => voucher.name === name)?.expiry,
        onChosenDay: counted.some(({expiry}) => offsets.includes(expiry - day)),
      }).toEqual({
        time: silent ? '00:05' : '09:00',
        count: counted.length,
        phrase: offsets.includes(soonest - day)
          ? phraseFor(soonest - day)
          : `Expires on ${LONG_DATE.format(soonest * DAY)}`,
        named: soonest,
        onChosenDay: true,
      });
      return counted.map(({name, expiry}) => ({name, left: expiry - day}));
    },

    asksToOpen: ({body}) => body.endsWith(ASKING),
  };
}
