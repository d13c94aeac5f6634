export {useFullBrightness} from './useFullBrightness';
