import {LIMITS, type Voucher} from '../../../entities/voucher';
import {pairVouchers} from './pairs';
import {OverVoucherLimit} from './problem';

interface Photos {
  /** The files that the phone had before the import. */
  onPhone: Set<string>;
  /** From a photo's name in the backup to its name on the phone. One that isn't here is missing. */
  names: Map<string, string>;
}

/** Saving a voucher again from its picture is no change: it undoes no use, spend or extension. */
function withHistoryOf(earlier: Voucher, later: Voucher): Voucher {
  const {createdAt, usedAt, usedReason, giftMessage, amount, spends, expiryDate} = earlier;
  const onlySaved = later.updatedAt === later.createdAt && !later.usedAt;
  const extended = earlier.updatedAt !== createdAt && expiryDate > later.expiryDate;
  if (!onlySaved || !(usedAt || spends.length > 0 || extended)) return later;
  return {
    ...later,
    createdAt,
    memo: later.memo || earlier.memo,
    ...(usedAt && {usedAt, usedReason, giftMessage}),
    ...(spends.length > 0 && {amount, spends}),
    ...(extended && {expiryDate, differsFromPhoto: true}),
  };
}

/** What the backup's voucher makes of the same one here. Null when it changes nothing. */
function updated(here: Voucher, incoming: Voucher, {onPhone}: Photos): Voucher | null {
  const lead = Date.parse(incoming.updatedAt) - Date.parse(here.updatedAt);
  const hasPhoto = here.photo !== null && onPhone.has(here.photo.name);
  if (lead === 0) return !hasPhoto && incoming.photo ? {...here, photo: incoming.photo} : null;

  const merged = lead > 0 ? withHistoryOf(here, incoming) : withHistoryOf(incoming, here);
  if (merged === here) return null;
  // Alerts, drafts and reminders here go by this id.
  const next = {...merged, id: here.id};
  return hasPhoto && !next.photo ? {...next, photo: here.photo, differsFromPhoto: true} : next;
}

/** Works out what a backup adds and updates. It deletes nothing. */
export function mergeVouchers(onPhone: Voucher[], inBackup: Voucher[], photos: Photos) {
  /** The vouchers to save, by their id in the backup. */
  const toSave = new Map<string, Voucher>();
  const counts = {added: 0, updated: 0, unchanged: 0, missingPhotos: 0};

  for (const {incoming, here} of pairVouchers(onPhone, inBackup)) {
    const name = incoming.photo && photos.names.get(incoming.photo.name);
    const arrived = {...incoming, photo: incoming.photo && name ? {...incoming.photo, name} : null};
    const merged = here ? updated(here, arrived, photos) : arrived;
    if (merged) {
      toSave.set(incoming.id, merged);
      counts[here ? 'updated' : 'added']++;
      if (incoming.photo && !name && !merged.photo) counts.missingPhotos++;
    } else {
      counts.unchanged++;
    }
  }

  const total = onPhone.length + counts.added;
  if (total > LIMITS.vouchers) throw new OverVoucherLimit(total);
  return {toSave, counts};
}

export type Merge = ReturnType<typeof mergeVouchers>;
