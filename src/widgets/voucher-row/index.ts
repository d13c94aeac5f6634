export {VoucherRow} from './VoucherRow';
