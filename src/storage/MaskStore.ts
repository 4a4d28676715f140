import type { DoneMask } from '@/domain/pattern';
import type { Project } from '@/domain/records';
import type { FileStore } from '@/services';

import { getHeaderSize, readHeader, writeHeader, type FileFormat } from './fileHeader';
import { getProjectDirectory } from './paths';
import { StorageError } from './StorageError';
import type { WriteQueue } from './WriteQueue';

/** The header's one field is the stitch count. The mask's bytes follow. */
const MASK_FORMAT: FileFormat = { signature: 'CLDM', version: 1, fieldCount: 1 };
const HEADER_SIZE = getHeaderSize(MASK_FORMAT);

type ProjectReference = Pick<Project, 'id' | 'totalCount'>;

interface OpenMask {
  mask: DoneMask;
  /** The bytes that differ from the file are within `[dirtyStart, dirtyEnd)`. */
  dirtyStart: number;
  dirtyEnd: number;
}

function getMaskPath(projectId: string): string {
  return `${getProjectDirectory(projectId)}/mask`;
}

/**
 * The done mask of each project. The file has a fixed size and is updated in place, so a save writes only the
 * changed bytes and a crash cannot damage the others. The viewer and sync share one array per project.
 */
export class MaskStore {
  private readonly openMasks = new Map<string, OpenMask>();
  private readonly replacementListeners = new Set<(projectId: string) => void>();

  constructor(
    private readonly files: FileStore,
    private readonly queue: WriteQueue,
  ) {}

  /** Writes the mask file of a new project. Call it before saving the project's record. */
  async create(project: ProjectReference, mask: DoneMask): Promise<void> {
    const bytes = new Uint8Array(HEADER_SIZE + mask.length);
    writeHeader(bytes, MASK_FORMAT, [project.totalCount]);
    bytes.set(mask, HEADER_SIZE);
    await this.files.write(getMaskPath(project.id), bytes);
    this.openMasks.delete(project.id);
  }

  /** Resolves to the project's shared array. Rejects with a `StorageError` if the file is missing or damaged. */
  async open(project: ProjectReference): Promise<DoneMask> {
    if (!this.openMasks.has(project.id)) {
      const mask = await this.readMask(project);
      // A concurrent call may have opened the mask during the read.
      if (!this.openMasks.has(project.id))
        this.openMasks.set(project.id, { mask, dirtyStart: Infinity, dirtyEnd: 0 });
    }
    return this.getOpenMask(project.id).mask;
  }

  /** Saves the bits of `stitchIndices`, which the caller changed in the shared array. Resolves to whether it did. */
  saveStitches(projectId: string, stitchIndices: ArrayLike<number>): Promise<boolean> {
    const openMask = this.getOpenMask(projectId);
    for (let index = 0; index < stitchIndices.length; index++) {
      const byteIndex = stitchIndices[index] >>> 3;
      if (byteIndex < openMask.dirtyStart) openMask.dirtyStart = byteIndex;
      if (byteIndex >= openMask.dirtyEnd) openMask.dirtyEnd = byteIndex + 1;
    }
    return this.enqueueWrite(projectId);
  }

  /** Copies `mask` into the open shared array at once, notifies the listeners and saves it. */
  replace(projectId: string, mask: DoneMask): Promise<boolean> {
    const openMask = this.getOpenMask(projectId);
    openMask.mask.set(mask);
    openMask.dirtyStart = 0;
    openMask.dirtyEnd = mask.length;
    const saving = this.enqueueWrite(projectId);
    this.replacementListeners.forEach((listener) => listener(projectId));
    return saving;
  }

  /** Reports each `replace`. Returns the unsubscriber. */
  subscribeToReplacements(listener: (projectId: string) => void): () => void {
    this.replacementListeners.add(listener);
    return () => this.replacementListeners.delete(listener);
  }

  /** Deletes the project's directory. Call it after deleting the project's record. */
  delete(projectId: string): Promise<void> {
    this.openMasks.delete(projectId);
    return this.files.delete(getProjectDirectory(projectId));
  }

  private getOpenMask(projectId: string): OpenMask {
    const openMask = this.openMasks.get(projectId);
    if (!openMask) throw new Error(`The mask of projectId=${projectId} is not open`);
    return openMask;
  }

  private async readMask({ id, totalCount }: ProjectReference): Promise<DoneMask> {
    const bytes = await this.files.read(getMaskPath(id));
    if (!bytes) throw new StorageError('missing', `No mask file for projectId=${id}`);
    const [stitchCount] = readHeader(bytes, MASK_FORMAT);
    if (stitchCount !== totalCount || bytes.length !== HEADER_SIZE + Math.ceil(totalCount / 8)) {
      throw new StorageError(
        'damaged',
        `The mask file of projectId=${id} does not hold ${totalCount} stitches`,
      );
    }
    return new Uint8Array(bytes.subarray(HEADER_SIZE));
  }

  private enqueueWrite(projectId: string): Promise<boolean> {
    return this.queue.enqueue(getMaskPath(projectId), () => this.writeDirtyBytes(projectId));
  }

  private async writeDirtyBytes(projectId: string): Promise<void> {
    const openMask = this.openMasks.get(projectId);
    if (!openMask || openMask.dirtyStart >= openMask.dirtyEnd) return;
    const { mask, dirtyStart, dirtyEnd } = openMask;
    openMask.dirtyStart = Infinity;
    openMask.dirtyEnd = 0;
    try {
      await this.files.writeAt(
        getMaskPath(projectId),
        HEADER_SIZE + dirtyStart,
        mask.slice(dirtyStart, dirtyEnd),
      );
    } catch (error) {
      openMask.dirtyStart = Math.min(openMask.dirtyStart, dirtyStart);
      openMask.dirtyEnd = Math.max(openMask.dirtyEnd, dirtyEnd);
      throw error;
    }
  }
}
