import {titleOf, type ExpiryGroup, type Voucher} from '../../../entities/voucher';
import type {ScheduledReminder} from '../../../shared/device';
import {datesFor, dictionaryFor, type Language} from '../../../shared/i18n';

/** What one notification is about: the voucher it names, and how many it stands for. */
export interface Occasion {
  dueAt: number;
  voucher: Voucher;
  daysLeft: number;
  count: number;
}

const idOf = (kind: string, {dueAt, voucher}: Occasion) => `${kind}.${dueAt}.${voucher.id}`;

export const namedVoucherId = ({id}: ScheduledReminder): string => id.replace(/^\w+\.\d+\./, '');

export const countVouchers = (groups: ExpiryGroup[]): number =>
  groups.reduce((sum, group) => sum + group.vouchers.length, 0);

export function exactReminder(occasion: Occasion, language: Language): ScheduledReminder {
  const {dueAt, voucher, daysLeft, count} = occasion;
  const {reminders} = dictionaryFor(language);
  const rest = count > 1 ? ` · ${reminders.andMore(count - 1)}` : '';
  return {
    id: idOf('due', occasion),
    voucherId: count > 1 ? null : voucher.id,
    fireAt: dueAt,
    title: titleOf(voucher),
    body: reminders.daysLeft(daysLeft) + rest,
    silent: daysLeft < 0,
  };
}

export function lookAheadNotice(
  occasion: Occasion & {lastDay: string},
  language: Language,
): ScheduledReminder {
  const first = {...exactReminder({...occasion, count: 1}, language), id: idOf('ahead', occasion)};
  if (occasion.count === 1) return first;
  const lastDay = datesFor(language).format(occasion.lastDay, 'long');
  return {
    ...first,
    voucherId: null,
    title: dictionaryFor(language).reminders.lookAhead(occasion.count, lastDay),
    body: `${first.title} · ${first.body}`,
  };
}
