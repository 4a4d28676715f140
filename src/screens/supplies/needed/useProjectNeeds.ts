import { skipToken, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { Project } from '@/domain/records';
import { getStitchesPerInch, listShortages, type Shortage } from '@/domain/supplies';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectPattern } from '@/store/records';
import { readRequirements, selectInventory } from '@/store/supplies';

export interface ProjectNeeds {
  /** Undefined while the chart loads, or if it is unreadable. */
  shortages: Shortage[] | undefined;
  stitchesPerInch: number;
  hasFailed: boolean;
  retry: () => void;
}

/** Reads the chart once per change of progress. A change of inventory only repeats the comparison. */
export function useProjectNeeds(project: Project | undefined): ProjectNeeds {
  const dispatch = useAppDispatch();
  const inventory = useAppSelector(selectInventory);
  const fabricCount = useAppSelector(
    (state) => project && selectPattern(state, project.patternId)?.fabricCount,
  );
  const stitchesPerInch = getStitchesPerInch(project?.calc ?? null, fabricCount ?? null);

  const { data, isError, isFetching, refetch } = useQuery({
    queryKey: ['requirements', project?.id, project?.doneCount, project?.lastStitchedAt],
    queryFn: project ? ({ signal }) => dispatch(readRequirements(project.id, signal)) : skipToken,
    staleTime: Infinity,
    gcTime: 0,
  });
  const shortages = useMemo(
    () => data && listShortages(data, stitchesPerInch, inventory),
    [data, inventory, stitchesPerInch],
  );
  return { shortages, stitchesPerInch, hasFailed: isError && !isFetching, retry: () => void refetch() };
}
