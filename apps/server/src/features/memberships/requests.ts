import { combineImpacts, NO_IMPACT } from '@club/domain/bookings/rules';
import type { Impact } from '@club/domain/bookings/schemas';
import { id, plainDate } from '@club/domain/common/schemas';
import { capitalise } from '@club/domain/format/names';
import type { StatusChange } from '@club/domain/members/schemas';
import { describeRequest } from '@club/domain/memberships/describe-request';
import type { decisionInput, membershipView, RequestInput, requestView } from '@club/domain/memberships/schemas';
import { addDays, daysBetween } from '@club/domain/time/plain-date';
import { sql } from 'kysely';
import type { z } from 'zod';
import { audit } from '../../core/audit';
import { today } from '../../core/club/current-club';
import type { Call, Ctx, Tx } from '../../core/context';
import { PAGE_SIZE, type Page, readCursor, toPage } from '../../core/database/page';
import { nameOf } from '../../core/database/rows';
import { transaction } from '../../core/database/transaction';
import { conflict, invalid, notFound } from '../../core/errors';
import { publish } from '../../core/live/publish';
import { dropDuesBetween } from '../billing/public';
import { nextDuesOf } from '../dues/public';
import { checkMayManage, lockMember, type MemberRow, setMemberColumns } from '../members/public';
import { notify, notifyManagers } from '../notifications/public';
import { changeStatus } from './change-status';

const MOST_DAYS_AHEAD = 366;

const pending = ({ db }: Ctx) =>
  db
    .selectFrom('membershipRequests')
    .selectAll()
    .select(nameOf('memberId').as('member'))
    .where(sql<boolean>`state = 'pending'`);

export async function viewMembership(call: Call, memberId: string): Promise<z.infer<typeof membershipView>> {
  const bill = await nextDuesOf(call, memberId);
  return {
    nextBill: bill
      ? { on: bill.periodOn ?? '', amountCents: bill.amountCents, paidByMe: bill.memberId === memberId }
      : null,
    request: (await pending(call).where('memberId', '=', memberId).executeTakeFirst()) ?? null,
  };
}

/** The soonest first. */
export async function listRequests(ctx: Ctx, cursor: string | undefined): Promise<Page<z.infer<typeof requestView>>> {
  const after = readCursor(cursor, [plainDate, id]);
  let query = pending(ctx)
    .orderBy('effectiveOn')
    .orderBy('id')
    .limit(PAGE_SIZE + 1);
  if (after) query = query.where((eb) => eb(eb.refTuple('effectiveOn', 'id'), '>', eb.tuple(...after)));
  return toPage(await query.execute(), (row) => [row.effectiveOn, row.id]);
}

export async function withdrawRequest({ db }: Ctx, memberId: string): Promise<void> {
  await db
    .updateTable('membershipRequests')
    .set({ state: 'withdrawn' })
    .where('memberId', '=', memberId)
    .where('state', '=', 'pending')
    .execute();
}

/** A new request replaces one that is waiting. */
export function makeRequest(ctx: Ctx, memberId: string, request: RequestInput): Promise<{ id: string }> {
  return transaction(ctx, async (tx) => {
    const { status } = await lockMember(tx, memberId);
    if (status === 'expired' || (status === 'suspended' && request.kind === 'freeze'))
      throw conflict('membership_inactive', `This membership is ${status}. Ask the front desk.`);
    const ahead = daysBetween(today(tx), request.effectiveOn);
    if (ahead < 0 || ahead > MOST_DAYS_AHEAD) throw invalid('effectiveOn', 'Choose a day from today to a year ahead.');
    await withdrawRequest(tx, memberId);
    const made = await tx.db
      .insertInto('membershipRequests')
      .values({ ...request, memberId, createdAt: tx.now })
      .returning('id')
      .executeTakeFirstOrThrow();
    await notifyManagers(tx, {
      topic: 'bookings',
      type: 'membership_request',
      id: made.id,
      title: 'A membership request is waiting',
      body: describeRequest(request),
      link: '/manage/requests',
    });
    return made;
  });
}

async function carryOut(tx: Tx, member: MemberRow, { kind, effectiveOn, until }: RequestInput): Promise<Impact> {
  const freeze = kind === 'freeze';
  const warnings = await dropDuesBetween(
    tx,
    member.id,
    freeze ? effectiveOn : addDays(effectiveOn, 1),
    freeze ? until : null,
  );
  if (!freeze) await setMemberColumns(tx, member.id, { endsOn: effectiveOn });
  // A freeze that was over before anyone confirmed it leaves only its dues to put right.
  const over = until !== null && until <= today(tx);
  if (freeze && !over && ['expired', 'suspended'].includes(member.status))
    throw conflict('membership_inactive', `This membership is ${member.status}, so it cannot be frozen.`);
  const change: StatusChange | false = freeze
    ? !over && { status: 'frozen', frozenFrom: effectiveOn, frozenUntil: until }
    : effectiveOn < today(tx) && { status: 'expired' };
  return combineImpacts({ ...NO_IMPACT, warnings }, change ? await changeStatus(tx, member, change) : NO_IMPACT);
}

export async function decideRequest(
  tx: Tx<Call>,
  requestId: string,
  { confirm, note }: z.infer<typeof decisionInput>,
): Promise<Impact> {
  const load = () =>
    pending(tx)
      .where('id', '=', requestId)
      .executeTakeFirstOrThrow(() => notFound('request'));
  const member = await lockMember(tx, (await load()).memberId);
  checkMayManage(tx, member);
  const [request, state] = [await load(), confirm ? 'confirmed' : 'declined'] as const;
  await tx.db.updateTable('membershipRequests').set({ state }).where('id', '=', requestId).execute();
  await audit(tx, [
    {
      area: 'status',
      summary: `${capitalise(state)}: ${describeRequest(request)}`,
      memberId: member.id,
      reason: note || undefined,
    },
  ]);
  await notify(tx, [
    {
      memberId: member.id,
      topic: 'billing',
      type: `request_${state}`,
      id: requestId,
      title: `Your request was ${state}`,
      body: `${describeRequest(request)}. ${note}`.trim(),
      link: '/account/membership',
    },
  ]);
  await publish(tx, ['/api/me'], [member.id]);
  return confirm ? carryOut(tx, member, request) : NO_IMPACT;
}
