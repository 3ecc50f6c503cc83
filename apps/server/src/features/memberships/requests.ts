import { NO_IMPACT } from '@club/domain/bookings/rules';
import type { Impact } from '@club/domain/bookings/schemas';
import { id, plainDate } from '@club/domain/common/schemas';
import { capitalise } from '@club/domain/format/names';
import { describeRequest } from '@club/domain/memberships/describe-request';
import { denyRequest } from '@club/domain/memberships/rules';
import type { decisionInput, RequestInput, requestView } from '@club/domain/memberships/schemas';
import { daysBetween } from '@club/domain/time/plain-date';
import { sql } from 'kysely';
import type { z } from 'zod';
import { audit } from '../../core/audit';
import { today } from '../../core/club/current-club';
import type { Call, Ctx, Tx } from '../../core/context';
import { PAGE_SIZE, type Page, readCursor, toPage } from '../../core/database/page';
import { nameOf } from '../../core/database/rows';
import { transaction } from '../../core/database/transaction';
import { invalid, notFound, refusalOf } from '../../core/errors';
import { publish } from '../../core/live/publish';
import { checkMayManage, lockMember } from '../members/public';
import { notify, notifyManagers } from '../notifications/public';
import { carryOut } from './carry-out';

const MOST_DAYS_AHEAD = 366;

const pending = ({ db }: Ctx) =>
  db
    .selectFrom('membershipRequests')
    .selectAll()
    .select(nameOf('memberId').as('member'))
    .where(sql<boolean>`state = 'pending'`);

export function waitingRequestOf(ctx: Ctx, memberId: string): Promise<z.infer<typeof requestView> | undefined> {
  return pending(ctx).where('memberId', '=', memberId).executeTakeFirst();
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
    const denial = denyRequest(await lockMember(tx, memberId), request);
    if (denial) throw refusalOf(denial);
    const ahead = daysBetween(today(tx), request.effectiveOn);
    if (ahead < 0 || ahead > MOST_DAYS_AHEAD) throw invalid('effectiveOn', 'Choose a day from today to a year ahead.');
    await withdrawRequest(tx, memberId);
    const made = await tx.db
      .insertInto('membershipRequests')
      .values({ ...request, until: request.kind === 'freeze' ? request.until : null, memberId, createdAt: tx.now })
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
  await publish(tx, ['/api/membership'], [member.id]);
  return confirm ? carryOut(tx, member, request) : NO_IMPACT;
}
