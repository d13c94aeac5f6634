import {countGraphemes} from 'unicode-segmenter/grapheme';
import {datesFor, DICTIONARIES, dictionaryFor, type Language} from '../../../shared/i18n';
import {balanceOf, GS1_SEPARATOR, titleOf, type Voucher} from '../../voucher';

export const MESSAGE_LIMIT = 300;

/** As a person counts: a Hangul syllable or a family emoji is one. */
export const lengthOfMessage = (text: string): number => countGraphemes(text);

const TEMPLATE_TEXTS = new Set(
  Object.values(DICTIONARIES).flatMap(({gift}) => [
    ...Object.values(gift.templates),
    ...Object.values(gift.polite?.templates ?? {}),
  ]),
);

/** In any language or form, since both can change under a draft. */
export const isTemplateText = (text: string): boolean => TEMPLATE_TEXTS.has(text);

/** Whether losing this text would lose something that the user wrote. */
export const isOwnWords = (text: string): boolean => text.trim() !== '' && !isTemplateText(text);

/** Without the blank lines around it. The first line keeps its indent, like any other. */
export const trimMessage = (text: string): string => text.replace(/^\s*\n/, '').trimEnd();

export const validityOf = ({expiryDate}: Voucher, language: Language): string =>
  dictionaryFor(language).gift.validUntil(datesFor(language).format(expiryDate, 'withYear'));

/** Enough to redeem the gift where only text arrives. The memo is private, and stays out. */
function footerOf(voucher: Voucher, language: Language): string {
  const strings = dictionaryFor(language);
  const number = voucher.barcodeValue.replaceAll(GS1_SEPARATOR, '');
  const balance = balanceOf(voucher);
  return [
    titleOf(voucher),
    number && strings.gift.number(number),
    balance !== null && strings.voucher.left(balance),
    validityOf(voucher, language),
  ]
    .filter(Boolean)
    .join('\n');
}

export const giftTextOf = (message: string, voucher: Voucher, language: Language): string =>
  [message, footerOf(voucher, language)].filter(Boolean).join('\n\n');
