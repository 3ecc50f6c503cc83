import type { Denial } from '@club/domain/common/denial';
import { SLOT_MINUTES } from '@club/domain/courts/sports';
import { overlaps, plusMinutes, type Span } from '@club/domain/time/span';
import { atClubTime } from '@club/domain/time/zone';
import type { Ctx } from '../../core/context';

/** The prime time of each day whose draw has entries and has not run. Nobody can book it first. */
export async function awaitingDraw({ db, club: { settings, timeZone } }: Ctx): Promise<Span[]> {
  if (!settings.drawOn) return [];
  const days = await db.selectFrom('drawEntries').select('date').distinct().where('outcome', 'is', null).execute();
  // The last start that can be wished for needs its whole length.
  const overrun = Math.max(...settings.courtLengths) - SLOT_MINUTES;
  return days.map(({ date }) => ({
    startsAt: atClubTime(date, settings.primeFrom, timeZone),
    endsAt: plusMinutes(atClubTime(date, settings.primeUntil, timeZone), overrun),
  }));
}

export function denyUndrawn(held: Span[], wanted: Span): Denial | undefined {
  return held.some((prime) => overlaps(prime, wanted))
    ? { code: 'draw_pending', message: 'Prime time is being drawn. What is left opens in a moment.' }
    : undefined;
}
