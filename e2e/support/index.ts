export * from './defineScene';
export { getServerUrls } from './environment';
export * from './mail';
export type * from './Phone';
export * from './test';
export { getCenter, type Point } from './touch';
