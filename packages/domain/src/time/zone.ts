import { TZDate, tzOffset } from '@date-fns/tz';
import { remember } from '../common/collections';
import { addDays, MINUTE_MS, minutesOf, timeAt } from './plain-date';

// For the server only: time-zone data is not reliable on Hermes, so the app reads wall time from the strings made here.

const QUARTER_HOUR_MS = 15 * MINUTE_MS;
const MOST_REMEMBERED = 100_000;
const quartersByZone = new Map<string, Map<number, Quarter>>();

/** How a quarter of an hour is written: "2027-03-14T15:", the minute at which it starts, and "-05:00". */
interface Quarter {
  hour: string;
  minute: number;
  offset: string;
}

// Asking Intl costs more than the rest of a reply's row, and zones are whole quarter hours apart.
function quarterOf(time: number, zone: string): Quarter {
  const quarters = remember(quartersByZone, zone, () => new Map());
  if (quarters.size > MOST_REMEMBERED) quarters.clear();
  const index = Math.floor(time / QUARTER_HOUR_MS);
  return remember(quarters, index, () => {
    const offset = Math.round(tzOffset(zone, new Date(time)) / 15) * 15;
    const wall = new Date(index * QUARTER_HOUR_MS + offset * MINUTE_MS);
    return {
      hour: wall.toISOString().slice(0, 14),
      minute: wall.getUTCMinutes(),
      offset: `${offset < 0 ? '-' : '+'}${timeAt(Math.abs(offset))}`,
    };
  });
}

const padded = (value: number, digits: number): string => String(value).padStart(digits, '0');

/** "2027-03-14T15:00:00-05:00" */
export function clubIso(instant: Date, zone: string): string {
  const { hour, minute, offset } = quarterOf(instant.getTime(), zone);
  const milliseconds = instant.getUTCMilliseconds();
  const fraction = milliseconds > 0 ? `.${padded(milliseconds, 3)}` : '';
  return `${hour}${padded(minute + (instant.getUTCMinutes() % 15), 2)}:${padded(instant.getUTCSeconds(), 2)}${fraction}${offset}`;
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
