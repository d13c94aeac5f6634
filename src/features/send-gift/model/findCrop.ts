import {readVouchers, type Reading} from '../../../entities/reading';
import {
  drawnFormatOf,
  selectVoucher,
  vouchersSaved,
  type Photo,
  type Voucher,
} from '../../../entities/voucher';
import {recognizeInTime, type Frame, type Size} from '../../../shared/device';
import {selectToday, type AppThunk} from '../../../shared/store';

/** Around a code that is cut out alone, as a share of its longer side. */
const CODE_MARGIN = 0.12;

export interface FoundCrop {
  crop: Photo['crop'];
  hasBarcode: boolean;
}

/** Never another voucher's, whose code would go along with it. */
function cropAmong(readings: Reading[], {barcodeValue, differsFromPhoto}: Voucher): Photo['crop'] {
  const isOwn = (reading: Reading) =>
    reading.barcodeValue === barcodeValue ||
    (readings.length === 1 && (differsFromPhoto || !barcodeValue || !reading.barcodeValue));
  const [own, ...others] = readings.filter(isOwn);
  return own && others.length === 0 ? own.crop : null;
}

function cropAround(frame: Frame, size: Size, marginShare = 0): Frame {
  const margin = marginShare * Math.max(frame.width, frame.height);
  const left = Math.max(0, (frame.left - margin) / size.width);
  const top = Math.max(0, (frame.top - margin) / size.height);
  return {
    left,
    top,
    width: Math.min(1, (frame.left + frame.width + margin) / size.width) - left,
    height: Math.min(1, (frame.top + frame.height + margin) / size.height) - top,
  };
}

const contains = (outer: Frame, inner: Frame) =>
  outer.left <= inner.left &&
  outer.top <= inner.top &&
  outer.left + outer.width >= inner.left + inner.width &&
  outer.top + outer.height >= inner.top + inner.height;

/** It is no edit of the user's, so `updatedAt` stays and a failure to store it passes in silence. */
const rememberCrop =
  (id: string, {name, crop}: Photo): AppThunk<void> =>
  (dispatch, getState) => {
    const voucher = selectVoucher(getState(), id);
    if (crop && voucher?.photo?.name === name && !voucher.photo.crop) {
      dispatch(vouchersSaved([{...voucher, photo: {...voucher.photo, crop}}]));
    }
  };

/** Reads a saved photo for the part that belongs on a gift card. Rejects when its file is gone. */
export const findCrop =
  (voucher: Voucher, photo: Photo): AppThunk<Promise<FoundCrop>> =>
  async (dispatch, getState, {device: {photos, recognizer}}) => {
    const uri = photos.uriOf(photo.name);
    const size = await photos.measure({uri});
    const {lines, barcodes} = await recognizeInTime(recognizer, uri);
    const today = selectToday(getState());
    const crop =
      photo.crop ?? cropAmong(readVouchers({lines, barcodes, size}, {today}).readings, voucher);
    dispatch(rememberCrop(voucher.id, {...photo, crop}));

    // The reader leaves out a code that is too long to store, or that has no print around it.
    const code = !drawnFormatOf(voucher) && barcodes.length === 1 ? barcodes[0]?.frame : undefined;
    const losesCode = code && !(crop && contains(crop, cropAround(code, size)));
    return {
      crop: losesCode ? cropAround(code, size, CODE_MARGIN) : crop,
      hasBarcode: barcodes.length > 0,
    };
  };
