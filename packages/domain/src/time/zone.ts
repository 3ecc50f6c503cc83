import { TZDate, tzOffset } from '@date-fns/tz';
import { addDays, MINUTE_MS, minutesOf, timeAt } from './plain-date';

// For the server only: time-zone data is not reliable on Hermes, so the app reads wall time from the strings made here.

const QUARTER_HOUR_MS = 15 * MINUTE_MS;
const MOST_REMEMBERED = 100_000;
const offsetsByZone = new Map<string, Map<number, number>>();

// Asking Intl costs more than the rest of a reply's row, and zones change offset only on a quarter hour.
function offsetMinutes(instant: Date, zone: string): number {
  let offsets = offsetsByZone.get(zone);
  if (!offsets || offsets.size > MOST_REMEMBERED) {
    offsets = new Map();
    offsetsByZone.set(zone, offsets);
  }
  const quarter = Math.floor(instant.getTime() / QUARTER_HOUR_MS);
  const offset = offsets.get(quarter) ?? Math.round(tzOffset(zone, instant));
  offsets.set(quarter, offset);
  return offset;
}

/** "2027-03-14T15:00:00-05:00" */
export function clubIso(instant: Date, zone: string): string {
  const offset = offsetMinutes(instant, zone);
  const wall = new Date(instant.getTime() + offset * MINUTE_MS).toISOString().slice(0, -1).replace('.000', '');
  return `${wall}${offset < 0 ? '-' : '+'}${timeAt(Math.abs(offset))}`;
}

export function clubDate(instant: Date, zone: string): string {
  return clubIso(instant, zone).slice(0, 10);
}

/** "15:00" */
export function clubTime(instant: Date, zone: string): string {
  return clubIso(instant, zone).slice(11, 16);
}

/** The instant at which the club's clocks read `time` on `date`. "24:00" is the next midnight. */
export function atClubTime(date: string, time: string, zone: string): Date {
  const [year = 0, month = 1, day = 1] = date.split('-').map(Number);
  return new Date(new TZDate(year, month - 1, day, 0, minutesOf(time), zone).getTime());
}

/** Reads an `instantInput`. */
export function toInstant(text: string, zone: string): Date {
  return /(Z|[+-]\d\d:\d\d)$/.test(text) ? new Date(text) : atClubTime(text.slice(0, 10), text.slice(11, 16), zone);
}

/** When a day opens for booking: `daysAhead` calendar days earlier, at the club's release time. */
export function releaseOf(date: string, daysAhead: number, releaseTime: string, zone: string): Date {
  return atClubTime(addDays(date, -daysAhead), releaseTime, zone);
}
