export {DeleteButton} from './DeleteButton';
export {sweepPhotos} from './deleteVoucher';
