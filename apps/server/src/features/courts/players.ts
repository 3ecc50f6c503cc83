import { byId, groupOf } from '@club/domain/common/collections';
import type { Player } from '@club/domain/courts/rules';
import type { partnerView } from '@club/domain/courts/schemas';
import { capitalise, fullName, type Named } from '@club/domain/format/names';
import { toMemberNumber } from '@club/domain/members/member-number';
import { sql } from 'kysely';
import type { z } from 'zod';
import type { Ctx } from '../../core/context';
import { anyOf } from '../../core/database/rows';
import { type AgendaEntry, bookingNotice, loadCommitments } from '../bookings/public';
import type { Notice } from '../notifications/public';
import type { ReservationRow } from './tables';

export function playerIdsOf({ memberId, guestIds }: ReservationRow): string[] {
  return [memberId, ...guestIds];
}

export function courtEntry(reservation: ReservationRow, courtName: string, memberId: string): AgendaEntry {
  const { id, sport, status, startsAt, endsAt } = reservation;
  return {
    targetId: id,
    memberId,
    kind: 'court',
    state: status === 'confirmed' ? 'booked' : 'cancelled',
    title: capitalise(sport),
    place: courtName,
    startsAt,
    endsAt,
  };
}

export function guestNotice(ctx: Ctx, entry: AgendaEntry, host: Named): Notice {
  return bookingNotice(
    ctx,
    entry,
    'guest_added',
    `${fullName(host)} added you to a game`,
    'If you cannot play, you can drop out.',
  );
}

/** Resolves member numbers as people type them. A number that is nobody's gives undefined. */
export async function memberIdsByNumber({ db }: Ctx, typed: string[]): Promise<(number: string) => string | undefined> {
  const numbers = typed.flatMap((number) => toMemberNumber(number) ?? []);
  const rows =
    numbers.length > 0
      ? await db
          .selectFrom('members')
          .select(['id', 'memberNumber'])
          .where('memberNumber', '=', anyOf(numbers))
          .execute()
      : [];
  const ids = new Map(rows.map(({ id, memberNumber }) => [memberNumber, id]));
  return (number) => ids.get(toMemberNumber(number) ?? '');
}

export async function loadPlayers(ctx: Ctx, memberIds: string[]): Promise<Map<string, Player & Named>> {
  const rows = await ctx.db
    .selectFrom('members')
    .select(['id', 'status', 'firstName', 'lastName'])
    .select(
      sql<number>`(
      select count(*) from court_reservations where member_id = members.id and ends_at > ${ctx.now} and status = 'confirmed'
    )`.as('hosting'),
    )
    .where('id', '=', anyOf(memberIds))
    .execute();
  const commitments = await loadCommitments(ctx, memberIds);
  return byId(rows.map((row) => ({ ...row, commitments: groupOf(commitments, row.id) })));
}

/** People whom the caller has lately invited, the most recent first. */
export async function recentPartners({ db }: Ctx, memberId: string): Promise<z.infer<typeof partnerView>[]> {
  const { rows } = await sql<z.infer<typeof partnerView>>`
    select members.id, first_name, last_name, member_number
    from (select guest_ids, ends_at from court_reservations where member_id = ${memberId} order by ends_at desc limit 30) recent
    join members on members.id = any(guest_ids)
    group by members.id order by max(ends_at) desc, sort_name limit 8`.execute(db);
  return rows;
}
