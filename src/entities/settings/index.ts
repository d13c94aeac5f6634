export * from './model/reminderRules';
export * from './model/settings';
