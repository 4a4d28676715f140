import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type ViewerTool = 'tap' | 'drag' | 'inspect';
/** What the drag tool marks: the stitches under the finger, a rectangle, or a tapped 10 × 10 block. */
export type DragShape = 'brush' | 'rectangle' | 'block';

export interface ViewerState {
  tool: ViewerTool;
  dragShape: DragShape;
  highlightedThreadIndex: number | null;
  canUndo: boolean;
  canRedo: boolean;
  /** Indexed like `Chart.threads`. */
  threadDoneCounts: readonly number[];
}

const INITIAL_VIEWER_STATE: ViewerState = {
  tool: 'tap',
  dragShape: 'brush',
  highlightedThreadIndex: null,
  canUndo: false,
  canRedo: false,
  threadDoneCounts: [],
};

type ViewerStates = Record<string, ViewerState | undefined>;

/** The state of each project's viewer, by project id. It is not saved. */
const viewerSlice = createSlice({
  name: 'viewer',
  initialState: (): ViewerStates => ({}),
  reducers: {
    viewerChanged(state, action: PayloadAction<{ projectId: string } & Partial<ViewerState>>) {
      const { projectId, ...fields } = action.payload;
      return { ...state, [projectId]: { ...INITIAL_VIEWER_STATE, ...state[projectId], ...fields } };
    },
  },
});

export const viewerReducer = viewerSlice.reducer;
export const { viewerChanged } = viewerSlice.actions;

export function selectViewer(state: { viewer: ViewerStates }, projectId: string): ViewerState {
  return state.viewer[projectId] ?? INITIAL_VIEWER_STATE;
}
