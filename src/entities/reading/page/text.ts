const FIRST_SYLLABLE = 0xac00;
const SYLLABLES = 11172;
const FINALS = 28;
const VOWELS = 21;

/** The cost of one wholly wrong, lost or added character: a syllable has three parts. */
export const WHOLE_CHARACTER = 3;

export const tidy = (text: string) =>
  text
    .normalize('NFKC')
    .replace(/\p{Cf}|\u1160|\ufe0f/gu, '')
    .replace(/[‐-―−]/g, '-')
    .replace(/[∼〜]/g, '~')
    .replace(/\s+/g, ' ')
    .trim();

/** Only the letters and digits, in lower case: what two spellings are compared by. */
export const keyOf = (text: string) =>
  text.toLowerCase().replace(/[^0-9a-zà-öø-ÿ가-힣ぁ-ヺ一-龥]/g, '');

export const hasHangul = (text: string) => /[가-힣]/.test(text);

export const hasLetters = (text: string) => /\D/.test(keyOf(text));

export const digitsOf = (text: string) => text.replace(/\D/g, '');

export const count = (text: string, pattern: RegExp) => text.match(pattern)?.length ?? 0;

/** Splits a list written as words with white space between them. */
export const words = (list: string) => list.trim().split(/\s+/);

export const anyOf = (list: string) => `(?:${words(list).join('|')})`;

const initialOf = (syllable: number) => Math.floor(syllable / (FINALS * VOWELS));
const vowelOf = (syllable: number) => Math.floor(syllable / FINALS) % VOWELS;

function swapCost(a: number, b: number): number {
  if (a === b) return 0;
  const x = a - FIRST_SYLLABLE;
  const y = b - FIRST_SYLLABLE;
  if (Math.min(x, y) < 0 || Math.max(x, y) >= SYLLABLES) return WHOLE_CHARACTER;
  return (
    Number(initialOf(x) !== initialOf(y)) +
    Number(vowelOf(x) !== vowelOf(y)) +
    Number(x % FINALS !== y % FINALS)
  );
}

/** A quick `misreadCost` of a text's start as `word`, infinite past one whole character's worth. */
export function openingCost(word: string, text: string): number {
  let cost = word.length > text.length ? Infinity : 0;
  for (let index = 0; index < word.length && cost <= WHOLE_CHARACTER; index++) {
    cost += swapCost(word.charCodeAt(index), text.charCodeAt(index));
  }
  return cost <= WHOLE_CHARACTER ? cost : Infinity;
}

/**
 * Edit distance in syllable parts, so that 스티벅스 is 1 from 스타벅스 and 교환권 is 3 from 교환처.
 * Past `most` it is infinite, and quick to tell.
 */
export function misreadCost(a: string, b: string, most = Infinity): number {
  if (a === b) return 0;
  const row: number[] = [];
  for (let j = 0; j <= b.length; j++) row.push(j * WHOLE_CHARACTER);
  for (let i = 1; i <= a.length; i++) {
    let diagonal = row[0]!;
    row[0] = i * WHOLE_CHARACTER;
    for (let j = 1; j <= b.length; j++) {
      const swapped = diagonal + swapCost(a.charCodeAt(i - 1), b.charCodeAt(j - 1));
      diagonal = row[j]!;
      row[j] = Math.min(swapped, Math.min(diagonal, row[j - 1]!) + WHOLE_CHARACTER);
    }
    if (Math.min(...row) > most) return Infinity;
  }
  return row[b.length]! > most ? Infinity : row[b.length]!;
}

/** Whether two keys can be readings of the same printed words. */
export function readAlike(a: string, b: string): boolean {
  if (!a || !b || Math.abs(a.length - b.length) > 1) return false;
  return misreadCost(a, b, Math.min(a.length, b.length) - 1) < Infinity;
}

/** The item with the lowest cost, the earliest of equals. An infinite cost rules an item out. */
export function cheapest<T>(items: readonly T[], costOf: (item: T) => number): T | undefined {
  let best: T | undefined;
  let lowest = Infinity;
  for (const item of items) {
    const cost = costOf(item);
    if (cost < lowest) {
      best = item;
      lowest = cost;
    }
  }
  return best;
}

export function indexBy<T, Key>(items: readonly T[], keysOf: (item: T) => Key[]): Map<Key, T[]> {
  const index = new Map<Key, T[]>();
  for (const item of items) {
    for (const key of keysOf(item)) index.set(key, [...(index.get(key) ?? []), item]);
  }
  return index;
}
