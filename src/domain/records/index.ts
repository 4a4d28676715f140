export * from './collections';
export * from './goals';
export * from './project';
export * from './supplies';
