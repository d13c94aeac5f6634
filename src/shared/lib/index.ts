export * from './afterPaint';
export * from './dateGrammar';
export * from './day';
export * from './failure';
export * from './json';
export * from './taskQueue';
export * from './text';
export * from './timeZone';
