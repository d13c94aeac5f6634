export {inBrandOrder} from './brandOrder';
export {prepareSearch} from './search';
export {selectFound} from './selectors';
