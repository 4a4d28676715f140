export * from './goalProgress';
export * from './localDate';
export * from './stitchLog';
