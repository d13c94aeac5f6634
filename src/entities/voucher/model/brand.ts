import {weakMapMemoize} from '@reduxjs/toolkit';
import {searchKeyOf} from '../../../shared/lib';
import {KNOWN_BRANDS, NICKNAMES} from './knownBrands';
import type {Voucher} from './voucher';

const SPELLINGS_BY_KEY = new Map(
  KNOWN_BRANDS.flatMap(printed => {
    const spellings = [...printed, ...printed.flatMap(text => NICKNAMES[text] ?? [])];
    return spellings.map(text => [searchKeyOf(text), spellings] as const);
  }),
);

/** Every known spelling and nickname of this brand, the usual one first. */
export const spellingsOf = (brand: string): readonly string[] =>
  SPELLINGS_BY_KEY.get(searchKeyOf(brand)) ?? [brand];

/** The same for all of one brand's spellings. */
export const brandKeyOf = weakMapMemoize((brand: string) =>
  searchKeyOf(spellingsOf(brand)[0] ?? brand),
);

export interface BrandGroup {
  /** Empty for the vouchers that have no brand. */
  key: string;
  /** As its vouchers spell it or, where they differ, as it is usually spelt. */
  name: string;
  vouchers: Voucher[];
}

/** Keeps the order given, within each brand and between their first vouchers. */
export function groupByBrand(vouchers: Voucher[]): BrandGroup[] {
  const groups = new Map<string, BrandGroup>();
  for (const voucher of vouchers) {
    const key = brandKeyOf(voucher.brand);
    const group = groups.get(key);
    if (group) group.vouchers.push(voucher);
    else groups.set(key, {key, name: voucher.brand, vouchers: [voucher]});
  }
  return [...groups.values()].map(group =>
    group.vouchers.every(({brand}) => brand === group.name)
      ? group
      : {...group, name: spellingsOf(group.name)[0] ?? group.name},
  );
}
