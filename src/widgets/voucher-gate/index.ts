export {VoucherGate} from './VoucherGate';
