export {useStatusActions} from './useStatusActions';
