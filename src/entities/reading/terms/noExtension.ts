import type {Page} from '../page/page';

const REFUSAL =
  /연장(?:(?!가능|수있|하세요|니다).){0,24}?(?:불가|수없|되지않|하지않|안[됩돼됨되]|어렵|대상이아[니닙닌]|제외)(?!.{0,3}수도?있)|(?:not|cant)beextended|noextension|no[nt]extend[ai]ble/;
/** Such small print only says until when, or how often, a voucher can be extended. */
const LIMIT = /(?:만료|경과|종료)(?:일|된)?(?:후|시|이후)|만료된|이후에?는|지[난나]|초과|최대/;
const SHORTEST_WRAPPED = 10;

/** Whether the small print rules out extending the expiry. */
export function rulesOutExtension({lines, isExact}: Page): boolean {
  return lines.some(({key}, index) => {
    const wrapped = isExact || key.length < SHORTEST_WRAPPED ? '' : (lines[index + 1]?.key ?? '');
    const refusal = REFUSAL.exec(key + wrapped);
    return (
      refusal && refusal.index < key.length && !LIMIT.test(key.slice(0, refusal.index) + refusal[0])
    );
  });
}
