import type {UnknownAction} from '@reduxjs/toolkit';
import {alertsCaughtUp} from '../../../entities/alert';
import {draftWritten, messageSent, selectDraft, selectSentMessages} from '../../../entities/gift';
import {settingsChanged} from '../../../entities/settings';
import {selectHasVouchers, vouchersSaved} from '../../../entities/voucher';
import {selectTimeZone, type RootState} from '../../../shared/store';
import type {Backup} from './dataFile';
import type {Merge} from './mergeVouchers';

function giftActions(state: RootState, backup: Backup, {toSave}: Merge): UnknownAction[] {
  const drafts = backup.drafts.flatMap(draft => {
    const voucherId = toSave.get(draft.voucherId)?.id;
    return voucherId && !selectDraft(state, voucherId) ? draftWritten({...draft, voucherId}) : [];
  });
  // Oldest first, which leaves this phone's own at the top of the short list.
  const messages = [...selectSentMessages(state), ...backup.sentMessages].reverse();
  return [...drafts, ...messages.map(message => messageSent(message))];
}

/** Past alerts return as history: read, so that they ask for no attention a second time. */
function alertAction(state: RootState, backup: Backup, {toSave}: Merge, now: number) {
  const due = backup.alerts
    .filter(({voucherId}) => toSave.get(voucherId)?.id === voucherId)
    .filter(({firedAt}) => Date.parse(firedAt) <= now)
    .map(alert => ({...alert, read: true}));
  return alertsCaughtUp({due, now, timeZone: selectTimeZone(state)});
}

/** All that an import changes, for one commit. */
export function importActions(state: RootState, backup: Backup, merge: Merge, now: number) {
  const actions: UnknownAction[] = [];
  // Before the vouchers, or an earlier reminder time would make today's alerts fall due.
  if (!selectHasVouchers(state)) {
    actions.push(settingsChanged({...backup.settings, lastBackupAt: backup.exportedAt}));
  }
  if (merge.toSave.size === 0) return actions;
  return actions.concat(
    vouchersSaved([...merge.toSave.values()]),
    giftActions(state, backup, merge),
    alertAction(state, backup, merge, now),
  );
}
