import type {Line} from '../page/lines';
import type {Page} from '../page/page';
import {digitsOf} from '../page/text';

export interface PrintedCode {
  value: string;
  line: Line;
}

const LABELLED_CODE = /[A-Z0-9]{2,}(?:(?: ?- ?| )[A-Z0-9]+)*/;
const CODE_ALONE = /^[A-Z0-9]{2,}(?:-[A-Z0-9]+)*$/;
const DIGIT_GROUPS = /(?:^|[^\w.,/:=+])(\d{3,}(?:(?: ?- ?| )\d+)*)(?![\w.,/:원])/;
const PHONE_NUMBER = /^(?:0\d\d?|050\d)[ -]+\d{3,4}[ -]+\d{4}$/;
const ABOUT_ANOTHER_NUMBER = /주문|전화|문의|센터|계좌|은행|송장|사업자|order|call|tel\b/i;
const FEWEST_LABELLED_DIGITS = 4;
// Order numbers have 10 digits and phone numbers up to 11.
const FEWEST_BARE_DIGITS = 12;

const joined = (code: string) => (/[A-Z]/.test(code) ? code.replace(/ /g, '') : digitsOf(code));

function labelledCode(value: string): string | undefined {
  const code = LABELLED_CODE.exec(value)?.[0] ?? '';
  return code.length >= 6 && digitsOf(code).length >= FEWEST_LABELLED_DIGITS ? code : undefined;
}

function bareCode(text: string): string | undefined {
  if (ABOUT_ANOTHER_NUMBER.test(text)) return undefined;
  const code = CODE_ALONE.exec(text)?.[0] ?? DIGIT_GROUPS.exec(text)?.[1] ?? '';
  const isPhoneNumber = code.includes('-') && PHONE_NUMBER.test(code);
  const isLongEnough = joined(code).length >= FEWEST_BARE_DIGITS && digitsOf(code).length >= 6;
  return isLongEnough && !isPhoneNumber ? code : undefined;
}

/** The numbers in print that can be the voucher's own, those with a label first. */
export function printedCodes(page: Page): PrintedCode[] {
  const labelled = page.fields
    .filter(({kind}) => kind === 'code')
    .map(({value, line}) => ({code: labelledCode(value), line}));
  const bare = page.lines
    .filter(line => !page.fieldOn(line))
    .map(line => ({code: bareCode(line.text), line}));
  return [...labelled, ...bare].flatMap(({code, line}) =>
    code ? [{value: joined(code), line}] : [],
  );
}
