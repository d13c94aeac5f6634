export * from './model/mark';
export * from './model/slice';
