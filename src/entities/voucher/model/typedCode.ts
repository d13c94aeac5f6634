import {withoutInvisibles} from '../../../shared/lib';
import {groupDigits, GS1_SEPARATOR, isBars} from './barcode';
import {isWebAddress} from './codeKey';
import type {BarcodeFormat} from './voucher';

/** The barcode's box, with the scanned or stored code that it began as. */
export interface TypedCode {
  text: string;
  original: string;
  originalFormat: BarcodeFormat;
  chosenFormat: BarcodeFormat | null;
}

/** What people put between and around groups of digits. U+119E is a Korean keypad's dot. */
const DIGIT_SPACERS = /[\s.,/_·\u119e'"()[\]-]/g;

export const typedCodeOf = (code: string, format: BarcodeFormat): TypedCode => ({
  text: groupDigits(code),
  original: code,
  originalFormat: format,
  chosenFormat: null,
});

/** 880 is Korea's prefix. The check digit may still be wrong. */
export const looksLikeKoreanEan = (code: string): boolean => /^880\d{10}$/.test(code);

const isNumber = (text: string) => /^\d*$/.test(text.replace(DIGIT_SPACERS, ''));

/** Nearly every voucher uses Code 128, so a code gets that unless its shape says otherwise. */
function likelyFormatOf(code: string): BarcodeFormat {
  if (code === '') return 'NONE';
  if (looksLikeKoreanEan(code)) return 'EAN13';
  return isWebAddress(code) ? 'QR' : 'CODE128';
}

/** Null where the format follows the text: Code 128 may be a guess, and a link only an advert. */
function fixedFormatOf({original, originalFormat, chosenFormat}: TypedCode) {
  const followsText = !original || originalFormat === 'CODE128' || isWebAddress(original);
  return chosenFormat ?? (followsText ? null : originalFormat);
}

/** Spacers help the eye, and are dropped, unless the original has them as part of its code. */
function valueOf({text, original, originalFormat}: TypedCode, format: BarcodeFormat): string {
  if (text === groupDigits(original)) return original;
  const typed = withoutInvisibles(text)
    .normalize('NFKC')
    .replace(/\p{Dash}/gu, '-')
    .trim();
  // The box shows a GS1 code's separators as spaces.
  if (original.includes(GS1_SEPARATOR) && format === originalFormat) {
    return typed.replace(/\s+/g, GS1_SEPARATOR);
  }
  const keepThoseIn = (code: string) => (sign: string) => (code.includes(sign) ? sign : '');
  if (isNumber(typed)) {
    return typed.replace(DIGIT_SPACERS, keepThoseIn(isNumber(original) ? original : ''));
  }
  return isBars(format) ? typed.replace(/\s/g, keepThoseIn(original)) : typed;
}

export function parseTypedCode(typed: TypedCode): {value: string; format: BarcodeFormat} {
  const fixed = fixedFormatOf(typed);
  const value = valueOf(typed, fixed ?? 'CODE128');
  return {
    value,
    format: fixed ?? (value === typed.original ? typed.originalFormat : likelyFormatOf(value)),
  };
}

/** The text as a voucher prints it, unless its spaces would then count as part of the code. */
export function tidiedTextOf(typed: TypedCode): string {
  const {value} = parseTypedCode(typed);
  const text = groupDigits(value);
  return parseTypedCode({...typed, text}).value === value ? text : typed.text;
}
