export { concatenateBytes } from './concatenateBytes';
export type { ImportedPattern, Omission, OmissionReason } from './importedPattern';
export { listOxsLosses, type OxsLoss } from './oxs/listOxsLosses';
export { writeOxs, type WriteOxsOptions } from './oxs/writeOxs';
export { PatternFileError, type PatternFileErrorCode } from './patternFileError';
export { checkPatternFile, readPattern, type PatternFile } from './readPattern';
export { isAbortError, runInSlices, yieldToEventLoop, type TaskOptions } from './runInSlices';
