import { describeMethod, failureReason } from '@club/domain/billing/rules';
import { formatMoney } from '@club/domain/format/money';
import { sql } from 'kysely';
import { today } from '../../core/club/current-club';
import type { Tx } from '../../core/context';
import { anyOf } from '../../core/database/rows';
import { defineJob } from '../../core/jobs/job';
import { publish } from '../../core/live/publish';
import { type Notice, notify } from '../notifications/public';
import type { TransactionRow } from './tables';

/** Queued in the transaction that settles a charge for a program. */
export const programPaymentJob = defineJob<null>('billing.program-payment');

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
