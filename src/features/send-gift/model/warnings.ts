import {holdsPin} from '../../../entities/reading';
import {detailedStatusOf, type Voucher} from '../../../entities/voucher';
import type {Day} from '../../../shared/lib';
import type {CardPhoto} from './useCardPhoto';

export const leavesPinBehind = ({memo}: Voucher, message: string): boolean =>
  holdsPin(memo) && !holdsPin(message);

/** What the sender has to agree to before the gift goes. */
export function warningsFor(voucher: Voucher, message: string, photo: CardPhoto, today: Day) {
  const status = detailedStatusOf(voucher, today);
  const warnings = [
    status !== 'unused' && status,
    leavesPinBehind(voucher, message) && 'pin',
    photo.included && photo.uncut && 'wholePhoto',
    !photo.included && voucher.barcodeValue === '' && 'noCode',
  ] as const;
  return warnings.filter(warning => warning !== false);
}
