import {addDays, type Day} from '../../../shared/lib';
import type {Voucher} from '../../voucher';

/** It includes the expiry date, so that an extended voucher is alerted afresh. */
export const alertIdOf = (voucher: Pick<Voucher, 'id' | 'expiryDate'>, daysLeft: number): string =>
  `${voucher.id}.${voucher.expiryDate}.${daysLeft}`;

export function isDueAfter(day: Day, alertId: string): boolean {
  const [, expiryDate, daysLeft] = /\.([\d-]{10})\.(-?\d\d?)$/.exec(alertId) ?? [];
  return expiryDate !== undefined && expiryDate > addDays(day, Number(daysLeft));
}
