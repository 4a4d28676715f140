import type { Project } from './records';

type Counts = Pick<Project, 'doneCount' | 'totalCount'>;

/** Rounded down, so 100 means that every stitch is done. */
export function getPercentDone({ doneCount, totalCount }: Counts): number {
  return Math.floor((doneCount * 100) / totalCount);
}

/** The status that a project has when it is not archived. */
export function getUnarchivedStatus({ doneCount, totalCount }: Counts): Project['status'] {
  return doneCount === totalCount ? 'completed' : 'active';
}

/** Returns `project` with `doneCount` and the status and completion time that follow from it. */
export function applyDoneCount(project: Project, doneCount: number, now: number): Project {
  const status = getUnarchivedStatus({ doneCount, totalCount: project.totalCount });
  return {
    ...project,
    doneCount,
    status: project.status === 'archived' ? 'archived' : status,
    completedAt: status === 'completed' ? (project.completedAt ?? now) : null,
  };
}
