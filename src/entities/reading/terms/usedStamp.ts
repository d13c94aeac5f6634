import {isScreenText} from '../name/wording';
import {shareRow} from '../page/geometry';
import type {Line} from '../page/lines';
import type {Page} from '../page/page';
import {keyOf, openingCost} from '../page/text';

const STAMPS = ['사용완료', '교환완료'];
const USED =
  /^(?:(?:사용|교환)(?:완료|됨)|used|redeemed)$|^(?:이미)?(?:사용|교환)이?(?:완료된|된|한|하신)(?:쿠폰|교환권|상품권?|선물)(?:입니다|이에요)?$/;
const UNUSED = /^(?:사용가능|미사용|사용안함|사용전)$/;
/** A round stamp's two words may come with this many other lines between them. */
const MOST_LINES_BETWEEN = 2;

const readsLikeStamp = (word: string) =>
  STAMPS.some(stamp => word.length === stamp.length && openingCost(stamp, word) <= 1);

export const isUsedStamp = (word: string) => USED.test(word) || readsLikeStamp(word);

const isAmongButtons = (line: Line, {before, after}: Page) =>
  [...before(line), ...after(line)].some(
    other =>
      line.frame &&
      shareRow(line.frame, other.frame!) &&
      !/\d/.test(other.key) &&
      !isUsedStamp(other.key) &&
      isScreenText(other),
  );

/** Whether a stamp or a status says so. The same words in a sentence are only small print. */
export function looksUsed(page: Page): boolean {
  const words = page.lines.map(line =>
    (line.label?.rest ? keyOf(line.label.rest) : line.key).replace(/\d/g, ''),
  );
  // Beside 사용가능, 사용완료 is an app's other tab.
  if (words.some(word => UNUSED.test(word))) return false;
  return words.some(
    (word, index) =>
      (isUsedStamp(word) && !isAmongButtons(page.lines[index]!, page)) ||
      words
        .slice(index + 1, index + 2 + MOST_LINES_BETWEEN)
        .some(later => word.length === later.length && readsLikeStamp(word + later)),
  );
}
