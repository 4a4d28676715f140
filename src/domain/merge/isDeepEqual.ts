/** Compares two JSON values. The order of an object's keys does not matter. */
export function isDeepEqual(first: unknown, second: unknown): boolean {
  if (first === second) return true;
  if (typeof first !== 'object' || typeof second !== 'object' || !first || !second) return false;
  if (Array.isArray(first) !== Array.isArray(second)) return false;
  const keys = Object.keys(first);
  return (
    keys.length === Object.keys(second).length &&
    keys.every((key) =>
      isDeepEqual((first as Record<string, unknown>)[key], (second as Record<string, unknown>)[key]),
    )
  );
}
