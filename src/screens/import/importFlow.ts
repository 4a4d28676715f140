import type { Project } from '@/domain/records';
import {
  checkPatternFile,
  PatternFileError,
  readPattern,
  yieldToEventLoop,
  type Omission,
  type PatternFileErrorCode,
} from '@/formats';
import type { ExternalFile } from '@/services';
import { createProject, selectProjectBySource, type ImportRequest } from '@/store/projects';
import type { AppThunk } from '@/store/types';

export type ImportFailure = PatternFileErrorCode | 'access-denied' | 'save-failed' | 'unexpected';

export type ImportOutcome =
  | { kind: 'opened'; projectId: string; isNew: boolean }
  | { kind: 'over-limit' }
  | { kind: 'failed'; failure: ImportFailure };

/** How an import talks to the user. A prompt that the user cancels never resolves: `signal` aborts instead. */
export interface ImportHandlers {
  signal: AbortSignal;
  onProgress(fraction: number): void;
  /** Resolves to whether to open `project` instead of starting another. */
  askToOpenExisting(project: Project): Promise<boolean>;
  acknowledgeOmissions(omissions: Omission[], stitchCount: number): Promise<void>;
  /** Resolves to whether the user may have one more pattern. */
  ensurePatternAllowed(): Promise<boolean>;
}

/** The completed fraction before and after `readPattern`. */
const READ_START_FRACTION = 0.04;
const READ_END_FRACTION = 0.96;

/** Wraps `file` so that it is read once, for any number of attempts, and released as soon as it is read. */
export function bufferFile(file: ExternalFile): ExternalFile {
  let bytes: Uint8Array | undefined;
  let releasing: Promise<void> | undefined;
  // A copy that cannot be deleted only wastes space, which must not fail the import.
  const release = (): Promise<void> => (releasing ??= file.release().catch(() => undefined));
  return {
    name: file.name,
    size: file.size,
    async readBytes() {
      bytes ??= await file.readBytes();
      await release();
      return bytes;
    },
    release,
  };
}

/**
 * Runs one attempt at `request`. The free limit is checked last, so that nobody is asked to pay for a file that
 * does not import. The outcome is meaningless once `handlers.signal` has aborted; nothing is stored then.
 */
export function runImport(
  { file, sourceCatalogId }: ImportRequest,
  handlers: ImportHandlers,
): AppThunk<Promise<ImportOutcome>> {
  return async (dispatch, getState, { services }) => {
    if (!file) return { kind: 'failed', failure: 'access-denied' };
    const { signal, onProgress } = handlers;
    const fileName = file.name;
    let failure: ImportFailure = 'access-denied';
    try {
      checkPatternFile({ fileName, byteCount: file.size });
      const bytes = await file.readBytes();

      failure = 'unexpected';
      const sourceChecksum = await services.crypto.computeSha256(bytes);
      const existingProject = selectProjectBySource(getState(), sourceChecksum);
      if (existingProject && (await handlers.askToOpenExisting(existingProject))) {
        return { kind: 'opened', projectId: existingProject.id, isNew: false };
      }

      const reportReadProgress = (fraction: number): void =>
        onProgress(READ_START_FRACTION + fraction * (READ_END_FRACTION - READ_START_FRACTION));
      reportReadProgress(0);
      // The checksum, each slice of reading and the saving are synchronous, and must not add up to one long block.
      await yieldToEventLoop();
      const { omissions, ...pattern } = await readPattern(
        { fileName, bytes },
        { signal, onProgress: reportReadProgress },
      );
      if (omissions.length > 0) await handlers.acknowledgeOmissions(omissions, pattern.chart.stitches.count);
      if (signal.aborted || !(await handlers.ensurePatternAllowed())) return { kind: 'over-limit' };

      failure = 'save-failed';
      onProgress(1);
      await yieldToEventLoop();
      const source = { ...pattern, fileName, bytes, sourceChecksum, sourceCatalogId };
      const project = await dispatch(createProject(source, signal));
      return { kind: 'opened', projectId: project.id, isNew: true };
    } catch (error) {
      return { kind: 'failed', failure: error instanceof PatternFileError ? error.code : failure };
    }
  };
}
