export {VoucherList} from './VoucherList';
