import {useMemo} from 'react';
import {useDates, useStrings} from '../../../shared/i18n';
import {daysBetween, wallClock} from '../../../shared/lib';
import {selectTimeZone, selectToday, useAppSelector} from '../../../shared/store';
import {balanceOf} from '../model/balance';
import {dDayLabel, detailedStatusOf, statusOf} from '../model/status';
import type {Voucher} from '../model/voucher';

const URGENT_DAYS = 3;

/** How a voucher reads today, on a row, a card and its own screen. */
export function useSummary(voucher: Voucher) {
  const strings = useStrings().voucher;
  const dates = useDates();
  const today = useAppSelector(selectToday);
  const timeZone = useAppSelector(selectTimeZone);

  return useMemo(() => {
    const status = statusOf(voucher, today);
    const daysLeft = daysBetween(today, voucher.expiryDate);

    let when = dates.brief(voucher.expiryDate, today);
    if (status === 'expired') when = strings.expiredAgo(-daysLeft);
    if (voucher.usedAt) {
      const usedOn = dates.brief(wallClock(Date.parse(voucher.usedAt), timeZone).day, today);
      when = strings.usedOn[voucher.usedReason ?? 'used'](usedOn);
    }
    const tag =
      status === 'unused'
        ? {label: dDayLabel(daysLeft), urgent: daysLeft <= URGENT_DAYS}
        : {label: strings.status[detailedStatusOf(voucher, today)]};
    const wonLeft = status === 'used' ? null : balanceOf(voucher);
    const balance = wonLeft === null ? null : strings.left(wonLeft);
    const spoken = [voucher.name, voucher.brand, balance, when, status === 'unused' && tag.label];
    return {status, tag, when, balance, label: spoken.filter(Boolean).join(', ')};
  }, [dates, strings, timeZone, today, voucher]);
}
