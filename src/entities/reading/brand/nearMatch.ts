import type {Page} from '../page/page';
import {hasHangul, keyOf, WHOLE_CHARACTER} from '../page/text';
import {withoutTrade, type BrandBook, type BrandMatch} from './brandBook';

/** Three syllables with one part misread: no other shop's name comes that close by chance. */
const FEWEST_MATCHING_PARTS = 3 * WHOLE_CHARACTER - 1;
/** Parts of a syllable that small print blurs into one another. */
const BLURRED = ['ㄱㄲㅋ', 'ㄷㄸㅌ', 'ㅂㅃ', 'ㅅㅆ', 'ㅈㅉㅊ', 'ㅐㅔ'].map(parts =>
  parts.normalize('NFKD'),
);

const blurred = (text: string) =>
  [...keyOf(text).normalize('NFD')]
    .map(part => BLURRED.find(alike => alike.includes(part)) ?? part)
    .join('');

/** Whether `printed` is this brand misread (스티벅스), and not a shop with a like name (커피인). */
export function isMisreadingOf(
  match: BrandMatch,
  printed: string,
  page: Page,
  book: BrandBook,
): boolean {
  if (match.cost === 0) return true;
  if (page.isExact) return false;
  const ownParts = WHOLE_CHARACTER * withoutTrade(keyOf(match.spelling)).length;
  const isNamedElsewhere = () =>
    page.lines.some(
      ({text, key}) =>
        !key.includes(keyOf(printed)) &&
        (book.named(text) ?? book.within(text) ?? book.opening(text))?.family === match.family,
    );
  return (
    !hasHangul(printed) ||
    ownParts - match.cost >= FEWEST_MATCHING_PARTS ||
    blurred(printed) === blurred(match.spelling) ||
    isNamedElsewhere()
  );
}
