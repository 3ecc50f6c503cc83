import { freeCancelUntil } from '@club/domain/bookings/rules';
import { type Booker, denyPlace, planPromotions } from '@club/domain/classes/rules';
import type { Tx } from '../../core/context';
import { bookingNotice } from '../bookings/public';
import { notify } from '../notifications/public';
import { classEntry, loadBookers, loadRegistrations, recount, updateRegistrations } from './class-store';
import type { ClassRow } from './tables';

/** Fills a class's free places from its waitlist, and recounts. The caller holds `lockClasses`. Returns who was told. */
export async function promote(tx: Tx, session: ClassRow): Promise<string[]> {
  const registrations = await loadRegistrations(tx, [session.id]);
  const waitlist = registrations.filter(({ status }) => status === 'waitlisted');
  const free = tx.now < session.startsAt ? session.capacity - (registrations.length - waitlist.length) : 0;
  const bookers = await loadBookers(
    tx,
    waitlist.map(({ memberId }) => memberId),
  );
  const { promoted, skipped } = planPromotions(free, waitlist, ({ memberId }) =>
    denyPlace(session, bookers.get(memberId) as Booker),
  );

  const excused = tx.now > freeCancelUntil(session.startsAt, tx.club.settings.classLateCancelHours);
  const seated = await updateRegistrations(tx, session, promoted, { status: 'booked', excused });
  await updateRegistrations(
    tx,
    session,
    skipped.map(([registration]) => registration),
    { status: 'cancelled' },
  );
  await recount(tx, [session.id]);

  const notices = [
    ...seated.map((entry) =>
      bookingNotice(
        tx,
        entry,
        'waitlist_promoted',
        'A place opened: you’re booked',
        'Cancel if you can no longer come.',
      ),
    ),
    ...skipped.map(([{ memberId }, { message }]) =>
      bookingNotice(
        tx,
        classEntry(session, memberId, 'cancelled'),
        'waitlist_skipped',
        'Your waitlist place was passed on',
        message,
      ),
    ),
  ];
  await notify(tx, notices);
  return notices.map(({ memberId }) => memberId);
}
