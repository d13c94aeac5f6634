export {App} from './App';
export type {StoredPart} from './storage/format';
export type {RootState} from './store/rootReducer';
