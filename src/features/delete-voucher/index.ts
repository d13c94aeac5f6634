export {DeleteButton} from './DeleteButton';
export {DeleteDialog} from './DeleteDialog';
export {sweepPhotos} from './deleteVoucher';
