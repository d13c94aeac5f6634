import type {Voucher} from '../../entities/voucher';
import {withoutSeparators} from '../../shared/lib';

const FIRST_FINAL = 0x11a8;
const FINALS_AS_INITIALS =
  'ㄱ ㄲ ㄱㅅ ㄴ ㄴㅈ ㄴㅎ ㄷ ㄹ ㄹㄱ ㄹㅁ ㄹㅂ ㄹㅅ ㄹㅌ ㄹㅍ ㄹㅎ ㅁ ㅂ ㅂㅅ ㅅ ㅆ ㅇ ㅈ ㅊ ㅋ ㅌ ㅍ ㅎ'
    .normalize('NFKD')
    .split(' ');

/** Hangul is compared key by key: on the way to 아이 a keyboard shows 앙, which must match too. */
export const fold = (text: string): string =>
  withoutSeparators(text)
    .toLowerCase()
    .normalize('NFD')
    .replace(
      /[\u11a8-\u11c2]/g,
      final => FINALS_AS_INITIALS[final.charCodeAt(0) - FIRST_FINAL] ?? final,
    );

const searchTexts = new WeakMap<Voucher, string>();

export function searchTextOf(voucher: Voucher): string {
  let text = searchTexts.get(voucher);
  if (text === undefined) {
    // Brand and name run together, as people say them. The number stands apart.
    text = `${fold(voucher.brand + voucher.name)} ${fold(voucher.barcodeValue)}`;
    searchTexts.set(voucher, text);
  }
  return text;
}
