export {CalendarWeeks} from './CalendarWeeks';
export {DatePickerDialog} from './DatePickerDialog';
export {MonthGrid} from './MonthGrid';
