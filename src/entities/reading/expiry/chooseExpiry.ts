import {addDays, compareText} from '../../../shared/lib';
import type {Finding, Page} from '../page/page';
import {datesIn} from './datesIn';
import {mentionsOn, type Evidence, type Mention} from './mentions';

interface Expiry extends Finding {
  others: string[];
  isPast: boolean;
  /** The likeliest date in print. */
  mention?: Mention;
}

const STRENGTH: Record<Evidence, number> = {label: 2, until: 1, none: 0};
const YEARS_BACK = 1;
const YEARS_AHEAD = 5;
const MOST_OTHERS = 3;
const LINES_TO_RANGE_END = 2;
const RANGE_END = /^~.*|^.*\d.*까지$/;
const PERIOD = /(?:부터|후) ?(\d{1,4}) ?일|(\d{1,4}) days (?:from|after)/i;

function isPlausible(day: string, today: string): boolean {
  const yearsOn = (years: number) => `${Number(today.slice(0, 4)) + years}${today.slice(4)}`;
  return day >= yearsOn(-YEARS_BACK) && day <= yearsOn(YEARS_AHEAD);
}

/** "발행일로부터 30일". Issuers differ on whether the first day counts, so both ends are offered. */
function countedFromIssue(page: Page, today: string): string[] {
  const {fields} = page;
  const counted = fields.find(({kind, value}) => kind === 'expiry' && PERIOD.test(value));
  const period = counted && PERIOD.exec(counted.value);
  const issue = fields.find(({kind}) => kind === 'otherDate') ?? counted;
  const issued = period && issue && datesIn(issue.value, page, today)[0]?.day;
  if (!issued) return [];
  const days = Number(period[1] ?? period[2]);
  return [addDays(issued, days - 1), addDays(issued, days)];
}

/** Two such dates are likely one date read twice, and nothing says which reading is right. */
const isOneDigitOff = (a: string, b: string) =>
  [...a].filter((digit, index) => digit !== b[index]).length === 1;

const rivals = (other: Mention, best: Mention, {isExact}: Page, today: string) =>
  other.day !== best.day &&
  (other.evidence === best.evidence ||
    other.line === best.line ||
    // A banner's 까지 is no better than a date whose label went unread.
    (best.evidence === 'until' && other.day > today) ||
    (!isExact && isOneDigitOff(other.day, best.day)));

/** The real expiry went unread, then, and any date found is likely a notice's. */
const hasLabelWithoutDate = ({lines, fields}: Page) =>
  lines.filter(({label}) => label?.kind === 'expiry').length >
  fields.filter(({kind}) => kind === 'expiry').length;

/** Just after it comes a ~ or 까지 whose date could not be read. */
const hasUnreadEnd = ({line}: Mention, page: Page, today: string) =>
  page
    .after(line)
    .slice(0, LINES_TO_RANGE_END)
    .some(({text}) => {
      const end = RANGE_END.exec(text)?.[0];
      return end !== undefined && !datesIn(end, page, today).some(({day}) => day);
    });

export function chooseExpiry(page: Page, today: string): Expiry {
  const weight = ({evidence, day}: Mention) =>
    2 * STRENGTH[evidence] + Number(isPlausible(day, today));
  const ranked = mentionsOn(page, today)
    .filter(({evidence, day}) => evidence !== 'none' || isPlausible(day, today))
    .sort((a, b) => weight(b) - weight(a) || compareText(b.day, a.day));
  const [best] = ranked;
  const counted = best?.evidence === 'label' ? [] : countedFromIssue(page, today);
  const [value = '', ...others] = new Set([
    ...counted,
    ...ranked.flatMap(({day, otherDays}) => [day, ...otherDays]),
  ]);
  const isStated =
    best?.day === value && best.evidence !== 'none' && !best.guessed && !hasLabelWithoutDate(page);
  const isSure =
    isStated &&
    // A day already here may be the start of a range whose end went unread.
    (value > today || page.isExact) &&
    isPlausible(value, today) &&
    !ranked.some(other => rivals(other, best, page, today));
  const isPast =
    isStated && [value, ...others].every(day => day < today) && !hasUnreadEnd(best, page, today);
  return {value, unsure: !isSure, isPast, others: others.slice(0, MOST_OTHERS), mention: best};
}
