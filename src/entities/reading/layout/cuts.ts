import type {FoundCode} from '../barcode/findCodes';
import {brandTagOf} from '../name/brandTag';
import {isBoilerplate, isCategory, isIssuerMark, isNote, isSentence} from '../name/wording';
import {bottomOf, centerOf, medianOf, rightOf} from '../page/geometry';
import type {Line} from '../page/lines';
import type {Page} from '../page/page';
import {cheapest} from '../page/text';

/** What each voucher has one of. */
export interface Landmarks {
  page: Page;
  expiryLines: ReadonlySet<Line>;
  codeOn(line: Line): FoundCode | undefined;
}

/** In line heights: wider than any gap between the rows of one card. */
const GAP_BETWEEN_CARDS = 3.5;
/** An app's title may span two columns of cards. */
const MOST_SHARE_ACROSS_COLUMNS = 0.1;
/** Bars can be read as a few letters, and a pack numbers its codes: "2번째". */
const LONGEST_CAPTION = 2;

/** Parts vouchers that lie side by side, at the upright line that crosses the least print. */
export function splitColumns(lines: Line[], landmarks: Landmarks): Line[][] {
  const codes = lines.flatMap(line => (landmarks.codeOn(line) ? line.frame! : []));
  const first = cheapest(codes, rightOf);
  const next = first && cheapest(codes, ({left}) => (left > rightOf(first) ? left : Infinity));
  if (!next) return [lines];

  const halfway = (centerOf(first) + centerOf(next)) / 2;
  const crossings = (x: number) =>
    lines.filter(({frame}) => frame!.left < x && x < rightOf(frame!)).length;
  const edges = [halfway, ...new Set(lines.map(({frame}) => Math.floor(frame!.left)))]
    .filter(x => x >= rightOf(first) && x <= next.left)
    .sort((a, b) => Math.abs(a - halfway) - Math.abs(b - halfway));
  const cut = cheapest(edges, crossings) ?? halfway;
  const left = lines.filter(({frame}) => centerOf(frame!) < cut);
  const right = lines.filter(({frame}) => centerOf(frame!) >= cut);
  const isClean =
    crossings(cut) <= MOST_SHARE_ACROSS_COLUMNS * lines.length &&
    [left, right].every(side => side.some(line => landmarks.expiryLines.has(line)));
  return isClean ? [left, ...splitColumns(right, landmarks)] : [lines];
}

/** What may stand between two codes of one pack. */
function isCaption(line: Line, page: Page): boolean {
  const kind = (line.label ?? page.fieldOn(line))?.kind;
  if (kind) return kind === 'code' || kind === 'pin';
  const key = line.key.replace(/\d/g, '');
  return key.length <= LONGEST_CAPTION || isBoilerplate({text: line.text, key});
}

/** The field that a line gives, of those that a voucher has once. */
function roleOf(line: Line, {expiryLines}: Landmarks): string | undefined {
  if (expiryLines.has(line)) return 'expiry';
  const kind = line.label?.kind;
  return kind === 'name' || kind === 'brand' ? kind : undefined;
}

/** The first wide gap, not the widest: the next card's picture may hold print or a stamp. */
function cutAtGap(choices: number[], lines: Line[]): number {
  const frames = lines.map(({frame}) => frame!);
  const gapAfter = (index: number) =>
    (frames[index + 1]?.top ?? -Infinity) - bottomOf(frames[index]!);
  const wide = GAP_BETWEEN_CARDS * medianOf(frames.map(({height}) => height));
  return (
    choices.find(index => gapAfter(index) > wide) ??
    cheapest(choices, index => -gapAfter(index)) ??
    choices[0]!
  );
}

/** Before the bracket that opens a message, or else after the last field or note. */
function cutByWording(choices: number[], lines: Line[], page: Page): number {
  const opens = (text = '') => text.startsWith('[') && !isCategory(brandTagOf(text));
  const closes = (line?: Line) =>
    line &&
    (line.label ||
      page.fieldOn(line) ||
      isIssuerMark(line) ||
      isSentence(line.text) ||
      isNote(line.text));
  return (
    choices.find(index => opens(lines[index]?.text)) ??
    choices.filter(index => closes(lines[index - 1])).pop() ??
    choices[0]!
  );
}

/** How many of the lines `between` two vouchers' codes go with the `upper` one. */
function tailLength(upper: Line[], between: Line[], landmarks: Landmarks): number {
  const seen = new Set(upper.map(line => roleOf(line, landmarks)));
  let [fewest, most] = [0, between.length];
  for (const [index, line] of between.entries()) {
    const role = roleOf(line, landmarks);
    if (role && seen.has(role)) {
      most = index;
      break;
    }
    if (role === 'expiry') fewest = index + 1;
    seen.add(role);
  }

  const choices = Array.from({length: most - fewest + 1}, (_, index) => fewest + index);
  return upper[0]!.frame
    ? cutAtGap(choices, [upper[upper.length - 1]!, ...between])
    : cutByWording(choices, between, landmarks.page);
}

/** Parts vouchers that follow one another. Codes with only captions between them stay together. */
export function splitRows(lines: Line[], landmarks: Landmarks): Line[][] {
  const blocks: Line[][] = [[]];
  const seen = new Set<FoundCode>();
  let between: Line[] = [];
  for (const line of lines) {
    const code = landmarks.codeOn(line);
    if (!code) {
      between.push(line);
      continue;
    }
    const upper = blocks[blocks.length - 1]!;
    const isAnother = seen.size > 0 && !seen.has(code);
    const isOwnText = (one: Line) =>
      landmarks.expiryLines.has(one) || !isCaption(one, landmarks.page);
    if (isAnother && between.some(isOwnText)) {
      upper.push(...between.splice(0, tailLength(upper, between, landmarks)));
      blocks.push([...between, line]);
    } else {
      upper.push(...between, line);
    }
    seen.add(code);
    between = [];
  }
  blocks[blocks.length - 1]!.push(...between);
  return blocks;
}
