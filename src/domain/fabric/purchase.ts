import type { FabricPlan } from '../records';
import { countPieces, getCutSize } from './fabricPlan';
import { toInches, type Size } from './length';

const BOLT_WIDTH_INCHES: Record<FabricPlan['fabricKind'], number> = { aida: 43, evenweave: 55, linen: 55 };
const FAT_QUARTER_LENGTH_INCHES = 18;
const METER_INCHES = toInches(100, 'cm');

export interface SingleCut {
  name: string;
  size: Size;
}

export interface FabricPurchase {
  boltWidth: number;
  fatQuarterCount: number;
  meterCount: number;
  /** The smallest piece on sale that holds the whole cut; null if both sides exceed the bolt's width. */
  singleCut: SingleCut | null;
}

function formatQuarterMeters(quarterCount: number): string {
  const whole = Math.floor(quarterCount / 4);
  const fraction = ['', '¼', '½', '¾'][quarterCount % 4];
  return `${whole || ''}${fraction} ${quarterCount > 4 ? 'metres' : 'metre'}`;
}

/** Shops cut the full width of the bolt in quarter meters. */
function findBoltCut(cut: Size, boltWidth: number): SingleCut | null {
  if (Math.min(cut.width, cut.height) > boltWidth) return null;
  for (let quarterCount = 1; ; quarterCount++) {
    const size = { width: (quarterCount * METER_INCHES) / 4, height: boltWidth };
    if (countPieces(cut, size) === 1) return { name: formatQuarterMeters(quarterCount), size };
  }
}

export function getFabricPurchase(plan: FabricPlan): FabricPurchase {
  const cut = getCutSize(plan);
  const boltWidth = BOLT_WIDTH_INCHES[plan.fabricKind];
  const fatQuarter = { width: FAT_QUARTER_LENGTH_INCHES, height: boltWidth / 2 };
  const fatQuarterCount = countPieces(cut, fatQuarter);
  return {
    boltWidth,
    fatQuarterCount,
    meterCount: countPieces(cut, { width: METER_INCHES, height: boltWidth }),
    singleCut:
      fatQuarterCount === 1 ? { name: 'fat quarter', size: fatQuarter } : findBoltCut(cut, boltWidth),
  };
}
