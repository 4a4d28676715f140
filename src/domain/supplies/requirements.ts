import { DEFAULT_FABRIC_COUNT } from '../fabric';
import {
  getCoordinates,
  getThreadKey,
  processInBatches,
  STITCH_TYPE_BY_SHAPE,
  StitchShape,
  type Chart,
  type DoneMask,
  type StitchType,
  type Steps,
  type ThreadIdentity,
} from '../pattern';
import type { FabricPlan } from '../records';
import { findDmcColor } from './dmcColors';
import { getLegendIdentity } from './ownership';
import { createIndexEntry, sortEntries, type IndexEntry } from './searchIndex';
import { createIdentitySortKey } from './supplyEntries';

export interface SupplyItem extends ThreadIdentity {
  name: string;
  rgb: string | null;
}

/** What the remaining stitches of a project use of one thread or bead. A thread's id is its thread key. */
export interface Requirement extends IndexEntry {
  item: SupplyItem;
  isBead: boolean;
  /** Beads, or the sum of full-cross equivalents times their strands. */
  amount: number;
}

/** Each array is indexed like `Chart.threads`. */
interface RemainingWork {
  /** In full-cross equivalents. */
  crosses: Float64Array;
  /** In full-cross equivalents. */
  backstitches: Float64Array;
  beads: Float64Array;
}

/** The thread of one full cross, front and back, in cell widths. */
const CROSS_LENGTH = 7;
const METERS_PER_INCH = 0.0254;
const WASTE_FACTOR = 1.2;
/** Six strands of 8 m. */
const SKEIN_STRAND_METERS = 48;
/** A backstitch passes once over the front of the fabric and twice along the back. */
const BACKSTITCH_PASS_COUNT = 3;

/**
 * Thread use relative to a full cross. A part stitch counts by its legs. The wraps of a French knot and the
 * way to the next knot take about as much as a cross. Backstitch is measured by length and beads are counted.
 */
const CROSS_EQUIVALENTS: Record<StitchType, number> = {
  full: 1,
  'three-quarter': 0.75,
  half: 0.5,
  quarter: 0.25,
  french: 1,
  back: 0,
  bead: 0,
};

/** A petite is a whole cross of half the size. */
const CROSS_EQUIVALENTS_BY_SHAPE = STITCH_TYPE_BY_SHAPE.map((type, shape) =>
  shape >= StitchShape.PetiteTopLeft && shape <= StitchShape.PetiteBottomRight
    ? 0.5
    : CROSS_EQUIVALENTS[type],
);

/** In cells. A segment that touches a NaN separator has no length. */
function getPolylineLength(points: Float32Array): number {
  let length = 0;
  for (let offset = 2; offset < points.length; offset += 2) {
    length += Math.hypot(points[offset] - points[offset - 2], points[offset + 1] - points[offset - 1]) || 0;
  }
  return length;
}

function* measureRemainingWork({ stitches, threads }: Chart, doneMask: DoneMask): Steps<RemainingWork> {
  const crosses = new Float64Array(threads.length);
  const backstitches = new Float64Array(threads.length);
  const beads = new Float64Array(threads.length);
  const { shapes, threadIndices } = stitches;
  yield* processInBatches(stitches.count, (start, end) => {
    for (let stitchIndex = start; stitchIndex < end; stitchIndex++) {
      // `isStitchDone`, inlined: without a JIT compiler the call is a large part of the loop's cost.
      if (doneMask[stitchIndex >>> 3] & (1 << (stitchIndex & 7))) continue;
      const shape = shapes[stitchIndex];
      const threadIndex = threadIndices[stitchIndex];
      const crossEquivalent = CROSS_EQUIVALENTS_BY_SHAPE[shape];
      if (crossEquivalent > 0) crosses[threadIndex] += crossEquivalent;
      else if (STITCH_TYPE_BY_SHAPE[shape] === 'bead') beads[threadIndex]++;
      else {
        const length = getPolylineLength(getCoordinates(stitches, stitchIndex));
        backstitches[threadIndex] += (length * BACKSTITCH_PASS_COUNT) / CROSS_LENGTH;
      }
    }
  });
  return { crosses, backstitches, beads };
}

/** Lists the threads and beads of the stitches that are not done, in natural order. Blends count by their parts. */
export function* listRequirements(chart: Chart, doneMask: DoneMask): Steps<Requirement[]> {
  const { crosses, backstitches, beads } = yield* measureRemainingWork(chart, doneMask);
  const requirements = new Map<string, Requirement>();

  function addAmount(item: SupplyItem, isBead: boolean, amount: number): void {
    if (amount === 0) return;
    const id = isBead ? `bead:${getThreadKey(item)}` : getThreadKey(item);
    const requirement = requirements.get(id) ?? {
      ...createIndexEntry(id, item.code, createIdentitySortKey(item), [item.brand, item.code, item.name]),
      item,
      isBead,
      amount: 0,
    };
    requirement.amount += amount;
    requirements.set(id, requirement);
  }

  // Solid threads go first, because their names and colors in the file take precedence over the DMC table.
  chart.threads.forEach((thread, index) => {
    const identity = getLegendIdentity(thread);
    const name = thread.name || (findDmcColor(getThreadKey(identity))?.name ?? '');
    const item = { ...identity, name, rgb: thread.rgb };
    addAmount(item, true, beads[index]);
    if (thread.blendParts.length > 0) return;
    addAmount(item, false, crosses[index] * thread.strands + backstitches[index] * thread.backstitchStrands);
  });
  chart.threads.forEach((thread, index) => {
    for (const { strands, ...identity } of thread.blendParts) {
      const item = findDmcColor(getThreadKey(identity)) ?? { ...identity, name: '', rgb: null };
      addAmount(item, false, (crosses[index] + backstitches[index]) * strands);
    }
  });
  return sortEntries([...requirements.values()]);
}

/** The fabric that the user planned for takes precedence over the pattern's. */
export function getStitchesPerInch(plan: FabricPlan | null, patternFabricCount: number | null): number {
  return plan ? plan.fabricCount / plan.threadsOver : patternFabricCount || DEFAULT_FABRIC_COUNT;
}

/** Converts a thread's `Requirement.amount` to skeins, allowing for waste. Not rounded. */
export function convertToSkeins(amount: number, stitchesPerInch: number): number {
  const crossMeters = (CROSS_LENGTH * METERS_PER_INCH) / stitchesPerInch;
  return (amount * crossMeters * WASTE_FACTOR) / SKEIN_STRAND_METERS;
}
