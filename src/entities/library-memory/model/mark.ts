import {codeKeyOf, type Voucher} from '../../voucher';

export type Markable = Pick<Voucher, 'barcodeValue' | 'name' | 'expiryDate'>;

// A prime of 24 bits, so that some 60,000 twelve-digit codes share each mark.
const MARKS = 16_777_213;

/** A number to know a voucher again by, too short to give its code away. */
export const markOf = ({barcodeValue, name, expiryDate}: Markable): number =>
  [...(codeKeyOf({barcodeValue, name}) || name + expiryDate)].reduce(
    (mark, character) => (mark * 131 + character.charCodeAt(0)) % MARKS,
    0,
  );
