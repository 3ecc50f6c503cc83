import { HOUR_MS } from '@club/domain/time/plain-date';
import { plusMinutes } from '@club/domain/time/span';
import { sql } from 'kysely';
import type { Ctx, Tx } from '../../core/context';
import { lockRows } from '../../core/database/lock';
import { anyOf } from '../../core/database/rows';
import { transaction } from '../../core/database/transaction';
import { inTurns } from '../../core/jobs/in-turns';
import { KEY_LIFETIME_MS, type Settlement } from '../../services/payments/payment-gateway';
import { testGateway } from '../../services/payments/test-gateway';
import { concludeTransactions } from './conclude';
import type { TransactionRow } from './tables';

const RECHECK_MINUTES = 1;
const RECHECK_OLD_MINUTES = 60;
const AT_A_TIME = 20;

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
  // A later try looks first: a key replays a server error for ever, though the money may have moved.
  const found = (payment.providerId || ctx.now > payment.createdAt) && (await gateway.find(ctx, payment, chargeId));
  if (found) return found;
  const keyStillKnown = ctx.now.getTime() - payment.createdAt.getTime() < KEY_LIFETIME_MS - HOUR_MS;
  if (payment.providerId || !keyStillKnown)
    return { status: 'failed', code: chargeId ? 'refund_failed' : 'not_completed' };
  return chargeId ? gateway.refund(ctx, payment, chargeId) : gateway.charge(ctx, payment);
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

export function settleOverdue(began: Ctx): Promise<void> {
  return inTurns(began.app, async () => {
    const ctx = { ...began, now: began.app.clock.now() };
    const { rows } = await sql<{ id: string }>`update transactions
      set check_at = case when created_at > ${plusMinutes(ctx.now, -RECHECK_OLD_MINUTES)} then ${plusMinutes(ctx.now, RECHECK_MINUTES)}::timestamptz else ${plusMinutes(ctx.now, RECHECK_OLD_MINUTES)} end
      where id = any(array(select id from transactions where check_at <= ${ctx.now} limit ${AT_A_TIME} for update skip locked))
      returning id`.execute(ctx.db);
    await settle(
      ctx,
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
