import {withoutInvisibles} from '../../../shared/lib';
import {LIMITS} from './voucher';

type AmountProblem = 'missing' | 'unreadable' | 'ambiguous' | 'zero' | 'tooLarge';

const UNITS: Record<string, number> = {천: 1000, 백: 100, 십: 10};
const NUMERALS = '영일이삼사오육칠팔구';

/** 2700, 2천700 or 2천7백. Each term must be smaller than the unit before it. */
function valueBelow(limit: number, text: string): number {
  let total = 0;
  for (const [, digits = '', unit = ''] of text.matchAll(/(?=.)(\d*)([천백십]?)/g)) {
    const term = Number(digits || 1) * (UNITS[unit] ?? 1);
    if (term >= limit) return NaN;
    total += term;
    limit = UNITS[unit] ?? 0;
  }
  return total;
}

function valueOf(text: string): number {
  const [high = '', low, ...rest] = text.split('만');
  if (low === undefined) return valueBelow(Infinity, high);
  if (rest.length > 0) return NaN;
  return valueBelow(Infinity, high || '1') * 10_000 + valueBelow(10_000, low);
}

/** Reads 22,700, 22700원, ₩22,700, 2만 2700, 2만2천7백원 and the like. */
export function parseTypedAmount(typed: string): {won: number} | {problem: AmountProblem} {
  const visible = withoutInvisibles(typed);
  if (!visible.trim()) return {problem: 'missing'};
  const text = visible
    .normalize('NFKC')
    // A Korean keyboard's won key types a backslash.
    .replace(/^\s*(?:[₩\\]|krw)|(?:원권?|₩|won|krw)\s*$/gi, '')
    .trim()
    .replace(/[영일이삼사오육칠팔구]/g, numeral => String(NUMERALS.indexOf(numeral)))
    .replace(/\b\d{1,3}(?:[, ]\d{3})+\b/g, grouped => grouped.replace(/\D/g, ''));
  if (!/^[\d만천백십][\d만천백십.,\s]*$/.test(text)) return {problem: 'unreadable'};
  // 22.700 may be a decimal, 22,70 a slip, and 2만 5 short for 2만 5천.
  if (/[.,]|\d\s+\d|[만천]\s*\d{1,2}$/.test(text)) return {problem: 'ambiguous'};

  const won = valueOf(text.replace(/\s/g, ''));
  if (Number.isNaN(won)) return {problem: 'ambiguous'};
  if (won === 0) return {problem: 'zero'};
  return won > LIMITS.amount ? {problem: 'tooLarge'} : {won};
}
