import { formatQuantity } from '../text';
import type { CatalogEntry, CatalogThread } from './schemas';

export const DIFFICULTY_NAMES: Record<CatalogEntry['difficulty'], string> = {
  beginner: 'Beginner',
  intermediate: 'Intermediate',
  advanced: 'Advanced',
};

/** For example `64 × 64 · 10 colours`. */
export function summarizeEntry({ width, height, colors }: CatalogEntry): string {
  return `${width} × ${height} · ${formatQuantity(colors, 'colour')}`;
}

/** For example `Black · 120 stitches`. */
export function summarizeThread({ name, stitchCount, isBead }: CatalogThread): string {
  const quantity = isBead
    ? formatQuantity(stitchCount, 'bead')
    : formatQuantity(stitchCount, 'stitch', 'stitches');
  // A no-break space keeps the number and its noun on one line.
  return name ? `${name} · ${quantity.replace(' ', '\u00A0')}` : quantity;
}

export function describeOwnedCount(ownedCount: number, threadCount: number): string {
  if (ownedCount === 0) return 'None in your supplies yet';
  return ownedCount === threadCount ? 'You have everything' : `You have ${ownedCount} of ${threadCount}`;
}
