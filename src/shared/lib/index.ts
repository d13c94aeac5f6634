export * from './day';
export * from './failure';
export * from './text';
export * from './timeZone';
export * from './turns';
