import { remember } from '@club/domain/common/collections';
import { clubDate, releaseOf } from '@club/domain/time/zone';
import type { Ctx } from '../../core/context';

const MOST_REMEMBERED = 1000;
const releases = new Map<string, Date>();

/** When the day of `startsAt` opens for booking. Every row of a timetable asks, so the zone arithmetic is kept. */
export function opensAtFor({ club }: Ctx, startsAt: Date, daysAhead: number): Date {
  const parts = [clubDate(startsAt, club.timeZone), daysAhead, club.settings.releaseTime, club.timeZone] as const;
  const key = parts.join();
  if (releases.size > MOST_REMEMBERED) releases.clear();
  return remember(releases, key, () => releaseOf(...parts));
}
