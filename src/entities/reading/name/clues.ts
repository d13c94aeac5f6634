import type {BrandBook} from '../brand/brandBook';
import {bottomOf, medianOf, shareColumn, shareRow, typeSize} from '../page/geometry';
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

interface Scene {
  page: Page;
  book: BrandBook;
  candidates: Candidate[];
  /** Labels, their values, dates and the printed number. */
  details: Line[];
  brandLines: Line[];
}

type Clue = (candidate: Candidate, scene: Scene) => boolean | number;

/** Leaves room for the bars or a QR code between the name and the number. */
const MOST_LINES_TO_DETAILS = 10;

const sizeOf = ({text, frame}: Line) => (frame ? typeSize(text, frame) : 1);

function sizeBesideDetails({block}: Candidate, {details, page}: Scene): number {
  return sizeOf(block[0]!) / medianOf((details.length ? details : page.lines).map(sizeOf));
}

const standsUnderBrand: Clue = ({heading}, {brandLines}) =>
  heading !== undefined && brandLines.includes(heading);

const hasHeading: Clue = ({heading}) => heading !== undefined;

const headsAnother: Clue = ({block, text}, {candidates}) =>
  !soundsLikeProduct(text) && candidates.some(({heading}) => heading === block[0]);

const leadsIntoDetails: Clue = ({block}, {page: {lines}, details, candidates}) => {
  const last = block[block.length - 1]!;
  const {frame} = last;
  const next = lines.slice(lines.indexOf(last) + 1).find(line => {
    if (details.includes(line)) return true;
    const isRival = line.key.length > 2 && candidates.some(other => other.block[0] === line);
    return (
      isRival &&
      (!frame ||
        (shareColumn(block[0]!.frame!, line.frame!) && sizeOf(line) > 0.85 * sizeOf(block[0]!)))
    );
  });
  if (!next || !details.includes(next)) return false;
  return !frame || next.frame!.top - bottomOf(frame) < MOST_LINES_TO_DETAILS * sizeOf(block[0]!);
};

const liesAmongDetails: Clue = ({block: [first]}, {page: {lines}, details}) => {
  const {frame} = first!;
  const above = details.filter(line => lines.indexOf(line) < lines.indexOf(first!));
  return (
    above.length > 2 || details.some(line => frame && line.label && shareRow(frame, line.frame!))
  );
};

const isTagged: Clue = ({text}, {book}) => {
  const tag = brandTagOf(text);
  return tag !== '' && keyOf(tag) !== keyOf(text) && (book.named(tag) ? 1 : 0.5);
};

const isLarge: Clue = (candidate, scene) => sizeBesideDetails(candidate, scene) > 1.1;

const isOutOfScale: Clue = (candidate, scene) => {
  const size = sizeBesideDetails(candidate, scene);
  return size > 2.4 || size < 0.75;
};

const namesProduct: Clue = ({text}) => soundsLikeProduct(text);

const isGreetingOrNotice: Clue = ({text}) => isSentence(text);

const isForeignLettering: Clue = ({text}, {page}) => page.isKorean && !hasHangul(text);

const isScrap: Clue = ({text}) => !/[가-힣]{2}|[a-z]{3}|\d원/i.test(text);

/** Settles ties, so that with no other clue the name is the longest line. */
const isLong: Clue = ({text}) => 1 - 8 / (8 + keyOf(text).length);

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
