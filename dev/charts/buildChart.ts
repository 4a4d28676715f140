import {
  assembleChart,
  runSteps,
  StitchList,
  StitchShape,
  type Chart,
  type ChartDetails,
  type ThreadDraft,
} from '@/domain/pattern';

import { createThreadDraft, DEFAULT_DETAILS } from './sampleThreads';

export type StitchDescription =
  | { shape: StitchShape; thread: string; x: number; y: number }
  | { shape: StitchShape; thread: string; points: number[] };

export interface BuildChartOptions extends Partial<Omit<ChartDetails, 'threads'>> {
  stitches?: StitchDescription[];
  /** Overrides of the default thread of a letter. */
  threads?: Record<string, Partial<ThreadDraft>>;
}

const EMPTY_CELL = '.';

const THREADS_BY_LETTER: Record<string, ThreadDraft | undefined> = {
  a: createThreadDraft('310', 'Black', '#000000'),
  b: createThreadDraft('666', 'Bright Red', '#E31D42'),
  c: createThreadDraft('797', 'Royal Blue', '#13477D'),
  d: createThreadDraft('699', 'Green', '#056517'),
  e: createThreadDraft('444', 'Dark Lemon', '#FFD600'),
  f: createThreadDraft('Blanc', 'White', '#FCFBF8'),
};

function getDefaultThread(letter: string): ThreadDraft {
  return THREADS_BY_LETTER[letter] ?? createThreadDraft(`${3700 + letter.charCodeAt(0)}`, 'Grey', '#808080');
}

/**
 * Builds a chart from `rows`, in which a letter is a full cross of that letter's thread and `.` is an empty cell.
 * The threads are in alphabetical order of their letters.
 */
export function buildChart(rows: string[], options: BuildChartOptions = {}): Chart {
  const { stitches: extraStitches = [], threads: overrides = {}, ...details } = options;
  const crosses = rows.flatMap((row, y) =>
    Array.from(row, (thread, x) => ({ shape: StitchShape.Cross, thread, x, y })),
  );
  const descriptions = [...crosses.filter(({ thread }) => thread !== EMPTY_CELL), ...extraStitches];
  const letters = [...new Set(descriptions.map(({ thread }) => thread))].sort();

  const stitches = new StitchList();
  for (const stitch of descriptions) {
    const threadIndex = letters.indexOf(stitch.thread);
    if ('points' in stitch) stitches.addFreeStitch(stitch.shape, stitch.points, threadIndex);
    else stitches.addGridStitch(stitch.shape, stitch.x, stitch.y, threadIndex);
  }
  const steps = assembleChart({
    ...DEFAULT_DETAILS,
    ...details,
    width: Math.max(...rows.map((row) => row.length)),
    height: rows.length,
    stitches,
    threads: letters.map((letter) => ({ ...getDefaultThread(letter), ...overrides[letter] })),
    threadIndexByPaletteIndex: [...letters.keys()],
  });
  return runSteps(steps).chart;
}
