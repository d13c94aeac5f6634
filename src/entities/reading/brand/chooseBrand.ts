import {brandTagOf} from '../name/brandTag';
import type {Title} from '../name/chooseTitle';
import {isCampaign} from '../name/wording';
import type {Finding, Page} from '../page/page';
import {cheapest, hasLetters, keyOf, misreadCost} from '../page/text';
import type {BrandBook, BrandMatch} from './brandBook';

const REMARK = /(.)[[(].*$|\d{2,4}-\d{3,4}(-\d{4})?/g;
const WHERE =
  /^전국 ?|(?:^| )(?:전국|전 ?지?점|모든|오프라인|온라인|편의점)(?= |$).*| ?(?:전 ?)?(?:매[장잠]|가맹점).*$/g;
const STRAY_MARKS = /^[1li] (?=[가-힣])|^[^0-9a-z가-힣]+|[^0-9a-z가-힣]+$/gi;

/** "전국 GS25 매장" and "CU[금액권]" without their extras. */
const bare = (text: string) =>
  text.replace(REMARK, '$1').replace(WHERE, '').replace(STRAY_MARKS, '');

/** What the 교환처 label gives, unless that is only a phone number or "all shops". */
export function labelledBrand({fields}: Page): string {
  const values = fields.filter(({kind}) => kind === 'brand').map(({value}) => bare(value));
  return values.find(Boolean) ?? '';
}

/** The colon before a value is easily read as a 1. */
const firstWord = (text: string) => text.replace(/^[1lI] ?/, '').split(' ')[0]!;

const mayBeGarbled = (text: string, brand: string) =>
  /^\w{0,2}$/.test(keyOf(text)) ||
  misreadCost(keyOf(text), keyOf(brand)) <= 1.5 * keyOf(brand).length;

function printedAnywhere({lines}: Page, book: BrandBook): BrandMatch | undefined {
  const worded = lines.filter(({text}) => hasLetters(text));
  const alone = worded.flatMap(({text, label}) => (label ? [] : (book.named(text) ?? [])));
  return (
    cheapest(alone, ({cost}) => cost) ?? worded.map(({text}) => book.within(text)).find(Boolean)
  );
}

export function chooseBrand(page: Page, book: BrandBook, labelled: string, title: Title): Finding {
  const heading = bare(title.heading);
  const tag = brandTagOf(title.name);
  const printed = [labelled, heading, isCampaign(tag) ? '' : tag].filter(Boolean);
  const isRepeated = (text: string) => printed.filter(one => keyOf(one) === keyOf(text)).length > 1;

  for (const text of printed) {
    const whole = book.named(text);
    const scrap =
      !whole &&
      text === labelled &&
      printed.every(one => !book.named(one)) &&
      book.resembling(text);
    if (scrap && (keyOf(text).length < 3 || !isRepeated(text)))
      return {value: scrap.name, unsure: true};
    // Two equal readings far from any known brand are another shop, not the same slip twice.
    if (isRepeated(text) && hasLetters(text) && (!whole || whole.cost > 2)) {
      return {value: text, unsure: false};
    }
    const known = whole ?? book.within(text) ?? book.named(firstWord(text));
    if (!known) continue;
    const overrulesLabel =
      text !== labelled && hasLetters(labelled) && !mayBeGarbled(labelled, known.name);
    return {value: known.name, unsure: known.cost > 1 || overrulesLabel};
  }
  const elsewhere = book.within(title.name) ?? printedAnywhere(page, book);
  const unknown = printed.find(hasLetters) ?? '';
  if (elsewhere && mayBeGarbled(unknown, elsewhere.name))
    return {value: elsewhere.name, unsure: true};
  if (unknown === labelled) return {value: labelled, unsure: printed.length > 1};
  return {value: book.within(title.name)?.name ?? unknown, unsure: true};
}
