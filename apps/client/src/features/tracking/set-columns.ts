import { readDecimal } from '@club/domain/format/numbers';
import { formatClock } from '@club/domain/format/time';
import type { SetPart } from '@club/domain/tracking/session';
import { DISTANCES, fromKm, type Unit } from '@club/domain/tracking/units';
import { DECIMAL, type Numeric, WHOLE, weightIn } from '@/ui/form/text-fields';

export interface SetColumn {
  part: SetPart;
  heading: string;
  as: Numeric;
}

/** Typed in miles or kilometres; its value is in kilometres. */
export function distanceIn(unit: Unit): Numeric {
  const read = (text: string): number | undefined => {
    const distance = readDecimal(text);
    return distance && distance * DISTANCES[unit].kilometres;
  };
  return { inputMode: 'decimal', read, show: (kilometres) => String(fromKm(kilometres, unit)) };
}

/** "25", "25.5" or "25:30"; its value is in seconds. A phone's keypad has no colon. */
const MINUTES: Numeric = {
  inputMode: 'decimal',
  read(text) {
    const [, whole = text, seconds = 0] = /^(\d+):([0-5]\d)$/.exec(text) ?? [];
    const minutes = readDecimal(whole);
    return minutes === undefined ? undefined : Math.round(minutes * 60) + Number(seconds);
  },
  show: (seconds) => (seconds % 60 === 0 ? String(seconds / 60) : formatClock(seconds)),
};

export function columnsFor(parts: SetPart[], unit: Unit): SetColumn[] {
  const columns = {
    weightKg: { heading: unit, as: weightIn(unit) },
    reps: { heading: 'reps', as: WHOLE },
    distanceKm: { heading: DISTANCES[unit].name, as: distanceIn(unit) },
    seconds: parts.includes('distanceKm') ? { heading: 'minutes', as: MINUTES } : { heading: 'seconds', as: WHOLE },
    rpe: { heading: 'RPE', as: DECIMAL },
  };
  return parts.map((part) => ({ part, ...columns[part] }));
}
