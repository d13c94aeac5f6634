export {RescanButton} from './RescanButton';
export {useRescan} from './useRescan';
