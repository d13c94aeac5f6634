import {weakMapMemoize} from '@reduxjs/toolkit';
import {countGraphemes} from 'unicode-segmenter/grapheme';
import {z} from 'zod';
import type {Dictionary} from '../../../shared/i18n';
import {groupThousands, normalizeLine, normalizeText, type Day} from '../../../shared/lib';
import {barcodeProblem} from './barcode';
import {parseTypedAmount} from './typedAmount';
import {parseTypedCode, typedCodeOf, type TypedCode} from './typedCode';
import {parseTypedDate} from './typedDate';
import {BARCODE_FORMATS, LIMITS, type VoucherDetails} from './voucher';

/** From top to bottom. The format belongs to the barcode's field. */
export const FORM_FIELDS = [
  'name',
  'brand',
  'expiryDate',
  'barcodeValue',
  'amount',
  'memo',
] as const;
export type FormField = (typeof FORM_FIELDS)[number];

/** The form as typed. */
export type VoucherFormValues = Record<Exclude<FormField, 'barcodeValue'>, string> & {
  barcodeValue: TypedCode;
};

export function formValuesOf(details: Partial<VoucherDetails> = {}): VoucherFormValues {
  const {name = '', brand = '', expiryDate = '', amount, memo = ''} = details;
  const barcodeValue = typedCodeOf(details.barcodeValue ?? '', details.barcodeFormat ?? 'NONE');
  return {
    name,
    brand,
    expiryDate,
    barcodeValue,
    amount: amount ? groupThousands(amount) : '',
    memo,
  };
}

/** In UTF-16 units. Without a bound, one letter under a pile of accents could be any size. */
const LONGEST_EMOJI = 15;

const fits = (text: string, limit: number) =>
  text.length <= limit * LONGEST_EMOJI && countGraphemes(text) <= limit;

const detailsSchema = weakMapMemoize(({form, voucher}: Dictionary, today: Day, spent: number) => {
  const upTo = (limit: number) => z.string().refine(text => fits(text, limit), form.tooLong(limit));
  const refuse = (context: z.RefinementCtx, message: string, path: FormField[] = []) =>
    context.addIssue({code: 'custom', message, path, continue: true});
  return z
    .object({
      name: upTo(LIMITS.name).min(1, form.problems.nameMissing),
      brand: upTo(LIMITS.brand),
      expiryDate: z.string().transform((typed, context) => {
        const date = parseTypedDate(typed, today);
        if ('day' in date) return date.day;
        refuse(context, form.problems[date.problem]);
        return typed;
      }),
      barcodeValue: z.string().max(LIMITS.barcodeValue, form.tooLong(LIMITS.barcodeValue)),
      barcodeFormat: z.enum(BARCODE_FORMATS),
      amount: z.string().transform((typed, context) => {
        const amount = parseTypedAmount(typed);
        const won = 'won' in amount ? amount.won : null;
        if ('problem' in amount && amount.problem !== 'missing') {
          refuse(context, voucher.amountProblems[amount.problem]);
        } else if ((won ?? 0) < spent) refuse(context, form.belowSpent(voucher.won(spent)));
        return won;
      }),
      memo: upTo(LIMITS.memo),
    })
    .superRefine(({barcodeValue, barcodeFormat}, context) => {
      const problem = barcodeProblem(barcodeValue, barcodeFormat);
      if (problem) refuse(context, form.problems[problem], ['barcodeValue']);
    });
});

interface FormContext {
  strings: Dictionary;
  today: Day;
  /** The won already spent, which the amount must cover. */
  spent: number;
}

interface FormCheck {
  details?: VoucherDetails;
  errors: Partial<Record<FormField, string>>;
}

export function checkForm(
  values: VoucherFormValues,
  {strings, today, spent}: FormContext,
): FormCheck {
  const code = parseTypedCode(values.barcodeValue);
  const {data, error} = detailsSchema(strings, today, spent).safeParse({
    ...values,
    name: normalizeLine(values.name),
    brand: normalizeLine(values.brand),
    barcodeValue: code.value,
    barcodeFormat: code.value ? code.format : 'NONE',
    memo: normalizeText(values.memo),
  });
  const errors = Object.fromEntries(
    error?.issues.map(({path, message}) => [path[0], message]) ?? [],
  );
  return {details: data, errors};
}
