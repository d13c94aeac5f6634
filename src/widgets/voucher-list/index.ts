export {PlainVoucherList, VoucherList} from './VoucherList';
