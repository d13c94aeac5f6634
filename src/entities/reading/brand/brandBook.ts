import {weakMapMemoize} from '@reduxjs/toolkit';
import {KNOWN_BRANDS} from '../../voucher';
import {
  cheapest,
  hasHangul,
  indexBy,
  keyOf,
  misreadCost,
  tidy,
  WHOLE_CHARACTER,
} from '../page/text';

export interface BrandMatch {
  name: string;
  /** The same for all of one brand's spellings. */
  family: string;
  /** The one that matched. */
  spelling: string;
  /** How much of the text had to be taken as misread. */
  cost: number;
}

export interface BrandBook {
  /** The brand that the whole text names. */
  named(text: string): BrandMatch | undefined;
  /** A looser match for a few characters that are known to stand for a brand. */
  resembling(text: string): BrandMatch | undefined;
  /** The first brand that some of the text's words name. */
  within(text: string): BrandMatch | undefined;
  /** The brand that the text starts with, whatever is glued to it. */
  opening(text: string): BrandMatch | undefined;
}

interface Spelling {
  text: string;
  shape: string;
  family: string;
}

const LOOKALIKES: Record<string, string> = {0: 'o', c: 'o', 1: 'i', l: 'i', 5: 's', 6: 'g', 8: 'b'};
const MOST_WORDS = 3;
const LONGEST_BRAND = 20;
/** Lengths of a brand from which it is still known with a whole character wrong, or lost. */
const LONG = {latin: 7, hangul: 6, toLoseOne: 5};

/** A key in which characters that look alike are equal, so that 6S25 is GS25. */
const shapeOf = (text: string) => keyOf(text).replace(/[0c1l568]/g, one => LOOKALIKES[one]!);

const KNOWN: Spelling[] = KNOWN_BRANDS.flatMap(spellings =>
  spellings.map(text => ({text, shape: shapeOf(text), family: spellings[0]!})),
);
const byShape = (spellings: Spelling[]) => new Map(spellings.map(one => [one.shape, one]));
const KNOWN_BY_SHAPE = byShape(KNOWN);

// A misread brand keeps its first or its last character, and its length to within one.
const endsOf = (shape: string, length = shape.length) => [
  `${shape[0]}-${length}`,
  `${length}+${shape[shape.length - 1]}`,
];

const byEnd = (spellings: Spelling[]) =>
  indexBy(spellings, ({shape}) => [-1, 0, 1].flatMap(more => endsOf(shape, shape.length + more)));
const KNOWN_BY_END = byEnd(KNOWN);

/** Many shops share these words, which say nothing about which one this is. */
export const withoutTrade = (brand: string) =>
  brand.replace(/커피|카페|치킨|피자|마트|통닭|다방|문고/g, '');

function allowedCost(shape: string): number {
  if (!hasHangul(shape)) return shape.length >= LONG.latin ? WHOLE_CHARACTER : 0;
  if (shape.length <= 3) return shape.length - 2;
  if (shape.length === 4 && withoutTrade(shape) !== shape) return 2;
  return shape.length >= LONG.hangul ? WHOLE_CHARACTER + 1 : WHOLE_CHARACTER;
}

function costOfReading(shape: string, known: string): number {
  const spareLength = known.length >= LONG.toLoseOne ? 1 : 0;
  if (Math.abs(shape.length - known.length) > spareLength) return Infinity;
  return misreadCost(shape, known, allowedCost(known));
}

function costOfScrap(shape: string, known: string): number {
  const lost = known.length - shape.length;
  if (shape.length > 3 || lost < 0 || lost > 1) return Infinity;
  const cost = misreadCost(shape, known);
  return cost <= (lost || !hasHangul(shape) ? WHOLE_CHARACTER : shape.length - 1) ? cost : Infinity;
}

const indexSaved = weakMapMemoize((savedBrands: readonly string[] = []) => {
  const saved = [...new Set(savedBrands)].map(text => {
    const shape = shapeOf(tidy(text));
    return {text, shape, family: KNOWN_BY_SHAPE.get(shape)?.family ?? text};
  });
  return {saved, savedByShape: byShape(saved), indexes: [byEnd(saved), KNOWN_BY_END]};
});

/** Looks brands up among the known ones and the user's own, whose spelling is the one given back. */
export function brandBook(
  savedBrands: readonly string[] | undefined,
  preferKorean: boolean,
): BrandBook {
  const {saved, savedByShape, indexes} = indexSaved(savedBrands);

  function matchOf(spelling: Spelling | undefined, shape: string): BrandMatch | undefined {
    if (!spelling || !shape) return undefined;
    const {text, family} = spelling;
    const usual = preferKorean && !hasHangul(text) ? family : text;
    const name = saved.find(own => own.family === family)?.text ?? usual;
    return {name, family, spelling: text, cost: misreadCost(shape, spelling.shape)};
  }

  const exactly = (shape: string) => savedByShape.get(shape) ?? KNOWN_BY_SHAPE.get(shape);
  const nearly = (shape: string, costOf = costOfReading) =>
    cheapest(
      indexes.flatMap(index => endsOf(shape).flatMap(end => index.get(end) ?? [])),
      one => costOf(shape, one.shape),
    );

  // Many rules ask about the same few lines.
  const named = weakMapMemoize((text: string) => {
    const shape = shapeOf(text);
    return matchOf(exactly(shape) ?? nearly(shape), shape);
  });

  function within(text: string) {
    const parts = text.split(/[\s/,_()[\]]+/).map(shapeOf);
    for (let from = 0; from < parts.length; from++) {
      for (let count = MOST_WORDS; count > 0; count--) {
        const shape = parts.slice(from, from + count).join('');
        const match = matchOf(exactly(shape), shape);
        if (match) return match;
      }
    }
    return undefined;
  }

  function opening(text: string) {
    for (let shape = shapeOf(text).slice(0, LONGEST_BRAND); shape; shape = shape.slice(0, -1)) {
      if (exactly(shape)) return matchOf(exactly(shape), shape);
    }
    return undefined;
  }

  const resembling = (text: string) => matchOf(nearly(shapeOf(text), costOfScrap), shapeOf(text));

  return {named, resembling, within, opening};
}
