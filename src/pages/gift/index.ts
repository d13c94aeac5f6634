export {GiftPage} from './GiftPage';
