import type {BrandBook} from '../brand/brandBook';
import {labelledBrand} from '../brand/printedBrand';
import {medianOf, sitsUnder} from '../page/geometry';
import type {Line} from '../page/lines';
import type {Page} from '../page/page';
import {mayBeCutShort} from '../page/pieces';
import {hasHangul, hasLetters, keyOf, readAlike} from '../page/text';
import {scoreOf, sizeOf, type Candidate, type Scene} from './clues';
import {isBoilerplate, isSentence, joinWrapped} from './wording';
import {wrappedFrom} from './wrapping';

/** The product's name, and the smaller line over it, which is usually the brand. */
export interface Title {
  name: string;
  heading: string;
  unsure: boolean;
  /** Where both are printed. */
  lines: Line[];
}

const FULL_DATE = /\d\d ?[년./-] ?\d\d? ?[월./-] ?\d|\d ?월 ?\d\d? ?일/;
const SPECKS = /^[.,'‘’|_ ]+|[,|_ ]+$/g;
const LONGEST_HEADING = 20;
/** Beside the size of the name's type. */
const LARGEST_HEADING = 1.12;
const SURE_SCORE = 6;
const SURE_LEAD = 1.5;

const textOf = (first: string, block: Line[]) =>
  block
    .slice(1)
    .reduce((name, {text}) => joinWrapped(name, text), first)
    .replace(SPECKS, '');

/** Print that runs on along a name's row may be its end or a logo, whether it was joined or not. */
const hasUnclearEnd = (block: Line[], {lines}: Page) =>
  block.some(line => line.mayHoldLogo || mayBeCutShort(line, lines));

function headingOver(line: Line, page: Page, free: ReadonlySet<Line>): Line | undefined {
  const {frame} = line;
  const earlier = page.before(line);
  const over = frame ? earlier.find(other => sitsUnder(other.frame!, frame, 1.6)) : earlier[0];
  if (!over || !free.has(over) || isSentence(over.text) || over.key.length > LONGEST_HEADING) {
    return undefined;
  }
  return sizeOf(over) > LARGEST_HEADING * sizeOf(line) ? undefined : over;
}

function brandLinesAmong(free: ReadonlySet<Line>, page: Page, book: BrandBook) {
  const brandKey = keyOf(labelledBrand(page));
  const likeBrands = new Set(
    [...free].filter(({key, text}) => readAlike(key, brandKey) || book.named(text)),
  );
  // A dish can be named like a shop, but then it stands under the shop's own name.
  const isDish = (line: Line) => {
    const over = headingOver(line, page, free);
    return (
      over &&
      likeBrands.has(over) &&
      hasHangul(line.key) &&
      hasHangul(over.key) &&
      !readAlike(over.key, line.key)
    );
  };
  return new Set([...likeBrands].filter(line => !isDish(line)));
}

/** The title in a picture, whose number is printed on `codeLines`. */
export function chooseTitle(page: Page, book: BrandBook, codeLines: ReadonlySet<Line>): Title {
  const {lines} = page;
  const details = new Set(
    lines.filter(
      line => line.label || page.fieldOn(line) || codeLines.has(line) || FULL_DATE.test(line.text),
    ),
  );
  const [field, ...repeats] = page.fields.filter(
    ({kind, value}) => kind === 'name' && hasLetters(value),
  );
  if (field) {
    const block = wrappedFrom(field.line, page, details);
    const name = textOf(field.value, block);
    const unsure =
      hasUnclearEnd(block, page) || repeats.some(({value}) => !keyOf(name).includes(keyOf(value)));
    return {name, heading: '', unsure, lines: block};
  }

  const free = new Set(lines.filter(line => !details.has(line) && !isBoilerplate(line)));
  const brandLines = brandLinesAmong(free, page, book);
  const taken = new Set(brandLines);
  const candidates: Candidate[] = [];
  for (const line of free) {
    if (taken.has(line) || !hasLetters(line.text)) continue;
    const block = wrappedFrom(line, page, details);
    block.forEach(part => taken.add(part));
    candidates.push({
      block,
      text: textOf(line.text, block),
      heading: headingOver(line, page, free),
    });
  }

  const scene: Scene = {
    page,
    book,
    details,
    detailSize: medianOf([...(details.size > 0 ? details : lines)].map(sizeOf)),
    brandLines,
    firstLines: new Set(candidates.map(({block}) => block[0]!)),
    headings: new Set(candidates.map(({heading}) => heading)),
  };
  const [best, second] = candidates
    .map(candidate => ({...candidate, score: scoreOf(candidate, scene)}))
    .sort((a, b) => b.score - a.score);
  if (!best) return {name: '', heading: '', unsure: false, lines: []};
  return {
    name: best.text,
    heading: best.heading?.text ?? '',
    unsure:
      hasUnclearEnd(best.block, page) ||
      best.score < SURE_SCORE ||
      best.score - (second?.score ?? 0) < SURE_LEAD,
    lines: best.heading ? [best.heading, ...best.block] : best.block,
  };
}
