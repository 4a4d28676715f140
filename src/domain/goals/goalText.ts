import type { Goal } from '../records';
import { formatQuantity } from '../text';

/** `(14, 'stitches')` gives `14 stitches`. */
export function formatGoalAmount(amount: number, type: Goal['type']): string {
  return type === 'stitches'
    ? formatQuantity(amount, 'stitch', 'stitches')
    : formatQuantity(amount, 'minute');
}
