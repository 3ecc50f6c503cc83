import type { rosterView } from '@club/domain/classes/schemas';
import { plusMinutes } from '@club/domain/time/span';
import { sql } from 'kysely';
import type { z } from 'zod';
import { audit } from '../../core/audit';
import type { Call } from '../../core/context';
import { transaction } from '../../core/database/transaction';
import { conflict, forbidden } from '../../core/errors';
import { publish } from '../../core/live/publish';
import { onBehalfEntries } from '../bookings/public';
import { loadClass, loadRegistrations, lockClasses, updateRegistrations } from './class-store';
import { countNoShow, undoBlockFrom } from './marks';
import type { ClassRow } from './tables';

async function loadOwnClass(call: Call, classId: string): Promise<ClassRow> {
  const session = await loadClass(call, classId);
  if (call.actor.role !== 'staff' && session.instructorId !== call.actor.id) throw forbidden();
  return session;
}

/** Until the roster is taken, whoever came through the door shortly before the class is ticked. */
export async function loadRoster(call: Call, classId: string): Promise<z.infer<typeof rosterView>> {
  const session = await loadOwnClass(call, classId);
  const since = plusMinutes(session.startsAt, -call.club.settings.rosterCheckInMinutes);
  const rows = await call.db
    .selectFrom('classRegistrations as registration')
    .innerJoin('members', 'members.id', 'registration.memberId')
    .select(['members.id', 'firstName', 'lastName', 'registration.id as registrationId', 'registration.status'])
    .select(
      sql<boolean>`exists (
      select from check_ins where member_id = members.id and result = 'allowed' and at >= ${since} and at < ${session.endsAt}
    )`.as('checkedIn'),
    )
    .where('classId', '=', classId)
    .where('registration.status', '<>', 'cancelled')
    .orderBy('seq')
    .execute();
  const items = rows.map((row) => ({
    ...row,
    present: row.status === 'attended' || (row.status === 'booked' && row.checkedIn),
  }));
  return { takenAt: session.rosterTakenAt, items };
}

/** It can be taken again to correct it. */
export function submitRoster(call: Call, classId: string, presentIds: string[]): Promise<void> {
  return transaction(call, async (tx) => {
    await lockClasses(tx, [classId]);
    const session = await loadOwnClass(tx, classId);
    if (tx.now < session.startsAt)
      throw conflict('class_not_started', 'The roster can be submitted once the class has started.');
    const booked = (await loadRegistrations(tx, [classId])).filter(({ status }) => status !== 'waitlisted');
    const present = booked.filter(({ id }) => presentIds.includes(id));
    const absent = booked.filter((registration) => !present.includes(registration));
    const missed = absent.filter(({ excused, status }) => !excused && status !== 'no_show');

    await updateRegistrations(tx, session, present, { status: 'attended' });
    await updateRegistrations(
      tx,
      session,
      absent.filter(({ excused }) => excused),
      { status: 'booked' },
    );
    const entries = await updateRegistrations(tx, session, missed, { status: 'no_show' });
    for (const { id } of present.filter(({ spent }) => spent)) await undoBlockFrom(tx, id);
    await audit(
      tx,
      entries.flatMap((entry) => onBehalfEntries(tx, 'Marked a no-show at', entry)),
    );
    for (const entry of entries) await countNoShow(tx, entry);
    await tx.db.updateTable('classes').set({ rosterTakenAt: tx.now }).where('id', '=', classId).execute();
    await publish(tx, ['/api/classes']);
  });
}
