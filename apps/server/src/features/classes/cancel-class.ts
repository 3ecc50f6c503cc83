import { combineImpacts } from '@club/domain/bookings/rules';
import type { Impact } from '@club/domain/bookings/schemas';
import type { SeriesScope } from '@club/domain/classes/schemas';
import { groupBy, groupOf } from '@club/domain/common/collections';
import { DAY_MS } from '@club/domain/time/plain-date';
import { overlaps, type Span } from '@club/domain/time/span';
import { sql } from 'kysely';
import { audit } from '../../core/audit';
import type { Tx } from '../../core/context';
import { anyOf } from '../../core/database/rows';
import { type AgendaEntry, bookingNotice, onBehalfEntries } from '../bookings/public';
import { notify } from '../notifications/public';
import { loadClasses, loadRegistrations, lockClasses, recount, updateRegistrations } from './class-store';
import { lockScope } from './series';
import type { ClassRow } from './tables';

/** Everyone booked or waiting is told, and nobody gets a mark. */
async function cancelSessions(tx: Tx, sessions: ClassRow[], why: string): Promise<Impact> {
  const ids = sessions.map(({ id }) => id);
  const registrations = groupBy(await loadRegistrations(tx, ids), ({ classId }) => classId);
  const entries: AgendaEntry[] = [];
  for (const session of sessions)
    entries.push(
      ...(await updateRegistrations(tx, session, groupOf(registrations, session.id), { status: 'cancelled' })),
    );
  await tx.db.updateTable('classes').set({ cancelled: true }).where('id', '=', anyOf(ids)).execute();
  await tx.db
    .updateTable('classRegistrations')
    .set({ late: false })
    .where('classId', '=', anyOf(ids))
    .where('late', '=', true)
    .execute();
  await recount(tx, ids);
  await audit(
    tx,
    entries.flatMap((entry) => onBehalfEntries(tx, 'Called off', entry)),
  );
  await notify(
    tx,
    entries.map((entry) => bookingNotice(tx, entry, 'class_cancelled', 'Your class was cancelled', why)),
  );
  return combineImpacts({
    cancelled: sessions.map((session) => ({ ...session, kind: 'class' })),
    notified: entries.map(({ memberId }) => memberId),
    warnings: [],
  });
}

/** A class that nobody ever registered for is deleted; any other stays, as cancelled. */
export async function cancelClass(tx: Tx, classId: string, scope: SeriesScope): Promise<Impact> {
  const { sessions } = await lockScope(tx, classId, scope);
  const outcome = await cancelSessions(tx, sessions, '');
  await tx.db
    .deleteFrom('classes')
    .where('id', '=', anyOf(sessions.map(({ id }) => id)))
    .where(sql<boolean>`not exists (select from class_registrations where class_id = classes.id)`)
    .execute();
  return outcome;
}

export async function cancelClassesDuring(tx: Tx, periods: Span[], why: string): Promise<Impact> {
  const coming = await tx.db
    .selectFrom('classes')
    .select(['id', 'startsAt', 'endsAt'])
    .where('startsAt', '>', new Date(tx.now.getTime() - DAY_MS))
    .execute();
  const covered = (session: Span): boolean =>
    session.endsAt > tx.now && periods.some((period) => overlaps(period, session));
  const ids = coming.filter(covered).map(({ id }) => id);
  await lockClasses(tx, ids);
  return cancelSessions(
    tx,
    (await loadClasses(tx, ids)).filter((session) => covered(session) && !session.cancelled && !session.rosterTakenAt),
    why,
  );
}
