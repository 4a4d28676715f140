export const MAX_PROJECT_NAME_LENGTH = 100;

/** Collapses whitespace and truncates to `MAX_PROJECT_NAME_LENGTH` code points. */
export function normalizeName(text: string): string {
  const characters = Array.from(text.replace(/\s+/g, ' ').trim());
  return characters.slice(0, MAX_PROJECT_NAME_LENGTH).join('').trim();
}

/** Returns `chartTitle`, or the stem of `fileName` for a chart without a title. */
export function getPatternTitle(chartTitle: string | null, fileName: string): string {
  const fileStem = fileName.replace(/\.[^.]*$/, '').replaceAll('_', ' ');
  return normalizeName(chartTitle ?? '') || normalizeName(fileStem) || 'Untitled chart';
}

/** Appends the lowest number that makes `name` distinct from `existingNames`. */
export function createUniqueName(name: string, existingNames: readonly string[]): string {
  let uniqueName = name;
  for (let suffix = 2; existingNames.includes(uniqueName); suffix++) uniqueName = `${name} (${suffix})`;
  return uniqueName;
}

/** Returns the message for an invalid `name`, or undefined. */
export function validateProjectName(name: string): string | undefined {
  if (name === '') return 'Give the project a name.';
  if (Array.from(name).length > MAX_PROJECT_NAME_LENGTH) {
    return `Keep the name to ${MAX_PROJECT_NAME_LENGTH} characters or fewer.`;
  }
  return undefined;
}
