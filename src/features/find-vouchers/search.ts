import type {Voucher} from '../../entities/voucher';
import {withoutSeparators} from '../../shared/lib';

const FIRST_FINAL = 0x11a8;
const FINALS_AS_INITIALS =
  'ㄱ ㄲ ㄱㅅ ㄴ ㄴㅈ ㄴㅎ ㄷ ㄹ ㄹㄱ ㄹㅁ ㄹㅂ ㄹㅅ ㄹㅌ ㄹㅍ ㄹㅎ ㅁ ㅂ ㅂㅅ ㅅ ㅆ ㅇ ㅈ ㅊ ㅋ ㅌ ㅍ ㅎ'
    .normalize('NFKD')
    .split(' ');

// Each vowel that takes two keys, followed by those keys.
const VOWEL_KEYS = Object.fromEntries(
  'ㅘㅗㅏ ㅙㅗㅐ ㅚㅗㅣ ㅝㅜㅓ ㅞㅜㅔ ㅟㅜㅣ ㅢㅡㅣ'
    .normalize('NFKD')
    .split(' ')
    .map(entry => [entry.charAt(0), entry.slice(1)]),
);

/** Hangul is compared key by key: on the way to 아이 a keyboard shows 앙, which must match too. */
const fold = (text: string): string =>
  withoutSeparators(text)
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u116a-\u1174]/g, vowel => VOWEL_KEYS[vowel] ?? vowel)
    .replace(
      /[\u11a8-\u11c2]/g,
      final => FINALS_AS_INITIALS[final.charCodeAt(0) - FIRST_FINAL] ?? final,
    );

const searchTexts = new WeakMap<Voucher, string>();

function searchTextOf(voucher: Voucher): string {
  let text = searchTexts.get(voucher);
  if (text === undefined) {
    // Brand and name run together, as people say them. The number stands apart.
    text = `${fold(voucher.brand + voucher.name)} ${fold(voucher.barcodeValue)}`;
    searchTexts.set(voucher, text);
  }
  return text;
}

/** The query as one phrase, or failing that its words in any order, as in "brand product". */
export function search(vouchers: Voucher[], query: string): Voucher[] {
  const holding = (parts: string[]) =>
    vouchers.filter(voucher => parts.every(part => searchTextOf(voucher).includes(part)));
  // The groups of a number are not words.
  const words = query
    .replace(/(\d)\s+(?=\d)/g, '$1')
    .split(/\s+/)
    .map(fold)
    .filter(Boolean);
  if (words.length === 0) return vouchers;
  const exact = holding([words.join('')]);
  return exact.length > 0 ? exact : holding(words);
}
