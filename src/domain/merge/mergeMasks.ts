import type { DoneMask } from '../pattern';

export function isSameMask(first: DoneMask, second: DoneMask): boolean {
  for (let index = 0; index < first.length; index++) if (first[index] !== second[index]) return false;
  return first.length === second.length;
}

/** Gives each bit the value of the side that changed it since `base`. Without a `base`, that is the union. */
export function mergeMasks(base: DoneMask | null, local: DoneMask, remote: DoneMask): DoneMask {
  const merged = new Uint8Array(local.length);
  for (let index = 0; index < merged.length; index++) {
    const baseByte = base ? base[index] : 0;
    merged[index] = baseByte ^ ((baseByte ^ local[index]) | (baseByte ^ remote[index]));
  }
  return merged;
}
