import type { Project } from '../records';
import { normalizeSearchText } from '../text';

export type ProjectStatus = Project['status'];

function getLastActivityTime(project: Project): number {
  return project.lastStitchedAt ?? project.createdAt;
}

/** Sorts by the time of the last stitch, or of creation if there is none, latest first. */
export function sortProjects(projects: readonly Project[]): Project[] {
  return [...projects].sort(
    (first, second) =>
      getLastActivityTime(second) - getLastActivityTime(first) || (first.id < second.id ? -1 : 1),
  );
}

export function groupProjectsByStatus(projects: readonly Project[]): Record<ProjectStatus, Project[]> {
  const groups: Record<ProjectStatus, Project[]> = { active: [], completed: [], archived: [] };
  for (const project of projects) groups[project.status].push(project);
  return groups;
}

/** Returns the project to continue: the first editable one of `sortedProjects`, preferring a started one. */
export function findCurrentProject(
  sortedProjects: readonly Project[],
  readOnlyIds: ReadonlySet<string>,
): Project | undefined {
  const candidates = sortedProjects.filter(({ id, status }) => status === 'active' && !readOnlyIds.has(id));
  return candidates.find((project) => project.lastStitchedAt !== null) ?? candidates.at(0);
}

/** Returns the projects whose name contains every word of `query`, ignoring case and accents. */
export function searchProjects(projects: readonly Project[], query: string): Project[] {
  const words = normalizeSearchText(query).split(' ');
  return projects.filter((project) => {
    const name = normalizeSearchText(project.name);
    return words.every((word) => name.includes(word));
  });
}
