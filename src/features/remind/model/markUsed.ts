import {changeVoucher, selectVoucher} from '../../../entities/voucher';
import {timestampOf, type ScheduledReminder} from '../../../shared/device';
import {dictionaryFor, languageOf, type Dictionary} from '../../../shared/i18n';
import {failureOf} from '../../../shared/lib';
import type {AppThunk} from '../../../shared/store';

/** The press took the notification away, and there may be no screen, so a new one says why. */
export const reportNotMarked =
  (
    {voucherId, title}: ScheduledReminder,
    causeIn: (strings: Dictionary) => string,
  ): AppThunk<Promise<void>> =>
  (_dispatch, _getState, {device: {reminders, clock, system}}) => {
    const strings = dictionaryFor(languageOf(system.languages()));
    const fireAt = clock.now();
    const id = `not-saved.${fireAt}.${voucherId}`;
    const body = strings.common.notSaved(causeIn(strings));
    return reminders.deliverNow({id, voucherId, fireAt, title, body, silent: false});
  };

/** A notification's "Mark used". A voucher that is already used, gifted or gone stays so. */
export const markUsedFromReminder =
  (reminder: ScheduledReminder): AppThunk<Promise<void>> =>
  async (dispatch, getState, {device}) => {
    const voucher = reminder.voucherId && selectVoucher(getState(), reminder.voucherId);
    if (!voucher || voucher.usedAt) return;
    const usedAt = timestampOf(device.clock);
    try {
      await dispatch(changeVoucher(voucher.id, {usedAt, usedReason: 'used'}));
    } catch (error) {
      await dispatch(reportNotMarked(reminder, ({common}) => common.cause(failureOf(error))));
    }
  };
