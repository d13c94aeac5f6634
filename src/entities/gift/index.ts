export * from './model/message';
export * from './model/slice';
