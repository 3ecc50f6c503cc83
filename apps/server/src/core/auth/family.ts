import type { RawBuilder } from 'kysely';
import { sql } from 'kysely';
import { today } from '../club/current-club';
import type { Ctx } from '../context';

// Fragments for a query on `members`. Someone with no household, as most are, costs no look-up.

/** The ids of this member's dependants. A dependant has none. */
export function dependantIdsOn(date: RawBuilder<string> | string): RawBuilder<string[] | null> {
  return sql`case when members.household_id is not null and not is_dependant(members, ${date}::date) then
    array(select child.id from members child where child.household_id = members.household_id and is_dependant(child, ${date}::date)) end`;
}

/** Who pays for this member if they are a dependant, and otherwise null. */
export function guardianIdOn(date: string): RawBuilder<string | null> {
  return sql`case when is_dependant(members, ${date}::date) then (select nullif(payer_id, members.id) from households where households.id = members.household_id) end`;
}

/** The member, and the dependants whom they pay for, with those dependants' names. */
export async function paidForBy(ctx: Ctx, memberId: string): Promise<Map<string, string | undefined>> {
  const dependants = await ctx.db
    .selectFrom('members')
    .select(['id', 'firstName'])
    .where('householdId', '=', sql<string>`(select household_id from members where id = ${memberId})`)
    .where(guardianIdOn(today(ctx)), '=', memberId)
    .execute();
  return new Map([[memberId, undefined], ...dependants.map(({ id, firstName }) => [id, firstName] as const)]);
}
