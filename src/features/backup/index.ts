export {BackupRows} from './ui/BackupRows';
