import {weakMapMemoize} from '@reduxjs/toolkit';
import {spellingsOf, type Voucher} from '../../entities/voucher';
import {afterPaint} from '../../shared/lib';
import {initialsOf, keystrokesOf} from './letters';

/** Fewer digits beside a word are a size or a count, which nearly every code would match. */
const MIN_CODE_DIGITS = 4;
const PREPARED_AT_ONCE = 250;

/** A brand's other spellings are not on show, so only the start of a word in them counts. */
const wordStartsOf = weakMapMemoize((brand: string) =>
  [brand, ...brand.split(' ', 1)]
    .flatMap(spellingsOf)
    .flatMap(spelling => [spelling, ...spelling.split(' ').slice(1)])
    .map(word => ` ${keystrokesOf(word)} ${initialsOf(word)}`)
    .join(''),
);

const searchTextsOf = weakMapMemoize(({brand, name, memo, amount, barcodeValue}: Voucher) => ({
  // Brand and name run together, as people say them. Spaces keep the other parts apart.
  wording: [
    keystrokesOf(brand + name),
    initialsOf(brand + name),
    keystrokesOf(memo),
    amount ? keystrokesOf(`${amount}원`) : '',
  ].join(' '),
  wordStarts: wordStartsOf(brand),
  code: keystrokesOf(barcodeValue),
}));

/** Spares the first keystroke this work, by doing it in slices while the keyboard comes up. */
export async function prepareSearch(vouchers: Voucher[]) {
  for (const [place, voucher] of vouchers.entries()) {
    if (place % PREPARED_AT_ONCE === 0) await afterPaint();
    searchTextsOf(voucher);
  }
}

/** The query's words. A number that is typed in groups is one word. */
function wordsOf(query: string) {
  const typed = query.match(/\d+(\s+\d+)+(?!\S)|\S+/g) ?? [];
  return typed
    .map(text => ({whole: keystrokesOf(text), groups: text.split(/\s+/).map(keystrokesOf)}))
    .filter(({whole}) => whole !== '');
}

/** The vouchers that hold every word of the query, in any order. */
export function search(vouchers: Voucher[], query: string): Voucher[] {
  const words = wordsOf(query);
  if (words.length === 0) return vouchers;
  const phrase = keystrokesOf(query);
  return vouchers.filter(voucher => {
    const {wording, wordStarts, code} = searchTextsOf(voucher);
    return (
      code.includes(phrase) ||
      words.every(
        ({whole, groups}) =>
          groups.every(group => wording.includes(group)) ||
          wordStarts.includes(` ${whole}`) ||
          (whole.length >= MIN_CODE_DIGITS && code.includes(whole)),
      )
    );
  });
}
