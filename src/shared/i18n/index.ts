export * from './dates';
export type {Dictionary} from './en';
export * from './language';
