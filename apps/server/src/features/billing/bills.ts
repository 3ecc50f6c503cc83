import type { feeInput, PaymentInput, TransactionView } from '@club/domain/billing/schemas';
import { formatMoney } from '@club/domain/format/money';
import { belongsTo } from '@club/domain/members/roles';
import { sql } from 'kysely';
import type { z } from 'zod';
import { audit } from '../../core/audit';
import { actingFor } from '../../core/auth/acting-for';
import { today } from '../../core/club/current-club';
import type { Call, Tx } from '../../core/context';
import { lockRows } from '../../core/database/lock';
import { anyOf } from '../../core/database/rows';
import { transaction } from '../../core/database/transaction';
import { conflict, forbidden, notFound } from '../../core/errors';
import { publish } from '../../core/live/publish';
import { notify } from '../notifications/public';
import { beginCharge, earlierCharge, finishCharge, throwIfDeclined } from './charge';
import { toTransactionView } from './ledger';
import type { BillRow, TransactionRow } from './tables';

export const isBeingPaid = sql<boolean>`exists (select from transactions where bill_id = bills.id and status <> 'failed')`;

export const owedFor = ({ id, memberId, amountCents, kind, description }: BillRow) => ({
  memberId,
  amountCents,
  description,
  billId: id,
  kind: kind === 'fee' ? kind : ('dues' as const),
});

/** A household's payer sees its members' bills too. */
async function publishBalance(tx: Tx, memberId: string): Promise<void> {
  const { payerId } = await tx.db
    .selectFrom('members')
    .leftJoin('households', 'households.id', 'householdId')
    .select('payerId')
    .where('members.id', '=', memberId)
    .executeTakeFirstOrThrow();
  await publish(tx, ['/api/billing'], [memberId, payerId ?? memberId]);
}

/** A retry is the same fee again. Anything else under its id must not be reported as saved. */
async function checkRepeat({ db }: Tx, fee: z.infer<typeof feeInput> & { memberId: string }): Promise<void> {
  await db
    .selectFrom('bills')
    .select('id')
    .where((eb) => eb.and(fee))
    .executeTakeFirstOrThrow(() => conflict('id_reused', 'This fee was already saved, with other details.'));
}

/** A fee that the club's rules impose is charged to the card; one that staff add waits for Pay now or the desk. */
export async function addFee(
  tx: Tx,
  memberId: string,
  fee: z.infer<typeof feeInput>,
  automatic: boolean,
): Promise<void> {
  const bill = { ...fee, memberId, kind: 'fee', chargeOn: automatic ? today(tx) : null, createdAt: tx.now } as const;
  const added = await tx.db
    .insertInto('bills')
    .values(bill)
    .onConflict((existing) => existing.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!added) return checkRepeat(tx, { ...fee, memberId });
  await publishBalance(tx, memberId);
  if (automatic) return;
  const body = `${fee.description}: ${formatMoney(fee.amountCents)}.`;
  await audit(tx, [{ area: 'money', summary: `Added a fee. ${body}`, memberId }]);
  await notify(tx, [
    {
      memberId,
      topic: 'billing',
      type: 'fee_added',
      id: fee.id,
      title: 'A fee was added',
      body,
      link: '/account/billing',
    },
  ]);
}

/** An imported amount due is shown as owed, once, and is never charged by itself. */
export async function addOpeningBalances({ db, now }: Tx, memberNumbers: string[]): Promise<void> {
  await sql`insert into bills (member_id, membership_id, kind, description, amount_cents, created_at)
    select id, id, 'opening', 'Opening balance', opening_balance_cents, ${now} from members
    where member_number = any(${memberNumbers}) and opening_balance_cents > 0 on conflict do nothing`.execute(db);
}

async function lockBill(tx: Tx<Call>, billId: string): Promise<BillRow & { paying: boolean }> {
  const load = () =>
    tx.db
      .selectFrom('bills')
      .selectAll()
      .select(isBeingPaid.as('paying'))
      .where('id', '=', billId)
      .executeTakeFirstOrThrow(() => notFound('bill'));
  await lockRows(tx, 'members', [actingFor(tx, (await load()).memberId)]);
  return load();
}

function checkOpen({ status, paying }: BillRow & { paying: boolean }): void {
  if (status !== 'open' || paying)
    throw conflict('not_owed', status === 'open' ? 'A payment of this is being checked.' : 'This is no longer owed.');
}

export async function payBill(call: Call, billId: string, input: PaymentInput): Promise<TransactionView> {
  await transaction(call, async (tx) => {
    const bill = await lockBill(tx, billId);
    if (await earlierCharge(tx, input.id, bill.memberId, (earlier) => earlier.billId === billId)) return;
    checkOpen(bill);
    await beginCharge(tx, input, owedFor(bill));
  });
  const payment = (await finishCharge(call, input.id)) as TransactionRow;
  throwIfDeclined(payment);
  return toTransactionView(payment);
}

export function waiveBill(call: Call, billId: string): Promise<void> {
  return transaction(call, async (tx) => {
    const bill = await lockBill(tx, billId);
    if (bill.kind !== 'fee' && !belongsTo('manager', tx.actor)) throw forbidden('Only a manager can waive dues.');
    checkOpen(bill);
    await tx.db.updateTable('bills').set({ status: 'waived', chargeOn: null }).where('id', '=', billId).execute();
    await publishBalance(tx, bill.memberId);
    await audit(tx, [
      {
        area: 'money',
        summary: `Waived ${formatMoney(bill.amountCents)} for ${bill.description}`,
        memberId: bill.memberId,
      },
    ]);
  });
}

/** For a freeze or cancellation that is confirmed after its date. Unpaid dues go; the lines returned name those already paid. */
export async function dropDuesBetween(
  tx: Tx,
  membershipId: string,
  from: string,
  until: string | null,
): Promise<string[]> {
  const bills = await tx.db
    .selectFrom('bills')
    .select(['id', 'memberId', 'description', isBeingPaid.as('paid')])
    .where(sql<boolean>`kind = 'dues'`)
    .where('membershipId', '=', membershipId)
    .where('periodOn', '>=', from)
    .where('periodOn', '<', until ?? '9999-01-01')
    .where('status', '<>', 'waived')
    .execute();
  await tx.db
    .updateTable('bills')
    .set({ status: 'waived', chargeOn: null })
    .where('id', '=', anyOf(bills.filter(({ paid }) => !paid).map(({ id }) => id)))
    .execute();
  await audit(
    tx,
    bills
      .filter(({ paid }) => !paid)
      .map(({ description, memberId }) => ({ area: 'money', summary: `Waived ${description}`, memberId })),
  );
  return bills.map(
    ({ description, paid }) => `${description}: ${paid ? 'already paid, so a manager should refund it' : 'waived'}.`,
  );
}
