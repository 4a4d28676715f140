export * from './buildChart';
export * from './buildOxs';
export * from './buildXsd';
export * from './describeStitches';
export * from './generateChart';
