export * from './commit';
export * from './environment';
export * from './hooks';
export * from './reset';
export type * from './types';
