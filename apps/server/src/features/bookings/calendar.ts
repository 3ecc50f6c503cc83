import { calendarTitle } from '@club/domain/bookings/calendar-title';
import type { BookingState } from '@club/domain/bookings/kinds';
import { bookingLink } from '@club/domain/bookings/kinds';
import { DAY_MS } from '@club/domain/time/plain-date';
import ical, { ICalEventStatus } from 'ical-generator';
import type { Ctx } from '../../core/context';
import { notFound } from '../../core/errors';

const FEED_HISTORY_DAYS = 30;
const STATUS: Partial<Record<BookingState, ICalEventStatus>> = {
  cancelled: ICalEventStatus.CANCELLED,
  waitlisted: ICalEventStatus.TENTATIVE,
};

/** iCalendar text for one of a member's bookings, or for all from a month ago on. Times are in UTC. */
export async function bookingsCalendar(
  { app, db, club, now }: Ctx,
  memberId: string,
  targetId?: string,
): Promise<string> {
  const own = db.selectFrom('agendaEntries').selectAll().where('memberId', '=', memberId).orderBy('endsAt');
  const since = new Date(now.getTime() - FEED_HISTORY_DAYS * DAY_MS);
  const entries = await (targetId ? own.where('targetId', '=', targetId) : own.where('endsAt', '>', since)).execute();
  if (targetId && entries.length === 0) throw notFound('booking');

  const calendar = ical({ prodId: '//club-portal//bookings//EN', name: targetId ? null : club.name });
  for (const entry of entries.filter(({ state, startsAt }) => state !== 'waitlisted' || startsAt > now)) {
    calendar.createEvent({
      id: `${entry.targetId}@${new URL(app.config.publicUrl).hostname}`,
      sequence: entry.sequence,
      stamp: entry.updatedAt,
      start: entry.startsAt,
      end: entry.endsAt,
      summary: calendarTitle(entry),
      location: `${entry.place}, ${club.name}`,
      url: app.config.publicUrl + bookingLink(entry.kind, entry.targetId),
      status: STATUS[entry.state] ?? ICalEventStatus.CONFIRMED,
    });
  }
  return `${calendar.toString()}\r\n`;
}
