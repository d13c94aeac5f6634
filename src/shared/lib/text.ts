/** One line in composed form: Hangul pasted from a Mac arrives as separate letters. */
export const normalizeLine = (text: string): string =>
  text.normalize('NFC').replace(/\s+/g, ' ').trim();

/** Spaces, zero-width marks and every kind of hyphen. */
const SEPARATORS = /[\s\u00ad\u200b\u200e\u200f\u2010-\u2015\u202a-\u202e\u2212-]/g;

export const withoutSeparators = (text: string): string =>
  text.normalize('NFKC').replace(SEPARATORS, '');

export const compareText = (a: string, b: string): number => (a < b ? -1 : Number(a > b));
