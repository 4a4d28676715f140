/** A bitset over stitch indices: stitch `n` is bit `n % 8` of byte `n / 8`. Unused trailing bits are 0. */
export type DoneMask = Uint8Array;

const BIT_COUNTS = Uint8Array.from({ length: 256 }, (_, byte) => byte.toString(2).replaceAll('0', '').length);

export function createDoneMask(stitchCount: number): DoneMask {
  return new Uint8Array(Math.ceil(stitchCount / 8));
}

export function isStitchDone(mask: DoneMask, stitchIndex: number): boolean {
  return (mask[stitchIndex >>> 3] & (1 << (stitchIndex & 7))) !== 0;
}

export function setStitchDone(mask: DoneMask, stitchIndex: number, isDone: boolean): void {
  if (isDone) mask[stitchIndex >>> 3] |= 1 << (stitchIndex & 7);
  else mask[stitchIndex >>> 3] &= ~(1 << (stitchIndex & 7));
}

export function countDoneStitches(mask: DoneMask): number {
  let doneCount = 0;
  for (let byteIndex = 0; byteIndex < mask.length; byteIndex++) doneCount += BIT_COUNTS[mask[byteIndex]];
  return doneCount;
}
