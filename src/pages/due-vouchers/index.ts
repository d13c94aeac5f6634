export {DueVouchersPage} from './DueVouchersPage';
