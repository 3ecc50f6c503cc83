import { failureReason } from '@club/domain/billing/rules';
import type { PaymentInput } from '@club/domain/billing/schemas';
import { ID_REUSED } from '@club/domain/bookings/rules';
import { formatMoney } from '@club/domain/format/money';
import type { Insertable } from 'kysely';
import { audit } from '../../core/audit';
import type { Call, Ctx, Tx } from '../../core/context';
import type { Tables } from '../../core/database/tables';
import { conflict, forbidden, Refusal, refusalOf } from '../../core/errors';
import { loadPayingWallets, requireGateway } from './cards';
import { concludeTransactions } from './conclude';
import { firstCheckAt, loadTransactions, settle } from './settle';
import type { TransactionRow } from './tables';

type Owed = Pick<TransactionRow, 'memberId' | 'amountCents' | 'kind' | 'description' | 'billId'>;

export function pendingCharge(
  ctx: Ctx,
  id: string,
  owed: Owed,
  { gateway, customerId, card }: Tables['paymentMethods'],
  hosted = false,
): Insertable<Tables['transactions']> {
  return {
    id,
    ...owed,
    status: 'pending',
    method: gateway,
    customerId,
    card: hosted ? null : card,
    hosted,
    checkAt: firstCheckAt(ctx),
    createdAt: ctx.now,
  };
}

/** The transaction that an earlier try of this request made, if any. */
export async function earlierCharge(
  ctx: Ctx,
  id: string,
  memberId: string,
  isSame: (earlier: TransactionRow) => boolean,
): Promise<TransactionRow | undefined> {
  const [earlier] = await loadTransactions(ctx, [id]);
  if (earlier && !(earlier.memberId === memberId && isSame(earlier))) throw refusalOf(ID_REUSED);
  return earlier;
}

/** Records cash or a cheque as paid, or a card payment as pending until `finishCharge`. The caller holds the member's lock. */
export async function beginCharge(tx: Tx<Call>, { id, method, hosted }: PaymentInput, owed: Owed): Promise<void> {
  if (method) {
    if (tx.actor.role !== 'staff') throw forbidden('Only staff record cash and cheques.');
    const row = await tx.db
      .insertInto('transactions')
      .values({ id, ...owed, status: 'paid', method, hosted: false, createdAt: tx.now })
      .returningAll()
      .executeTakeFirstOrThrow();
    await concludeTransactions(tx, [row]);
  } else {
    const { kind } = requireGateway(tx);
    const wallet = (await loadPayingWallets(tx, [owed.memberId])).get(owed.memberId);
    if (!wallet?.card) throw conflict('no_card', 'Add a card first.');
    await tx.db
      .insertInto('transactions')
      .values(pendingCharge(tx, id, owed, wallet, hosted && kind === 'stripe'))
      .execute();
  }
  if (tx.actor.id !== owed.memberId || method)
    await audit(tx, [
      {
        area: 'money',
        summary: `Took ${formatMoney(owed.amountCents)} by ${method ?? 'card'} for ${owed.description}`,
        memberId: owed.memberId,
      },
    ]);
}

/** Call it after the commit, with no lock held. */
export async function finishCharge(ctx: Ctx, id: string): Promise<TransactionRow | undefined> {
  await settle(ctx, [id]);
  return (await loadTransactions(ctx, [id]))[0];
}

export function throwIfDeclined(payment: TransactionRow | undefined): void {
  if (payment?.status !== 'failed') return;
  throw new Refusal(
    402,
    payment.failureCode === 'authentication_required' ? 'authentication_required' : 'card_declined',
    failureReason(payment.failureCode ?? ''),
  );
}
