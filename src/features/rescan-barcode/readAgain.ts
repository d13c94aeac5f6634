import {readVouchers, type Reading} from '../../entities/reading';
import {selectDuplicate, type Photo, type Voucher} from '../../entities/voucher';
import {recognizeInTime} from '../../shared/device';
import {selectToday, type AppThunk} from '../../shared/store';

/** Reads a saved voucher from its photo, which may hold other vouchers too. */
export const readAgain =
  (voucher: Voucher, photo: Photo): AppThunk<Promise<Reading>> =>
  async (_, getState, {device}) => {
    const recognized = await recognizeInTime(device.recognizer, device.photos.uriOf(photo.name));
    const state = getState();
    const {readings} = readVouchers(recognized, {today: selectToday(state)});
    const same = readings.find(({barcodeValue}) => barcodeValue === voucher.barcodeValue);
    if (same || readings.length === 1) return same ?? readings[0];

    const unclaimed = readings.filter(({barcodeValue}) => !selectDuplicate(state, barcodeValue));
    const guess = unclaimed.find(({name}) => name === voucher.name) ?? unclaimed[0] ?? readings[0];
    const otherCodes = readings
      .filter(other => other !== guess && other.barcodeValue)
      .map(({barcodeValue, barcodeFormat}) => ({value: barcodeValue, format: barcodeFormat}));
    return {...guess, unsure: ['barcodeValue'], otherCodes};
  };
