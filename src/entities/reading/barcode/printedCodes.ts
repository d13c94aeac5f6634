import type {Line} from '../page/lines';
import type {Page} from '../page/page';
import {digitsOf} from '../page/text';

export interface PrintedCode {
  value: string;
  line: Line;
  /** `other` is a label that the reader doesn't know. */
  label?: 'code' | 'pin' | 'other';
}

const LABELLED_CODE = /[A-Z0-9]{2,}(?:(?: ?- ?| )[A-Z0-9]+)*/;
const EXACT_CODE = /^\W*([A-Za-z0-9]{10,}(?:-[A-Za-z0-9]+)*|[A-Za-z0-9-]{6,}(?![\w-]| [\dA-Z-]))/;
/** A count, a sum, a date, a PIN or a help line after the number. */
const AFTER_CODE =
  /[ (](?:pin|핀|인증|비밀|문의|고객|\d\d?(?:[매장개명인회년월만천]|[./]\d\d?\b)|[\d,]+원|20\d\d(?:년|[./-]\d\d?[./-])).*/i;
const CODE_ALONE = /^[A-Z0-9]{2,}(?:-[A-Z0-9]+)*$/;
const DIGIT_GROUPS = /(?:^|\bNo\.|[^\w.,/:=+])(\d{3,}(?:(?: ?- ?| )\d+)*)(?![\w.,/:원])/;
const PHONE_NUMBER = /^(?:0\d\d?|050\d)[ -]+\d{3,4}[ -]+\d{4}$/;
const HELP_LINE = /^1[568]\d\d-\d{4}$/;
/** A ticket may have no other number to show. */
const BOOKING_LABEL = /^예[약매] ?번호/;
const MASKED = /\w[ -]?\*{2}/;
const ABOUT_ANOTHER_NUMBER = /주문|전화|문의|센터|계좌|은행|송장|사업자|회원|order|call|tel\b/i;
const SHORTEST_LABELLED = 6;
const FEWEST_LABELLED_DIGITS = 4;
// Order numbers have 10 digits and phone numbers up to 11.
export const SHORTEST_BARE = 12;
const FEWEST_BARE_DIGITS = 6;

const joined = (code: string) => (/[a-z]/i.test(code) ? code.replace(/ /g, '') : digitsOf(code));

function labelledCode(value: string, isExact: boolean): string[] {
  const exact = isExact && EXACT_CODE.exec(value)?.[1];
  if (exact) return [exact];
  const code = LABELLED_CODE.exec(value)?.[0] ?? '';
  return code.length >= SHORTEST_LABELLED && digitsOf(code).length >= FEWEST_LABELLED_DIGITS
    ? [code]
    : [];
}

function labelledCodes(value: string, isExact: boolean): string[] {
  const list = value.replace(AFTER_CODE, '').replace(/(\d{4})\.(?=\d{4})/g, '$1 ');
  return (isExact ? list.split(/[,/]| (?=\d{10})/) : [list])
    .flatMap(item => labelledCode(item, isExact))
    .filter(code => !HELP_LINE.test(code));
}

function bareCode(text: string): string[] {
  if (ABOUT_ANOTHER_NUMBER.test(text)) return [];
  const code =
    CODE_ALONE.exec(text)?.[0] ?? DIGIT_GROUPS.exec(text.replace(AFTER_CODE, ''))?.[1] ?? '';
  const isPhoneNumber = code.includes('-') && PHONE_NUMBER.test(code);
  const isLongEnough =
    joined(code).length >= SHORTEST_BARE && digitsOf(code).length >= FEWEST_BARE_DIGITS;
  return isLongEnough && !isPhoneNumber ? [code] : [];
}

/** The numbers in print that can be a voucher's own, in reading order. */
export function printedCodes(page: Page): PrintedCode[] {
  return page.lines.flatMap(line => {
    const found = (codes: string[], label?: PrintedCode['label']) =>
      codes.map(code => ({value: joined(code), line, label}));
    const field = page.fieldOn(line);
    if (MASKED.test(line.text)) return [];
    if (page.isExact && BOOKING_LABEL.test(line.text))
      return found(labelledCodes(line.text, true), 'other');
    if (!field) return found(bareCode(line.text), /\D ?:/.test(line.text) ? 'other' : undefined);
    const {kind, value} = field;
    return kind === 'code' || kind === 'pin' ? found(labelledCodes(value, page.isExact), kind) : [];
  });
}
