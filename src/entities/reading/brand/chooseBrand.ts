import {brandTagOf} from '../name/brandTag';
import type {Title} from '../name/chooseTitle';
import {isCampaign} from '../name/wording';
import type {Finding, Page} from '../page/page';
import {cheapest, hasLetters, keyOf} from '../page/text';
import type {BrandBook, BrandMatch} from './brandBook';

const REMARK = /(.)[[(].*$|\d{2,4}-\d{3,4}(-\d{4})?/g;
const WHERE =
  /^전국 ?|(?:^| )(?:전국|전 ?지?점|모든|오프라인|온라인|편의점)(?= |$).*| ?(?:전 ?)?(?:매장|가맹점).*$/g;
const STRAY_MARKS = /^[^0-9a-z가-힣]+|[^0-9a-z가-힣]+$/gi;

/** "전국 GS25 매장" and "CU[금액권]" without their extras. */
const bare = (text: string) =>
  text.replace(REMARK, '$1').replace(WHERE, '').replace(STRAY_MARKS, '');

/** What the 교환처 label gives, unless that is only a phone number or "all shops". */
export function labelledBrand({fields}: Page): string {
  const values = fields.filter(({kind}) => kind === 'brand').map(({value}) => bare(value));
  return values.find(Boolean) ?? '';
}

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
    const known = book.named(text) ?? book.within(text);
    // Two equal readings far from a known brand are another shop, not the same slip twice.
    if (known && !(known.cost > 2 && isRepeated(text))) {
      return {value: known.name, unsure: known.cost > 1};
    }
    if (isRepeated(text) && hasLetters(text)) return {value: text, unsure: false};
  }
  const inName = book.within(title.name);
  if (hasLetters(labelled)) return {value: labelled, unsure: printed.length > 1};
  const value = inName?.name ?? printed.find(hasLetters) ?? printedAnywhere(page, book)?.name;
  return {value: value ?? '', unsure: true};
}
