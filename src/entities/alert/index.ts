export * from './model/catchUp';
export * from './model/slice';
