import { randomBytes } from 'node:crypto';
import type { householdMember, placeInput } from '@club/domain/households/schemas';
import { sql } from 'kysely';
import type { z } from 'zod';
import { audit } from '../../core/audit';
import { today } from '../../core/club/current-club';
import type { Ctx, Tx } from '../../core/context';
import { transaction } from '../../core/database/transaction';
import { conflict, invalid, notFound } from '../../core/errors';
import { publish } from '../../core/live/publish';
import { checkMayManage, lockDirectory, lockMember, type MemberRow, setMemberColumns } from '../members/public';

export function listHousehold(ctx: Ctx, memberId: string): Promise<z.infer<typeof householdMember>[]> {
  return ctx.db
    .selectFrom('members')
    .innerJoin('households', 'households.id', 'householdId')
    .select(['members.id', 'firstName', 'lastName', 'memberNumber', 'status', 'membershipType'])
    .select([
      sql<boolean>`is_dependant(members, ${today(ctx)}::date)`.as('dependant'),
      sql<boolean>`payer_id is not distinct from members.id`.as('payer'),
    ])
    .where('householdId', '=', sql<string>`(select household_id from members where id = ${memberId})`)
    .orderBy('dependant')
    .orderBy('memberNumber')
    .execute();
}

/** Gives each of these households a payer: its oldest adult, unless staff chose one who is still an adult of it. */
export async function settlePayers(tx: Tx, householdIds: string[]): Promise<void> {
  const date = today(tx);
  const adults = sql`select id from members where household_id = households.id and not is_dependant(members, ${date}::date)`;
  // Someone with no birth date counts as the youngest adult.
  await sql`update households set payer_chosen = false, payer_id = (${adults} order by birth_date nulls last, member_number limit 1)
    where id = any(${householdIds}) and not (payer_chosen and payer_id in (${adults}))`.execute(tx.db);
}

/** Households change under the directory's lock, as an import changes them. */
function changeHousehold(
  call: Ctx,
  memberId: string,
  change: (tx: Tx, member: MemberRow) => Promise<{ summary: string; alsoId?: string }>,
): Promise<void> {
  return transaction(call, async (tx) => {
    await lockDirectory(tx);
    const member = await lockMember(tx, memberId);
    checkMayManage(tx, member);
    const before = await listHousehold(tx, memberId);
    const { summary, alsoId } = await change(tx, member);
    await settlePayers(
      tx,
      [member.householdId, alsoId].flatMap((id) => id ?? []),
    );
    await audit(tx, [{ area: 'accounts', summary, memberId }]);
    await publish(
      tx,
      ['/api/'],
      [...before, ...(await listHousehold(tx, memberId))].map(({ id }) => id),
    );
  });
}

/** If the host has no household yet, one is made with the host as its payer. */
export function addToHousehold(ctx: Ctx, hostId: string, memberId: string): Promise<void> {
  return changeHousehold(ctx, memberId, async (tx, member) => {
    const host = await lockMember(tx, hostId);
    checkMayManage(tx, host);
    if (host.id === member.id) throw invalid('memberId', 'Choose someone else.');
    if (member.householdId && member.householdId !== host.householdId)
      throw conflict('in_a_household', `${member.firstName} is in another household. Take them out of it first.`);
    const fresh = { externalId: `H-${randomBytes(6).toString('hex')}`, payerId: hostId, payerChosen: true };
    const householdId =
      host.householdId ??
      (await tx.db.insertInto('households').values(fresh).returning('id').executeTakeFirstOrThrow()).id;
    for (const id of [hostId, memberId]) await setMemberColumns(tx, id, { householdId });
    return { summary: 'Added to a household', alsoId: householdId };
  });
}

export function setPlace(ctx: Ctx, memberId: string, { place }: z.infer<typeof placeInput>): Promise<void> {
  return changeHousehold(ctx, memberId, async (tx, { householdId }) => {
    if (!householdId) throw notFound('household');
    await setMemberColumns(tx, memberId, { dependant: place === 'dependant' });
    const placed = (await listHousehold(tx, memberId)).find(({ id }) => id === memberId);
    if (place !== 'dependant' && placed?.dependant)
      throw conflict('under_age', 'Someone under 18 is always a dependant.');
    if (place === 'adult' && placed?.payer)
      throw conflict('payer_needed', 'A household always has a payer. Make another adult the payer instead.');
    if (place === 'payer')
      await tx.db
        .updateTable('households')
        .set({ payerId: memberId, payerChosen: true })
        .where('id', '=', householdId)
        .execute();
    return { summary: `Made the household’s ${place}` };
  });
}

export function leaveHousehold(ctx: Ctx, memberId: string): Promise<void> {
  return changeHousehold(ctx, memberId, async (tx) => {
    await setMemberColumns(tx, memberId, { householdId: null, dependant: false });
    return { summary: 'Taken out of a household' };
  });
}
