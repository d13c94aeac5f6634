export * from './format';
export {FORMAT_VERSION} from './migrations';
