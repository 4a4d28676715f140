export * from './buildChart';
export * from './buildXsd';
export * from './generateChart';
