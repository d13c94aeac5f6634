export {AlertsPage} from './AlertsPage';
