import type {Day} from '../../shared/lib';
import type {FoundCode} from './barcode/findCodes';
import type {BrandBook} from './brand/brandBook';
import {chooseBrand} from './brand/chooseBrand';
import {chooseExpiry} from './expiry/chooseExpiry';
import {withoutBrandTag, withoutGluedBrand} from './name/brandTag';
import {chooseTitle} from './name/chooseTitle';
import {messageTitle} from './name/messageTitle';
import {respelled} from './name/respell';
import {hasStraySigns} from './name/wording';
import type {Page} from './page/page';

export type Fields = ReturnType<typeof readFields>;

/** What the print says of one voucher or pack, whose `page` this is. */
export function readFields(page: Page, codes: FoundCode[], book: BrandBook, today: Day) {
  const codeLines = new Set(codes.flatMap(({lines}) => lines));
  const title = (page.isExact ? messageTitle : chooseTitle)(page, book, codeLines);
  const brand = chooseBrand(page, book, title);
  const untagged = withoutBrandTag(title.name, brand.value, book);
  const value = page.isExact ? untagged : respelled(withoutGluedBrand(untagged, brand.value));
  const name = {value, unsure: title.unsure || (!page.isExact && hasStraySigns(value))};
  return {page, book, title, name, brand, expiry: chooseExpiry(page, today)};
}

/** A list may print a field once for all its vouchers. Those that lack it get it as a guess. */
export function shareMissingFields(vouchers: Fields[]): Fields[] {
  const lend = <Key extends 'name' | 'brand' | 'expiry'>(key: Key) => {
    const value = vouchers.find(fields => fields[key].value)?.[key].value ?? '';
    return (fields: Fields) =>
      fields[key].value ? fields[key] : {...fields[key], value, unsure: true};
  };
  const [name, brand, expiry] = [lend('name'), lend('brand'), lend('expiry')];
  return vouchers.map(fields => ({
    ...fields,
    name: name(fields),
    brand: brand(fields),
    expiry: expiry(fields),
  }));
}
