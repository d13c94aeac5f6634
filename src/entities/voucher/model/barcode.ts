import type {BarcodeFormat} from './voucher';

type BarcodeProblem = 'ean13Length' | 'ean13CheckDigit' | 'code128Characters';

const weightedSum = (digits: string) =>
  [...digits].reduce((sum, digit, index) => sum + Number(digit) * (index % 2 ? 3 : 1), 0);

/** Why `format` can't draw `value`, or null when it can. */
export function barcodeProblem(value: string, format: BarcodeFormat): BarcodeProblem | null {
  if (format === 'EAN13') {
    if (!/^\d{13}$/.test(value)) return 'ean13Length';
    if (weightedSum(value) % 10 !== 0) return 'ean13CheckDigit';
  }
  return format === 'CODE128' && /[^ -~]/.test(value) ? 'code128Characters' : null;
}

/** Digits in fours, as vouchers print them. Any other code is shown as it is. */
export const groupDigits = (value: string): string =>
  /^\d+$/.test(value) ? value.replace(/\d{4}(?=\d)/g, '$& ') : value;
