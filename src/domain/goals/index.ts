export * from './goalProgress';
export * from './goalText';
export * from './localDate';
export * from './reminderDates';
export * from './stitchLog';
