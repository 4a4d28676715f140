export * from './isDeepEqual';
export * from './mergeMasks';
export * from './mergeRecord';
export * from './mergeRecords';
