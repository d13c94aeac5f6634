import {printedCodes} from '../barcode/printedCodes';
import type {BrandBook} from '../brand/brandBook';
import {sitsUnder, typeSize} from '../page/geometry';
import type {Line} from '../page/lines';
import type {Page} from '../page/page';
import {hasHangul, hasLetters, keyOf, readAlike} from '../page/text';
import {scoreOf, type Candidate} from './clues';
import {isPackaging, isSentence, joinWrapped} from './wording';
import {wrappedFrom} from './wrapping';

/** The product's name, and the smaller line over it, which is usually the brand. */
export interface Title {
  name: string;
  heading: string;
  unsure: boolean;
}

const FULL_DATE = /\d\d ?[년./-] ?\d\d? ?[월./-] ?\d|\d ?월 ?\d\d? ?일/;
const SPECKS = /^[.,'‘’|_ ]+|[,|_ ]+$/g;
const LONGEST_HEADING = 20;
const SURE_SCORE = 6;
const SURE_LEAD = 1.5;

const textOf = (first: string, block: Line[]) =>
  block
    .slice(1)
    .reduce((name, {text}) => joinWrapped(name, text), first)
    .replace(SPECKS, '');

function headingOver(line: Line, lines: Line[], free: ReadonlySet<Line>): Line | undefined {
  const {frame} = line;
  const earlier = lines.slice(0, lines.indexOf(line)).reverse();
  const over = frame ? earlier.find(other => sitsUnder(other.frame!, frame, 1.6)) : earlier[0];
  if (!over || !free.has(over) || isSentence(over.text) || over.key.length > LONGEST_HEADING) {
    return undefined;
  }
  const isLarger = frame && typeSize(over.text, over.frame!) > 1.12 * typeSize(line.text, frame);
  return isLarger ? undefined : over;
}

export function chooseTitle(page: Page, book: BrandBook, labelledBrand: string): Title {
  const {lines} = page;
  const codeLines = printedCodes(page).map(({line}) => line);
  const details = lines.filter(
    line =>
      line.label || page.fieldOn(line) || codeLines.includes(line) || FULL_DATE.test(line.text),
  );
  const free = new Set(lines.filter(line => !details.includes(line) && !isPackaging(line)));

  const field = page.fields.find(({kind, value}) => kind === 'name' && hasLetters(value));
  if (field) {
    return {
      name: textOf(field.value, wrappedFrom(field.line, lines, details)),
      heading: '',
      unsure: false,
    };
  }

  const brandKey = keyOf(labelledBrand);
  const likeBrands = [...free].filter(
    ({key, text}) => readAlike(key, brandKey) || book.named(text),
  );
  // A dish can be named like a shop, but then it stands under the shop's own name.
  const brandLines = likeBrands.filter(line => {
    const over = headingOver(line, lines, free);
    return (
      !over ||
      !likeBrands.includes(over) ||
      !hasHangul(line.key) ||
      !hasHangul(over.key) ||
      readAlike(over.key, line.key)
    );
  });
  const taken = new Set(brandLines);
  const candidates: Candidate[] = [];
  for (const line of free) {
    if (taken.has(line) || !hasLetters(line.text)) continue;
    const block = wrappedFrom(line, lines, details);
    block.forEach(part => taken.add(part));
    candidates.push({
      block,
      text: textOf(line.text, block),
      heading: headingOver(line, lines, free),
    });
  }

  const scene = {page, book, candidates, details, brandLines};
  const [best, second] = candidates
    .map(candidate => ({...candidate, score: scoreOf(candidate, scene)}))
    .sort((a, b) => b.score - a.score);
  if (!best) return {name: '', heading: '', unsure: false};
  return {
    name: best.text,
    heading: best.heading?.text ?? '',
    unsure: best.score < SURE_SCORE || best.score - (second?.score ?? 0) < SURE_LEAD,
  };
}
