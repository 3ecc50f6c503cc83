import { groupBy } from '@club/domain/common/collections';
import { anchorOf, type Subscriber } from '@club/domain/dues/rules';
import type { Plan } from '@club/domain/dues/schemas';
import { sql } from 'kysely';
import type { Ctx } from '../../core/context';
import { creditLeft } from './credits';

type OnPlan = Subscriber & Omit<Plan, 'id'> & { firstName: string; creditCents: number };

/** What is billed once a period: one person on a plan, or all those in a household who are on a household plan. */
export interface Membership {
  /** The member's id, or the household's. */
  id: string;
  /** Whose plan and billing day apply: the payer's, if they have them. */
  lead: OnPlan;
  members: OnPlan[];
  /** Whom the bill is made out to. */
  payerId: string;
}

export const ON_PLAN = sql<boolean>`fold(plans.name) = fold(membership_type)`;

/** Every membership that has a price, or only those of one member's household. */
export async function loadMemberships({ db }: Ctx, nearMemberId?: string): Promise<Membership[]> {
  let query = db
    .selectFrom('members')
    .innerJoin('plans', (on) => on.on(ON_PLAN))
    .leftJoin('households', 'households.id', 'householdId')
    .select(['members.id', 'firstName', 'status', 'joinedOn', 'nextPaymentOn', 'endsOn', 'frozenFrom', 'frozenUntil'])
    .select(['householdId', 'payerId', 'plans.name', 'priceCents', 'periodMonths', 'perHousehold'])
    .select(creditLeft.as('creditCents'))
    .where('priceCents', '>', 0)
    .orderBy(sql`members.id = payer_id`, 'desc')
    .orderBy('memberNumber');
  if (nearMemberId)
    query = query.where(
      sql<boolean>`(members.id = ${nearMemberId} or household_id = (select household_id from members where id = ${nearMemberId}))`,
    );
  const groups = groupBy(await query.execute(), (member) => (member.perHousehold && member.householdId) || member.id);
  return [...groups].flatMap(([id, members]) => {
    const lead = members.find(anchorOf) ?? members[0];
    return lead ? { id, lead, members, payerId: (lead.perHousehold && lead.payerId) || lead.id } : [];
  });
}

export async function membershipOf(ctx: Ctx, memberId: string): Promise<Membership | undefined> {
  return (await loadMemberships(ctx, memberId)).find(({ members }) => members.some(({ id }) => id === memberId));
}
