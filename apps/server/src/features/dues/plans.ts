import { describePrice } from '@club/domain/dues/describe-price';
import type { duesView, Plan, planInput } from '@club/domain/dues/schemas';
import { sql } from 'kysely';
import type { z } from 'zod';
import { audit } from '../../core/audit';
import type { Ctx } from '../../core/context';
import { transaction } from '../../core/database/transaction';
import { ON_PLAN } from './memberships';

export function listPlans({ db }: Ctx): Promise<Plan[]> {
  return db.selectFrom('plans').selectAll().orderBy(sql`fold(name)`).execute();
}

/** Each plan with its active members, and the memberships that no plan is named after. */
export async function describePlans(ctx: Ctx): Promise<Pick<z.infer<typeof duesView>, 'plans' | 'unpriced'>> {
  const { rows: used } = await sql<{ planId: string | null; name: string; members: number; undated: number }>`
    select plans.id as plan_id, min(membership_type) as name, sum(members) as members, sum(undated) as undated from (
      select membership_type, count(*) as members, count(*) filter (where coalesce(next_payment_on, joined_on) is null) as undated
      from members where status = 'active' and role = 'member' and membership_type is not null group by 1
    ) used left join plans on ${ON_PLAN} group by 1, fold(membership_type) order by 3 desc, 2`.execute(ctx.db);
  return {
    plans: (await listPlans(ctx)).map((plan) => ({
      members: 0,
      undated: 0,
      ...used.find(({ planId }) => planId === plan.id),
      ...plan,
    })),
    unpriced: used.filter(({ planId }) => !planId).slice(0, 50),
  };
}

/** A plan is named after a membership, so saving one under that name again changes its price. */
export function savePlan(ctx: Ctx, plan: z.infer<typeof planInput>): Promise<Plan> {
  return transaction(ctx, async (tx) => {
    await audit(tx, [{ area: 'money', summary: `Priced ${plan.name} at ${describePrice(plan)}` }]);
    return tx.db
      .insertInto('plans')
      .values(plan)
      .onConflict((existing) => existing.expression(sql`fold(name)`).doUpdateSet(plan))
      .returningAll()
      .executeTakeFirstOrThrow();
  });
}
