export {holdsPin} from './barcode/pin';
export type {Code, ReaderInput, ReaderResult, ReadField, Reading} from './reading';
export {readVouchers} from './readVouchers';
