import {brandTagOf} from '../name/brandTag';
import type {Title} from '../name/chooseTitle';
import {hasStraySigns, isCampaign} from '../name/wording';
import type {Finding, Page} from '../page/page';
import {mayBeCutShort} from '../page/pieces';
import {cheapest, hasLetters, keyOf, misreadCost, WHOLE_CHARACTER} from '../page/text';
import type {BrandBook} from './brandBook';
import {isMisreadingOf} from './nearMatch';
import {labelledBrand, openingBracket, senderOf, withoutExtras} from './printedBrand';

interface Brand extends Finding {
  /** The known brand that the print resembles, or the print that was mended. */
  other?: string;
}

interface Sources {
  page: Page;
  book: BrandBook;
  name: string;
  labelled: string;
  /** The label's value, the line over the name and the name's tag, as far as there are any. */
  printed: string[];
}

type Rule = (sources: Sources) => Brand | undefined;
/** A rule about one of the `printed` texts. */
type TextRule = (text: string, sources: Sources) => Brand | undefined;

/** Costs of misreading, in parts of a syllable. */
const MOST_MENDED_UNASKED = 1;
const MOST_MISREAD_TWICE = 2;
const MOST_GARBLED_A_CHARACTER = WHOLE_CHARACTER / 2;
/** A logo often comes back as this many letters. */
const LONGEST_SCRAP = 2;

/** A shorter brand starts too many other words. */
const SHORTEST_GLUED = 3;
const GLUED_EXTRA = /[r1lI|{]?(?:모바일)?(?:금액권|교환권|상품권).*/;

const isScrap = (text: string) => keyOf(text).length <= LONGEST_SCRAP && /^\w*$/.test(keyOf(text));

const mayBeGarbled = (text: string, brand: string) =>
  isScrap(text) ||
  misreadCost(keyOf(text), keyOf(brand)) <= MOST_GARBLED_A_CHARACTER * keyOf(brand).length;

const isRepeated = (text: string, {printed}: Sources) =>
  printed.filter(one => keyOf(one) === keyOf(text)).length > 1;

/** The colon before a value is easily read as a 1. */
const firstWord = (text: string) => text.replace(/^[1lI] ?/, '').split(' ')[0]!;

function firstResult<Item>(items: Item[], resultOf: (item: Item) => Brand | undefined) {
  for (const item of items) {
    const brand = resultOf(item);
    if (brand) return brand;
  }
  return undefined;
}

const remnantOfKnownBrand: TextRule = (text, sources) => {
  const {page, book, labelled, printed} = sources;
  if (page.isExact || text !== labelled || printed.some(one => book.named(one))) return undefined;
  const match = book.resembling(text);
  if (!match || (keyOf(text).length > LONGEST_SCRAP && isRepeated(text, sources))) return undefined;
  return isMisreadingOf(match, text, page, book)
    ? {value: match.name, unsure: true, other: text}
    : {value: text, unsure: true, other: match.name};
};

/** Two equal readings far from any known brand are another shop, not the same slip twice. */
const unknownShopPrintedTwice: TextRule = (text, sources) => {
  if (!isRepeated(text, sources) || !hasLetters(text)) return undefined;
  const match = sources.book.named(text);
  if (match && match.cost <= MOST_MISREAD_TWICE) return undefined;
  return {value: text, unsure: hasStraySigns(text), other: match?.name};
};

const knownBrand: TextRule = (text, {page, book, labelled}) => {
  const whole = book.named(text) ?? book.within(text);
  const match = whole ?? book.named(firstWord(text));
  if (!match) return undefined;
  const mayBeAnotherShop = text === labelled || page.isExact;
  if (mayBeAnotherShop && !isMisreadingOf(match, whole ? text : firstWord(text), page, book)) {
    return {value: text, unsure: !page.isExact, other: match.name};
  }
  const overrulesLabel =
    text !== labelled && hasLetters(labelled) && !mayBeGarbled(labelled, match.name);
  if (overrulesLabel) return {value: match.name, unsure: true, other: labelled};
  return {
    value: match.name,
    unsure: match.cost > MOST_MENDED_UNASKED,
    other: match.cost > 0 ? text : undefined,
  };
};

/** GS25[금액권] with its brackets misread or left out. */
const knownBrandWithExtraGluedOn: TextRule = (text, {book}) => {
  const match = GLUED_EXTRA.test(text) && book.named(text.replace(GLUED_EXTRA, ''));
  return match && match.cost === 0 ? {value: match.name, unsure: false} : undefined;
};

const TEXT_RULES = [
  remnantOfKnownBrand,
  unknownShopPrintedTwice,
  knownBrand,
  knownBrandWithExtraGluedOn,
];

const whereBrandsArePrinted: Rule = sources =>
  firstResult(sources.printed, text => firstResult(TEXT_RULES, rule => rule(text, sources)));

const labelInMessage: Rule = ({page, labelled}) =>
  page.isExact && hasLetters(labelled) ? {value: labelled, unsure: false} : undefined;

/** A brand in the product's name shows that the opening bracket is only a sponsor. */
const nameInMessage: Rule = ({page, book, name}) => {
  const match = page.isExact ? book.within(name) : undefined;
  return match && {value: match.name, unsure: book.opening(name)?.family !== match.family};
};

const openingOfMessage: Rule = ({page, book, name, printed}) => {
  const opening = openingBracket(page);
  if (!opening) return undefined;
  const match = book.within(opening);
  if (match) return {value: match.name, unsure: printed.length > 0};
  return {value: opening, unsure: !keyOf(name).includes(keyOf(opening)), other: printed[0]};
};

const logoOrMention: Rule = ({page, book, name, printed}) => {
  const worded = page.lines.filter(({text}) => hasLetters(text));
  const alone = worded
    .flatMap(({text, label}) => (label ? [] : (book.named(text) ?? [])))
    .filter(({cost}) => cost === 0 || !page.isExact);
  const match =
    book.within(name) ??
    cheapest(alone, ({cost}) => cost) ??
    worded
      .map(({text, label}) => (label?.kind === 'person' ? undefined : book.within(text)))
      .find(Boolean);
  const isUnopposed = match && mayBeGarbled(printed.find(hasLetters) ?? '', match.name);
  return isUnopposed ? {value: match.name, unsure: true} : undefined;
};

const labelAsPrinted: Rule = ({labelled, printed}) =>
  hasLetters(labelled)
    ? {value: labelled, unsure: printed.length > 1 || hasStraySigns(labelled) || isScrap(labelled)}
    : undefined;

const guessFromTitle: Rule = ({book, name, printed}) => {
  const value = book.within(name)?.name ?? printed.find(hasLetters);
  return value ? {value, unsure: true} : undefined;
};

const gluedToName: Rule = ({book, name}) => {
  const match = book.opening(name);
  return match && match.spelling.length >= SHORTEST_GLUED
    ? {value: match.name, unsure: true}
    : undefined;
};

const senderOfMessage: Rule = ({page}) => {
  const value = senderOf(page);
  return value ? {value, unsure: true} : undefined;
};

/** The first rule that gives a brand decides. */
const RULES = [
  whereBrandsArePrinted,
  labelInMessage,
  nameInMessage,
  openingOfMessage,
  logoOrMention,
  labelAsPrinted,
  guessFromTitle,
  gluedToName,
  senderOfMessage,
];

export function chooseBrand(page: Page, book: BrandBook, {name, heading}: Title): Brand {
  const labelled = labelledBrand(page);
  const tag = brandTagOf(name);
  // In a message only a bracket, or a known brand, makes a tag: 입장권_B has none.
  const isTag = !isCampaign(tag) && (!page.isExact || name.startsWith('[') || book.named(tag));
  const printed = [labelled, withoutExtras(heading), isTag ? tag : ''].filter(Boolean);
  const sources = {page, book, name, labelled, printed};
  const brand = firstResult(RULES, rule => rule(sources)) ?? {value: '', unsure: false};
  const isCut = page.fields.some(
    ({kind, line}) => kind === 'brand' && mayBeCutShort(line, page.lines),
  );
  return {...brand, unsure: brand.unsure || isCut};
}
