export {CalendarPage} from './CalendarPage';
