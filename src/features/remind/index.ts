export {followReminderTaps} from './model/followTaps';
export {keepReminders} from './model/keepReminders';
export {permissionReducer} from './model/permission';
export {NotifyPrompt} from './ui/NotifyPrompt';
export {ReminderSettings} from './ui/ReminderSettings';
export {RemindersLeft} from './ui/RemindersLeft';
export {ReminderBanner} from './ui/ReminderBanner';
