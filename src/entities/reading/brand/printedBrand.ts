import {isCategory, isNote} from '../name/wording';
import type {Page} from '../page/page';
import {anyOf, hasLetters} from '../page/text';

const REMARK = /(.)[[(].*$|\d{2,4}-\d{3,4}(-\d{4})?/g;
const PLACE_WORD =
  anyOf(`전국 전\\s?지?점 모든 일부 해당 가까운 현장 공식 오프라인 온라인 편의점 매표소 홈페이지
  직영점 고객센터 콜센터 앱`);
const WHERE = new RegExp(
  `^전국 ?|(?:^| )${PLACE_WORD}(?=[ /,]|$).*| ?(?:전 ?)?(?:매[장잠]|가맹점|키오스크|에서만? ).*$| ?(?:전용|편의점)$`,
  'g',
);
const STRAY_MARKS = /^[1li] (?=[가-힣])|^[^0-9a-z가-힣]+|[^0-9a-zà-ÿ가-힣]+$/gi;
/** A message names its sender within its first lines. */
const OPENING_LINES = 3;
const SENDER =
  /^<([^>]+)>|^\[([^\]]+?) (?:모바일 ?)?(?:쿠폰|교환권|상품권|티켓)\]|(?:^|안녕하\S+ )(\S+?) ?입니다/;

const openingOf = ({lines, isExact}: Page) =>
  isExact ? lines.slice(0, OPENING_LINES).filter(({label}) => !label) : [];

/** "전국 GS25 매장" and "CU[금액권]" without their extras. */
export const withoutExtras = (text: string) =>
  text.replace(REMARK, '$1').replace(WHERE, '').replace(STRAY_MARKS, '');

/** What the 교환처 label gives, unless that is only a phone number, a note or "all shops". */
export function labelledBrand({fields}: Page): string {
  const values = fields.filter(({kind}) => kind === 'brand').map(({value}) => withoutExtras(value));
  return values.find(value => value && !isNote(value)) ?? '';
}

/** The X of a message that opens "[X] …", which is its brand or its sponsor. */
export function openingBracket(page: Page): string {
  return (
    openingOf(page)
      .flatMap(({text}) => /^(?:[[【][^\]】]+[\]】] ?)+/.exec(text)?.[0].split(/[[\]【】]/) ?? [])
      .find(text => hasLetters(text) && !isCategory(text))
      ?.trim() ?? ''
  );
}

/** The X of "<X>", "[X 쿠폰]" or "안녕하세요, X입니다". */
export const senderOf = (page: Page) =>
  openingOf(page)
    .map(({text}) => SENDER.exec(text)?.slice(1).find(Boolean) ?? '')
    .find(text => hasLetters(text) && !isCategory(text));
