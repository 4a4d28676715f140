export * from './selectors';
export * from './thunks';
export * from './watchReminders';
