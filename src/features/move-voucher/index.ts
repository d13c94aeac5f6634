export {useMoves} from './useMoves';
