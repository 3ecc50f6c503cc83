import { readDecimal } from '../format/numbers';
import { timeAt } from '../time/plain-date';
import { type DateOrder, readDate } from '../time/typed-date';
import { readTime } from '../time/typed-time';

export class BadRow extends Error {}

export const quoted = (text: string): string => `“${text.slice(0, 30)}”`;

/** Zero is how these files write “none”. */
export function readAmount(text: string, what: string): number | undefined {
  const value = readDecimal(text);
  if (value === undefined && text) throw new BadRow(`The ${what} ${quoted(text)} is not a number.`);
  return value || undefined;
}

const SPREADSHEET_TIME = /^\d{5}\.\d+$/;
const DAY_SECONDS = 86_400;

/** "2026-11-02T18:05" */
export function readWallTime(text: string, order: DateOrder, thisYear: number): string {
  const date = readDate(text, order, thisYear);
  const [, clock = '0:00', half = ''] = /(\d{1,2}:\d\d)(?::\d\d)?\s*([ap]\.?m)?/i.exec(text) ?? [];
  const time = SPREADSHEET_TIME.test(text)
    ? timeAt(Math.floor(Math.min(DAY_SECONDS - 1, Math.round((Number(text) % 1) * DAY_SECONDS)) / 60))
    : readTime(clock + half);
  if (!date || !time) throw new BadRow(`${quoted(text)} is not a date.`);
  return `${date}T${time}`;
}

const SPELLED = /^(?:(\d+)h[a-z]*)?(?:(\d+)m[a-z]*)?(?:(\d+)s[a-z]*)?$/;

/** "1h 5m", "1:05:00", or seconds. */
export function readMinutes(text: string): number {
  const plain = readDecimal(text);
  if (plain !== undefined) return plain / 60;
  const parts = /^(\d+):(\d\d):(\d\d)$/.exec(text) ?? SPELLED.exec(text.toLowerCase().replace(/\s/g, ''));
  if (!parts) throw new BadRow(`The duration ${quoted(text)} is not like 1h 5m or 1:05:00.`);
  const [, hours = 0, minutes = 0, seconds = 0] = parts;
  return Number(hours) * 60 + Number(minutes) + Number(seconds) / 60;
}
