import {createSelector} from '@reduxjs/toolkit';
import type {Reading} from '../../../entities/reading';
import {codeKeyOf, selectByExpiry, type Photo, type Voucher} from '../../../entities/voucher';
import type {Day} from '../../../shared/lib';

/** What was read, and in which picture. */
export interface Candidate {
  reading: Reading;
  photo?: Photo;
  isOneOfSeveral?: boolean;
}

/** A picture of several vouchers stands for none of them. */
const pictureKeyOf = ({photo, isOneOfSeveral}: Candidate) =>
  (!isOneOfSeveral && photo?.fingerprint) || '';

const wordsKeyOf = ({name, expiryDate}: Pick<Voucher, 'name' | 'expiryDate'>) =>
  `${name}\n${expiryDate}`;

/** The same for the same voucher: its code, or else its picture, or else what a message calls it. */
export const identityOf = (candidate: Candidate): string =>
  codeKeyOf(candidate.reading) || pictureKeyOf(candidate) || wordsKeyOf(candidate.reading);

export type SavedIndex = ReadonlyMap<string, Voucher>;

/** Of vouchers with one identity, the last to expire stands for all. */
export const selectSavedIndex = createSelector([selectByExpiry], (vouchers): SavedIndex => {
  const index = new Map<string, Voucher>();
  for (const voucher of vouchers) {
    index.set(codeKeyOf(voucher) || wordsKeyOf(voucher), voucher);
    if (voucher.photo?.fingerprint) index.set(voucher.photo.fingerprint, voucher);
  }
  return index;
});

export function savedTwinOf(candidate: Candidate, saved: SavedIndex): Voucher | undefined {
  // The user may have corrected a guessed code, but it is still the same picture.
  const guessed = candidate.reading.unsure.includes('barcodeValue');
  return (
    saved.get(identityOf(candidate)) ?? (guessed ? saved.get(pictureKeyOf(candidate)) : undefined)
  );
}

/** The saved voucher that this one extends: the same code, in another picture, with a later date. */
export function extendedBy({reading, photo}: Candidate, saved: SavedIndex, today: Day) {
  const twin = saved.get(codeKeyOf(reading));
  if (!twin || twin.usedAt || reading.looksUsed) return undefined;
  const samePicture = Boolean(photo?.fingerprint) && photo?.fingerprint === twin.photo?.fingerprint;
  const later = reading.expiryDate > twin.expiryDate && reading.expiryDate >= today;
  return later && !samePicture ? twin : undefined;
}
