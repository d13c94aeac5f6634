import type {Voucher} from './voucher';

export const isWebAddress = (code: string): boolean => /^https?:\/\//i.test(code);

/** The code, where that tells one voucher from another. An issuer may print one link on them all. */
export const codeKeyOf = ({barcodeValue, name}: Pick<Voucher, 'barcodeValue' | 'name'>): string =>
  isWebAddress(barcodeValue) ? `${barcodeValue}\n${name}` : barcodeValue;
