export {LeaveGuard} from './LeaveGuard';
export {SaveBar} from './SaveBar';
export {useVoucherForm} from './useVoucherForm';
export {VoucherField, VoucherFields} from './VoucherFields';
