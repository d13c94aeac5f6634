export {followReminderTaps} from './model/followTaps';
export {syncReminders} from './model/syncReminders';
export {permissionReducer} from './model/permission';
export {PermissionDialog} from './ui/PermissionDialog';
export {ReminderSettings} from './ui/ReminderSettings';
export {RemindersLeft} from './ui/RemindersLeft';
export {ReminderBanner} from './ui/ReminderBanner';
