import type {Frame} from '../../../shared/device';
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
  shareColumn,
} from '../page/geometry';
import type {Line} from '../page/lines';
import type {Page} from '../page/page';
import type {Fields} from '../readFields';
import {isUsedStamp} from '../terms/usedStamp';
import {grownOver, withMargins} from './cropBox';
import {placesOf, type Picture} from './picture';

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

const WORDS = /[가-힣]{2}|[a-z]{3}/i;
const CHAT_TIME = /^(?:오[전후] ?\d\d?:\d\d|\d\d?:\d\d ?[ap]m)$/i;
const PERSON = /님(?:이|께서?|의|에게)? |^(?:from|to)[. :]|^\W*01\d[ -]?\d{3,4}[ -]?\d{4}\W*$/i;

const isPrivate = (line: Line, page: Page) =>
  (line.label ?? page.fieldOn(line))?.kind === 'person' ||
  PERSON.test(line.text) ||
  CHAT_TIME.test(line.text);

/** The lines that are surely the voucher's. A guess may be a line of chat, or the sender's name. */
function sureLinesOf({page, title, brand, expiry: {mention}}: Fields): Line[] {
  const isHeadingInDoubt = title.heading !== '' && brand.unsure;
  return [
    ...(title.unsure ? [] : title.lines.slice(Number(isHeadingInDoubt))),
    ...page.fields.filter(({kind}) => kind === 'brand' || kind === 'amount').map(({line}) => line),
    ...(mention && mention.evidence !== 'none' ? [mention.line] : []),
  ];
}

/** Whether the picture is the card alone, as an issuer's app saves it. */
function isCardAlone(code: Frame, print: Frame, {size, page, codes}: Picture): boolean {
  const inPicture = (place: Frame) =>
    place.top < print.top &&
    place.top > print.top - PICTURE_HEIGHT * size.width &&
    shareColumn(place, print);
  const isOutsider = (line: Line) =>
    !overlap(line.place!, print) &&
    !isIssuerMark(line) &&
    !isUsedStamp(line.key) &&
    (isScreenText(line) ||
      isSentence(line.text) ||
      (WORDS.test(line.text) && !inPicture(line.place!)));
  return (
    codes.size <= 1 &&
    size.height <= TALLEST_CARD * size.width &&
    Math.abs(centerOf(code) / size.width - 0.5) <= MOST_OFF_CENTRE &&
    !page.lines.some(line => isPrivate(line, page) || isOutsider(line))
  );
}

/** The rows of the card's table, its small print and the issuer's mark, down to the first other line. */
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
      (isIssuerMark(line) && !isScreenText(line) && !isSentence(line.text)) ||
      book.named(line.text)?.name === brand.value ||
      (/^[A-Z][A-Z &'.-]+$/.test(line.text) && !isScreenText(line) && isCentred(line.place!)));
  const end = over.findIndex(line => !isLettering(line));
  return end < 0 ? over : over.slice(0, end);
}

/** Where one voucher lies, without the screen around it, who sent it, or another voucher's code. */
export function cropOf(
  fields: Fields,
  code: FoundCode | undefined,
  picture: Picture,
): Photo['crop'] {
  const {page, title, expiry} = fields;
  const known = new Set(sureLinesOf(fields));
  const bars = (code && picture.codes.get(code)) ?? [];
  const anchor = code?.lines[code.lines.length - 1]?.place ?? bars[0] ?? expiry.mention?.line.place;
  const otherCodes = [...picture.codes.values()].filter(areas => areas !== bars);
  // A code with no known place may lie inside any crop.
  if (!anchor || otherCodes.some(areas => areas.length === 0)) return null;

  // A rectangle can't go round these, so it ends at the nearest above the code and below it.
  const barriers = [
    ...otherCodes.flat(),
    ...placesOf(page.lines.filter(line => !known.has(line) && isPrivate(line, page))),
  ];
  const lineHeight = medianOf(placesOf(page.lines).map(({height}) => height));
  const core = [...bars, ...placesOf([...known])];
  const rows = rowsFrom(boxAround(core), page, lineHeight);
  const print = grownOver(anchor, [...core, ...placesOf(rows)], barriers);
  if (isCardAlone(code?.frame ?? anchor, print, picture)) return WHOLE;

  const lettering = letteringOver(print, fields);
  const box = grownOver(print, placesOf(lettering), barriers);
  // The table card has a picture over its brand. Elsewhere only lettering shows one, at its middle.
  const shown = print.top - box.top;
  const headroom = Math.min(
    PICTURE_HEIGHT * print.width - shown,
    title.heading && known.has(title.lines[0]!) && page.isKorean ? Infinity : shown / 2,
  );
  const foreign = placesOf(picture.page.lines).filter(place => !overlap(place, box));
  return withMargins(box, MARGIN * lineHeight, headroom, [...barriers, ...foreign], picture.size);
}
