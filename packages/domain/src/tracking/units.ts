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

export const MILE_KM = 1.609344;

/** Distances follow the unit of weight. */
export const DISTANCES: Record<Unit, { name: string; kilometres: number }> = {
  lb: { name: 'mi', kilometres: MILE_KM },
  kg: { name: 'km', kilometres: 1 },
};

export function fromKm(kilometres: number, unit: Unit): number {
  return rounded(kilometres / DISTANCES[unit].kilometres, 3);
}

/** "3.1 mi" */
export function formatDistance(kilometres: number, unit: Unit): string {
  return `${formatNumber(fromKm(kilometres, unit))} ${DISTANCES[unit].name}`;
}
