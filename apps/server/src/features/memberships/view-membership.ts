import type { membershipView } from '@club/domain/memberships/schemas';
import { addDays, addMonths } from '@club/domain/time/plain-date';
import { sql } from 'kysely';
import type { z } from 'zod';
import { guardianIdOn } from '../../core/auth/family';
import { clubDays, today } from '../../core/club/current-club';
import type { Ctx } from '../../core/context';
import { notFound } from '../../core/errors';
import { billsBetween, creditLeft, duesAreOn, membershipOf } from '../dues/public';
import { alsoCovered } from './carry-out';
import { waitingRequestOf } from './requests';

const MONTHS_LOOKED_AHEAD = 24;

export async function viewMembership(ctx: Ctx, memberId: string): Promise<z.infer<typeof membershipView>> {
  const date = today(ctx);
  const visits = sql`from check_ins where member_id = members.id and counted`;
  const { guardianId, ...facts } = await ctx.db
    .selectFrom('members')
    .select(['joinedOn', 'frozenFrom', 'frozenUntil', 'endsOn', guardianIdOn(date).as('guardianId')])
    .select([
      creditLeft.as('creditCents'),
      sql<Date | null>`(select max(at) ${visits})`.as('lastVisitAt'),
      sql<number>`(select count(*) ${visits} and at >= ${clubDays(ctx, addDays(date, -29)).startsAt})`.as(
        'visitsIn30Days',
      ),
    ])
    .where('id', '=', memberId)
    .executeTakeFirstOrThrow(() => notFound('member'));
  const membership = await membershipOf(ctx, memberId);
  const [bill] =
    membership && (await duesAreOn(ctx))
      ? await billsBetween(ctx, date, addMonths(date, MONTHS_LOOKED_AHEAD), membership)
      : [];
  return {
    ...facts,
    plan: membership?.lead ?? null,
    alsoCovers: alsoCovered(membership, memberId).map(({ firstName }) => firstName),
    nextBill: bill
      ? {
          on: bill.periodOn,
          amountCents: bill.amountCents,
          payerId: bill.memberId === memberId ? (guardianId ?? memberId) : bill.memberId,
        }
      : null,
    request: (await waitingRequestOf(ctx, memberId)) ?? null,
  };
}
