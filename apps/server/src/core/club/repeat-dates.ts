import { daysBetween } from '@club/domain/time/plain-date';
import { LONGEST_REPEAT_DAYS, type Weekly, weeklyDates } from '@club/domain/time/weekly';
import { invalid } from '../errors';

/** The dates of something that starts on `first`, once or weekly. */
export function repeatDates(first: string, repeat: Weekly | null | undefined): string[] {
  if (!repeat) return [first];
  if (daysBetween(first, repeat.until) > LONGEST_REPEAT_DAYS)
    throw invalid('repeat.until', 'Repeat for at most a year at a time.');
  const dates = weeklyDates(first, repeat);
  if (dates.length === 0)
    throw invalid('repeat.until', 'None of the chosen weekdays falls between the first day and this one.');
  return dates;
}
