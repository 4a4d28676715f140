import { addDays } from 'date-fns/addDays';
import { set } from 'date-fns/set';

import type { Settings } from '../settings';

/** iOS keeps at most 64 scheduled notifications. Each use of the app extends the schedule. */
const SCHEDULED_DAY_COUNT = 28;

/** One reminder per day rather than a repeating one, so that a day whose goal is met can stay silent. */
export function listReminderDates(time: Settings['reminderTime'], isTodayMet: boolean, now: number): Date[] {
  return Array.from({ length: SCHEDULED_DAY_COUNT }, (_, dayIndex) =>
    set(addDays(now, dayIndex), { hours: time.hour, minutes: time.minute, seconds: 0, milliseconds: 0 }),
  ).filter((date, dayIndex) => dayIndex > 0 || (!isTodayMet && date.getTime() > now));
}
