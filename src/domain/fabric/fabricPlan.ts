import type { Fabric, FabricPlan } from '../records';
import { formatSize, toInches, type Size } from './length';

export const DEFAULT_FABRIC_COUNT = 14;
export const DEFAULT_MARGIN_INCHES = 3;

type SizeInputs = Pick<FabricPlan, 'stitchesWide' | 'stitchesHigh' | 'fabricCount' | 'threadsOver'>;

export function getDesignSize({ stitchesWide, stitchesHigh, fabricCount, threadsOver }: SizeInputs): Size {
  const stitchesPerInch = fabricCount / threadsOver;
  return { width: stitchesWide / stitchesPerInch, height: stitchesHigh / stitchesPerInch };
}

export function getCutSize(plan: SizeInputs & Pick<FabricPlan, 'marginInches'>): Size {
  const design = getDesignSize(plan);
  return { width: design.width + 2 * plan.marginInches, height: design.height + 2 * plan.marginInches };
}

/** Absorbs floating-point error, so that a cut of exactly a piece's size fits it. */
const TOLERANCE = 1e-9;

function countSpans(length: number, pieceLength: number): number {
  return Math.ceil(length / pieceLength - TOLERANCE);
}

/** The number of `piece`s that cover `cut`, in the better of the two orientations. */
export function countPieces(cut: Size, piece: Size): number {
  return Math.min(
    countSpans(cut.width, piece.width) * countSpans(cut.height, piece.height),
    countSpans(cut.width, piece.height) * countSpans(cut.height, piece.width),
  );
}

export interface FabricMatch {
  fabric: Fabric;
  threadsOver: FabricPlan['threadsOver'];
  cut: Size;
}

/** Aida is stitched over one block; evenweave and linen of a fine count over two threads. */
const MIN_OVER_TWO_COUNT = 25;

function getThreadsOver(fabric: Fabric, plan: FabricPlan): FabricPlan['threadsOver'] {
  if (fabric.kind === 'aida') return 1;
  if (plan.fabricKind !== 'aida') return plan.threadsOver;
  return fabric.count >= MIN_OVER_TWO_COUNT ? 2 : 1;
}

/** Lists the user's fabrics that hold the design and its margins at their own count, smallest first. */
export function listFittingFabrics(plan: FabricPlan, fabrics: readonly Fabric[]): FabricMatch[] {
  return fabrics
    .filter((fabric) => fabric.quantity > 0)
    .map((fabric) => {
      const threadsOver = getThreadsOver(fabric, plan);
      return { fabric, threadsOver, cut: getCutSize({ ...plan, fabricCount: fabric.count, threadsOver }) };
    })
    .filter(({ fabric, cut }) => countPieces(cut, getFabricSize(fabric)) === 1)
    .sort((a, b) => a.fabric.widthCm * a.fabric.heightCm - b.fabric.widthCm * b.fabric.heightCm);
}

export function getFabricSize(fabric: Pick<Fabric, 'widthCm' | 'heightCm'>): Size {
  return { width: toInches(fabric.widthCm, 'cm'), height: toInches(fabric.heightCm, 'cm') };
}

export const FABRIC_KIND_NAMES: Record<Fabric['kind'], string> = {
  aida: 'Aida',
  evenweave: 'Evenweave',
  linen: 'Linen',
  other: 'Other',
};

/** For example `16 × 13.14 in of 14-count aida`. */
export function describeFabricPlan(plan: FabricPlan): string {
  const fabric = `${plan.fabricCount}-count ${plan.fabricKind}${plan.threadsOver === 2 ? ', over two' : ''}`;
  return `${formatSize(getCutSize(plan), plan.unit)} of ${fabric}`;
}
