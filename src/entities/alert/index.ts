export {alertIdOf} from './model/alertId';
export * from './model/catchUp';
export * from './model/slice';
