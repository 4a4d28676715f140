import type { Settings } from '../settings';

export type LengthUnit = Settings['unit'];

/** In inches. */
export interface Size {
  width: number;
  height: number;
}

const CENTIMETERS_PER_INCH = 2.54;

export function toInches(length: number, unit: LengthUnit): number {
  return unit === 'cm' ? length / CENTIMETERS_PER_INCH : length;
}

export function fromInches(inches: number, unit: LengthUnit): number {
  return unit === 'cm' ? inches * CENTIMETERS_PER_INCH : inches;
}

/** Formats `inches` in `unit`, with at most two decimals and without the unit's name. */
export function formatLength(inches: number, unit: LengthUnit): string {
  return String(Number(fromInches(inches, unit).toFixed(2)));
}

/** For example `10 × 7.14 in`. */
export function formatSize({ width, height }: Size, unit: LengthUnit): string {
  return `${formatLength(width, unit)} × ${formatLength(height, unit)} ${unit}`;
}

export const LENGTH_UNIT_OPTIONS: readonly { value: LengthUnit; label: string }[] = [
  { value: 'in', label: 'Inches' },
  { value: 'cm', label: 'Centimetres' },
];
