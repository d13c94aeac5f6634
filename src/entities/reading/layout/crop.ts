import type {Frame, Size} from '../../../shared/device';
import type {Photo} from '../../voucher';
import type {FoundCode} from '../barcode/findCodes';
import {isIssuerMark, isScreenText, isSentence} from '../name/wording';
import {
  bottomOf,
  boxAround,
  centerOf,
  medianOf,
  middleOf,
  overlap,
  rightOf,
  shareColumn,
} from '../page/geometry';
import type {Line} from '../page/lines';
import type {Page} from '../page/page';
import type {Fields} from '../readFields';
import {isUsedStamp} from '../terms/usedStamp';

interface Picture {
  size: Size;
  /** All of its print. */
  page: Page;
  /** The codes of all its vouchers. */
  codes: FoundCode[];
}

const WHOLE = {left: 0, top: 0, width: 1, height: 1};
/** Height over width. A saved card is no taller, unlike a scrolled screenshot. */
const TALLEST_CARD = 2.3;
/** As a share of the width. A card in a chat bubble is further off. */
const MOST_OFF_CENTRE = 0.06;
/** A card's picture is about as tall as the print under it is wide. */
const PICTURE_HEIGHT = 0.95;
/** In line heights. */
const MARGIN = 1.5;
const WIDEST_ROW_GAP = 3;
const TALLEST_BARS = 7;
const GAP_OVER_BARS = 0.25;
/** Beside the width of their digits. */
const BARS_WIDTH = 1.6;

const PERSON = /님(?:이|께서?|의|에게)? |^(?:from|to)[. :]|^\W*01\d[ -]?\d{3,4}[ -]?\d{4}\W*$/i;

const isPersonal = (line: Line, page: Page) =>
  (line.label ?? page.fieldOn(line))?.kind === 'person' || PERSON.test(line.text);

const placesOf = (lines: Line[]) => lines.map(({place}) => place!);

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

/** Whether the picture is the card alone, as an issuer's app saves it. */
function isCardAlone(code: Frame, known: ReadonlySet<Line>, {size, page, codes}: Picture): boolean {
  const isOutsider = (line: Line) =>
    isPersonal(line, page) ||
    (!line.label &&
      !page.fieldOn(line) &&
      !isIssuerMark(line) &&
      !line.text.startsWith('※') &&
      (isScreenText(line) || isSentence(line.text)));
  return (
    codes.length <= 1 &&
    size.height <= TALLEST_CARD * size.width &&
    Math.abs(centerOf(code) / size.width - 0.5) <= MOST_OFF_CENTRE &&
    !page.lines.some(line => !known.has(line) && isOutsider(line))
  );
}

/** The rows of the card's table, its small print and the issuer's mark, down to the first stranger. */
function rowsFrom(box: Frame, page: Page, lineHeight: number): Line[] {
  const rows: Line[] = [];
  let bottom = bottomOf(box);
  for (const line of page.lines) {
    const place = line.place!;
    if (bottomOf(place) < box.top) continue;
    if (place.top > bottom + WIDEST_ROW_GAP * lineHeight) break;
    const isInside = middleOf(place) < bottomOf(box) && shareColumn(place, box);
    if (
      isInside ||
      line.label ||
      page.fieldOn(line) ||
      isIssuerMark(line) ||
      line.text.startsWith('※')
    ) {
      rows.push(line);
      bottom = Math.max(bottom, bottomOf(place));
    } else if (shareColumn(place, box)) break;
  }
  return rows;
}

/** The logos and lettering in the picture over the print, up to the first line that may be chat. */
function letteringOver(box: Frame, {page, book, brand}: Fields): Line[] {
  const over = page.lines
    .filter(
      ({place}) =>
        middleOf(place!) < box.top &&
        place!.top > box.top - PICTURE_HEIGHT * box.width &&
        shareColumn(place!, box),
    )
    .reverse();
  const isCentred = (place: Frame) => Math.abs(centerOf(place) - centerOf(box)) < box.width / 4;
  const isLettering = (line: Line) =>
    !PERSON.test(line.text) &&
    (isUsedStamp(line.key) ||
      book.named(line.text)?.name === brand.value ||
      (/^[A-Z][A-Z &'.-]+$/.test(line.text) && !isScreenText(line) && isCentred(line.place!)));
  const stranger = over.findIndex(line => !isLettering(line));
  return stranger < 0 ? over : over.slice(0, stranger);
}

/** `box` with margins, which stop short of everything `foreign`, in fractions of the picture. */
function withMargins(box: Frame, margin: number, headroom: number, foreign: Frame[], size: Size) {
  let [left, top] = [
    Math.max(0, box.left - margin),
    Math.max(0, box.top - Math.max(margin, headroom)),
  ];
  let [right, bottom] = [
    Math.min(size.width, rightOf(box) + margin),
    Math.min(size.height, bottomOf(box) + margin),
  ];
  for (const other of foreign) {
    if (
      rightOf(other) <= left ||
      other.left >= right ||
      bottomOf(other) <= top ||
      other.top >= bottom
    )
      continue;
    const clearance = Math.min(margin, other.height) / 4;
    if (middleOf(other) < box.top)
      top = Math.max(bottomOf(other), Math.min(box.top, bottomOf(other) + clearance));
    else if (middleOf(other) > bottomOf(box)) bottom = other.top;
    else if (other.left >= rightOf(box)) right = other.left;
    else if (rightOf(other) <= box.left) left = rightOf(other);
  }
  if (right <= left || bottom <= top) return null;
  return {
    left: left / size.width,
    top: top / size.height,
    width: (right - left) / size.width,
    height: (bottom - top) / size.height,
  };
}

/** Where one voucher lies, without the screen around it, who sent it, or another voucher's code. */
export function cropOf(
  fields: Fields,
  code: FoundCode | undefined,
  picture: Picture,
): Photo['crop'] {
  const {page, title, expiry} = fields;
  if (!page.lines[0]?.place) return null;
  const labelled = page.fields.filter(({kind}) => kind === 'brand' || kind === 'amount');
  const known = new Set([
    ...title.lines,
    ...[...labelled, expiry.mention ?? []].flat().map(({line}) => line),
  ]);
  const bars = code ? areasOf(code, picture.page) : [];
  const anchor = code?.lines[code.lines.length - 1]?.place ?? bars[0] ?? expiry.mention?.line.place;
  if (!anchor) return null;
  if (isCardAlone(code?.frame ?? anchor, known, picture)) return WHOLE;

  // A rectangle can't go round these, so it ends at the nearest above the code and below it.
  const barriers = [
    ...picture.codes.flatMap(other => (other === code ? [] : areasOf(other, picture.page))),
    ...placesOf(page.lines.filter(line => !known.has(line) && isPersonal(line, page))),
  ];
  const reachable = (frames: Frame[]) =>
    [...frames]
      .sort(
        (a, b) =>
          Math.abs(middleOf(a) - middleOf(anchor)) - Math.abs(middleOf(b) - middleOf(anchor)),
      )
      .reduce((box, frame) => {
        const grown = boxAround([box, frame]);
        return barriers.some(barrier => overlap(barrier, grown)) ? box : grown;
      }, anchor);

  const lineHeight = medianOf(placesOf(page.lines).map(({height}) => height));
  const core = [...bars, ...placesOf([...known])];
  const rows = rowsFrom(boxAround(core), page, lineHeight);
  const print = reachable([...core, ...placesOf(rows)]);
  const lettering = letteringOver(print, fields);
  const box = reachable([print, ...placesOf(lettering)]);
  // A brand over the name marks the card that has a picture on top.
  const headroom = title.heading ? PICTURE_HEIGHT * print.width - (print.top - box.top) : 0;
  const foreign = placesOf(picture.page.lines).filter(place => !overlap(place, box));
  return withMargins(box, MARGIN * lineHeight, headroom, [...barriers, ...foreign], picture.size);
}
