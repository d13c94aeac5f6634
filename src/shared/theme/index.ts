export * from './context';
export * from './libraryThemes';
export * from './measures';
export * from './palette';
