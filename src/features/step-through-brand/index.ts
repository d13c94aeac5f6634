export {BrandStepper} from './BrandStepper';
export {BrandSwipe} from './BrandSwipe';
export {useBrandSteps} from './useBrandSteps';
