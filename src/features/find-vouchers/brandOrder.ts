import {lruMemoize} from '@reduxjs/toolkit';
import {groupByBrand, spellingsOf, type BrandGroup, type Voucher} from '../../entities/voucher';

// Collating is slow on a phone, so it is done once for all saved brands, and not for each search.
const ranksOf = lruMemoize((savedBrands: string[]) => {
  const names = new Set(savedBrands.flatMap(brand => [brand, ...spellingsOf(brand).slice(0, 1)]));
  const {compare} = new Intl.Collator('ko');
  return new Map([...names].sort(compare).map((name, rank) => [name, rank]));
});

/** 가나다, then A to Z, then the vouchers with no brand. */
export function inBrandOrder(vouchers: Voucher[], savedBrands: string[]): BrandGroup[] {
  const ranks = ranksOf(savedBrands);
  const rankOf = ({key, name}: BrandGroup) => ranks.get(key && name) ?? ranks.size;
  return groupByBrand(vouchers).sort((a, b) => rankOf(a) - rankOf(b));
}
