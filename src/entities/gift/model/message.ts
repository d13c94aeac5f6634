import {countGraphemes} from 'unicode-segmenter/grapheme';
import {datesFor, dictionaryFor, type Dictionary, type Language} from '../../../shared/i18n';
import {titleOf, type Voucher} from '../../voucher';

export const MESSAGE_LIMIT = 300;

/** As a person counts: a Hangul syllable or a family emoji is one. */
export const lengthOfMessage = (text: string): number => countGraphemes(text);

/** Whether losing this text would lose something that the user wrote. */
export const isOwnWords = (text: string, strings: Dictionary): boolean =>
  text.trim() !== '' && !Object.values(strings.gift.templates).includes(text);

/** Enough to redeem the gift where only text arrives. The memo is private, and stays out. */
export function footerOf(voucher: Voucher, language: Language): string {
  const {gift} = dictionaryFor(language);
  return [
    titleOf(voucher),
    voucher.barcodeValue && gift.number(voucher.barcodeValue),
    gift.validUntil(datesFor(language).format(voucher.expiryDate, 'withYear')),
  ]
    .filter(Boolean)
    .join('\n');
}

export const giftTextOf = (message: string, voucher: Voucher, language: Language): string =>
  [message.trim(), footerOf(voucher, language)].filter(Boolean).join('\n\n');
