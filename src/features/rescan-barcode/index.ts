export {RescanButton} from './RescanButton';
