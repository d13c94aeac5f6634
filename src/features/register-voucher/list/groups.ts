import type {ReadField, Reading} from '../../../entities/reading';
import {barcodeProblem, isFarOff} from '../../../entities/voucher';
import type {Day} from '../../../shared/lib';
import {extendedBy, savedTwinOf, type Candidate, type SavedIndex} from './duplicates';

/** In the list's order. */
export const GROUPS = [
  'ready',
  'toCheck',
  'extended',
  'skipped',
  'duplicate',
  'spent',
  'notVoucher',
  'failed',
  'unread',
] as const;

export type Group = (typeof GROUPS)[number];

const ESSENTIAL_FIELDS = ['name', 'expiryDate', 'barcodeValue'] as const;

/** What the user has to look at before this may be saved. */
export function fieldsToCheck(reading: Reading, today: Day): ReadField[] {
  const {expiryDate, barcodeValue, barcodeFormat, codeTooLong, unsure} = reading;
  const fields = new Set([...ESSENTIAL_FIELDS.filter(field => !reading[field]), ...unsure]);
  if (expiryDate && isFarOff(expiryDate, today)) fields.add('expiryDate');
  if (codeTooLong || barcodeProblem(barcodeValue, barcodeFormat)) fields.add('barcodeValue');
  return [...fields];
}

/** Where a reading belongs, whatever else is in the list. */
export function groupOf(
  candidate: Candidate & {isVoucher?: boolean},
  saved: SavedIndex,
  today: Day,
): Group {
  const {reading, isVoucher} = candidate;
  const doubts = fieldsToCheck(reading, today);
  const dateIsSure = !doubts.includes('expiryDate');

  if (extendedBy(candidate, saved, today)) return dateIsSure ? 'extended' : 'toCheck';
  if (savedTwinOf(candidate, saved)) return 'duplicate';
  if (!isVoucher) return 'notVoucher';
  if (reading.looksUsed || reading.looksExpired) return 'spent';
  return doubts.length > 0 ? 'toCheck' : 'ready';
}
