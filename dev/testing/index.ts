// Everything here runs in plain Node. Screen tests import `renderApp` from its own module.
export { createExternalFile } from '../standIns/memoryExternalFiles';
export * from './createTestServices';
export * from './seedProject';
export * from './seedStorage';
export * from './createTestApi';
