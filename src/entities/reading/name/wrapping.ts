import {bottomOf, middleOf, rightOf, sitsUnder, typeSize, widthInSyllables} from '../page/geometry';
import type {Line} from '../page/lines';
import type {Page} from '../page/page';
import {count, hasHangul} from '../page/text';
import {isBoilerplate, isSentence, soundsLikeProduct} from './wording';

const MOST_LINES = 3;
const NARROWEST_COLUMN = 7;
const STARTS_ITEM = /^[■-◿★☆]|^\W?[가-힣 ]{2,8}: /;

const isLeftOpen = (text: string) =>
  /[+&,/]$|\d\.$/.test(text) || count(text, /[([]/g) > count(text, /[)\]]/g);

/** With no frames to go by: one line stops short, or the next can't stand alone. */
const readsOn = (upper: Line, lower: Line) =>
  isLeftOpen(upper.text) ||
  /^[+&]|^[^(]*\)/.test(lower.text) ||
  (widthInSyllables(upper.text) > 11 && (hasHangul(lower.text) || lower.key.length <= 3));

function wrapsOnto(upper: Line, lower: Line): boolean {
  if (widthInSyllables(upper.text) < NARROWEST_COLUMN && !isLeftOpen(upper.text)) return false;
  if (STARTS_ITEM.test(lower.text)) return false;
  if (isSentence(lower.text) || (isSentence(upper.text) && !lower.text.startsWith('(')))
    return false;
  if (isBoilerplate(lower) && !soundsLikeProduct(lower.text) && !/[()]/.test(lower.text))
    return false;
  const [a, b] = [upper.frame, lower.frame];
  if (!a || !b) return readsOn(upper, lower);
  const hangsUnderValue =
    upper.label &&
    b.left > a.left - 2 * a.height &&
    b.left < rightOf(a) &&
    middleOf(b) > bottomOf(a);
  if (b.top > bottomOf(a) + a.height || !(hangsUnderValue || sitsUnder(a, b, 1))) return false;
  const ratio = typeSize(lower.text, b) / typeSize(upper.text, a);
  // A few Latin letters or digits say little about their size.
  const leeway =
    (lower.key.length <= 3 && !hasHangul(lower.key)) || isLeftOpen(upper.text) ? 1.6 : 1.22;
  return ratio < leeway && ratio > 1 / leeway && a.width > 0.6 * b.width;
}

/** A line with the lines that it wraps onto, none of them among the voucher's `details`. */
export function wrappedFrom(first: Line, page: Page, details: ReadonlySet<Line>): Line[] {
  const block = [first];
  for (const line of page.after(first)) {
    if (!details.has(line) && wrapsOnto(block[block.length - 1]!, line)) block.push(line);
    else if (!line.frame) break;
    if (block.length === MOST_LINES) break;
  }
  return block;
}
