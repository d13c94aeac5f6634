export {UnsavedChangesGuard} from './UnsavedChangesGuard';
export {SaveBar} from './SaveBar';
export {useVoucherForm} from './useVoucherForm';
export {VoucherFields} from './VoucherFields';
