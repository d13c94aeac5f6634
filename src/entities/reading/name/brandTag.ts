import type {BrandBook} from '../brand/brandBook';
import {keyOf, readAlike} from '../page/text';

const TAG = /^[[(【{]([^\])】}]+)[\])】}] ?|^([^_[\]]{2,12})[_\]] ?/;

/** The X of "[X] name" or "X_name", which may be the brand. */
export function brandTagOf(name: string): string {
  const match = TAG.exec(name);
  return (match?.[1] ?? match?.[2] ?? '').trim();
}

/** Drops the tag where it only repeats the brand. */
export function withoutBrandTag(name: string, brand: string, book: BrandBook): string {
  const tag = brandTagOf(name);
  if (!tag) return name;
  const family = book.named(tag)?.family;
  const repeatsBrand = family
    ? family === book.named(brand)?.family
    : readAlike(keyOf(tag), keyOf(brand));
  return (repeatsBrand && name.replace(TAG, '')) || name;
}
