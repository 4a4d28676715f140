import { isRecordEdited, type AnyRecord } from '../merge';

/** Returns `target` with the fields in which `edited` differs from `base`. Supply records have no nested values. */
export function applyEdits<Item extends object>(base: Item, edited: Partial<Item>, target: Item): Item {
  const edits = Object.entries(edited).filter(([field, value]) => value !== base[field as keyof Item]);
  return { ...target, ...Object.fromEntries(edits) };
}

/** One record before a save, after it, and now. Undefined means that the record did not exist. */
export type RecordHistory = Record<'previous' | 'saved' | 'current', AnyRecord | undefined>;

/** Returns the record without the save's effect. Whatever changed after the save is kept. */
export function revertSave({ previous, saved, current }: RecordHistory): AnyRecord | undefined {
  if (previous && saved && current) return applyEdits(saved, current, previous);
  return hasLaterChange({ previous, saved, current }) ? current : previous;
}

export function hasLaterChange({ saved, current }: RecordHistory): boolean {
  return current ? isRecordEdited(saved, current) : saved !== undefined;
}
