import { addToLog, shiftLocalDate, toLocalDate } from '@/domain/goals';
import { putRecord, type Goal } from '@/domain/records';
import type { Runtime } from '@/runtime';
import { saveRecords } from '@/store/records';

const SECONDS_PER_STITCH = 22;

/** Logs `stitchCounts` for consecutive days, the last of them today. */
export async function seedLog({ store }: Runtime, projectId: string, stitchCounts: number[]): Promise<void> {
  const today = toLocalDate(Date.now());
  for (const [index, stitchesAdded] of stitchCounts.entries()) {
    if (stitchesAdded === 0) continue;
    const { records, device } = store.getState();
    const date = shiftLocalDate(today, index + 1 - stitchCounts.length);
    const entry = { date, projectId, stitchesAdded, seconds: stitchesAdded * SECONDS_PER_STITCH };
    await store.dispatch(saveRecords([putRecord('logs', addToLog(records.logs, device.id, entry))]));
  }
}

/** Stores a goal that has applied for `ageInDays` days. */
export async function seedGoal(
  { store }: Runtime,
  goal: Pick<Goal, 'type' | 'target'>,
  ageInDays = 60,
): Promise<void> {
  const activeFrom = shiftLocalDate(toLocalDate(Date.now()), -ageInDays);
  await store.dispatch(saveRecords([putRecord('goals', { ...goal, id: activeFrom, activeFrom })]));
}
