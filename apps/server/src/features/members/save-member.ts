import { fullName } from '@club/domain/format/names';
import { belongsTo, type Role, type Standing } from '@club/domain/members/roles';
import type { MemberChanges, NewMember, OwnDetails, StatusChange } from '@club/domain/members/schemas';
import { sql, type Updateable } from 'kysely';
import { audit } from '../../core/audit';
import { today } from '../../core/club/current-club';
import type { Call, Ctx, Tx } from '../../core/context';
import { lockRows } from '../../core/database/lock';
import { brokenConstraint } from '../../core/database/rows';
import type { Tables } from '../../core/database/tables';
import { transaction } from '../../core/database/transaction';
import { conflict, forbidden, invalid, notFound } from '../../core/errors';
import { normalisePhone } from '../../core/phone';
import type { MemberRow } from './tables';

type Details = Omit<MemberChanges, keyof StatusChange>;

/** Holds, until the transaction ends, the right to give out member numbers and to change who is a manager. */
export async function lockDirectory({ db }: Tx): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtext('member directory'))`.execute(db);
}

/** The highest number in the range that new members get. */
export async function lastMemberNumber({ db }: Ctx): Promise<number> {
  const { last } = await db
    .selectFrom('members')
    .select((eb) => eb.fn.max('memberNumber').as('last'))
    .where((eb) => eb.between('memberNumber', '10000000', '89999999'))
    .executeTakeFirstOrThrow();
  return Number(last ?? 10_000_000);
}

/** Desk staff look after members. Trainers, staff and roles are a manager's. */
export function checkMayManage({ actor }: Ctx, { role }: { role: Role }): void {
  if (actor && role !== 'member' && !belongsTo('manager', actor))
    throw forbidden('Only a manager can do this for a trainer or staff.');
}

async function toColumns(tx: Tx, details: Details, current?: MemberRow): Promise<Details & Standing> {
  const role = details.role ?? current?.role ?? 'member';
  checkMayManage(tx, { role });
  if (details.trainerId && details.trainerId !== current?.trainerId) {
    if (details.trainerId === current?.id) throw invalid('trainerId', 'Nobody can be their own trainer.');
    const trainer = await tx.db
      .selectFrom('members')
      .select('role')
      .where('id', '=', details.trainerId)
      .executeTakeFirst();
    if (trainer?.role !== 'trainer') throw invalid('trainerId', 'Choose one of the club’s trainers.');
  }
  const staffLevel = role === 'staff' ? (details.staffLevel ?? current?.staffLevel ?? 'desk') : null;
  return { ...details, role, staffLevel, phone: details.phone && normalisePhone(details.phone) };
}

function explainKeyTag(error: unknown): never {
  throw brokenConstraint(error) === 'members_key_tag_key'
    ? invalid('keyTag', 'Another member has this key tag.')
    : error;
}

export async function createMember(tx: Tx, input: NewMember): Promise<string> {
  await lockDirectory(tx);
  const columns = { ...input, ...(await toColumns(tx, input)) };
  const { id } = await tx.db
    .insertInto('members')
    .values({
      ...columns,
      memberNumber: String((await lastMemberNumber(tx)) + 1),
      joinedOn: input.joinedOn ?? today(tx),
      createdAt: tx.now,
    })
    .returning('id')
    .executeTakeFirstOrThrow()
    .catch(explainKeyTag);
  const area = columns.role === 'member' ? 'status' : 'roles';
  await audit(tx, [{ area, summary: `Added as ${columns.staffLevel ?? columns.role}`, memberId: id }]);
  return id;
}

async function changeStanding(tx: Tx, member: MemberRow, next: Standing): Promise<void> {
  if (member.staffLevel === 'manager') {
    const other = await tx.db
      .selectFrom('members')
      .innerJoin('logins', 'logins.memberId', 'members.id')
      .select('id')
      .where('staffLevel', '=', 'manager')
      .where('id', '<>', member.id)
      .executeTakeFirst();
    if (!other) throw conflict('last_manager', 'The club needs at least one manager who can sign in.');
  }
  if (member.role === 'trainer')
    await tx.db.updateTable('members').set({ trainerId: null }).where('trainerId', '=', member.id).execute();
  const summary = `Changed role from ${member.staffLevel ?? member.role} to ${next.staffLevel ?? next.role}`;
  await audit(tx, [{ area: 'roles', summary, memberId: member.id }]);
}

/** The caller holds the directory lock and the member's. Returns whether the role changed. */
export async function updateDetails(tx: Tx, member: MemberRow, details: Details): Promise<boolean> {
  const columns = await toColumns(tx, details, member);
  const roleChanged = columns.role !== member.role || columns.staffLevel !== member.staffLevel;
  if (roleChanged) await changeStanding(tx, member, columns);
  await tx.db.updateTable('members').set(columns).where('id', '=', member.id).execute().catch(explainKeyTag);
  return roleChanged;
}

/** The desk tells people apart by name, so a change of one's own name is recorded. */
export function editOwnDetails(call: Call, details: Partial<OwnDetails>): Promise<void> {
  return transaction(call, async (tx) => {
    const member = await lockMember(tx, call.actor.id);
    // With no actor no role is checked: these details are everyone's own to change.
    await updateDetails({ ...tx, actor: undefined }, member, details);
    if (fullName({ ...member, ...details }) !== fullName(member))
      await audit(tx, [{ area: 'accounts', summary: 'Changed their own name', memberId: member.id }]);
  });
}

export async function setMemberColumns(
  { db }: Tx,
  memberId: string,
  columns: Updateable<Tables['members']>,
): Promise<void> {
  await db.updateTable('members').set(columns).where('id', '=', memberId).execute();
}

/** Nothing new can be attached to a deleted account, so one is refused here. */
export async function lockMember(tx: Tx, memberId: string): Promise<MemberRow> {
  await lockRows(tx, 'members', [memberId]);
  const member = await tx.db.selectFrom('members').selectAll().where('id', '=', memberId).executeTakeFirst();
  if (!member) throw notFound('member');
  if (member.deletedAt) throw conflict('deleted', 'This account was deleted.');
  return member;
}
