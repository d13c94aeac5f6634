import type {BrandBook} from '../brand/brandBook';
import {hasHangul, keyOf, readAlike} from '../page/text';

const TAG = new RegExp(
  [
    /^[[【]([^\]】]+)[\]】] ?/,
    // A square bracket is easily read as a round one, a letter or a digit.
    /^\[([^(]*?[가-힣])[1lIJ|] ?/,
    /^[[({]([^()\]]+)[)}\]] ?/,
    /^(?:[1lI|](?=[가-힣]))?([^_[\]]{2,12})[_\]] ?/,
  ]
    .map(({source}) => source)
    .join('|'),
);

const CLOSES_LATER = /^[^([]+[)\]]/;
const MISREAD_BRACKET = /^(?:[|)\]}]|[lIJj](?![a-zA-Z])|1(?![\d,만천]))/;

/** The X of "[X] name" or "X_name", which may be the brand. */
export function brandTagOf(name: string): string {
  return TAG.exec(name)?.slice(1).find(Boolean)?.trim() ?? '';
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

/** Parts the name from a brand that it runs into, or whose brackets were misread: r던킨1도넛. */
export function withoutGluedBrand(name: string, brand: string): string {
  if (brand && name.startsWith(brand))
    return brand + name.slice(brand.length).replace(/^[가-힣]{2}/, ' $&');
  const rest = name.slice(1 + brand.length);
  const isTag =
    !hasHangul(name.slice(0, 1)) &&
    readAlike(keyOf(name.slice(1, 1 + brand.length)), keyOf(brand)) &&
    !CLOSES_LATER.test(rest);
  return (isTag && rest.replace(MISREAD_BRACKET, '').trim()) || name;
}
