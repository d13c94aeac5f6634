import type {Frame} from '../../../shared/device';
import {centerOf, middleOf, rightOf, sitsUnder} from './geometry';
import {withoutSeparator, type LabelKind} from './labels';
import type {Line, Neighbours} from './lines';
import {digitsOf, hasLetters} from './text';

/** A label with its value. `line` holds the value, and may be the label's own line. */
export interface Field {
  kind: LabelKind;
  value: string;
  line: Line;
}

interface OpenLabel {
  kind: LabelKind;
  line: Line;
}

const DATE_LIKE = /\d ?[년월] ?\d|\d\d ?[.,/-] ?\d\d? ?[.,/-] ?\d|(^|\D)20\d\d(\d{4})?(?![ -]?\d)/;
const SHORT_PIN = /^[: ]*\d{4,}$/;
const LETTERED_CODE = /^[: ]*(?=.*\d)(?=.*[A-Z])[A-Z\d-]{8,}$/;
const COST_OF_NEXT_ROW = 2;

const looksLikeDate = (text: string) => DATE_LIKE.test(text.replace(/O/g, '0'));
const holdsWords = (kind: LabelKind) =>
  ['brand', 'name', 'amount', 'price', 'person', 'other'].includes(kind);
/** What a recogniser makes of a logo. */
const isLogoScrap = ({key}: Line) => /^[a-z]{1,2}$/.test(key);

function fits(kind: LabelKind, {text, label}: Line): boolean {
  if (label) return false;
  if (holdsWords(kind)) return true;
  if (kind === 'expiry' || kind === 'otherDate')
    return looksLikeDate(text) || /\d ?(일|개월)/.test(text);
  if (kind === 'pin' ? SHORT_PIN.test(text) : kind === 'code' && LETTERED_CODE.test(text))
    return true;
  return digitsOf(text).length >= 6 && !looksLikeDate(text.replace(/\d{4}([ -]\d{4})+/, ''));
}

/** Values sit to the right on the label's row, however far, or else just under it. */
function distance(label: Frame, value: Frame): number {
  const height = Math.max(label.height, value.height);
  const drop = Math.abs(middleOf(value) - middleOf(label)) / height;
  const reach = (value.left - rightOf(label)) / height;
  if (value.left > centerOf(label) && drop < 0.6 + 0.03 * reach) return drop + 0.03 * reach;
  return sitsUnder(label, value, 1.5) ? COST_OF_NEXT_ROW + drop : Infinity;
}

function pairByPlace(labels: OpenLabel[], {before, after}: Neighbours): Map<Line, OpenLabel> {
  const pairs = new Map<Line, OpenLabel>();
  const waiting = new Set(labels);
  labels
    .flatMap(label =>
      [...before(label.line).reverse(), ...after(label.line)]
        .map(line => ({label, line, cost: distance(label.line.frame!, line.frame!)}))
        .filter(({line, cost}) => cost < Infinity && fits(label.kind, line)),
    )
    .sort((a, b) => a.cost - b.cost)
    .forEach(({label, line}) => {
      if (!pairs.has(line) && waiting.delete(label)) pairs.set(line, label);
    });
  return pairs;
}

/**
 * Without frames a table comes as all its labels and then all its values. Dates and numbers are
 * known by their form, and a value in words lies just before the next label's value.
 */
function pairByOrder(labels: OpenLabel[], {before, after}: Neighbours): Map<Line, OpenLabel> {
  const pairs = new Map<Line, OpenLabel>();
  const values = new Map<OpenLabel | undefined, Line>();
  const take = (label: OpenLabel, choices: Line[]) => {
    const value = choices.find(line => !pairs.has(line) && fits(label.kind, line));
    if (!value) return;
    pairs.set(value, label);
    values.set(label, value);
  };
  for (const label of labels.filter(({kind}) => !holdsWords(kind))) {
    const isUnderBars = ({text}: Line) => /^\d{4}([ -]+\d{4}){2}/.test(text);
    take(
      label,
      after(label.line).filter(line => label.kind === 'code' || !isUnderBars(line)),
    );
  }
  labels.forEach((label, index) => {
    if (!holdsWords(label.kind)) return;
    const [earlier, later] = [before(label.line), after(label.line)];
    const [previousValue, nextValue] = [labels[index - 1], labels[index + 1]].map(one =>
      values.get(one),
    );
    const choices = [
      ...[later[0], ...earlier.reverse(), ...later].filter(line => line?.text.startsWith(':')),
      later[0],
      nextValue && before(nextValue)[0],
      previousValue && after(previousValue)[0],
    ].filter((line): line is Line => line !== undefined && hasLetters(line.text));
    take(label, [...choices.filter(line => !isLogoScrap(line)), ...choices]);
  });
  return pairs;
}

function pairWithNextLine(labels: OpenLabel[], {after}: Neighbours): Map<Line, OpenLabel> {
  return new Map(
    labels.flatMap(label => {
      const [next] = after(label.line);
      return next && fits(label.kind, next) ? [[next, label] as const] : [];
    }),
  );
}

export function fieldsOf(lines: Line[], neighbours: Neighbours, isExact: boolean): Field[] {
  const open = lines.flatMap(line =>
    line.label && !line.label.rest ? [{kind: line.label.kind, line}] : [],
  );
  const pairInPrint = lines[0]?.frame ? pairByPlace : pairByOrder;
  const pairs = (isExact ? pairWithNextLine : pairInPrint)(open, neighbours);
  // Where values start with a colon, a lone character in its place is that colon misread.
  const hasColons = !isExact && [...pairs.keys()].some(({text}) => text.startsWith(':'));
  const valueOf = ({text}: Line) => withoutSeparator(hasColons ? text.replace(/^\w /, '') : text);
  return lines.flatMap(line => {
    if (line.label?.rest) return [{kind: line.label.kind, value: line.label.rest, line}];
    const label = pairs.get(line);
    return label ? [{kind: label.kind, value: valueOf(line), line}] : [];
  });
}
