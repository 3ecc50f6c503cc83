import { describeMethod, failureReason } from '@club/domain/billing/rules';
import { formatMoney } from '@club/domain/format/money';
import { HOUR_MS } from '@club/domain/time/plain-date';
import { plusMinutes } from '@club/domain/time/span';
import { sql } from 'kysely';
import { today } from '../../core/club/current-club';
import type { Ctx, Tx } from '../../core/context';
import { lockRows } from '../../core/database/lock';
import { anyOf } from '../../core/database/rows';
import { transaction } from '../../core/database/transaction';
import { inTurns } from '../../core/jobs/in-turns';
import { defineJob } from '../../core/jobs/job';
import { publish } from '../../core/live/publish';
import { KEY_LIFETIME_MS, type Settlement } from '../../services/payments/payment-gateway';
import { testGateway } from '../../services/payments/test-gateway';
import { type Notice, notify } from '../notifications/public';
import type { TransactionRow } from './tables';

const RECHECK_MINUTES = 1;
const RECHECK_OLD_MINUTES = 60;
const AT_A_TIME = 20;

/** Queued in the transaction that settles a charge for a program. */
export const programPaymentJob = defineJob<null>('billing.program-payment');

export const firstCheckAt = ({ now }: Ctx): Date => plusMinutes(now, RECHECK_MINUTES);

export function loadTransactions({ db }: Ctx, ids: string[]): Promise<TransactionRow[]> {
  return db.selectFrom('transactions').selectAll().where('id', '=', anyOf(ids)).execute();
}

async function askGateway(ctx: Ctx, payment: TransactionRow): Promise<Settlement | undefined> {
  const gateway = { test: testGateway, stripe: ctx.app.services.stripe, cash: undefined, cheque: undefined }[
    payment.method
  ];
  if (!gateway) return undefined;
  const chargeId = payment.refundOf
    ? ((await loadTransactions(ctx, [payment.refundOf]))[0]?.providerId ?? undefined)
    : undefined;
  const keyStillKnown = ctx.now.getTime() - payment.createdAt.getTime() < KEY_LIFETIME_MS - HOUR_MS;
  if (payment.providerId || !keyStillKnown)
    return (
      (await gateway.find(ctx, payment, chargeId)) ?? {
        status: 'failed',
        code: chargeId ? 'refund_failed' : 'not_completed',
      }
    );
  try {
    return await (chargeId ? gateway.refund(ctx, payment, chargeId) : gateway.charge(ctx, payment));
  } catch (error) {
    // A key replays a server error for ever, though the money may have moved.
    if (ctx.now > payment.createdAt) return (await gateway.find(ctx, payment, chargeId)) ?? Promise.reject(error);
    throw error;
  }
}

function noticeOf({
  id,
  memberId,
  kind,
  status,
  description,
  amountCents,
  number,
  failureCode,
  billId,
  ...payment
}: TransactionRow): Notice[] {
  const about = `${description}: ${formatMoney(Math.abs(amountCents))}, ${describeMethod(payment)}.`;
  const notice = { memberId, topic: 'billing', id, link: `/transactions/${id}` } as const;
  if (status === 'paid')
    return [
      {
        ...notice,
        type: kind === 'refund' ? 'refund' : 'receipt',
        title: kind === 'refund' ? 'Your refund' : 'Your receipt',
        body: `${about} Receipt ${number}.`,
      },
    ];
  // A declined purchase is shown on the screen where it was made.
  if (kind === 'program') return [];
  return [
    {
      ...notice,
      type: 'payment_failed',
      title: billId ? 'A payment failed' : 'A refund failed',
      body: `${about} ${failureReason(failureCode ?? '')}`,
      link: '/account/billing',
    },
  ];
}

/** Everything that follows from transactions having just been paid or having failed. The caller holds the members' locks. */
export async function concludeTransactions(tx: Tx, concluded: TransactionRow[]): Promise<void> {
  if (concluded.length === 0) return;
  const billsThat = (status: string) => anyOf(concluded.flatMap((row) => (row.status === status && row.billId) || []));
  await tx.db
    .updateTable('bills')
    .set({ status: 'paid', chargeOn: null })
    .where('id', '=', billsThat('paid'))
    .execute();
  await tx.db
    .updateTable('bills')
    .set({ failedOn: today(tx) })
    .where('id', '=', billsThat('failed'))
    .where('kind', '<>', 'opening')
    .where('failedOn', 'is', null)
    .execute();
  await sql`update transactions charge set status = case when amount_cents + (
    select coalesce(sum(amount_cents), 0) from transactions where refund_of = charge.id and status = 'paid'
  ) = 0 then 'refunded' else 'paid' end where id = any(${concluded.flatMap(({ refundOf }) => refundOf ?? [])})`.execute(
    tx.db,
  );
  await notify(tx, concluded.flatMap(noticeOf));
  if (concluded.some(({ kind }) => kind === 'program')) await programPaymentJob.queue(tx, null);
  await publish(
    tx,
    ['/api/billing', '/api/me/transactions', '/api/transactions'],
    concluded.map(({ memberId }) => memberId),
  );
}

/** Calls the gateway with no lock held, and records its answers. Whatever stays unknown stays pending, for the sweep. Returns whether every one was answered. */
export async function settle(ctx: Ctx, ids: string[]): Promise<boolean> {
  // A refund that succeeded can still fail, up to a month later.
  const open = (await loadTransactions(ctx, ids)).filter(
    ({ status, kind }) => status === 'pending' || (kind === 'refund' && status === 'paid'),
  );
  if (open.length === 0) return true;
  const answers = await Promise.all(
    open.map((payment) =>
      askGateway(ctx, payment).catch((err) => void ctx.app.log.warn({ err }, 'a payment’s outcome is not known yet')),
    ),
  );
  await transaction(ctx, async (tx) => {
    await lockRows(
      tx,
      'members',
      open.map(({ memberId }) => memberId),
    );
    const concluded: TransactionRow[] = [];
    for (const [index, { id, status }] of open.entries()) {
      const answer = answers[index];
      if (!answer || (status === 'paid' && answer.status !== 'failed')) continue;
      const changes = answer.status === 'failed' ? { status: answer.status, failureCode: answer.code } : answer;
      const final = answer.status === 'pending' ? {} : { checkAt: null, checkoutUrl: null };
      const row = await tx.db
        .updateTable('transactions')
        .set({ ...changes, ...final })
        .where('id', '=', id)
        .where('status', '=', status)
        .returningAll()
        .executeTakeFirst();
      if (row && row.status !== 'pending') concluded.push(row);
    }
    await concludeTransactions(tx, concluded);
  });
  return answers.every(Boolean);
}

export function settleOverdue({ app, ...ctx }: Ctx): Promise<void> {
  return inTurns(app, async () => {
    const { rows } = await sql<{ id: string }>`update transactions
      set check_at = case when created_at > ${plusMinutes(ctx.now, -RECHECK_OLD_MINUTES)} then ${plusMinutes(ctx.now, RECHECK_MINUTES)}::timestamptz else ${plusMinutes(ctx.now, RECHECK_OLD_MINUTES)} end
      where id = any(array(select id from transactions where check_at <= ${ctx.now} limit ${AT_A_TIME} for update skip locked))
      returning id`.execute(ctx.db);
    await settle(
      { app, ...ctx },
      rows.map(({ id }) => id),
    );
    return rows.length > 0;
  });
}

/** For work that cannot wait for the gateway: the next sweep takes these. */
export async function settleSoon({ db, now }: Tx, ids: string[]): Promise<void> {
  await db
    .updateTable('transactions')
    .set({ checkAt: now })
    .where('id', '=', anyOf(ids))
    .where('checkAt', 'is not', null)
    .execute();
}
