export {DeleteAllDialog} from './DeleteAllDialog';
