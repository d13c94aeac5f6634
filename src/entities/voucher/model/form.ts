import {weakMapMemoize} from '@reduxjs/toolkit';
import {z} from 'zod';
import type {Dictionary} from '../../../shared/i18n';
import {normalizeLine, withoutSeparators, type Day} from '../../../shared/lib';
import {barcodeProblem, groupDigits, isBars} from './barcode';
import {parseTypedDate} from './typedDate';
import {BARCODE_FORMATS, LIMITS, type VoucherDetails} from './voucher';

/** The form as typed. `exactCode` is the scanned or stored code that `barcodeValue` began as. */
export type VoucherFormValues = VoucherDetails & {exactCode: string};

export const codeFields = (code: string) => ({barcodeValue: groupDigits(code), exactCode: code});

export function formValuesOf(details: Partial<VoucherDetails> = {}): VoucherFormValues {
  const {name = '', brand = '', expiryDate = '', barcodeFormat = 'NONE', memo = ''} = details;
  return {name, brand, expiryDate, barcodeFormat, memo, ...codeFields(details.barcodeValue ?? '')};
}

/** Spaces and hyphens in a scanned code are part of it. Typed ones mostly help the eye. */
function codeOf({barcodeValue, barcodeFormat, exactCode}: VoucherFormValues): string {
  if (barcodeValue === groupDigits(exactCode)) return exactCode;
  const bare = withoutSeparators(barcodeValue);
  if (/^\d*$/.test(bare)) return bare;
  const typed = barcodeValue.normalize('NFKC').trim();
  return isBars(barcodeFormat) ? typed.replace(/\s/g, '') : typed;
}

const detailsSchema = weakMapMemoize(({problems, tooLong}: Dictionary['form'], today: Day) => {
  const upTo = (limit: number) =>
    z.string().refine(text => [...text].length <= limit, tooLong(limit));
  return z
    .object({
      name: upTo(LIMITS.name).min(1, problems.nameMissing),
      brand: upTo(LIMITS.brand),
      expiryDate: z.string().transform((typed, context) => {
        const date = parseTypedDate(typed, today);
        if ('day' in date) return date.day;
        context.addIssue({code: 'custom', message: problems[date.problem], continue: true});
        return typed;
      }),
      barcodeValue: upTo(LIMITS.barcodeValue),
      barcodeFormat: z.enum(BARCODE_FORMATS),
      memo: upTo(LIMITS.memo),
    })
    .superRefine(({barcodeValue, barcodeFormat}, context) => {
      const problem = barcodeProblem(barcodeValue, barcodeFormat);
      if (problem) {
        context.addIssue({code: 'custom', path: ['barcodeValue'], message: problems[problem]});
      }
    });
});

interface FormCheck {
  details?: VoucherDetails;
  errors: Partial<Record<keyof VoucherDetails, string>>;
}

export function checkForm(values: VoucherFormValues, strings: Dictionary, today: Day): FormCheck {
  const barcodeValue = codeOf(values);
  const {data, error} = detailsSchema(strings.form, today).safeParse({
    name: normalizeLine(values.name),
    brand: normalizeLine(values.brand),
    expiryDate: values.expiryDate,
    barcodeValue,
    barcodeFormat: barcodeValue ? values.barcodeFormat : 'NONE',
    memo: values.memo.normalize('NFC').trim(),
  });
  const errors = Object.fromEntries(
    error?.issues.map(({path, message}) => [path[0], message]) ?? [],
  );
  return {details: data, errors};
}
