import {addDays, findDates, type Day} from '../../../shared/lib';
import type {Page} from '../page/page';
import {hasHangul} from '../page/text';

/** A voucher printed without a year may have expired this lately. */
const DAYS_BACK = 75;

export const datesIn = (text: string, {hasKoreanDates, isExact}: Page, today: Day) =>
  findDates(text, {
    today,
    isExact,
    isKorean: hasKoreanDates || hasHangul(text),
    yearlessFrom: addDays(today, -DAYS_BACK),
  });
