import {overlap} from '../page/geometry';
import type {Page} from '../page/page';
import {misreadCost, WHOLE_CHARACTER} from '../page/text';
import type {Code} from '../reading';
import {isLink, isRetail, isShortPin, isSquare, type FoundCode} from './findCodes';

export interface ChosenCode {
  code: FoundCode;
  unsure: boolean;
  others: Code[];
}

const MOST_OTHERS = 3;
/** A number printed twice may be read with this many digits apart. */
const MOST_MISREAD_DIGITS = 2;

const isConfirmed = ({source, lines, contradiction}: FoundCode) =>
  source !== 'print' && lines.length > 0 && !contradiction;

/** An app's link, a PIN, or what the camera saw before the photo was taken. */
export const isAside = (code: FoundCode) =>
  isShortPin(code) || (!isConfirmed(code) && (isLink(code) || code.source === 'live'));

type Preference = (code: FoundCode, isAnyLabelled: boolean) => boolean | number;

/** Each settles what those before it leave equal. */
const PREFERENCES: Preference[] = [
  code => !isAside(code),
  code => isConfirmed(code) && code.label === 'code',
  // A product's digits are printed under its bars too, so only a label outweighs them.
  (code, isAnyLabelled) => !isAnyLabelled || !isRetail(code),
  isConfirmed,
  code => code.source === 'scan',
  code => code.label === 'code',
  code => !isSquare(code),
  code => !isRetail(code),
  code => code.format === 'QR',
  code => code.label !== 'other',
  code => code.source === 'scan' && !isSquare(code) && code.value.length,
];

export function likeliestFirst(codes: FoundCode[]): FoundCode[] {
  const isAnyLabelled = codes.some(({label}) => label === 'code');
  const leads = (a: FoundCode, b: FoundCode) =>
    PREFERENCES.map(prefer => Number(prefer(b, isAnyLabelled)) - Number(prefer(a, isAnyLabelled)));
  return [...codes].sort((a, b) => leads(a, b).find(Boolean) ?? 0);
}

/** Print, or blurred bars, may be read twice with different digits. */
function mayBeSecondReading(code: FoundCode, best: FoundCode): boolean {
  if (code.source === 'print') {
    return misreadCost(code.value, best.value) <= MOST_MISREAD_DIGITS * WHOLE_CHARACTER;
  }
  if (code.lines.length > 0) return false;
  return code.frame && best.frame ? overlap(code.frame, best.frame) : isConfirmed(best);
}

/** Whether `code` is built like `best`, as two from one issuer are. */
export function isSibling(code: FoundCode, best: FoundCode, {isExact}: Page): boolean {
  if (code === best) return true;
  const isAlike =
    !isAside(code) &&
    (code.label === 'pin') === (best.label === 'pin') &&
    code.label !== 'other' &&
    code.value.length === best.value.length &&
    (code.format === best.format || code.source === 'print');
  return isAlike && (isExact || !mayBeSecondReading(code, best));
}

/** Whether `other` could as well be the voucher's code. */
function rivals(other: FoundCode, code: FoundCode): boolean {
  if (isAside(other) || other.value.includes(code.value)) return false;
  if (code.label === 'code') return other.label === 'code';
  if (!isConfirmed(code)) return other.label !== 'pin' || code.source === 'print';
  return other.source === 'print'
    ? other.label === 'code' || isRetail(code) || other.value.length === code.value.length
    : isConfirmed(other) || !isSquare(other) || isRetail(code);
}

function isDoubtful(code: FoundCode, best: FoundCode, {isExact}: Page): boolean {
  const lacksItsPrint = isConfirmed(best) && !isConfirmed(code);
  if (isAside(code) || code.contradiction || lacksItsPrint) return true;
  return code.source === 'print' && (!isExact || code.label === 'other');
}

/** One voucher's code, or each code of a pack. `codes` are in reading order, and stay so. */
export function chooseCodes(codes: FoundCode[], page: Page): ChosenCode[] {
  const ranked = likeliestFirst(codes);
  const [best] = ranked;
  if (!best) return [];
  const pack = new Set(codes.filter(code => isSibling(code, best, page)));
  const rest = ranked.filter(code => !pack.has(code)).slice(0, MOST_OTHERS);
  // A code with no known place may belong to other fields than these.
  const isUnplaced = ({lines, frame}: FoundCode) =>
    lines.length === 0 && !(frame && page.lines[0]?.frame);
  const mixedUp =
    pack.size > 1 && [...pack].some(isUnplaced) ? [...pack].slice(0, MOST_OTHERS + 1) : [];
  return [...pack].map(code => ({
    code,
    unsure:
      mixedUp.length > 0 || isDoubtful(code, best, page) || rest.some(other => rivals(other, code)),
    others: [code.contradiction ?? [], mixedUp, rest.filter(other => !isShortPin(other))]
      .flat()
      .filter(other => other !== code)
      .slice(0, MOST_OTHERS)
      .map(({value, format}) => ({value, format})),
  }));
}
