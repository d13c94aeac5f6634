export {MAX_PHOTO_MB, PhotoRefused} from './model/importPhoto';
export type {QueuedPhoto} from './model/photoQueue';
export {useRegistration} from './model/useRegistration';
export {AddSheet} from './ui/AddSheet';
