export {DatePickerDialog} from './DatePickerDialog';
export {MonthGrid} from './MonthGrid';
