import { clashOf, combineImpacts, NO_IMPACT } from '@club/domain/bookings/rules';
import type { Impact } from '@club/domain/bookings/schemas';
import type { classChanges, savedClass } from '@club/domain/classes/schemas';
import { groupOf } from '@club/domain/common/collections';
import { countOf } from '@club/domain/format/names';
import { addDays, daysBetween } from '@club/domain/time/plain-date';
import { minutesIn, spanFrom } from '@club/domain/time/span';
import { atClubTime, clubDate, clubTime, toInstant } from '@club/domain/time/zone';
import type { z } from 'zod';
import { audit } from '../../core/audit';
import { whenText } from '../../core/club/current-club';
import type { Call, Ctx, Tx } from '../../core/context';
import { conflict, invalid } from '../../core/errors';
import { bookingNotice, loadCommitments, putAgenda } from '../bookings/public';
import { notify } from '../notifications/public';
import { clashWarnings } from './clash-warnings';
import { classEntry, loadRegistrations, updateRegistrations } from './class-store';
import { viewClass } from './class-view';
import { checkInstructor } from './create-class';
import { promote } from './promote';
import { lockScope } from './series';
import type { ClassRow } from './tables';

type Changes = z.infer<typeof classChanges>;

/** What was changed in the chosen class is changed in each. A substitute elsewhere in the series stays. */
function applyChanges(
  { club }: Ctx,
  chosen: ClassRow,
  { startsAt, durationMin, scope: _, ...details }: Changes,
  session: ClassRow,
): ClassRow {
  const zone = club.timeZone;
  const changed = Object.entries(details).filter(
    ([key, value]) => value !== undefined && value !== chosen[key as keyof ClassRow],
  );
  const moved = startsAt ? toInstant(startsAt, zone) : chosen.startsAt;
  const shift = daysBetween(clubDate(chosen.startsAt, zone), clubDate(moved, zone));
  const start =
    moved.getTime() === chosen.startsAt.getTime()
      ? session.startsAt
      : atClubTime(addDays(clubDate(session.startsAt, zone), shift), clubTime(moved, zone), zone);
  const minutes = durationMin && durationMin !== minutesIn(chosen) ? durationMin : minutesIn(session);
  return { ...session, ...Object.fromEntries(changed), ...spanFrom(start, minutes) };
}

async function saveChange(tx: Tx, before: ClassRow, after: ClassRow): Promise<Impact> {
  if (after.endsAt <= tx.now) throw invalid('startsAt', 'This would put a class in the past.');
  await tx.db.updateTable('classes').set(after).where('id', '=', after.id).execute();
  const moved =
    before.startsAt.getTime() !== after.startsAt.getTime() || before.endsAt.getTime() !== after.endsAt.getTime();
  const registrations = await loadRegistrations(tx, [after.id]);
  const commitments = await loadCommitments(
    tx,
    registrations.map(({ memberId }) => memberId),
  );
  const clashing = registrations.filter(
    ({ memberId, status }) => moved && status === 'booked' && clashOf(groupOf(commitments, memberId), after),
  );
  const staying = registrations.filter((registration) => !clashing.includes(registration));

  const released = await updateRegistrations(tx, after, clashing, { status: 'cancelled' });
  const kept = staying.map(({ memberId, status }) => classEntry(after, memberId, status));
  if (moved) await updateRegistrations(tx, after, staying, { excused: true });
  else await putAgenda(tx, kept);

  const news = [
    moved && `It was ${whenText(tx, before.startsAt)}. You can cancel without a mark.`,
    before.room !== after.room && `It has moved from ${before.room}.`,
    before.instructorId !== after.instructorId && 'It has a different instructor.',
  ].filter(Boolean);
  const notices = [
    ...released.map((entry) =>
      bookingNotice(
        tx,
        entry,
        'class_changed',
        'Your class moved, and your place was released',
        'You have another booking at the new time.',
      ),
    ),
    ...(news.length > 0 ? kept : []).map((entry) =>
      bookingNotice(tx, entry, 'class_changed', 'Your class has changed', news.join(' ')),
    ),
  ];
  await notify(tx, notices);
  const warnings =
    released.length > 0
      ? [
          `${whenText(tx, after.startsAt)}: ${countOf(released.length, 'member')} with another booking then will lose their place.`,
        ]
      : [];
  return {
    cancelled: [],
    notified: [...notices.map(({ memberId }) => memberId), ...(await promote(tx, after))],
    warnings,
  };
}

export async function changeClass(
  tx: Tx<Call>,
  classId: string,
  changes: Changes,
): Promise<z.infer<typeof savedClass>> {
  const { chosen, sessions } = await lockScope(tx, classId, changes.scope);
  if (sessions.length === 0) throw conflict('class_ended', 'This class is over or cancelled, so it cannot be changed.');
  if (changes.instructorId && changes.instructorId !== chosen.instructorId)
    await checkInstructor(tx, changes.instructorId);
  // A series that moves later is moved from its end, so that no class lands on one that has yet to move.
  if (applyChanges(tx, chosen, changes, chosen).startsAt > chosen.startsAt) sessions.reverse();
  const impacts: Impact[] = [];
  for (const session of sessions)
    impacts.push(await saveChange(tx, session, applyChanges(tx, chosen, changes, session)));
  await audit(tx, [
    {
      area: 'bookings',
      summary: `Changed ${chosen.title}, ${whenText(tx, chosen.startsAt)}${sessions.length > 1 ? `, in a series of ${sessions.length}` : ''}`,
    },
  ]);
  const warnings = await clashWarnings(
    tx,
    sessions.map(({ id }) => id),
  );
  return {
    ...(await viewClass(tx, classId)),
    count: sessions.length,
    impact: combineImpacts(...impacts, { ...NO_IMPACT, warnings }),
  };
}
