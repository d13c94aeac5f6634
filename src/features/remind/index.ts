export {followReminderTaps} from './model/followTaps';
export {markUsedFromReminder, reportNotMarked} from './model/markUsed';
export {reminderStatusReducer} from './model/status';
export {createReminderSync, syncRequested} from './model/syncReminders';
export {PermissionDialog} from './ui/PermissionDialog';
export {ReminderSettings} from './ui/ReminderSettings';
export {RemindersLeft} from './ui/RemindersLeft';
export {ReminderBanner} from './ui/ReminderBanner';
