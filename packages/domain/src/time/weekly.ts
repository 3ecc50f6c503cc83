import { z } from 'zod';
import { plainDate, wholeNumber } from '../common/schemas';
import { datesFrom, daysBetween, weekdayOf } from './plain-date';

/** Weekly on some weekdays (1 is Monday) until a last day. */
export const weekly = z.object({
  weekdays: z.array(wholeNumber(1, 7)).min(1, 'Choose a day').max(7),
  until: plainDate,
  skipDates: z.array(plainDate).max(366).default([]),
});
export type Weekly = z.infer<typeof weekly>;

export const LONGEST_REPEAT_DAYS = 366;

export function weeklyDates(first: string, { weekdays, until, skipDates }: Weekly): string[] {
  return datesFrom(first, daysBetween(first, until) + 1).filter(
    (date) => weekdays.includes(weekdayOf(date)) && !skipDates.includes(date),
  );
}
