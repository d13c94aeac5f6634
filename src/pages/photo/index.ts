export {PhotoPage} from './PhotoPage';
