import {weakMapMemoize} from '@reduxjs/toolkit';
import {searchKeyOf} from '../../../shared/lib';
import {KNOWN_BRANDS} from './knownBrands';

const SPELLINGS_BY_KEY = new Map(
  KNOWN_BRANDS.flatMap(spellings => spellings.map(text => [searchKeyOf(text), spellings] as const)),
);

/** Every known spelling of this brand, the usual one first. */
export const spellingsOf = (brand: string): readonly string[] =>
  SPELLINGS_BY_KEY.get(searchKeyOf(brand)) ?? [brand];

/** The same for all of one brand's spellings. */
export const brandKeyOf = weakMapMemoize((brand: string) =>
  searchKeyOf(spellingsOf(brand)[0] ?? brand),
);
