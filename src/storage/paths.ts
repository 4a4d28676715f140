/** One subdirectory per pattern id: the imported file and its chart. */
export const PATTERNS_DIRECTORY = 'patterns';

/** One subdirectory per project id: the done mask and thumbnails. */
export const PROJECTS_DIRECTORY = 'projects';

export function getPatternDirectory(patternId: string): string {
  return `${PATTERNS_DIRECTORY}/${patternId}`;
}

export function getProjectDirectory(projectId: string): string {
  return `${PROJECTS_DIRECTORY}/${projectId}`;
}
