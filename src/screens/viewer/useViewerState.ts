import { useCallback } from 'react';

import type { Project } from '@/domain/records';
import { useHaptics } from '@/hooks/useHaptics';
import { selectIsPremium, selectReadOnlyProjectIds } from '@/store/entitlement';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectProject } from '@/store/records';
import { selectViewer, viewerChanged, type ViewerState } from '@/store/viewer';

// Each hook selects one field, because a tap changes the project's record and the viewer's state.

const NO_LAYER_IDS: Project['hiddenLayerIds'] = [];
const NO_MARKERS: Project['parkingMarkers'] = [];

export function useViewerField<Key extends keyof ViewerState>(projectId: string, key: Key): ViewerState[Key] {
  return useAppSelector((state) => selectViewer(state, projectId)[key]);
}

export function useUpdateViewer(projectId: string): (fields: Partial<ViewerState>) => void {
  const dispatch = useAppDispatch();
  return useCallback(
    (fields) => void dispatch(viewerChanged({ projectId, ...fields })),
    [dispatch, projectId],
  );
}

export function useThreadDoneCount(projectId: string, threadIndex: number): number {
  return useAppSelector((state) => selectViewer(state, projectId).threadDoneCounts[threadIndex] ?? 0);
}

export function useThreadHighlight(
  projectId: string,
  threadIndex: number | null,
): { isHighlighted: boolean; toggleHighlight: () => void } {
  const haptics = useHaptics();
  const updateViewer = useUpdateViewer(projectId);
  const isHighlighted = useAppSelector(
    (state) => selectViewer(state, projectId).highlightedThreadIndex === threadIndex,
  );
  const toggleHighlight = (): void => {
    haptics.playSelection();
    updateViewer({ highlightedThreadIndex: isHighlighted ? null : threadIndex });
  };
  return { isHighlighted, toggleHighlight };
}

/** Without Premium every layer shows. The record keeps the choice for a later subscription. */
export function useHiddenLayerIds(projectId: string): Project['hiddenLayerIds'] {
  return useAppSelector((state) => {
    const project = selectProject(state, projectId);
    return project && selectIsPremium(state) ? project.hiddenLayerIds : NO_LAYER_IDS;
  });
}

export function useParkingMarkers(projectId: string): Project['parkingMarkers'] {
  return useAppSelector((state) => selectProject(state, projectId)?.parkingMarkers ?? NO_MARKERS);
}

export function useIsReadOnly(projectId: string): boolean {
  return useAppSelector((state) => selectReadOnlyProjectIds(state).has(projectId));
}
