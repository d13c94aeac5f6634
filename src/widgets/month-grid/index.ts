export {DatePrompt} from './DatePrompt';
export {MonthGrid} from './MonthGrid';
