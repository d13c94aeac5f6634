import {TIME_OF_DAY, type FoundDate} from '../../../shared/lib';
import type {Line} from '../page/lines';
import type {Page} from '../page/page';
import {anyOf, digitsOf} from '../page/text';
import {datesIn} from './datesIn';
import {joinBrokenDate} from './joinBrokenDate';

/** Why a date may be the expiry: its label, a mark such as ~ or 까지, or only that it is a date. */
export type Evidence = 'label' | 'until' | 'none';

export interface Mention {
  day: string;
  evidence: Evidence;
  guessed: boolean;
  otherDays: string[];
  line: Line;
}

const OTHER_SUBJECT = new RegExp(
  anyOf(`환불 연장 취소 이벤트 행사 응모 추첨 발표 주문 발행 발급 구매 구입 결제 발송 배송 수신 받은 제조 유통 소비기
    납부 입금 철회 수락 거절 반품 사용완료 (?:불가|제외)\\s?(?:기간|일) 휴[무관장]
    refund exten[ds] event promotion order issue purchase since sent\\b`),
  'i',
);
const OTHER_DEADLINE = /환불|연장|취소|(?:만료|경과|종료)일? ?[후시]|refund/i;
const DAY_OF_ISSUE = /(?:발[행급송]|구[매입]|결제)일자?[ :(]*$/;
const CLOSED_ON = /^[일은는. ]*(?:[사이]용 ?불가|제외)/;
/** What follows no longer says what the date is: …까지 사용 가능하며 환불은, …까지 연장 불가. */
const END_OF_SUBJECT = /(?:[사이]용|교환|등록)(?! ?(?:완료|[/,·및])).*|(?:연장|환불|취소).*불가.*/;
const EXPIRY_WORD = /유효|만료|기한|사용 ?기간|expir|valid/i;
const UNTIL_BEFORE = /(?:[~-]|until|thru|through)\s*$/i;
const UNTIL_AFTER = /까지|까치|까자/;
const WEEKDAY_AND_TIME = `(?:\\(.{1,3}\\))? ?(?:오[전후] ?)?(?:(?:${TIME_OF_DAY.source}) ?){0,3}`;
const STARTS_RANGE = new RegExp(
  `^[일.) ]*${WEEKDAY_AND_TIME}(?:~|(?:으?로 ?)?부터|에서|이?후 ?\\d|- ?(?:$|\\d))`,
);
/** Two digits, but not the number under the bars. */
const MAY_HOLD_DATE = /^(?!(?:\d{4}[ -]*){3,}$).*\d.*\d/;
const CHAT_STAMP = /요일|오전|오후|\d:\d\d|(?:mon|tues|wednes|thurs|fri|satur|sun)day/i;
const TIME_OR_REMARK = new RegExp(`${TIME_OF_DAY.source}|[(※*/].*`, 'g');

/** A tilde may be lost, or read as some other sign or one syllable. */
const joinsRange = (gap: string) =>
  STARTS_RANGE.test(gap) ||
  (/^\W*(to )?$/.test(gap) && !/[가-힣]{2}|\([^)]*$/.test(gap.replace(/^ ?일/, '')));

/** Words before a date say what it is; words after it do so unless it directly follows its label. */
function isAboutSomethingElse(before: string, after: string, labelled: boolean): boolean {
  const trailing = after.replace(TIME_OR_REMARK, '').replace(END_OF_SUBJECT, '');
  if (!labelled) return OTHER_SUBJECT.test(`${before} ${trailing}`) || CLOSED_ON.test(after);
  const leading = before.replace(/\(.*?\)/g, '');
  return (
    /[가-힣a-z]{2}/i.test(leading.replace('부터', '')) &&
    (OTHER_DEADLINE.test(`${leading} ${trailing}`) || DAY_OF_ISSUE.test(leading))
  );
}

function mentionIn(
  text: string,
  dates: FoundDate[],
  index: number,
  labelled: boolean,
): Omit<Mention, 'line'>[] {
  const {day, otherDays, start, end, guess} = dates[index]!;
  const previous = dates[index - 1];
  const next = dates[index + 1];
  const after = text.slice(end, next?.start);
  const between = text.slice(previous?.end ?? 0, start);
  const endsRange = previous !== undefined && joinsRange(between);
  const before = endsRange ? text.slice(dates[index - 2]?.end ?? 0, start) : between;
  const hasLabel = labelled && index <= Number(endsRange);
  if (!day || (next ? joinsRange(after) : STARTS_RANGE.test(after))) return [];
  if (isAboutSomethingElse(before, next ? '' : after, hasLabel)) return [];

  const runsBackwards = endsRange && (previous.day ?? '') > day;
  const hasUnreadEnd = !next && digitsOf(after.replace(TIME_OR_REMARK, '')).length > 3;
  const guessed = guess !== undefined || otherDays.length > 0 || runsBackwards || hasUnreadEnd;
  const mention = {day, otherDays, guessed};
  if (hasLabel || EXPIRY_WORD.test(before)) return [{...mention, evidence: 'label'}];
  if (
    endsRange ||
    UNTIL_BEFORE.test(before) ||
    UNTIL_AFTER.test(after) ||
    EXPIRY_WORD.test(after)
  ) {
    return [{...mention, evidence: 'until'}];
  }
  const isOnlyMonthAndDay = digitsOf(text.slice(start, end)).length <= 4;
  return CHAT_STAMP.test(text) || isOnlyMonthAndDay ? [] : [{...mention, evidence: 'none'}];
}

/** The page's dates, less the starts of ranges and those that are plainly something else. */
export function mentionsOn(page: Page, today: string): Mention[] {
  const read = new Set<Line>();
  return page.lines.flatMap(line => {
    const field = page.fieldOn(line);
    const opening = field?.value ?? line.text;
    const mayHoldExpiry =
      !field ||
      field.kind === 'expiry' ||
      EXPIRY_WORD.test(opening) ||
      ((field.kind !== 'otherDate' || /^(?:사용|교환)/.test(line.key)) && /~|까지/.test(opening));
    if (read.has(line) || !mayHoldExpiry || !MAY_HOLD_DATE.test(opening)) return [];
    const {text, rest} = joinBrokenDate(opening, line, page, today);
    if (rest) read.add(rest);
    const dates = datesIn(text, page, today);
    return dates
      .flatMap((_, index) => mentionIn(text, dates, index, field?.kind === 'expiry'))
      .map(mention => ({...mention, line}));
  });
}
