export {DeleteButton} from './DeleteButton';
export {deleteVouchers, sweepPhotos} from './deleteVoucher';
