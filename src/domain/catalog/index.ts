export * from './catalogRows';
export * from './catalogText';
export * from './filter';
export * from './schemas';
export * from './sizeLimit';
