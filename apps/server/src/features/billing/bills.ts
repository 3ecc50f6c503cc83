import { randomUUID } from 'node:crypto';
import { nextTry } from '@club/domain/billing/rules';
import type { feeInput, PaymentInput, TransactionView } from '@club/domain/billing/schemas';
import { groupBy } from '@club/domain/common/collections';
import { formatMoney } from '@club/domain/format/money';
import { belongsTo } from '@club/domain/members/roles';
import { sql } from 'kysely';
import type { z } from 'zod';
import { audit } from '../../core/audit';
import { actingFor } from '../../core/auth/acting-for';
import { today } from '../../core/club/current-club';
import type { Call, Ctx, Tx } from '../../core/context';
import { lockRows } from '../../core/database/lock';
import { anyOf, insertRows } from '../../core/database/rows';
import type { Tables } from '../../core/database/tables';
import { transaction } from '../../core/database/transaction';
import { conflict, forbidden, notFound } from '../../core/errors';
import { inTurns } from '../../core/jobs/in-turns';
import { notify } from '../notifications/public';
import { activeGateway, loadPayingWallets } from './cards';
import { beginCharge, earlierCharge, finishCharge, pendingCharge, throwIfDeclined } from './charge';
import { toTransactionView } from './ledger';
import { settle } from './settle';
import type { BillRow, TransactionRow } from './tables';

const AT_A_TIME = 20;

export const isBeingPaid = sql<boolean>`exists (select from transactions where bill_id = bills.id and status <> 'failed')`;

const owedFor = ({ id, memberId, amountCents, kind, description }: BillRow) => ({
  memberId,
  amountCents,
  description,
  billId: id,
  kind: kind === 'fee' ? kind : ('dues' as const),
});

/** A fee that the club's rules impose is charged to the card; one that staff add waits for Pay now or the desk. */
export async function addFee(
  tx: Tx,
  memberId: string,
  fee: z.infer<typeof feeInput>,
  automatic: boolean,
): Promise<void> {
  const bill = { ...fee, memberId, kind: 'fee', chargeOn: automatic ? today(tx) : null, createdAt: tx.now } as const;
  if (
    !(await tx.db
      .insertInto('bills')
      .values(bill)
      .onConflict((existing) => existing.doNothing())
      .returning('id')
      .executeTakeFirst()) ||
    automatic
  )
    return;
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
    await audit(tx, [
      {
        area: 'money',
        summary: `Waived ${formatMoney(bill.amountCents)} for ${bill.description}`,
        memberId: bill.memberId,
      },
    ]);
  });
}

/** Starts the next few automatic charges and sets their retry, in one transaction. Undefined when none is due. */
async function beginDueCharges(tx: Tx): Promise<string[] | undefined> {
  const date = today(tx);
  const due = tx.db
    .selectFrom('bills')
    .selectAll()
    .where('chargeOn', '<=', date)
    .where((eb) => eb.not(isBeingPaid));
  const found = await due.limit(AT_A_TIME).execute();
  if (found.length === 0) return undefined;
  await lockRows(
    tx,
    'members',
    found.map(({ memberId }) => memberId),
  );
  const bills = await due.where('id', '=', anyOf(found.map(({ id }) => id))).execute();
  const wallets = await loadPayingWallets(
    tx,
    bills.map(({ memberId }) => memberId),
  );
  const cardOf = ({ memberId }: BillRow) => wallets.get(memberId)?.card;

  for (const [chargeOn, group] of groupBy(bills, (bill) =>
    cardOf(bill) ? nextTry(bill.failedOn ?? date, date, tx.club.settings) : null,
  )) {
    await tx.db
      .updateTable('bills')
      .set({ chargeOn, ...(chargeOn === null && { failedOn: sql`coalesce(failed_on, ${date}::date)` }) })
      .where('id', '=', anyOf(group.map(({ id }) => id)))
      .execute();
  }
  const how = activeGateway(tx) ? 'Add a card in the app, or pay at the desk.' : 'Pay at the desk.';
  await notify(
    tx,
    bills
      .filter((bill) => !cardOf(bill))
      .map(({ id, memberId, description, amountCents }) => ({
        memberId,
        topic: 'billing',
        type: 'payment_due',
        id,
        title: 'A payment is due',
        body: `${description}: ${formatMoney(amountCents)}. ${how}`,
        link: '/account/billing',
      })),
  );
  const charges = bills
    .filter(cardOf)
    .map((bill) =>
      pendingCharge(tx, randomUUID(), owedFor(bill), wallets.get(bill.memberId) as Tables['paymentMethods']),
    );
  if (charges.length > 0) await insertRows(tx.db, 'transactions', charges).execute();
  return charges.map(({ id }) => id);
}

export function chargeDueBills(ctx: Ctx): Promise<void> {
  return inTurns(ctx.app, async () => {
    const current = { ...ctx, now: ctx.app.clock.now() };
    const ids = await transaction(current, beginDueCharges);
    await settle(current, ids ?? []);
    return ids !== undefined;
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
