import { format } from 'date-fns/format';

import { shiftLocalDate, toLocalDate, type LocalDate } from '../goals';
import type { Project } from '../records';
import { formatCount } from '../text';

const COUNT_WORDS = ['Nothing', 'One', 'Two', 'Three', 'Four', 'Five', 'Six', 'Seven', 'Eight', 'Nine'];

function formatDay(time: number, today: LocalDate): string {
  const date = toLocalDate(time);
  if (date === today) return 'today';
  if (date === shiftLocalDate(today, -1)) return 'yesterday';
  const isCurrentYear = date.slice(0, 4) === today.slice(0, 4);
  return format(time, isCurrentYear ? 'd MMM' : 'd MMM yyyy');
}

/** Gives `Stitched yesterday`, `Finished 3 Jan` or `Added today`. */
export function describeLastActivity(project: Project, today: LocalDate): string {
  if (project.completedAt !== null) return `Finished ${formatDay(project.completedAt, today)}`;
  if (project.lastStitchedAt !== null) return `Stitched ${formatDay(project.lastStitchedAt, today)}`;
  return `Added ${formatDay(project.createdAt, today)}`;
}

/** Gives `512 of 1,346`. */
export function describeDoneCount({ doneCount, totalCount }: Project): string {
  return `${formatCount(doneCount)} of ${formatCount(totalCount)}`;
}

/** Gives `Three on the go`. */
export function describeActiveCount(activeCount: number): string {
  return `${COUNT_WORDS[activeCount] ?? formatCount(activeCount)} on the go`;
}
