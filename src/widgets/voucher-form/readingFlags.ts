import type {Reading} from '../../entities/reading';
import {LIMITS, type FormField} from '../../entities/voucher';
import type {Dictionary} from '../../shared/i18n';
import type {FieldNote} from '../../shared/ui';

/** What the reader has to say about a field that it missed or guessed. */
export function flagOf(
  reading: Reading,
  field: FormField,
  {form}: Dictionary,
): FieldNote | undefined {
  if (field === 'memo') return undefined;
  if (field === 'barcodeValue' && reading.codeTooLong) {
    const cause = form.codeTooLong(LIMITS.barcodeValue);
    return {text: reading.barcodeValue ? `${form.pleaseCheck}. ${cause}` : cause};
  }
  if (reading.unsure.includes(field)) return {text: form.pleaseCheck};
  // Most vouchers have no amount.
  return reading[field] || field === 'amount' ? undefined : {text: form.notDetected, problem: true};
}
