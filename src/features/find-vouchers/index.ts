export {selectFound} from './selectors';
