import { formatNumber, rounded } from '../format/numbers';

export const UNITS = ['lb', 'kg'] as const;
export type Unit = (typeof UNITS)[number];

const KILOGRAMS: Record<Unit, number> = { lb: 0.45359237, kg: 1 };

/** Stored unrounded, which is why a typed weight reads back as typed. */
export function toKg(weight: number, unit: Unit): number {
  return weight * KILOGRAMS[unit];
}

export function fromKg(kilograms: number, unit: Unit): number {
  return rounded(kilograms / KILOGRAMS[unit], 3);
}

/** "135 lb" */
export function formatWeight(kilograms: number, unit: Unit): string {
  return `${formatNumber(fromKg(kilograms, unit))} ${unit}`;
}
