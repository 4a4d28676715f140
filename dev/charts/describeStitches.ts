import { getCoordinates, isStitchDone, StitchShape, type Chart, type DoneMask } from '@/domain/pattern';

/** Returns one line per stitch, in table order, such as `Cross 1,0 310 done` or `Line 0,0,2,1 666`. */
export function describeStitches({ chart, doneMask }: { chart: Chart; doneMask?: DoneMask }): string[] {
  const { stitches, threads } = chart;
  return Array.from(stitches.shapes, (shape, index) => {
    const cell = stitches.cells[index];
    const position =
      index < stitches.gridCount
        ? [cell % stitches.width, Math.floor(cell / stitches.width)]
        : getCoordinates(stitches, index);
    const state = doneMask && isStitchDone(doneMask, index) ? ' done' : '';
    return `${StitchShape[shape]} ${position.join(',')} ${threads[stitches.threadIndices[index]].code}${state}`;
  });
}
