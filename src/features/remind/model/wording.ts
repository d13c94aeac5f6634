import {offsetsOf, selectSettings} from '../../../entities/settings';
import {balanceOf, titleOf, type Voucher} from '../../../entities/voucher';
import type {ScheduledReminder} from '../../../shared/device';
import {datesFor, dictionaryFor} from '../../../shared/i18n';
import {daysBetween, type Day} from '../../../shared/lib';
import {selectLanguage, type RootState} from '../../../shared/store';

/** A notification before it is put into words. */
export interface Reminder {
  fireAt: number;
  day: Day;
  /** Most urgent first. It names that one, and counts the rest. */
  vouchers: [Voucher, ...Voucher[]];
  summary: boolean;
}

export const hasAny = (vouchers: Voucher[]): vouchers is Reminder['vouchers'] =>
  vouchers.length > 0;

export const isSilent = ({day, vouchers}: Reminder): boolean => vouchers[0].expiryDate < day;

const joined = (...parts: (string | false)[]) => parts.filter(Boolean).join(' · ');

function textOf({day, vouchers, summary}: Reminder, state: RootState) {
  const language = selectLanguage(state);
  const {reminders, voucher: voucherStrings} = dictionaryFor(language);
  const [named] = vouchers;
  const others = vouchers.length - 1;
  const daysLeft = daysBetween(day, named.expiryDate);
  const balance = balanceOf(named);
  const left = balance !== null && voucherStrings.left(balance);

  if (!summary || others === 0) {
    const more = others > 0 && reminders.andMore(others);
    return {title: titleOf(named), body: joined(reminders.daysLeft(daysLeft), left, more)};
  }
  const dateOf = ({expiryDate}: Voucher) => datesFor(language).format(expiryDate, 'long');
  // A count of days would read like a reminder that the user has switched off.
  const when = offsetsOf(selectSettings(state)).includes(daysLeft)
    ? reminders.daysLeft(daysLeft)
    : reminders.expiresOn(dateOf(named));
  return {
    title: reminders.summary(vouchers.length, dateOf(vouchers.at(-1) ?? named)),
    body: joined(titleOf(named), when, left),
  };
}

export function putIntoWords(reminder: Reminder, state: RootState): ScheduledReminder {
  const {fireAt, day, vouchers, summary} = reminder;
  return {
    id: `${fireAt}.${vouchers[0].id}`,
    voucherId: vouchers.length > 1 ? null : vouchers[0].id,
    fireAt,
    ...textOf(reminder, state),
    silent: isSilent(reminder),
    subject: {day, expiryDates: [...new Set(vouchers.map(({expiryDate}) => expiryDate))], summary},
  };
}

export const askingToOpen = (reminder: ScheduledReminder, state: RootState): ScheduledReminder => ({
  ...reminder,
  body: joined(reminder.body, dictionaryFor(selectLanguage(state)).reminders.openApp),
});
