import {isCategory} from '../name/wording';
import type {Page} from '../page/page';
import {anyOf, hasLetters} from '../page/text';

const REMARK = /(.)[[(].*$|\d{2,4}-\d{3,4}(-\d{4})?/g;
const PLACE_WORD =
  anyOf(`전국 전\\s?지?점 모든 일부 해당 가까운 현장 공식 오프라인 온라인 편의점 매표소 홈페이지
  고객센터 콜센터 앱`);
const WHERE = new RegExp(
  `^전국 ?|(?:^| )${PLACE_WORD}(?=[ /,]|$).*| ?(?:전 ?)?(?:매[장잠]|가맹점|키오스크).*$| ?(?:전용|편의점)$`,
  'g',
);
const STRAY_MARKS = /^[1li] (?=[가-힣])|^[^0-9a-z가-힣]+|[^0-9a-zà-ÿ가-힣]+$/gi;
/** A message names its sender within its first lines. */
const OPENING_LINES = 3;

/** "전국 GS25 매장" and "CU[금액권]" without their extras. */
export const withoutExtras = (text: string) =>
  text.replace(REMARK, '$1').replace(WHERE, '').replace(STRAY_MARKS, '');

/** What the 교환처 label gives, unless that is only a phone number or "all shops". */
export function labelledBrand({fields}: Page): string {
  const values = fields.filter(({kind}) => kind === 'brand').map(({value}) => withoutExtras(value));
  return values.find(Boolean) ?? '';
}

/** The X of a message that opens "[X] …", which is its brand or its sponsor. */
export function openingBracket({lines, isExact}: Page): string {
  const opening = isExact ? lines.slice(0, OPENING_LINES).filter(({label}) => !label) : [];
  return (
    opening
      .flatMap(({text}) => /^(?:[[【][^\]】]+[\]】] ?)+/.exec(text)?.[0].split(/[[\]【】]/) ?? [])
      .find(text => hasLetters(text) && !isCategory(text))
      ?.trim() ?? ''
  );
}
