export * from './cache';
export * from './download';
export * from './selectors';
export * from './thumbnails';
