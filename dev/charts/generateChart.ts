import {
  assembleChart,
  runSteps,
  StitchList,
  StitchShape,
  type Chart,
  type ThreadDraft,
} from '@/domain/pattern';

import { createThreadDraft, DEFAULT_DETAILS } from './sampleThreads';

export interface GenerateChartOptions {
  width: number;
  height: number;
  /** Capped at one thread per cell. */
  threadCount?: number;
  /** Capped at one backstitch per cell. */
  backstitchCount?: number;
  /** The fraction of cells that hold a half, quarter or three-quarter stitch in place of a cross. */
  partStitchRatio?: number;
  seed?: number;
}

const BACKSTITCH_VECTORS = [
  [0, 0, 1, 0],
  [0, 0, 0, 1],
  [0, 0, 1, 1],
  [0, 1, 1, 0],
];

/** Returns a linear congruential generator of numbers from 0 up to 1. */
function createRandom(seed: number): () => number {
  let state = seed;
  return () => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return state / 2 ** 32;
  };
}

/** Neighboring indices get neighboring colors, as in a chart converted from a photograph. */
function createGradientThread(index: number, threadCount: number): ThreadDraft {
  const fraction = index / threadCount;
  const channels = [0, 0.15, 0.35].map((phase) => {
    const level = 40 + 150 * fraction + 60 * Math.sin(2 * Math.PI * (1.5 * fraction + phase) + 0.5);
    return Math.round(Math.max(0, level)).toString(16).padStart(2, '0');
  });
  return createThreadDraft(`${150 + index}`, `Shade ${index + 1}`, `#${channels.join('').toUpperCase()}`);
}

/** Generates a fully covered chart of smooth color regions with dithered edges. Equal options give equal charts. */
export function generateChart(options: GenerateChartOptions): Chart {
  const { width, height, partStitchRatio = 0, seed = 1 } = options;
  const cellCount = width * height;
  const threadCount = Math.min(options.threadCount ?? 20, cellCount);
  const backstitchCount = Math.min(options.backstitchCount ?? 0, cellCount);
  const getRandom = createRandom(seed);
  const phase = 2 * Math.PI * getRandom();
  const stitches = new StitchList();

  for (let cell = 0; cell < cellCount; cell++) {
    const x = cell % width;
    const y = Math.floor(cell / width);
    const [u, v] = [(7 * x) / width, (7 * y) / height];
    const level =
      (2 + Math.sin(u + Math.sin(v + phase)) + Math.sin(2 * Math.hypot(u - 3, v - 4) + phase)) / 4;
    const shadeIndex = Math.min(threadCount - 1, Math.floor(level * (threadCount - 1) + getRandom()));
    const shape =
      getRandom() < partStitchRatio
        ? StitchShape.HalfSlash + Math.floor(getRandom() * StitchShape.PetiteBottomRight)
        : StitchShape.Cross;
    // The first cells take one thread each, so that every thread is used.
    stitches.addGridStitch(shape, x, y, cell < threadCount ? cell : shadeIndex);
  }

  for (let index = 0; index < backstitchCount; index++) {
    const cell = Math.floor((index * cellCount) / backstitchCount);
    const origin = [cell % width, Math.floor(cell / width)];
    const vector = BACKSTITCH_VECTORS[Math.floor(getRandom() * BACKSTITCH_VECTORS.length)];
    stitches.addFreeStitch(
      StitchShape.Line,
      vector.map((offset, axis) => origin[axis % 2] + offset),
      0,
    );
  }

  const threads = Array.from({ length: threadCount }, (_, index) => createGradientThread(index, threadCount));
  const steps = assembleChart({
    ...DEFAULT_DETAILS,
    title: `Ripples ${width} × ${height}`,
    width,
    height,
    stitches,
    threads,
    threadIndexByPaletteIndex: [...threads.keys()],
  });
  return runSteps(steps).chart;
}
