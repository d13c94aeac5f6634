export * from './device';
export type * from './giftHandOff';
export type * from './keyValueStorage';
export type * from './photos';
export * from './recognizer';
export type * from './reminderScheduler';
export type * from './screen';
export type * from './system';
export * from './timestamp';
