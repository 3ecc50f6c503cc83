import { groupBy } from '@club/domain/common/collections';
import { anchorOf, isBillableOn, periodsStarting } from '@club/domain/dues/rules';
import type { duesSwitch, duesView, Plan, planInput } from '@club/domain/dues/schemas';
import { formatMoney } from '@club/domain/format/money';
import { formatDate } from '@club/domain/format/time';
import { addDays, addMonths } from '@club/domain/time/plain-date';
import { type Insertable, sql } from 'kysely';
import type { z } from 'zod';
import { audit } from '../../core/audit';
import { today } from '../../core/club/current-club';
import type { Ctx } from '../../core/context';
import { chunks, insertRows } from '../../core/database/rows';
import type { Tables } from '../../core/database/tables';
import { transaction } from '../../core/database/transaction';
import { conflict, notFound } from '../../core/errors';

type DuesBill = Insertable<Tables['bills']>;

/** The bills for periods that start from `first` to `last`, and that have not been billed. */
async function billsBetween(
  ctx: Ctx,
  first: string,
  last: string,
  only?: { memberId: string; householdId: string | null },
): Promise<DuesBill[]> {
  const subscribers = await ctx.db
    .selectFrom('members')
    .innerJoin('plans', (on) => on.on(sql<boolean>`fold(plans.name) = fold(membership_type)`))
    .leftJoin('households', 'households.id', 'householdId')
    .select([
      'members.id',
      'status',
      'joinedOn',
      'nextPaymentOn',
      'endsOn',
      'frozenFrom',
      'frozenUntil',
      'householdId',
      'payerId',
      'plans.name',
      'priceCents',
      'periodMonths',
      'perHousehold',
    ])
    .where('priceCents', '>', 0)
    .where(
      only ? sql<boolean>`(members.id = ${only.memberId} or household_id = ${only.householdId})` : sql<boolean>`true`,
    )
    .orderBy(sql`members.id = payer_id`, 'desc')
    .orderBy('memberNumber')
    .execute();
  const billed = await ctx.db
    .selectFrom('bills')
    .select(['membershipId', 'periodUntil'])
    .where(sql<boolean>`kind = 'dues'`)
    .where('periodUntil', '>', first)
    .where(only ? sql<boolean>`membership_id in (${only.memberId}, ${only.householdId})` : sql<boolean>`true`)
    .execute();
  const paidUp = groupBy(billed, ({ membershipId }) => membershipId);

  return [...groupBy(subscribers, (member) => (member.perHousehold && member.householdId) || member.id)].flatMap(
    ([membershipId, members]) => {
      const lead = members.find(anchorOf);
      if (!lead) return [];
      return (
        periodsStarting(anchorOf(lead) as string, lead.periodMonths, first, last)
          .filter(({ periodOn }) => members.some((member) => isBillableOn(member, periodOn)))
          // A changed billing day must not bill again a period that is already covered.
          .filter(
            ({ periodOn }) => !paidUp.get(membershipId)?.some(({ periodUntil }) => (periodUntil ?? '') > periodOn),
          )
          .map(
            (period): DuesBill => ({
              ...period,
              membershipId,
              kind: 'dues',
              memberId: (lead.perHousehold && lead.payerId) || lead.id,
              amountCents: lead.priceCents,
              description: `${lead.name} dues from ${formatDate(period.periodOn)}`,
              chargeOn: today(ctx),
              createdAt: ctx.now,
            }),
          )
      );
    },
  );
}

/** Looks at its last day again, for memberships that began on it after that day's run. */
export async function billDues(ctx: Ctx): Promise<void> {
  const run = await ctx.db.selectFrom('duesRuns').selectAll().executeTakeFirst();
  if (!run) return;
  for (const part of chunks(await billsBetween(ctx, run.billedThrough, today(ctx)), 500)) {
    await insertRows(ctx.db, 'bills', part)
      .onConflict((existing) => existing.doNothing())
      .execute();
  }
  await ctx.db
    .updateTable('duesRuns')
    .set({ billedThrough: today(ctx) })
    .execute();
}

const summarise = (bills: DuesBill[]) => ({
  count: bills.length,
  totalCents: bills.reduce((total, { amountCents }) => total + amountCents, 0),
});

export async function describeDues(ctx: Ctx): Promise<z.infer<typeof duesView>> {
  const date = today(ctx);
  const coming = await billsBetween(ctx, date, addDays(addMonths(date, 1), -1));
  const { rows: unpriced } = await sql<{ name: string; members: number }>`
    select name, members from (
      select membership_type as name, count(*) as members from members where status = 'active' and role = 'member' and membership_type is not null group by 1
    ) used where not exists (select from plans where fold(plans.name) = fold(used.name)) order by 2 desc limit 50`.execute(
    ctx.db,
  );
  return {
    on: (await ctx.db.selectFrom('duesRuns').selectAll().executeTakeFirst()) !== undefined,
    plans: await ctx.db.selectFrom('plans').selectAll().orderBy('name').execute(),
    unpriced,
    firstRun: summarise(coming.filter(({ periodOn }) => periodOn === date)),
    nextMonth: summarise(coming),
  };
}

/** Dues begin today, so turning them on never charges for an earlier period. */
export function switchDues(ctx: Ctx, { on, firstRunCents }: z.infer<typeof duesSwitch>): Promise<void> {
  return transaction(ctx, async (tx) => {
    if (on && (await describeDues(tx)).firstRun.totalCents !== firstRunCents)
      throw conflict('preview_changed', 'The first run is not what you were shown. Look at it again.');
    if (on)
      await tx.db
        .insertInto('duesRuns')
        .values({ billedThrough: today(tx) })
        .onConflict((existing) => existing.doNothing())
        .execute();
    else await tx.db.deleteFrom('duesRuns').execute();
    await billDues(tx);
    await audit(tx, [{ area: 'money', summary: `Turned dues ${on ? 'on' : 'off'}` }]);
  });
}

/** A plan is named after a membership, so saving one under that name again changes its price. */
export function savePlan(ctx: Ctx, plan: z.infer<typeof planInput>): Promise<Plan> {
  return transaction(ctx, async (tx) => {
    await audit(tx, [{ area: 'money', summary: `Priced ${plan.name} at ${formatMoney(plan.priceCents)}` }]);
    return tx.db
      .insertInto('plans')
      .values(plan)
      .onConflict((existing) => existing.expression(sql`fold(name)`).doUpdateSet(plan))
      .returningAll()
      .executeTakeFirstOrThrow();
  });
}

/** The first bill to come for this member's own membership, or for their household's. */
export async function nextDuesOf(ctx: Ctx, memberId: string): Promise<DuesBill | undefined> {
  if (!(await ctx.db.selectFrom('duesRuns').selectAll().executeTakeFirst())) return undefined;
  const { householdId } = await ctx.db
    .selectFrom('members')
    .select('householdId')
    .where('id', '=', memberId)
    .executeTakeFirstOrThrow(() => notFound('member'));
  const bills = await billsBetween(ctx, today(ctx), addMonths(today(ctx), 24), { memberId, householdId });
  return (
    bills.find(({ membershipId }) => membershipId === memberId) ??
    bills.find(({ membershipId }) => membershipId === householdId)
  );
}
