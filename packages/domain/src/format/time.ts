import { daysBetween, weekdayOf } from '../time/plain-date';

// These read the club's wall time from the text of an instant or a plain date, so the device's zone never matters.

export const WEEKDAYS = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'] as const;
export const MONTHS = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
] as const;

const NEAR_DAYS: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

export function dateOf(instant: string): string {
  return instant.slice(0, 10);
}

/** "18:30" from an instant, or from itself. */
export function timeOf(instantOrTime: string): string {
  return instantOrTime.length > 8 ? instantOrTime.slice(11, 16) : instantOrTime.slice(0, 5);
}

/** "6:30 pm" */
export function formatTime(instantOrTime: string): string {
  const time = timeOf(instantOrTime);
  const hour = Number(time.slice(0, 2)) % 24;
  return `${hour % 12 || 12}${time.slice(2)} ${hour < 12 ? 'am' : 'pm'}`;
}

/** "6:30 – 7:30 pm" */
export function formatTimeRange(start: string, end: string): string {
  const [from, to] = [formatTime(start), formatTime(end)];
  return `${from.slice(-2) === to.slice(-2) ? from.slice(0, -3) : from} – ${to}`;
}

/** "Sun" */
export function formatWeekday(date: string): string {
  return WEEKDAYS[weekdayOf(dateOf(date)) - 1]?.slice(0, 3) ?? '';
}

/** "March 2027" */
export function formatMonth(date: string): string {
  return `${MONTHS[Number(date.slice(5, 7)) - 1]} ${date.slice(0, 4)}`;
}

/** "Mar 14" */
export function formatMonthDay(date: string): string {
  return `${formatMonth(date).slice(0, 3)} ${Number(date.slice(8, 10))}`;
}

/** "Mar 14, 2027" */
export function formatDate(date: string): string {
  return `${formatMonthDay(date)}, ${date.slice(0, 4)}`;
}

/** "Sun, Mar 14". Given today's date: "Tomorrow", and the year when it is another. */
export function formatDay(date: string, today?: string): string {
  const near = today && NEAR_DAYS[daysBetween(today, dateOf(date))];
  if (near) return near;
  const otherYear = today !== undefined && today.slice(0, 4) !== date.slice(0, 4);
  return `${formatWeekday(date)}, ${otherYear ? formatDate(date) : formatMonthDay(date)}`;
}

/** "Today 6:30 pm", or "Sun, Mar 14, 6:30 pm" */
export function formatWhen(instant: string, today?: string): string {
  const day = formatDay(instant, today);
  return `${day}${day.includes(',') ? ',' : ''} ${formatTime(instant)}`;
}

/** "1 h 30 min" */
export function formatDuration(minutes: number): string {
  const hours = Math.floor(minutes / 60);
  if (hours === 0) return `${minutes} min`;
  return minutes % 60 === 0 ? `${hours} h` : `${hours} h ${minutes % 60} min`;
}

/** "1:05" */
export function formatClock(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(Math.floor(seconds % 60)).padStart(2, '0')}`;
}
