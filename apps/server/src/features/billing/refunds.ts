import { randomUUID } from 'node:crypto';
import type { refundInput, TransactionView } from '@club/domain/billing/schemas';
import { formatMoney } from '@club/domain/format/money';
import { sql } from 'kysely';
import type { z } from 'zod';
import { audit } from '../../core/audit';
import type { Call, Ctx, Tx } from '../../core/context';
import { lockRows } from '../../core/database/lock';
import { transaction } from '../../core/database/transaction';
import { conflict } from '../../core/errors';
import { earlierCharge, finishCharge } from './charge';
import { concludeTransactions } from './conclude';
import { loadOwnTransaction, toTransactionView } from './ledger';
import { firstCheckAt } from './settle';
import type { TransactionRow } from './tables';

/** What is left of a paid charge. A refund counts from the moment it is begun, unless it fails. */
export async function refundableCents({ db }: Ctx, charge: TransactionRow): Promise<number> {
  if (charge.status !== 'paid' || charge.kind === 'refund') return 0;
  const refunds = await db
    .selectFrom('transactions')
    .select('amountCents')
    .where('refundOf', '=', charge.id)
    .where('status', '<>', 'failed')
    .execute();
  return refunds.reduce((left, { amountCents }) => left + amountCents, charge.amountCents);
}

/** A card refund is then settled by `settle` or the sweep; cash stays owed until it is handed over. The caller holds the member's lock. */
export async function beginRefund(
  tx: Tx,
  charge: TransactionRow,
  amountCents: number,
  id: string = randomUUID(),
): Promise<string> {
  const left = await refundableCents(tx, charge);
  if (amountCents > left)
    throw conflict('refund_too_large', `Only ${formatMoney(left)} of this payment is left to refund.`);
  const { memberId, method, customerId, card } = charge;
  const checkAt = charge.providerId ? firstCheckAt(tx) : null;
  await tx.db
    .insertInto('transactions')
    .values({
      id,
      memberId,
      method,
      customerId,
      card,
      checkAt,
      amountCents: -amountCents,
      kind: 'refund',
      description: `Refund: ${charge.description}`,
      status: 'pending',
      hosted: false,
      refundOf: charge.id,
      createdAt: tx.now,
    })
    .execute();
  await audit(tx, [
    { area: 'money', summary: `Refunded ${formatMoney(amountCents)} of ${charge.description}`, memberId },
  ]);
  return id;
}

async function lockTransaction(tx: Tx<Call>, id: string): Promise<TransactionRow> {
  await lockRows(tx, 'members', [(await loadOwnTransaction(tx, id)).memberId]);
  return loadOwnTransaction(tx, id);
}

export async function refundCharge(
  call: Call,
  chargeId: string,
  { id, amountCents }: z.infer<typeof refundInput>,
): Promise<TransactionView> {
  await transaction(call, async (tx) => {
    const charge = await lockTransaction(tx, chargeId);
    const earlier = await earlierCharge(
      tx,
      id,
      charge.memberId,
      (other) => other.refundOf === chargeId && other.amountCents === -amountCents,
    );
    if (earlier) return;
    await beginRefund(tx, charge, amountCents, id);
    // This takes the place of a refund that failed, which the desk must then not pay as well.
    await sql`update transactions set failure_code = 'repaid' where id = (
      select id from transactions where refund_of = ${chargeId} and amount_cents = ${-amountCents} and status = 'failed' and failure_code <> 'repaid' limit 1
    )`.execute(tx.db);
  });
  return toTransactionView((await finishCharge(call, id)) as TransactionRow);
}

/** Cash that was owed has been handed over. For a card refund that failed, cash is paid in its place. */
export function handOver(call: Call, refundId: string): Promise<void> {
  return transaction(call, async (tx) => {
    const refund = await lockTransaction(tx, refundId);
    if (
      !refund.refundOf ||
      !(
        (refund.status === 'failed' && refund.failureCode !== 'repaid') ||
        (refund.status === 'pending' && !refund.checkAt)
      )
    )
      throw conflict('not_owed', 'This is not a refund that waits for the desk.');
    const failed = refund.status === 'failed';
    const id = failed
      ? await beginRefund(tx, await loadOwnTransaction(tx, refund.refundOf), -refund.amountCents)
      : refundId;
    const row = await tx.db
      .updateTable('transactions')
      .set({ status: 'paid', checkAt: null, ...(failed && { method: 'cash', card: null }) })
      .where('id', '=', id)
      .returningAll()
      .executeTakeFirstOrThrow();
    if (failed)
      await tx.db.updateTable('transactions').set({ failureCode: 'repaid' }).where('id', '=', refundId).execute();
    await concludeTransactions(tx, [row]);
    await audit(tx, [
      { area: 'money', summary: `Handed over ${formatMoney(-refund.amountCents)}`, memberId: refund.memberId },
    ]);
  });
}
