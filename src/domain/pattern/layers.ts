import type { PatternThread } from './chart';
import { STITCH_TYPE_BY_SHAPE, STITCH_TYPES, type StitchType } from './stitchShape';

/** Pattern files have no layers, so a layer is a kind of stitch. Listed in drawing order. */
export const LAYER_IDS = ['cross', 'part', 'back', 'french', 'bead'] as const;
export type LayerId = (typeof LAYER_IDS)[number];

export interface PatternLayer {
  id: LayerId;
  name: string;
  stitchCount: number;
}

const LAYER_NAMES: Record<LayerId, string> = {
  cross: 'Cross stitches',
  part: 'Part stitches',
  back: 'Backstitch',
  french: 'French knots',
  bead: 'Beads',
};

const LAYER_BY_STITCH_TYPE: Record<StitchType, LayerId> = {
  full: 'cross',
  half: 'part',
  quarter: 'part',
  'three-quarter': 'part',
  back: 'back',
  french: 'french',
  bead: 'bead',
};

/** Indexed by `StitchShape`. */
export const LAYER_BY_SHAPE: readonly LayerId[] = STITCH_TYPE_BY_SHAPE.map(
  (type) => LAYER_BY_STITCH_TYPE[type],
);

/** Lists the layers that hold at least one stitch of `threads`. */
export function listLayers(threads: readonly PatternThread[]): PatternLayer[] {
  const stitchCounts: Record<LayerId, number> = { cross: 0, part: 0, back: 0, french: 0, bead: 0 };
  for (const thread of threads) {
    for (const type of STITCH_TYPES) stitchCounts[LAYER_BY_STITCH_TYPE[type]] += thread.stitchCounts[type];
  }
  return LAYER_IDS.filter((id) => stitchCounts[id] > 0).map((id) => ({
    id,
    name: LAYER_NAMES[id],
    stitchCount: stitchCounts[id],
  }));
}
