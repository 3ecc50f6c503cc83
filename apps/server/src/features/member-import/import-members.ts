import { countOf } from '@club/domain/format/names';
import type { Step } from '@club/domain/member-import/plan';
import type { ImportOptions } from '@club/domain/member-import/schemas';
import { sql } from 'kysely';
import { audit } from '../../core/audit';
import { today } from '../../core/club/current-club';
import type { Ctx, Tx } from '../../core/context';
import { lockRows } from '../../core/database/lock';
import { anyOf, insertRows } from '../../core/database/rows';
import { transaction } from '../../core/database/transaction';
import { Refusal } from '../../core/errors';
import { offThread } from '../../core/files/off-thread';
import { afterRush } from '../../core/rush';
import { revokeLinks } from '../accounts/public';
import { addOpeningBalances } from '../billing/public';
import { settlePayers } from '../households/public';
import { lastMemberNumber, lockDirectory, lockMember, setMemberColumns } from '../members/public';
import { changeStatus } from '../memberships/public';
import { AT_A_TIME, differs, type Planned, stepsIn } from './plan-sheet';

/** What importing would do. It writes nothing. */
export async function planMembers(ctx: Ctx, sheetJson: string, options: ImportOptions): Promise<Planned> {
  const everyone = sql<string>`(select coalesce(json_agg(existing), '[]')::text from (
    select members.id, member_number as "memberNumber", key_tag as "keyTag", first_name as "firstName",
      last_name as "lastName", email, phone, status, membership_type as "membershipType",
      emergency_contact as "emergencyContact", joined_on as "joinedOn", birth_date as "birthDate",
      next_payment_on as "nextPaymentOn", opening_balance_cents as "openingBalanceCents", external_id as "familyId",
      exists (select from logins where member_id = members.id) as activated
    from members left join households on households.id = household_id
  ) existing)`;
  const { membersJson } = await ctx.db.selectNoFrom(everyone.as('membersJson')).executeTakeFirstOrThrow();
  return offThread('planSheet', sheetJson, options, {
    membersJson,
    lastNumber: await lastMemberNumber(ctx),
    thisYear: Number(today(ctx).slice(0, 4)),
  });
}

async function householdIds(tx: Tx, steps: Step[]): Promise<Map<string | null, string>> {
  const externalIds = [...new Set(steps.flatMap(({ result }) => result.familyId ?? []))];
  if (externalIds.length === 0) return new Map();
  await insertRows(
    tx.db,
    'households',
    externalIds.map((externalId) => ({ externalId })),
  )
    .onConflict((existing) => existing.doNothing())
    .execute();
  const rows = await tx.db.selectFrom('households').selectAll().where('externalId', '=', anyOf(externalIds)).execute();
  return new Map(rows.map(({ id, externalId }) => [externalId, id]));
}

async function applySteps(tx: Tx, steps: Step[]): Promise<void> {
  await lockDirectory(tx);
  await lockRows(
    tx,
    'members',
    steps.flatMap(({ existing }) => existing?.id ?? []),
  );
  const households = await householdIds(tx, steps);
  const left = await tx.db
    .selectFrom('members')
    .select('householdId')
    .where('id', '=', anyOf(steps.flatMap(({ existing }) => existing?.id ?? [])))
    .execute();
  const fresh = steps
    .filter(({ existing }) => !existing)
    .map(({ result: { familyId, openingBalanceCents, ...columns } }) => ({
      ...columns,
      openingBalanceCents: openingBalanceCents ?? 0,
      householdId: households.get(familyId),
      createdAt: tx.now,
    }));
  if (fresh.length > 0) await insertRows(tx.db, 'members', fresh).execute();

  for (const { existing, changes, result } of steps) {
    if (!existing) continue;
    const { familyId, status, openingBalanceCents, ...columns } = changes;
    await setMemberColumns(tx, existing.id, {
      ...columns,
      firstName: result.firstName,
      openingBalanceCents: openingBalanceCents ?? undefined,
      householdId: households.get(familyId ?? null),
    });
    if (columns.email) await revokeLinks(tx, existing.id);
    if (status) await changeStatus(tx, await lockMember(tx, existing.id), { status });
  }
  await addOpeningBalances(
    tx,
    steps.map(({ result }) => result.memberNumber),
  );
  await settlePayers(tx, [...households.values(), ...left.flatMap(({ householdId }) => householdId ?? [])]);
}

/** Commits a few hundred members at a time. If it is interrupted, running it again finishes the rest. */
export async function importMembers(
  ctx: Ctx,
  { parts, problem, created, updated }: Planned,
  onProgress: (fraction: number) => unknown,
): Promise<void> {
  if (problem) throw new Refusal(400, 'import_unclear', problem);
  for (const [index, part] of parts.entries()) {
    await afterRush(ctx.app);
    const steps = stepsIn(part).filter(differs);
    if (steps.length > 0) await transaction({ ...ctx, inboxOnly: true }, (tx) => applySteps(tx, steps));
    await onProgress((index + 1) / parts.length);
  }
  const summary = `Imported ${countOf(created, 'new member')} and updated ${countOf(updated, 'other')}`;
  if (created + updated > 0) await transaction(ctx, (tx) => audit(tx, [{ area: 'status', summary }]));
  if (created + updated > AT_A_TIME) await sql`analyze members`.execute(ctx.db);
}
