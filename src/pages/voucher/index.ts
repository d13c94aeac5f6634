export {VoucherPage} from './VoucherPage';
