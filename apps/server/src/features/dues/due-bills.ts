import { groupBy } from '@club/domain/common/collections';
import { anchorOf, isBillableOn, periodsStarting } from '@club/domain/dues/rules';
import { formatDate } from '@club/domain/format/time';
import { sql } from 'kysely';
import { today } from '../../core/club/current-club';
import type { Ctx } from '../../core/context';
import { anyOf } from '../../core/database/rows';
import { applyCredits } from './credits';
import { loadMemberships, type Membership } from './memberships';
import type { DuesBill } from './tables';

/** Leads of household plans take what they were billed with them into a household, and out of one. */
async function loadBilledUntil(
  { db }: Ctx,
  memberships: Membership[],
  first: string,
): Promise<(membership: Membership) => string> {
  const leadIds = memberships.flatMap(({ lead }) => (lead.perHousehold ? lead.id : []));
  const billed = await db
    .selectFrom('bills')
    .select(['membershipId', 'memberId', 'periodUntil'])
    .where(sql<boolean>`kind = 'dues'`)
    .where('periodUntil', '>', first)
    .where((eb) => eb('membershipId', '=', anyOf(memberships.map(({ id }) => id))).or('memberId', '=', anyOf(leadIds)))
    .execute();
  const [byMembership, byMember] = [
    groupBy(billed, (bill) => bill.membershipId),
    groupBy(billed, (bill) => bill.memberId),
  ];
  return ({ id, lead }) =>
    [...(byMembership.get(id) ?? []), ...((lead.perHousehold && byMember.get(lead.id)) || [])]
      .map(({ periodUntil }) => periodUntil ?? '')
      .sort()
      .at(-1) ?? '';
}

/** The bills for periods that start from `first` to `last`, and that have not been billed. */
export async function billsBetween(ctx: Ctx, first: string, last: string, only?: Membership): Promise<DuesBill[]> {
  const memberships = (only ? [only] : await loadMemberships(ctx))
    .map((membership) => {
      const anchor = anchorOf(membership.lead);
      return {
        ...membership,
        periods: anchor ? periodsStarting(anchor, membership.lead.periodMonths, first, last) : [],
      };
    })
    .filter(({ periods }) => periods.length > 0);
  const billedUntil = await loadBilledUntil(ctx, memberships, first);
  const chargeOn = today(ctx);
  return memberships.flatMap((membership) => {
    const { id, lead, members, periods, payerId } = membership;
    const bills = periods
      .filter(({ periodOn }) => members.some((member) => isBillableOn(member, periodOn)))
      // A changed billing day must not bill again a period that is already covered.
      .filter(({ periodOn }) => periodOn >= billedUntil(membership))
      .map((period) => ({
        ...period,
        membershipId: id,
        kind: 'dues' as const,
        memberId: payerId,
        amountCents: lead.priceCents,
        description: `${lead.name} dues from ${formatDate(period.periodOn)}`,
        chargeOn,
        createdAt: ctx.now,
      }));
    return applyCredits(bills, members);
  });
}
