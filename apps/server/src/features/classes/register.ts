import { ID_REUSED } from '@club/domain/bookings/rules';
import { denyRegistration } from '@club/domain/classes/rules';
import type { RegistrationView } from '@club/domain/classes/schemas';
import { byId } from '@club/domain/common/collections';
import { sql } from 'kysely';
import { audit } from '../../core/audit';
import { inClubTime } from '../../core/club/current-club';
import type { Actor, Tx } from '../../core/context';
import { batchedWrite } from '../../core/database/batched-write';
import { lockRows } from '../../core/database/lock';
import { insertRows } from '../../core/database/rows';
import { notFound, refusalOf } from '../../core/errors';
import { type AgendaEntry, bookingNotice, onBehalfEntries, opensAtFor, putAgenda } from '../bookings/public';
import { type Notice, notify } from '../notifications/public';
import { classEntry, loadBookers, loadClasses, recount, waitlistPosition } from './class-store';

interface Request {
  id: string;
  classId: string;
  memberId: string;
  overrideReason?: string | undefined;
}

type Known = Request & RegistrationView;

/** Registrations with these requests' ids, and the live ones of these members in these classes. */
async function loadKnown({ db }: Tx, requests: Request[]): Promise<Known[]> {
  const column = (key: 'id' | 'classId' | 'memberId') => sql`${requests.map((request) => request[key])}::uuid[]`;
  const { rows } = await sql<Known>`
    select true as ok, id, class_id, member_id, status, late, ${waitlistPosition} as position from (
      select * from class_registrations where id = any(${column('id')})
      union
      select live.* from unnest(${column('classId')}, ${column('memberId')}) as asked (class_id, member_id)
      join class_registrations live using (class_id, member_id) where live.status <> 'cancelled'
    ) as class_registrations`.execute(db);
  return rows;
}

function confirmation(tx: Tx, entry: AgendaEntry, position: number | null): Notice {
  return position === null
    ? bookingNotice(tx, entry, 'class_booked', 'You’re booked')
    : bookingNotice(
        tx,
        entry,
        'class_waitlisted',
        'You’re on the waitlist',
        `You are number ${position}. We’ll tell you if a place opens.`,
      );
}

/** A repeated request gets the same answer. An override seats the member even in a full class. */
export const register = batchedWrite<Request, RegistrationView>(async (tx, requests) => {
  const memberIds = requests.map(({ memberId }) => memberId);
  const classIds = [...new Set(requests.map(({ classId }) => classId))];
  const [, , classes, bookers, known] = await Promise.all([
    lockRows(tx, 'members', memberIds),
    lockRows(tx, 'classes', classIds),
    loadClasses(tx, classIds).then(byId),
    loadBookers(tx, memberIds),
    loadKnown(tx, requests),
  ]);
  const knownById = byId(known);
  const seatOf = ({ classId, memberId }: Request): string => classId + memberId;
  const live = new Map(known.filter(({ status }) => status !== 'cancelled').map((row) => [seatOf(row), row]));

  const made: (Known & { entry: AgendaEntry; actor: Actor })[] = [];
  const replies = requests.map((request) => {
    const session = classes.get(request.classId);
    const booker = bookers.get(request.memberId);
    if (!session || !booker) return notFound(session ? 'member' : 'class');
    const earlier = knownById.get(request.id) ?? live.get(seatOf(request));
    if (earlier) return seatOf(earlier) === seatOf(request) ? earlier : refusalOf(ID_REUSED);

    const override = request.overrideReason !== undefined;
    const opensAt = inClubTime(tx, opensAtFor(tx, session.startsAt, tx.club.settings.classDaysAhead));
    const denial = denyRegistration(session, opensAt, booker, tx.now, override);
    if (denial) return refusalOf(denial);

    const seated = override || session.bookedCount < session.capacity;
    const entry = classEntry(session, request.memberId, seated ? 'booked' : 'waitlisted');
    if (seated) {
      session.bookedCount++;
      booker.commitments.push(entry);
    }
    const registration = {
      ...request,
      entry,
      ok: true as const,
      status: entry.state,
      late: false,
      position: seated ? null : ++session.waitlistCount,
    };
    made.push(registration);
    knownById.set(request.id, registration);
    live.set(seatOf(request), registration);
    return registration;
  });
  if (made.length === 0) return replies;

  const rows = made.map(({ id, classId, memberId, status }) => ({ id, classId, memberId, status, createdAt: tx.now }));
  await Promise.all([
    notify(
      tx,
      made.map(({ entry, position }) => confirmation(tx, entry, position)),
    ),
    insertRows(tx.db, 'classRegistrations', rows).execute(),
    recount(tx, classIds),
    putAgenda(
      tx,
      made.map(({ entry }) => entry),
    ),
    audit(
      tx,
      made.flatMap(({ entry, actor, overrideReason }) =>
        onBehalfEntries(tx, 'Booked', entry, actor.id, overrideReason),
      ),
    ),
  ]);
  return replies;
});
