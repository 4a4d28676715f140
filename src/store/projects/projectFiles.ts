import { deleteRecord, type Project, type RecordChange } from '@/domain/records';
import type { Storage } from '@/storage';

type ProjectReference = Pick<Project, 'id' | 'patternId'>;

/** A project and its pattern are created and deleted together. Stitch logs outlive them. */
export function listRecordDeletions({ id, patternId }: ProjectReference): RecordChange[] {
  return [deleteRecord('projects', id), deleteRecord('patterns', patternId)];
}

/** Never rejects: `deleteOrphanedFiles` removes at the next start what cannot be removed now. */
export async function deleteProjectFiles(storage: Storage, project: ProjectReference): Promise<void> {
  await Promise.allSettled([storage.masks.delete(project.id), storage.charts.delete(project.patternId)]);
}
