import type {Page} from '../page/page';
import {keyOf} from '../page/text';

/** Not a concert hall (공연장), or more time in a room. */
const EXTENSION = /(?<!공|시간 ?)연 ?장|exten|(?:not|n't) be/i;
const REFUSAL =
  /연장(?:(?:및?환불)?(?:x|없)|(?:(?!가능|수있|하세요).){0,24}?(?:불가|수없|되지않|하지않|안[됩돼됨되]|어렵|대상이?아[니닙닌님]|제외|제한[됩됨]))(?!.{0,3}수도?있|한?상품은)|(?:not|cant)beextended|noextension|no[nt]extend[ai]ble/;
const OFFER = /연장(?:신청)?[이은을]?(?:가능|(?:할|하실)수있)/;
/** Such small print only says until when, or how often, a voucher can be extended. */
const LIMIT = /(?:만료|경과|종료)(?:일|된)?(?:후|시|이후)|만료된|이후에?는|지[난나]|초과|최대/;
const END_OF_CLAUSE = /(?<=니다|며)/;
/** Brackets about something else, and the question in 연장 가능 여부: 불가. */
const ASIDE = /\((?![^)]*연장|불가)[^)]*\)|가능 ?여부/g;
const SHORTEST_WRAPPED = 10;

function clausesOnExtension({lines, isExact}: Page): string[] {
  return lines.flatMap(({text, key}, index) => {
    const next = lines[index + 1]?.text ?? '';
    const wraps = !isExact && key.length >= SHORTEST_WRAPPED && /^[가-힣a-z]/.test(next);
    const whole = wraps ? text + next : text;
    const start = whole.search(EXTENSION);
    return start < 0 || start >= text.length
      ? []
      : keyOf(whole.replace(ASIDE, '')).split(END_OF_CLAUSE);
  });
}

function refusesOutright(clause: string): boolean {
  const refusal = REFUSAL.exec(clause);
  return refusal !== null && !LIMIT.test(clause.slice(0, refusal.index) + refusal[0]);
}

/** Whether the small print rules out extending the expiry. Beside an offer, a refusal is an exception. */
export function rulesOutExtension(page: Page): boolean {
  const clauses = clausesOnExtension(page);
  return clauses.some(refusesOutright) && !clauses.some(clause => OFFER.test(clause));
}
