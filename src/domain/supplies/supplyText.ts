import type { ThreadIdentity } from '../pattern';
import type { Bead, Fabric } from '../records';
import { formatHalves, formatQuantity } from '../text';

/** Gives `DMC 310`. */
export function describeIdentity({ brand, code }: ThreadIdentity): string {
  return `${brand} ${code}`.trim();
}

/** Gives `½ skein`, `1 skein` or `1½ skeins`. */
export function formatSkeins(skeinCount: number): string {
  return `${formatHalves(skeinCount)} ${skeinCount > 0 && skeinCount <= 1 ? 'skein' : 'skeins'}`;
}

/** Gives `14-count aida`. */
export function describeFabric({ kind, count }: Pick<Fabric, 'kind' | 'count'>): string {
  return `${count}-count ${kind === 'other' ? 'fabric' : kind}`;
}

/** Gives `2 packs`, `4.5 g` or `2 packs · 4.5 g`. */
export function describeBeadStock({ packs, quantityGrams }: Pick<Bead, 'packs' | 'quantityGrams'>): string {
  const packsText = formatQuantity(packs, 'pack');
  if (!quantityGrams) return packsText;
  return packs === 0 ? `${quantityGrams} g` : `${packsText} · ${quantityGrams} g`;
}

export function joinDetails(details: readonly (string | null | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}
