import { combineImpacts, freeCancelUntil } from '@club/domain/bookings/rules';
import type { Impact } from '@club/domain/bookings/schemas';
import type { RegistrationView } from '@club/domain/classes/schemas';
import { audit } from '../../core/audit';
import { actingFor } from '../../core/auth/acting-for';
import type { Call, Tx } from '../../core/context';
import { transaction } from '../../core/database/transaction';
import { conflict, notFound } from '../../core/errors';
import { bookingNotice, onBehalfEntries, upcomingTargets } from '../bookings/public';
import { notify } from '../notifications/public';
import { loadClass, loadClasses, loadRegistrations, lockClasses, updateRegistrations } from './class-store';
import { promote } from './promote';

/** Cancelling twice gives the same answer. */
export function cancelRegistration(call: Call, registrationId: string): Promise<RegistrationView> {
  return transaction(call, async (tx) => {
    const load = () =>
      tx.db
        .selectFrom('classRegistrations')
        .selectAll()
        .where('id', '=', registrationId)
        .executeTakeFirstOrThrow(() => notFound('booking'));
    const { classId, memberId } = await load();
    actingFor(tx, memberId);
    await lockClasses(tx, [classId]);
    const registration = await load();
    const reply = {
      ok: true,
      id: registrationId,
      status: 'cancelled',
      position: null,
      late: registration.late,
    } as const;
    if (registration.status === 'cancelled') return reply;

    const session = await loadClass(tx, classId);
    const heldPlace = registration.status !== 'waitlisted';
    if (heldPlace && tx.now >= session.startsAt) throw conflict('class_started', 'This class has already started.');
    const late =
      heldPlace &&
      !registration.excused &&
      tx.now > freeCancelUntil(session.startsAt, tx.club.settings.classLateCancelHours);
    const entries = await updateRegistrations(tx, session, [registration], { status: 'cancelled', late });
    await promote(tx, session);
    if (memberId !== tx.actor.id) {
      await notify(
        tx,
        entries.map((entry) => bookingNotice(tx, entry, 'booking_cancelled', 'Your booking was cancelled for you')),
      );
      await audit(
        tx,
        entries.flatMap((entry) => onBehalfEntries(tx, 'Cancelled', entry)),
      );
    }
    return { ...reply, late };
  });
}

/** Gives up a member's places in classes that start before `until`, with no mark. */
export async function releaseClassesOf(tx: Tx, memberId: string, why: string, until?: Date): Promise<Impact> {
  const classIds = await upcomingTargets(tx, memberId, 'class', until);
  await lockClasses(tx, classIds);
  const impacts: Impact[] = [];
  for (const session of await loadClasses(tx, classIds)) {
    const own = (await loadRegistrations(tx, [session.id])).filter(
      (registration) => registration.memberId === memberId,
    );
    const entries = await updateRegistrations(tx, session, own, { status: 'cancelled' });
    await notify(
      tx,
      entries.map((entry) => bookingNotice(tx, entry, 'booking_cancelled', 'Your booking was released', why)),
    );
    impacts.push({
      cancelled: [{ ...session, kind: 'class' }],
      notified: [memberId, ...(await promote(tx, session))],
      warnings: [],
    });
  }
  return combineImpacts(...impacts);
}
