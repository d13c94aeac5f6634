import {cheapest, indexBy, keyOf, openingCost, words} from './text';

const KOREAN = {
  expiry: `유효기간 유효기한 유효일자 유효일 사용기한 사용기간 사용가능기간 사용유효기간 교환기간 교환기한
    교환유효기간 쿠폰유효기간 이용기간 이용기한 등록기한 만료일 만료일자 만료일시 만료기한 만료 기간 기한`,
  brand: `교환처 사용처 이용처 사용매장 교환매장 이용매장 사용가능매장 사용가능처 교환장소 사용장소 브랜드
    브랜드명 가맹점 매장명`,
  name: '상품명 상품이름 제품명 쿠폰명 교환상품 교환상품명 상품권명 메뉴명 선물명 품명',
  code: `쿠폰번호 바코드번호 바코드 교환번호 교환권번호 상품권번호 카드번호 쿠폰코드 교환코드 선물번호
    티켓번호`,
  pin: '인증번호 핀번호 비밀번호 인증코드',
  amount: '충전금액 권면금액 상품권금액 액면금액 액면가 남은금액 잔액 권종',
  price: '금액 상품금액 가격',
  person: '보낸사람 보낸이 보낸분 받는사람 받는이 받는분 사용자',
  otherDate: `주문일 주문일자 주문일시 선물주문일 발행일 발행일자 발급일 발급일자 구매일 구매일자 구입일 결제일
    결제일시 발송일 발송일자 수신일 받은날짜 받은날 등록일 사용일 사용일시 교환일 교환일시 시작일 제조일 제조일자
    유통기한 소비기한 행사기간 이벤트기간 응모기간 판매기간 환불기간 연장기간`,
  otherNumber: `주문번호 수신번호 발신번호 승인번호 거래번호 전화번호 대표번호 상품번호 상품코드 사업자번호
    계좌번호 송장번호 운송장번호 고객센터 문의내용 문의전화 문의처 연락처 문의`,
  other: `수량 교환수량 상품수량 결제금액 쿠폰상태 사용상태 발행처 발행사 공급자 판매처 사용법
    사용방법 이용안내 사용안내 유의사항 주의사항`,
};

export type LabelKind = keyof typeof KOREAN;

export interface Label {
  kind: LabelKind;
  /** What follows the label on its own line. */
  rest: string;
}

const ENGLISH: [LabelKind, RegExp][] = [
  [
    'expiry',
    /^(expir(es|y|ation)|exp)\b\.?( (date|on))?|^(valid|good|use|redeem) (until|till|thru|through|to|by)\b/i,
  ],
  ['brand', /^(brand|store|merchant) ?(:|$)|^redeem at\b/i],
  ['name', /^(item|product)( name)? ?(:|$)/i],
  ['code', /^((coupon|voucher|card|gift) ?(code|number|no\b\.?|번호)|(barcode|code)\b)/i],
  ['pin', /^pin\b ?(code|number|no\b\.?|번호|코드)?/i],
  ['otherDate', /^(issued|ordered|purchased|valid from|(issue|order|purchase) date)\b( on\b)?/i],
  ['otherNumber', /^(order ?(number|no\b\.?|id\b|#)|(tel|phone)\b)/i],
];

/** Senders coin labels of their own. Before a colon, the words' build tells their kind. */
const COINED: [LabelKind, RegExp][] = [
  [
    'otherDate',
    /(취소|환불|연장|주문|발행|발급|구매|결제|발송|접수)(가능)?(기간|기한|마감|일[자시]?)$/,
  ],
  [
    'expiry',
    /(유효|사용|이용|교환|등록|관람|입장|수령)(가능)?(기간|기한|마감일?)$|(만료|소멸)(예정)?일[자시]?$/,
  ],
  ['otherNumber', /(멤버십|회원|적립|결제)(카드)?번호$/],
  ['pin', /(pin|핀|인증|비밀|스크래치|보안)(번호|코드)$|[가-힣]pin$/],
  [
    'code',
    /(쿠폰|바코드|교환|권|카드|티켓|선물|콘|쇼|바우처|등록|리딤|할인|기프트|프로모션|시리얼|입장)(번호|코드|no)$|^코드$/,
  ],
  [
    'brand',
    /^(쿠폰)?(사용|이용|교환)(가능한?)?(처|매장|장소|지점|점포|브랜드)$|^(업체|시설|가게|상호|매장)명?$/,
  ],
  [
    'name',
    /^(구[매입]|주문|선물|교환|당첨|예[약매]|이용|[지발]급|발송|증정|모바일)?([상경제물]품|(사은|증정|답례)품|품목|쿠폰|선물|티켓|..권|메뉴|혜택)(명|이름|내[용역]|정보|종류)?(수량)?$/,
  ],
  ['name', /^(구매|주문|예매|당첨)내[역용]$|^(카드|공연|전시)명$/],
  ['amount', /(충전|권면|액면|상품권|카드|사용가능)[금잔]?액$/],
  [
    'person',
    /^(보낸|보내는|보내신|받는|받으시는)(사람|분|이|곳)$|^(발신|수신|예약|구매|주문)[자인]명?$/,
  ],
];
const BEFORE_COLON = /^([^:]{2,24}?)(?: ?\([^():]*\))? ?:(.*)/;
const LONGEST_COINED = 10;
/** 쿠폰 labels a name or a number. */
const ONLY_A_CODE = /^(?=(?:\D*\d){6})[\dA-Z -]+$/;

const SPELLINGS = (Object.keys(KOREAN) as LabelKind[])
  .flatMap(kind => words(KOREAN[kind]).map(word => ({kind, word})))
  .sort((a, b) => b.word.length - a.word.length)
  .map((spelling, rank) => ({...spelling, rank}));
const KINDS = new Map(SPELLINGS.map(({word, kind}) => [word, kind]));

/** A misread label keeps one of its first three syllables in its place. */
const syllablesOf = (word: string) =>
  [...word.slice(0, 3)].map((syllable, place) => place + syllable);
const BY_SYLLABLE = indexBy(SPELLINGS, ({word}) => syllablesOf(word));

const LONG_WORDS = SPELLINGS.map(({word}) => word).filter(word => word.length > 2);
const LATER_LABEL = new RegExp(
  `[^가-힣](?:${LONG_WORDS.join('|')}) ?[:~\\d]| (?:수량|금액|가격|문의)(?<=:.+) ?:`,
  'g',
);
// A bullet is often read as one stray character.
const BULLET = /^[^0-9a-z가-힣]*(?:[0-9a-z]{1,2}[^0-9a-z가-힣]*(?=[가-힣]{3}))?/i;
const BULLET_AS_SYLLABLE = /^[가-힣] ?(?=[가-힣]{3,4}([ :~\d]|$))/;
const PARTICLE = /^(은|는|이|가|을|를|의|에|에서|로부터|부터)( |$)/;

/** The text after its first `count` characters that are not spaces. */
function after(text: string, count: number): string {
  let end = 0;
  for (let seen = 0; seen < count; end++) if (text[end] !== ' ') seen++;
  return text.slice(end);
}

/** A label that stands apart may be more misread than one that runs into other words. */
function allowedCost(word: string, rest: string): number {
  if (/^ ?([:;|\]~\d]|$)/.test(rest)) {
    if (word.length !== 3) return word.length === 2 ? 0 : 3;
    return word.endsWith('처') || /^ ?:/.test(rest) ? 2 : 1;
  }
  if (word.length === 2 || PARTICLE.test(rest)) return -1;
  return /^[가-힣]/.test(rest) ? 0 : Math.min(word.length - 2, 2);
}

function koreanLabel(text: string, isExact: boolean): Label | undefined {
  const kind = KINDS.get(text);
  if (kind) return {kind, rest: ''};
  const opening = /^[가-힣 ]*/.exec(text)![0].replace(/ /g, '');
  if (opening.length < 2) return undefined;
  const alike = syllablesOf(opening).flatMap(syllable => BY_SYLLABLE.get(syllable) ?? []);
  const best = cheapest(
    alike.sort((a, b) => a.rank - b.rank),
    ({word}) => {
      const cost = openingCost(word, opening);
      if (cost === Infinity || (isExact && cost > 0)) return Infinity;
      return cost <= allowedCost(word, after(text, word.length)) ? cost - word.length : Infinity;
    },
  );
  return best && {kind: best.kind, rest: after(text, best.word.length)};
}

function coinedLabel(text: string): Label | undefined {
  const [, head = '', rest = ''] = BEFORE_COLON.exec(text) ?? [];
  const key = keyOf(head).replace(/^\d+|\d+$/g, '');
  if (!key || key.length > LONGEST_COINED) return undefined;
  const kind = KINDS.get(key) ?? COINED.find(([, pattern]) => pattern.test(key))?.[0];
  return kind && {kind: kind === 'name' && ONLY_A_CODE.test(rest) ? 'code' : kind, rest};
}

function englishLabel(text: string): Label | undefined {
  const found = ENGLISH.find(([, pattern]) => pattern.test(text));
  return found && {kind: found[0], rest: text.replace(found[1], '')};
}

export const withoutSeparator = (text: string) => text.replace(/^[\s:;|\])>】.,·\u1175]+/, '');

/** The label that a line starts with, forgiving a bullet, spaced letters and a misread syllable. */
export function labelOf(text: string, isExact: boolean): Label | undefined {
  const bare = text.replace(BULLET, '');
  const label =
    coinedLabel(bare) ??
    koreanLabel(bare, isExact) ??
    (BULLET_AS_SYLLABLE.test(bare) ? koreanLabel(bare.slice(1).trim(), isExact) : undefined) ??
    englishLabel(bare);
  return label && {kind: label.kind, rest: keyOf(label.rest) ? withoutSeparator(label.rest) : ''};
}

/** Where further labels start inside a line such as "수량: 1개 교환처: CU". */
export function laterLabelOffsets(text: string): number[] {
  // matchAll copies its pattern, which is long.
  if (text.search(LATER_LABEL) < 0) return [];
  return [...text.matchAll(LATER_LABEL)]
    .map(match => match.index + 1)
    .filter(offset => keyOf(text.slice(0, offset)).length > 2);
}
