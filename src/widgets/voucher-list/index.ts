export {VoucherList, type Entry} from './VoucherList';
