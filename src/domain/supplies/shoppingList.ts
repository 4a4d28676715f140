import { formatHalves, formatQuantity } from '../text';
import { findBead, isBeadInStock, type Inventory } from './ownership';
import { convertToSkeins, type Requirement } from './requirements';
import { describeIdentity, formatSkeins } from './supplyText';

const SHORTAGE_KINDS = ['missing', 'low', 'beads'] as const;
export type ShortageKind = (typeof SHORTAGE_KINDS)[number];

export const SHORTAGE_TITLES: Record<ShortageKind, string> = {
  missing: 'Missing threads',
  low: 'Not enough left',
  beads: 'Missing beads',
};

export interface Shortage {
  requirement: Requirement;
  kind: ShortageKind;
  skeinsOwned: number;
  /** Whole skeins, or the number of beads. */
  buyCount: number;
}

/** Lists what to buy, in the order of `SHORTAGE_KINDS` and then of `requirements`. */
export function listShortages(
  requirements: readonly Requirement[],
  stitchesPerInch: number,
  inventory: Inventory,
): Shortage[] {
  const groups: Record<ShortageKind, Shortage[]> = { missing: [], low: [], beads: [] };
  for (const requirement of requirements) {
    const { id, item, amount } = requirement;
    if (requirement.isBead) {
      // Packs and grams do not convert to a number of beads, so any stock counts as enough.
      if (isBeadInStock(findBead(item, inventory))) continue;
      groups.beads.push({ requirement, kind: 'beads', skeinsOwned: 0, buyCount: amount });
      continue;
    }
    const skeinsOwned = inventory.threads[id]?.skeinsOwned ?? 0;
    const buyCount = Math.ceil(convertToSkeins(amount, stitchesPerInch) - skeinsOwned);
    const kind = skeinsOwned === 0 ? 'missing' : 'low';
    if (buyCount > 0) groups[kind].push({ requirement, kind, skeinsOwned, buyCount });
  }
  return SHORTAGE_KINDS.flatMap((kind) => groups[kind]);
}

/** Gives `2 skeins` or `40 beads`. */
export function describeBuyCount({ kind, buyCount }: Shortage): string {
  return kind === 'beads' ? formatQuantity(buyCount, 'bead') : formatSkeins(buyCount);
}

/** Gives `Buy 2 skeins`, `Have ½, buy 1 more` or `Needs 40 beads`. */
export function describeShortage(shortage: Shortage): string {
  const { kind, skeinsOwned, buyCount } = shortage;
  if (kind === 'low') return `Have ${formatHalves(skeinsOwned)}, buy ${buyCount} more`;
  return `${kind === 'beads' ? 'Needs' : 'Buy'} ${describeBuyCount(shortage)}`;
}

/** Gives `5 skeins and 1 kind of bead`. */
export function summarizeShortages(shortages: readonly Shortage[]): string {
  const threads = shortages.filter(({ kind }) => kind !== 'beads');
  const skeinCount = threads.reduce((sum, { buyCount }) => sum + buyCount, 0);
  const beadKindCount = shortages.length - threads.length;
  return [
    skeinCount > 0 && formatSkeins(skeinCount),
    beadKindCount > 0 && formatQuantity(beadKindCount, 'kind of bead', 'kinds of bead'),
  ]
    .filter(Boolean)
    .join(' and ');
}

export function describeEstimate(stitchesPerInch: number): string {
  return `Stitches left, ${stitchesPerInch} to the inch, allowing for waste.`;
}

export function formatShoppingList(
  projectName: string,
  shortages: readonly Shortage[],
  stitchesPerInch: number,
): string {
  const lines = shortages.map((shortage) => {
    const { item } = shortage.requirement;
    const name = item.name === item.code ? '' : item.name;
    return `${`${describeIdentity(item)} ${name}`.trim()}: ${describeBuyCount(shortage)}`;
  });
  return [`Shopping list for ${projectName}`, '', ...lines, '', describeEstimate(stitchesPerInch)].join('\n');
}
