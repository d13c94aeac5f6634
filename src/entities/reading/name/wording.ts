import type {Line} from '../page/lines';
import {anyOf, count, keyOf} from '../page/text';

const ISSUER = new RegExp(
  anyOf(`kakao(?!friends) 카카오톡 선물하기 gift[il]?show 기프티쇼 gift[il]con ^syrup [il]number 아이넘버
    smartcon 스마트콘 ^coop 쿠프 sendbee 센드비 giftiel 기프티엘 기프팅 오피스콘 윈큐브 도넛북 11번가 g마켓
    마음의선물 마음을전[하합] 쿠폰서비스`),
);
const APP_WORDS = new RegExp(
  `^${anyOf(`기프티콘 시럽 네이버 naver 모바일 쿠폰 교환권 선물 상품 번호 바코드 이미지 메시지 감사 카드 상세 정보 안내 내역
    매장 사용 교환 주문 배달 저장 복사 공유 확인 닫기 취소 환불 방문 더보기 보기 찾기 보내기 쓰기 하기 크게 후기 답장
    가능 완료 안함 미사용 제목없음 mms sms 뒤로 홈 coupon voucher save copy share close done back`)}+$`,
);
const APP_HEADING = /선물함|쿠폰함|web발신|국외발신/;
const STATUS_BAR =
  /^\W*(?:(?:skt|kt|lg ?u\+?|오전|오후) ?)?\d\d?:\d\d|^\W*(?:(?:lte|[345]g)\W*)?\d{1,3} ?%\W*$|^(?:skt|kt|lte|5g)$|^d ?- ?\d+$|https?:|www\./i;
const SENTENCE =
  /^※|(?:니다|[세해어아에예네내워줘게나까]요|축하해|고마워|사랑해|힘내|[파화]이팅)[^가-힣]*$|님[이의께] |^(?:from|to)[. :]|(?: [a-z]+){3}[.!]$|^(?:thank you|happy birthday|for you)/i;
const NOTE = new RegExp(
  `${anyOf('불가 가능 제외 안내 사항 방법 참[조고] 확인 조회 문의 상이 변경 [있없]음 도착 완료 발송 발급 까지')}[^가-힣)]*$|에 (?:따라|의해) `,
);
const DISHES =
  anyOf(`세트 콤보 패키지 아메리카노 라떼 커피 에이드 스무디 프라푸치노 밀크티 주스 우유 음료 케이크
  아이스크림 도넛 빙수 샌드위치 치킨 피자 버거 콜라 사이다`);
const DISH = new RegExp(DISHES);
const PRODUCT_WORDS = anyOf(
  `교환권 상품권 금액권 이용권 관람권 할인권 식사권 입장권 기프트카드 ${DISHES}`,
);
const PRODUCT = new RegExp(
  `${PRODUCT_WORDS}|[\\d만천] ?원|\\d ?(?:ml|l|g|kg|p|잔|개|입|인|매|종|마리)(?![a-z])|[가-힣)] ?\\+|\\((?:ice|hot|[rlm])\\)|[$₩]\\d|gift ?card`,
  'i',
);
const WORD_AT_BREAK = new RegExp(`${PRODUCT_WORDS}\\n|\\n${PRODUCT_WORDS}`);
const CAMPAIGN = new RegExp(
  `^(?:iced?|hot|new|best|[\\d+]+)$|${anyOf(`이벤트 행사 특가 할인 단독 한정 증정 추천 인기 선물 생일 축하 감사 응원 배달
    포장 방문 무료 신상 신메뉴 기념 시즌 예약 주말 평일 금액권 교환권 상품권 원권 세트 발신 광고 event sale`)}`,
  'i',
);

const STRAY_SIGN = /[|{}^=;\\`"¢£¥§¬\u1100-\u11ff]|[가-힣][a-z][가-힣]/;

type Worded = Pick<Line, 'text' | 'key'>;

const mayBeName = (text: string) => PRODUCT.test(text) || /^\[.+\] ?\S/.test(text);

export const isIssuerMark = ({text, key}: Worded) => ISSUER.test(key) && !mayBeName(text);

/** An app's button or title, the time of a chat message, or the phone's status bar. */
export const isScreenText = ({text, key}: Worded) =>
  APP_WORDS.test(key) || (APP_HEADING.test(key) && !mayBeName(text)) || STATUS_BAR.test(text);

/** Text around a voucher that is neither its name nor its brand. */
export const isBoilerplate = (line: Worded) => isIssuerMark(line) || isScreenText(line);

/** Signs that no name or brand is printed with, or half a pair of brackets. */
export const hasStraySigns = (text: string) =>
  STRAY_SIGN.test(text) ||
  count(text, /\[/g) !== count(text, /\]/g) ||
  // Shops print a maker as 롯데)초코바.
  count(text, /\(/g) > count(text, /\)/g);

export const namesDish = (text: string) => DISH.test(text);

/** A greeting or a notice. */
export const isSentence = (text: string) => SENTENCE.test(text);

/** A notice cut short, as messages word them: 일부 매장 사용 불가. */
export const isNote = (text: string) => NOTE.test(text);

export const soundsLikeProduct = (text: string) => PRODUCT.test(text);

/** Bracketed words that say how or why a product is sold, rather than where. */
export const isCampaign = (text: string) => CAMPAIGN.test(text);

/** Bracketed words that say what kind of message this is, or who delivers it. */
export const isCategory = (text: string) =>
  isCampaign(text) ||
  /쿠폰|기프티|모바일|안내|알림|공지|내역|정보|완료|유의|주의|방법|당첨|경품|이용권|입장권/.test(
    text,
  ) ||
  isBoilerplate({text, key: keyOf(text)});

/** Vouchers mostly wrap in mid-word, so a space goes in only where a word plainly ends or starts. */
export function joinWrapped(upper: string, lower: string): string {
  const broken = `${upper}\n${lower}`;
  const isGlued = /[+([/.]\n|\n[+)\](/.]/.test(broken);
  const isWordBreak =
    WORD_AT_BREAK.test(broken) || /,\n|[a-z가-힣]\n[A-Z]|[a-z]{2}\n[a-z]{3}/.test(broken);
  return broken.replace('\n', isWordBreak && !isGlued ? ' ' : '');
}
