export {EditPage} from './EditPage';
