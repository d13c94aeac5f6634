/** Letters that show as a gap: the Hangul fillers and the empty Braille cell. */
const BLANKS = /\u115f|\u1160|[\u2800\u3164\uffa0]/g;
/** The first group is what stays: line breaks, and the marks that hold an emoji together. */
const INVISIBLES =
  /([\t\n\r]|\ufe0f\u20e3|[\p{Extended_Pictographic}\p{Emoji_Modifier}]\ufe0f?(?:\u200d|[\u{e0020}-\u{e007f}]+)?)|[\p{Cc}\p{Cf}\p{Default_Ignorable_Code_Point}\ufffc]/gu;

/** Copied text carries characters that nobody sees, such as zero-width spaces. */
export const withoutInvisibles = (text: string): string =>
  text.replace(BLANKS, ' ').replace(INVISIBLES, '$1');

/** What shows, in composed form: Hangul pasted from a Mac arrives as separate letters. */
export const normalizeText = (text: string): string =>
  withoutInvisibles(text).normalize('NFC').trim();

export const normalizeLine = (text: string): string => normalizeText(text).replace(/\s+/g, ' ');

/** Without spaces or any kind of hyphen. */
export const withoutSeparators = (text: string): string =>
  withoutInvisibles(text)
    .normalize('NFKC')
    .replace(/[\s\p{Dash}]/gu, '');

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
