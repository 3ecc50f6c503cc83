import { randomUUID } from 'node:crypto';
import { nextTry } from '@club/domain/billing/rules';
import { groupBy } from '@club/domain/common/collections';
import { formatMoney } from '@club/domain/format/money';
import { sql } from 'kysely';
import { today } from '../../core/club/current-club';
import type { Ctx, Tx } from '../../core/context';
import { lockRows } from '../../core/database/lock';
import { anyOf, insertRows } from '../../core/database/rows';
import type { Tables } from '../../core/database/tables';
import { transaction } from '../../core/database/transaction';
import { inTurns } from '../../core/jobs/in-turns';
import { notify } from '../notifications/public';
import { isBeingPaid, owedFor } from './bills';
import { activeGateway, loadPayingWallets } from './cards';
import { pendingCharge } from './charge';
import { settle } from './settle';
import type { BillRow } from './tables';

const AT_A_TIME = 20;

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
