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

/** Each test settles what those before it leave equal. */
const PREFERENCES: ((code: FoundCode) => boolean | number)[] = [
  code => !isAside(code),
  code => isConfirmed(code) && code.label === 'code',
  code => code.label === 'code',
  isConfirmed,
  code => code.source === 'scan',
  code => !isSquare(code),
  code => !isRetail(code),
  code => code.format === 'QR',
  code => code.label !== 'other',
  code => code.source === 'scan' && !isSquare(code) && code.value.length,
];

function byPreference(a: FoundCode, b: FoundCode): number {
  const deciding = PREFERENCES.find(test => Number(test(a)) !== Number(test(b)));
  return deciding ? Number(deciding(b)) - Number(deciding(a)) : 0;
}

export const likeliestFirst = (codes: FoundCode[]) => [...codes].sort(byPreference);

/** Whether `code` is built like `best`, as two from one issuer are. */
export function isSibling(code: FoundCode, best: FoundCode, {isExact}: Page): boolean {
  if (code === best) return true;
  const isAlike =
    !isAside(code) &&
    (code.label === 'pin') === (best.label === 'pin') &&
    code.label !== 'other' &&
    code.value.length === best.value.length &&
    (code.format === best.format || code.source === 'print');
  if (!isAlike || isExact || code.source !== 'print') return isAlike;
  return misreadCost(code.value, best.value) > MOST_MISREAD_DIGITS * WHOLE_CHARACTER;
}

/** Whether `other` could as well be the voucher's code. */
function rivals(other: FoundCode, code: FoundCode): boolean {
  if (isAside(other) || other.value.includes(code.value)) return false;
  if (code.label === 'code') return other.label === 'code';
  if (!isConfirmed(code)) return other.label !== 'pin' || code.source === 'print';
  return other.source === 'print'
    ? other.label === 'code' || other.value.length === code.value.length
    : isConfirmed(other) || !isSquare(other);
}

function isDoubtful(code: FoundCode, {isExact}: Page): boolean {
  if (isAside(code) || code.contradiction) return true;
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
    unsure: mixedUp.length > 0 || isDoubtful(code, page) || rest.some(other => rivals(other, code)),
    others: [code.contradiction ?? [], mixedUp, rest.filter(other => !isShortPin(other))]
      .flat()
      .filter(other => other !== code)
      .slice(0, MOST_OTHERS)
      .map(({value, format}) => ({value, format})),
  }));
}
