export * from './slice';
export * from './StitchingSession';
