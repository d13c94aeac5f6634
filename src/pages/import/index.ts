export {ImportPage} from './ImportPage';
