export {Balance} from './Balance';
export {SpendList} from './SpendList';
