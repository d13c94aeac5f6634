export {readBarcode, readVoucher} from './readVoucher';
export type {ReadField, Reading} from './readVoucher';
