export * from './buildChart';
export * from './generateChart';
