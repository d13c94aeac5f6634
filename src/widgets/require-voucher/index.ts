export {RequireVoucher} from './RequireVoucher';
