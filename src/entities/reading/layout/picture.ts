import type {Frame, Size} from '../../../shared/device';
import type {FoundCode} from '../barcode/findCodes';
import {bottomOf, centerOf, shareColumn} from '../page/geometry';
import type {Line} from '../page/lines';
import type {Page} from '../page/page';

export interface Picture {
  size: Size;
  /** All of its print. */
  page: Page;
  /** Where the code of each of its vouchers is. */
  codes: Map<FoundCode, Frame[]>;
}

/** In line heights. */
const TALLEST_BARS = 7;
const GAP_OVER_BARS = 0.25;
/** Beside the width of their digits. */
const BARS_WIDTH = 1.6;

export const placesOf = (lines: Line[]) => lines.map(({place}) => place!);

/** A scanner's frame may be missing, or cover one row of the bars: they fill the gap over the digits. */
function areasOf({lines, frame}: FoundCode, page: Page): Frame[] {
  const barsOver = (line: Line) => {
    const digits = line.place!;
    const over = placesOf(page.before(line)).find(
      other => shareColumn(other, digits) && bottomOf(other) < digits.top,
    );
    const top = Math.max(
      digits.top - TALLEST_BARS * digits.height,
      over ? bottomOf(over) + GAP_OVER_BARS * digits.height : 0,
    );
    const width = frame ? digits.width : BARS_WIDTH * digits.width;
    return {left: centerOf(digits) - width / 2, top, width, height: bottomOf(digits) - top};
  };
  return [
    ...lines.map(line => (page.fieldOn(line) ? line.place! : barsOver(line))),
    ...(frame ? [frame] : []),
  ];
}

export const pictureOf = (size: Size, page: Page, codes: FoundCode[]): Picture => ({
  size,
  page,
  codes: new Map(codes.map(code => [code, areasOf(code, page)])),
});
