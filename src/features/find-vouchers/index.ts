export {inBrandOrder} from './brandOrder';
export {selectFound} from './selectors';
