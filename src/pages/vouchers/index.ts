export {VouchersPage} from './VouchersPage';
