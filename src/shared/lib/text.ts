/** One line in composed form: Hangul pasted from a Mac arrives as separate letters. */
export const normalizeLine = (text: string): string =>
  text.normalize('NFC').replace(/\s+/g, ' ').trim();

/** Spaces, zero-width marks and every kind of hyphen. */
const SEPARATORS = /[\s\u00ad\u200b\u200e\u200f\u2010-\u2015\u202a-\u202e\u2212-]/g;

export const withoutSeparators = (text: string): string =>
  text.normalize('NFKC').replace(SEPARATORS, '');

export const compareText = (a: string, b: string): number => (a < b ? -1 : Number(a > b));

/** Text without case, accents, spaces or punctuation: Café and cafe, or 5,000 and 5000, are equal. */
export const searchKeyOf = (text: string): string =>
  text
    .normalize('NFKD')
    .replace(/[\p{M}\p{P}\p{Z}\p{C}`]/gu, '')
    .normalize('NFC')
    .toLowerCase();

/** 22,700. `toLocaleString` is too slow on a phone for a list's rows. */
export const groupThousands = (whole: number): string =>
  String(whole).replace(/\B(?=(\d{3})+$)/g, ',');
