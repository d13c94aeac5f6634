import {LIMITS, type Voucher} from '../../../entities/voucher';
import {pairVouchers} from './pairs';
import {OverVoucherLimit} from './problem';

interface Photos {
  /** The files that the phone had before the import. */
  onPhone: Set<string>;
  /** From a photo's name in the backup to its name on the phone. One that isn't here is missing. */
  names: Map<string, string>;
}

/** What the backup's voucher makes of the same one here. Null when it changes nothing. */
function updated(here: Voucher, incoming: Voucher, {onPhone}: Photos): Voucher | null {
  const lead = Date.parse(incoming.updatedAt) - Date.parse(here.updatedAt);
  const hasPhoto = here.photo !== null && onPhone.has(here.photo.name);
  const bringsLostPhoto = lead === 0 && !hasPhoto && incoming.photo !== null;
  if (lead <= 0 && !bringsLostPhoto) return null;

  // Alerts, drafts and reminders here go by this id.
  const next = {...incoming, id: here.id};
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
      if (incoming.photo && !merged.photo) counts.missingPhotos++;
    } else {
      counts.unchanged++;
    }
  }

  const total = onPhone.length + counts.added;
  if (total > LIMITS.vouchers) throw new OverVoucherLimit(total);
  return {toSave, counts};
}

export type Merge = ReturnType<typeof mergeVouchers>;
