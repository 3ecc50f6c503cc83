import type { Sheet } from '@club/domain/common/sheet';
import { countOf } from '@club/domain/format/names';
import { planImport, type Step } from '@club/domain/member-import/plan';
import { readRows } from '@club/domain/member-import/read-rows';
import type { ImportOptions, ImportPreview } from '@club/domain/member-import/schemas';
import { sql } from 'kysely';
import { audit } from '../../core/audit';
import { today } from '../../core/club/current-club';
import type { Ctx, Tx } from '../../core/context';
import { lockRows } from '../../core/database/lock';
import { anyOf, chunks, insertRows } from '../../core/database/rows';
import { transaction } from '../../core/database/transaction';
import { Refusal } from '../../core/errors';
import { revokeLinks } from '../accounts/public';
import { addOpeningBalances } from '../billing/public';
import { settlePayers } from '../households/public';
import { lastMemberNumber, lockDirectory, lockMember, normalisePhone, setMemberColumns } from '../members/public';
import { changeStatus } from '../memberships/public';

const AT_A_TIME = 500;

export type Planned = ImportPreview & { steps: Step[] };

const differs = ({ changes }: Step): boolean => Object.keys(changes).length > 0;

/** What importing would do. It writes nothing. */
export async function planMembers(ctx: Ctx, sheet: Sheet, options: ImportOptions): Promise<Planned> {
  const { rows, ...reading } = readRows(sheet, options, Number(today(ctx).slice(0, 4)));
  for (const row of rows) row.phone &&= normalisePhone(row.phone);
  const members = await ctx.db
    .selectFrom('members')
    .leftJoin('households', 'households.id', 'householdId')
    .select([
      'members.id',
      'memberNumber',
      'keyTag',
      'firstName',
      'lastName',
      'email',
      'phone',
      'status',
      'membershipType',
    ])
    .select([
      'emergencyContact',
      'joinedOn',
      'birthDate',
      'nextPaymentOn',
      'openingBalanceCents',
      'externalId as familyId',
    ])
    .select(sql<boolean>`exists (select from logins where member_id = members.id)`.as('activated'))
    .execute();
  const { steps, rejected } = planImport(rows, members, await lastMemberNumber(ctx));
  const created = steps.filter(({ existing }) => !existing).length;
  const updated = steps.filter((step) => step.existing && differs(step)).length;
  return {
    ...reading,
    steps,
    created,
    updated,
    unchanged: steps.length - created - updated,
    rejected: [...reading.rejected, ...rejected].sort((a, b) => a.line - b.line),
  };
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
  { steps, problem, created, updated }: Planned,
  onProgress: (fraction: number) => unknown,
): Promise<void> {
  if (problem) throw new Refusal(400, 'import_unclear', problem);
  const parts = chunks(steps.filter(differs), AT_A_TIME);
  for (const [index, part] of parts.entries()) {
    await transaction({ ...ctx, inboxOnly: true }, (tx) => applySteps(tx, part));
    await onProgress((index + 1) / parts.length);
  }
  const summary = `Imported ${countOf(created, 'new member')} and updated ${countOf(updated, 'other')}`;
  if (parts.length > 0) await transaction(ctx, (tx) => audit(tx, [{ area: 'status', summary }]));
  if (parts.length > 1) await sql`analyze members`.execute(ctx.db);
}
