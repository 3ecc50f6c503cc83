import type { bookingsQuery, bookingView } from '@club/domain/bookings/schemas';
import { id } from '@club/domain/common/schemas';
import { z } from 'zod';
import { actingFor } from '../../core/auth/acting-for';
import type { Call } from '../../core/context';
import { PAGE_SIZE, type Page, readCursor, toPage } from '../../core/database/page';

/** A booking is upcoming until it ends. A waitlist place that never came up is not part of the past. */
export async function listBookings(
  call: Call,
  { when, memberId, cursor }: z.infer<typeof bookingsQuery>,
): Promise<Page<z.infer<typeof bookingView>>> {
  const upcoming = when === 'upcoming';
  const from = readCursor(cursor, [z.coerce.date(), id]);
  let query = call.db
    .selectFrom('agendaEntries')
    .select(['targetId as id', 'kind', 'state', 'title', 'place', 'startsAt', 'endsAt'])
    .where('memberId', '=', actingFor(call, memberId))
    .where('endsAt', upcoming ? '>' : '<=', call.now)
    .where('state', '<>', upcoming ? 'cancelled' : 'waitlisted')
    .orderBy('endsAt', upcoming ? 'asc' : 'desc')
    .orderBy('targetId', upcoming ? 'asc' : 'desc')
    .limit(PAGE_SIZE + 1);
  if (from) query = query.where((eb) => eb(eb.refTuple('endsAt', 'targetId'), upcoming ? '>' : '<', eb.tuple(...from)));
  return toPage(await query.execute(), (row) => [row.endsAt, row.id]);
}
