import type {BrandBook} from '../brand/brandBook';
import {bottomOf, shareColumn, shareRow, typeSize} from '../page/geometry';
import type {Line} from '../page/lines';
import type {Page} from '../page/page';
import {hasHangul, keyOf} from '../page/text';
import {brandTagOf} from './brandTag';
import {isSentence, soundsLikeProduct} from './wording';

/** Lines that may be the name. */
export interface Candidate {
  block: Line[];
  text: string;
  heading?: Line;
}

export interface Scene {
  page: Page;
  book: BrandBook;
  /** Labels, their values, dates and the printed number. */
  details: ReadonlySet<Line>;
  /** The usual size of their type. */
  detailSize: number;
  brandLines: ReadonlySet<Line>;
  /** The first lines of all candidates, and the lines over those. */
  firstLines: ReadonlySet<Line>;
  headings: ReadonlySet<Line | undefined>;
}

type Clue = (candidate: Candidate, scene: Scene) => boolean | number;

/** Leaves room for the bars or a QR code between the name and the number. */
const MOST_LINES_TO_DETAILS = 10;
const MOST_DETAILS_ABOVE = 2;
/** Smaller type than this, beside the name's, is a caption and no rival. */
const SMALLEST_RIVAL = 0.85;
/** Sizes of type, beside that of the details. */
const SIZE = {smallest: 0.75, large: 1.1, largest: 2.4};
/** The length that earns half of `isLong`. */
const MIDDLING_LENGTH = 8;

export const sizeOf = ({text, frame}: Line) => (frame ? typeSize(text, frame) : 1);

const sizeBesideDetails = ({block}: Candidate, {detailSize}: Scene) =>
  sizeOf(block[0]!) / detailSize;

const standsUnderBrand: Clue = ({heading}, {brandLines}) =>
  heading !== undefined && brandLines.has(heading);

const hasHeading: Clue = ({heading}) => heading !== undefined;

const headsAnother: Clue = ({block, text}, {headings}) =>
  !soundsLikeProduct(text) && headings.has(block[0]);

const leadsIntoDetails: Clue = ({block}, {page, details, firstLines}) => {
  const last = block[block.length - 1]!;
  const {frame} = last;
  const next = page.after(last).find(line => {
    if (details.has(line)) return true;
    const isRival = line.key.length > 2 && firstLines.has(line);
    return (
      isRival &&
      (!frame ||
        (shareColumn(block[0]!.frame!, line.frame!) &&
          sizeOf(line) > SMALLEST_RIVAL * sizeOf(block[0]!)))
    );
  });
  if (!next || !details.has(next)) return false;
  return !frame || next.frame!.top - bottomOf(frame) < MOST_LINES_TO_DETAILS * sizeOf(block[0]!);
};

const liesAmongDetails: Clue = ({block: [first]}, {page, details}) => {
  const {frame} = first!;
  const above = page.before(first!);
  return (
    above.filter(line => details.has(line)).length > MOST_DETAILS_ABOVE ||
    [...above, ...page.after(first!)].some(
      line => frame && line.label && shareRow(frame, line.frame!),
    )
  );
};

const isTagged: Clue = ({text}, {book}) => {
  const tag = brandTagOf(text);
  return tag !== '' && keyOf(tag) !== keyOf(text) && (book.named(tag) ? 1 : 0.5);
};

const isLarge: Clue = (candidate, scene) => sizeBesideDetails(candidate, scene) > SIZE.large;

const isOutOfScale: Clue = (candidate, scene) => {
  const size = sizeBesideDetails(candidate, scene);
  return size > SIZE.largest || size < SIZE.smallest;
};

const namesProduct: Clue = ({text}) => soundsLikeProduct(text);

const isGreetingOrNotice: Clue = ({text}) => isSentence(text);

const isForeignLettering: Clue = ({text}, {page}) => page.isKorean && !hasHangul(text);

const isScrap: Clue = ({text}) => !/[가-힣]{2}|[a-z]{3}|\d원/i.test(text);

/** Settles ties, so that with no other clue the name is the longest line. */
const isLong: Clue = ({text}) => 1 - MIDDLING_LENGTH / (MIDDLING_LENGTH + keyOf(text).length);

const WEIGHTS: [Clue, number][] = [
  [standsUnderBrand, 4],
  [leadsIntoDetails, 3],
  [isTagged, 3],
  [isLong, 3],
  [namesProduct, 2],
  [isLarge, 1.5],
  [hasHeading, 1],
  [headsAnother, -1],
  [isOutOfScale, -2],
  [liesAmongDetails, -2],
  [isForeignLettering, -4],
  [isGreetingOrNotice, -5],
  [isScrap, -5],
];

export const scoreOf = (candidate: Candidate, scene: Scene) =>
  WEIGHTS.reduce((sum, [clue, weight]) => sum + weight * Number(clue(candidate, scene)), 0);
