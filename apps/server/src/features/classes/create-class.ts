import { randomUUID } from 'node:crypto';
import { NO_IMPACT } from '@club/domain/bookings/rules';
import type { newClass, savedClass } from '@club/domain/classes/schemas';
import { belongsTo } from '@club/domain/members/roles';
import { plusMinutes, spanFrom } from '@club/domain/time/span';
import { atClubTime, clubDate, clubTime, toInstant } from '@club/domain/time/zone';
import type { z } from 'zod';
import { repeatDates } from '../../core/club/repeat-dates';
import type { Call, Ctx, Tx } from '../../core/context';
import { insertRows } from '../../core/database/rows';
import { invalid } from '../../core/errors';
import { publish } from '../../core/live/publish';
import { clashWarnings } from './clash-warnings';
import { viewClass } from './class-view';

export async function checkInstructor({ db }: Ctx, instructorId: string): Promise<void> {
  const instructor = await db
    .selectFrom('members')
    .select(['role', 'staffLevel'])
    .where('id', '=', instructorId)
    .executeTakeFirst();
  if (!instructor || !belongsTo('team', instructor))
    throw invalid('instructorId', 'Choose a trainer or a member of staff.');
}

/** One class, or a weekly series whose every class has the same wall time. */
export async function createClass(
  tx: Tx<Call>,
  { startsAt, durationMin, repeat, description = '', ...details }: z.infer<typeof newClass>,
): Promise<z.infer<typeof savedClass>> {
  await checkInstructor(tx, details.instructorId);
  const zone = tx.club.timeZone;
  const first = toInstant(startsAt, zone);
  if (plusMinutes(first, durationMin) <= tx.now) throw invalid('startsAt', 'This time has passed.');
  const seriesId = repeat ? randomUUID() : null;
  const starts = repeat
    ? repeatDates(clubDate(first, zone), repeat).map((date) => atClubTime(date, clubTime(first, zone), zone))
    : [first];
  const rows = starts.map((start) => ({
    id: randomUUID(),
    seriesId,
    description,
    ...details,
    ...spanFrom(start, durationMin),
  }));
  await insertRows(tx.db, 'classes', rows).execute();
  await publish(tx, ['/api/classes']);
  const ids = rows.map(({ id }) => id);
  return {
    ...(await viewClass(tx, ids[0] as string)),
    count: ids.length,
    impact: { ...NO_IMPACT, warnings: await clashWarnings(tx, ids) },
  };
}
