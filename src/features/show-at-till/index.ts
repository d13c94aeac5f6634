export {useTillMode} from './useTillMode';
