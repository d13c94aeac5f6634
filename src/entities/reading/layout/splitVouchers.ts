import type {Day} from '../../../shared/lib';
import {isAside, isSibling, likeliestFirst} from '../barcode/chooseCodes';
import {isRetail, type FoundCode} from '../barcode/findCodes';
import {mentionsOn} from '../expiry/mentions';
import {bottomOf, boxAround} from '../page/geometry';
import {topDown, type Line} from '../page/lines';
import type {Page} from '../page/page';
import {indexBy} from '../page/text';
import {splitColumns, splitRows, type Landmarks} from './cuts';

/** One voucher, or one pack of codes that share their fields. */
export interface Part {
  lines: Line[];
  /** In reading order. */
  codes: FoundCode[];
}

function expiryLinesOf(page: Page, today: Day): Set<Line> {
  const lines = mentionsOn(page, today).flatMap(({evidence, line}) =>
    evidence === 'none' ? [] : line,
  );
  // A recogniser may give two readings of one line.
  const isReread = ({frame}: Line, index: number) =>
    frame &&
    frame.top === lines[index - 1]?.frame?.top &&
    frame.left === lines[index - 1]?.frame?.left;
  return new Set(lines.filter((line, index) => !isReread(line, index)));
}

/** Rows from the top, and each row from the left. */
function inReadingOrder(blocks: Line[][]): Line[][] {
  return blocks
    .map(lines => ({lines, box: boxAround(lines.map(({frame}) => frame!))}))
    .sort(({box: a}, {box: b}) =>
      a.top < bottomOf(b) && b.top < bottomOf(a) ? a.left - b.left : a.top - b.top,
    )
    .map(({lines}) => lines);
}

/** The vouchers on a page, in reading order. */
export function splitVouchers(page: Page, codes: FoundCode[], today: Day): Part[] {
  const [best] = likeliestFirst(codes);
  if (!best || codes.length === 1) return [{lines: page.lines, codes}];

  const isFramed = page.lines[0]?.frame !== undefined;
  // Bars without printed digits take their place among the lines as an empty one.
  const linesAt = ({lines, frame}: FoundCode): Line[] =>
    lines.length === 0 && frame && isFramed ? [{text: '', key: '', frame}] : lines;
  const codesOn = indexBy(codes, linesAt);
  const unplaced = codes.filter(code => linesAt(code).length === 0);

  const expiryLines = expiryLinesOf(page, today);
  const isVoucherCode = (code: FoundCode) =>
    isSibling(code, best, page) ||
    (expiryLines.size > 1 && !isAside(code) && !isRetail(code) && code.label !== 'pin');
  const landmarks: Landmarks = {
    page,
    expiryLines,
    codeOn: line => codesOn.get(line)?.find(isVoucherCode),
  };

  const lines = isFramed ? topDown([...new Set([...page.lines, ...codesOn.keys()])]) : page.lines;
  const columns = isFramed ? splitColumns(lines, landmarks) : [lines];
  const blocks = columns.flatMap(column => splitRows(column, landmarks));
  const unclaimed = new Set(codes);
  return (columns.length > 1 ? inReadingOrder(blocks) : blocks).map(block => ({
    lines: block.filter(({text}) => text),
    codes: [...block.flatMap(line => codesOn.get(line) ?? []), ...unplaced].filter(code =>
      unclaimed.delete(code),
    ),
  }));
}
