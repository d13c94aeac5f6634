import {parseTypedAmount, spellingsOf} from '../../voucher';
import {namesDish} from '../name/wording';
import type {Page} from '../page/page';
import {keyOf} from '../page/text';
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
  `(?<![\\d,])(${GROUPED}|${WITH_UNITS}|${IN_WORDS}|\\d{3,}) ?(?:원|윈?(?=권))|₩ ?(${GROUPED}|\\d{3,})`,
  'g',
);
const MONEY_VOUCHER =
  /[원윈만천0] ?권|금액|상품권|잔액|정액|충전권|(?:기프트|선불|모바일|gift|\be)[ -]?(?:카드|card)|포인트|캐[시쉬](?!미)|(?<![할어주])머니/i;
const DISCOUNT =
  /할인 ?(?:권|쿠폰)|원\)? ?권? ?(?:즉시 ?|추가 ?)?(?:할인|이상|적립|페이백|off)|할인\W*$/i;
const FILLER = /모바일|디지털|교환권|이용권|외식권|식사권|주유권?|기프티콘|쿠폰/g;
/** Face values are whole hundreds, so any other is likely misread. */
const ROUND_WON = 100;
/** A price as round as this is the face value, and not what was paid after a discount. */
const ROUND_PRICE = 5000;

const wonOf = (text: string) => {
  const parsed = parseTypedAmount(text.replace(/[,.] ?(?=\d{3})/g, ''));
  return 'won' in parsed ? [parsed.won] : [];
};

const amountsIn = (text: string) =>
  [...text.matchAll(WON)].flatMap(([, before, after]) => wonOf(before ?? after ?? ''));

/** A brand may end in digits, or name a dish: GS25, BHC치킨. */
const withoutBrand = (name: string, brand: string) =>
  [...spellingsOf(brand)]
    .sort((a, b) => b.length - a.length)
    .reduce((rest, spelling) => rest.replace(spelling, ' '), name);

const wordsBesideAmount = (text: string) => keyOf(text.replace(WON, '')).replace(FILLER, '');

const labelled = ({fields}: Page, kind: 'amount' | 'price') =>
  fields
    .filter(field => field.kind === kind && /^[\d₩]/.test(field.value))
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
  const title = withoutBrand(name.value, brand.value);
  if (DISCOUNT.test(title)) return NONE;
  const inTitle = amountsIn(title);
  const isMoney =
    MONEY_VOUCHER.test(name.value) || (inTitle.length > 0 && !wordsBesideAmount(title));
  const mayBeMoney =
    /\d[만천]? ?원(?![가-힣])/.test(title) && (!namesDish(title) || title.includes('권'));
  const faceValues = labelled(page, 'amount');
  const stated = [...(isMoney || mayBeMoney ? inTitle : []), ...faceValues];
  const prices = stated.length > 0 ? [] : labelled(page, 'price');
  const [value, ...repeats] = [
    ...stated,
    ...(isMoney ? [...standingAlone(fields), ...prices] : []),
  ];
  if (value === undefined) return NONE;
  // 만원권 may have lost its digit.
  const mayBeMisread =
    !page.isExact && (value % ROUND_WON > 0 || /(?:^|[^\d가-힣 ]|\D )[만천] ?원/.test(title));
  const isSure =
    (isMoney || faceValues.length > 0) &&
    (stated.length > 0 || (prices.includes(value) && value % ROUND_PRICE === 0)) &&
    !mayBeMisread &&
    (!name.unsure || page.isExact || repeats.length > 0) &&
    repeats.every(other => other === value);
  return {value, unsure: !isSure};
}
