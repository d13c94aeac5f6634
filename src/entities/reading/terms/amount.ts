import {parseTypedAmount, spellingsOf} from '../../voucher';
import {namesDish} from '../name/wording';
import type {Page} from '../page/page';
import {keyOf, misreadCost} from '../page/text';
import type {Fields} from '../readFields';

interface Amount {
  value: number | null;
  unsure: boolean;
}

const NONE: Amount = {value: null, unsure: false};

const GROUPED = '\\d{1,3}(?:[,.] ?\\d{3})+';
const WITH_UNITS = '\\d[\\d.]* ?[만천백](?: ?\\d ?[천백])*\\d*';
const IN_WORDS = '(?<![가-힣\\d])[일이삼사오육칠팔구십]*[만천](?:[일이삼사오육칠팔구]천)?';
const WON = new RegExp(
  `(?<![\\d,])(?:${GROUPED}|${WITH_UNITS}|${IN_WORDS}|\\d{3,}) ?(?:원|윈?(?=권))|₩ ?(?:${GROUPED}|\\d{3,})`,
  'g',
);
const MONEY_VOUCHER =
  /[원윈만천0] ?권|금액|상품권|잔액|정액|충전권|주유(?!소)|(?:기프트|선불|모바일|gift|\be)[ -]?(?:카드|card)|포인트(?! ?(?!쿠폰|교환|충전)[가-힣])|캐[시쉬](?!미)|(?<![할어주])머니/i;
const DISCOUNT =
  /할인 ?(?:권|쿠폰)|원\)? ?권? ?(?:즉시 ?|추가 ?)?(?:할인|이상|적립|페이백|off)|할인\W*$/i;
const FILLER = /모바일(?:쿠폰)?|디지털|교환권|이용권|외식권|식사권|주유권?|기프티콘/g;
/** 잔액 1,000원 이하, 최대 충전금액. */
const STATES_LIMIT = /^[^(]*(?:이상|이하|미만|초과|최[대소]|한도)/;
const MAY_HOLD_SUM = /[원윈권₩]|000/;
const UNITS = ['만원권', '천원권', '만원', '천원', '원권'];
/** 만원권 that has lost its digit, or a sum that stray digits lead into: 1 5,000원, 2반5천원, 6S255천원. */
const BROKEN_SUM =
  /(?:^|[^\d가-힣 ]|\D )[만천] ?원|(?:\d |\d(?!만)[가-힣] ?(?=\d천)|[a-z]\d)[\d,]+[만천]? ?원/i;
/** Face values are whole hundreds, so any other is likely misread. */
const ROUND_WON = 100;
/** A price as round as this is the face value, and not what was paid after a discount. */
const ROUND_PRICE = 5000;

const wonOf = (text: string) => {
  const parsed = parseTypedAmount(text.replace(/[,.] ?(?=\d{3})/g, ''));
  return 'won' in parsed ? [parsed.won] : [];
};

const amountsIn = (text: string) =>
  (text.match(WON) ?? []).flatMap(sum => wonOf(sum.replace(/[원윈₩]/, '').trim()));

/** Puts right the digits and the unit of a sum: 1O,OOO원, 5전원권, 5,000월. */
const withSumMended = (text: string) =>
  text
    .replace(
      /(?<=\d)[가-힣]{2,3}/g,
      read => UNITS.find(unit => misreadCost(unit, read) <= 1) ?? read,
    )
    .replace(/000[월윈]/, '000원')
    .replace(/[\dlI][\dOo,]{3,}원/, sum => sum.replace(/o/gi, '0').replace(/[lI]/, '1'));

/** A brand may end in digits, or name a dish: GS25, BHC치킨. */
const withoutBrand = (name: string, brand: string) =>
  [...spellingsOf(brand)]
    .sort((a, b) => b.length - a.length)
    .reduce((rest, spelling) => rest.replace(spelling, ' '), name);

const wordsBesideAmount = (text: string) => keyOf(text.replace(WON, '')).replace(FILLER, '');

const labelled = ({fields}: Page, kind: 'amount' | 'price') =>
  fields
    .filter(
      field =>
        field.kind === kind && /^[\d₩]/.test(field.value) && !STATES_LIMIT.test(field.line.text),
    )
    .flatMap(({value}) => [...amountsIn(value), ...wonOf(value)].slice(0, 1));

/** Amounts on lines of their own, as on the picture of a gift card. */
const standingAlone = ({page, title}: Fields) =>
  page.lines
    .filter(line => !title.lines.includes(line))
    .flatMap(line =>
      /[원₩]/.test(line.text) && !page.fieldOn(line) && /^권?$/.test(wordsBesideAmount(line.text))
        ? amountsIn(line.text)
        : [],
    );

/** The value of a voucher that can be spent in parts. A discount or a dish's price is none. */
export function chooseAmount(fields: Fields): Amount {
  const {page, name, brand} = fields;
  const namesMoney = MONEY_VOUCHER.test(name.value);
  const faceValues = labelled(page, 'amount');
  if (!namesMoney && faceValues.length === 0 && !MAY_HOLD_SUM.test(name.value)) return NONE;
  const printed = withoutBrand(name.value, brand.value);
  const withUnit = namesMoney ? printed.replace(/ [\d,]+(?:000|[만천])$/, '$&원') : printed;
  const title = page.isExact ? withUnit : withSumMended(withUnit);
  if (DISCOUNT.test(title)) return NONE;
  const inTitle = amountsIn(title);
  const isMoney = namesMoney || (inTitle.length > 0 && !wordsBesideAmount(title));
  const mayBeMoney =
    /\d[만천]? ?원권?(?![가-힣])/.test(title) && (!namesDish(title) || title.includes('권'));
  const stated = [...(isMoney || mayBeMoney ? inTitle : []), ...faceValues];
  const prices = stated.length > 0 ? [] : labelled(page, 'price');
  const [value, ...repeats] = [
    ...stated,
    ...(isMoney ? [...standingAlone(fields), ...prices] : []),
  ];
  if (value === undefined) return NONE;
  const mayBeMisread = !page.isExact && (value % ROUND_WON > 0 || BROKEN_SUM.test(title));
  const isSure =
    (isMoney || faceValues.length > 0) &&
    (stated.length > 0 || (prices.includes(value) && value % ROUND_PRICE === 0)) &&
    title === printed &&
    !mayBeMisread &&
    (!name.unsure || page.isExact || repeats.length > 0) &&
    repeats.every(other => other === value);
  return {value, unsure: !isSure};
}
