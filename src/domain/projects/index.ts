export * from './projectList';
export * from './projectName';
export * from './projectText';
