export {UnsavedChangesGuard} from './UnsavedChangesGuard';
export {SaveBar} from './SaveBar';
export {useVoucherForm} from './useVoucherForm';
export {VoucherField, VoucherFields} from './VoucherFields';
