import type {Day} from '../../shared/lib';
import {isAside} from './barcode/chooseCodes';
import {isRetail, isSquare, type FoundCode} from './barcode/findCodes';
import {datesIn} from './expiry/datesIn';
import {isIssuerMark, namesDish, soundsLikeProduct} from './name/wording';
import {count} from './page/text';
import type {Fields} from './readFields';

interface Subject extends Fields {
  /** Less links and the codes that goods carry. */
  codes: FoundCode[];
  today: Day;
}

type Sign = (subject: Subject) => boolean;

const VOUCHER_WORD =
  /(?:쿠폰|(?:교환|상품|금액|이용|관람|할인|식사|입장|예매|원)권|기프티콘|기프트 ?카드|바우처)(?!함| ?할인|[ :(-]*\d[\d,]{0,5}[장개]?\)?$)|voucher|coupon|gift ?(?:card|certificate)|redeem/i;
/** With fewer words than this read, nothing says what a code is for. */
const FEWEST_WORDS = 3;
const SCORE = {doubtful: 3, sure: 4};

const hasCode: Sign = ({codes}) => codes.length > 0;

const hasBarsOrLabelledCode: Sign = ({codes}) =>
  codes.some(code => code.label === 'code' || (code.source !== 'print' && !isSquare(code)));

const hasDeadline: Sign = ({expiry: {value, mention}, today}) =>
  value > today || (mention !== undefined && mention.evidence !== 'none');

const hasCodeWithDeadline: Sign = ({codes, expiry}) =>
  codes.some(({label}) => label !== 'other') && expiry.mention?.evidence === 'until';

const labelsItsExpiry: Sign = ({expiry, page}) =>
  expiry.mention?.evidence === 'label' || page.lines.some(({label}) => label?.kind === 'expiry');

/** 가맹점 and 매장명 say only where something was bought. */
const saysWhereToSpend: Sign = ({page}) =>
  page.lines.some(
    ({label, key}) =>
      label?.kind === 'brand' &&
      !/^(?:가맹점|매장|브랜드|상호|업체|store|merchant|brand)/.test(key),
  );

const callsItselfVoucher: Sign = ({page}) => page.lines.some(({text}) => VOUCHER_WORD.test(text));

/** A marketplace puts its mark on parcels too. */
const hasIssuerMark: Sign = ({page}) =>
  page.lines.some(line => isIssuerMark(line) && !/11번가|g마켓/.test(line.key));

/** A receipt names a brand's products too, but is dated in the past. */
const promisesProduct: Sign = subject => {
  const {page, book, title, name, brand, today} = subject;
  return (
    (hasCode(subject) || !brand.unsure) &&
    (book.named(brand.value)
      ? soundsLikeProduct(name.value)
      : title.heading !== '' && namesDish(name.value)) &&
    !page.lines.some(({text}) =>
      datesIn(text, page, today).some(({day, guess}) => day && !guess && day <= today),
    )
  );
};

const isCodeAlone: Sign = ({codes, page}) =>
  codes.some(code => code.lines.length > 0 || !isSquare(code)) &&
  count(page.lines.map(({text}) => text).join(' '), /[가-힣]{2,}|[a-z]{4,}/gi) < FEWEST_WORDS;

const WEIGHTS: [Sign, number][] = [
  [labelsItsExpiry, 2],
  [saysWhereToSpend, 2],
  [hasCode, 1],
  [hasBarsOrLabelledCode, 1],
  [hasDeadline, 1],
  [hasCodeWithDeadline, 1],
  [callsItselfVoucher, 1],
  [hasIssuerMark, 1],
  [promisesProduct, 1],
];

/** Whether this has what vouchers have: a code, a deadline, a place to spend it, and their words. */
export function voucherVerdict(
  fields: Fields,
  codes: FoundCode[],
  today: Day,
): 'yes' | 'maybe' | 'no' {
  const own = codes.filter(code => !isAside(code) && (!isRetail(code) || code.label === 'code'));
  const subject = {...fields, codes: own, today};
  let score = 0;
  for (const [sign, weight] of WEIGHTS) {
    if (sign(subject)) score += weight;
    if (score >= SCORE.sure) return 'yes';
  }
  return score >= SCORE.doubtful || isCodeAlone(subject) ? 'maybe' : 'no';
}
