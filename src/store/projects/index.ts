export * from './createProject';
export * from './pendingImports';
export * from './selectors';
export * from './thunks';
