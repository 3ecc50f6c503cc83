import { describeMethod } from '@club/domain/billing/rules';
import type { accountView, transactionDetail } from '@club/domain/billing/schemas';
import { formatMoney } from '@club/domain/format/money';
import { formatMemberNumber, fullName } from '@club/domain/format/names';
import { formatDate } from '@club/domain/format/time';
import escapeHtml from 'escape-html';
import { sql } from 'kysely';
import type { z } from 'zod';
import { paidForBy } from '../../core/auth/family';
import { mediaUrl } from '../../core/auth/media-url';
import { inClubTime } from '../../core/club/current-club';
import type { Call, Ctx } from '../../core/context';
import { anyOf } from '../../core/database/rows';
import { notFound } from '../../core/errors';
import { stationery } from '../../services/mail/letter';
import { loadMember } from '../members/public';
import { isBeingPaid } from './bills';
import { activeGateway, loadPayingWallets } from './cards';
import { loadOwnTransaction, namingWhose, toTransactionView } from './ledger';
import { refundableCents } from './refunds';
import type { TransactionRow } from './tables';

const hasReceipt = ({ status }: TransactionRow): boolean => status === 'paid' || status === 'refunded';

export async function loadAccount(ctx: Ctx, memberId: string): Promise<z.infer<typeof accountView>> {
  const family = await paidForBy(ctx, memberId);
  const bills = await ctx.db
    .selectFrom('bills')
    .selectAll()
    .select(isBeingPaid.as('paying'))
    .where('memberId', '=', anyOf([...family.keys()]))
    .where(sql<boolean>`status = 'open'`)
    .orderBy('createdAt')
    .execute();
  const card = (await loadPayingWallets(ctx, [memberId])).get(memberId)?.card ?? null;
  return {
    gateway: activeGateway(ctx)?.kind ?? null,
    card,
    bills: bills.map((bill) => namingWhose(family, bill)),
    balanceCents: bills.reduce((total, { amountCents }) => total + amountCents, 0),
  };
}

export async function viewTransaction(call: Call, id: string): Promise<z.infer<typeof transactionDetail>> {
  const row = await loadOwnTransaction(call, id);
  return {
    ...toTransactionView(row),
    member: await loadMember(call, row.memberId),
    refundOf: row.refundOf,
    refundableCents: await refundableCents(call, row),
    receiptUrl: hasReceipt(row) ? mediaUrl(call, `/api/transactions/${id}/receipt`) : null,
  };
}

/** A page to print. */
export async function receiptPage(call: Call, id: string): Promise<string> {
  const row = await loadOwnTransaction(call, id);
  if (!hasReceipt(row)) throw notFound('receipt');
  const member = await loadMember(call, row.memberId);
  const lines = {
    Member: `${fullName(member)}, ${formatMemberNumber(member.memberNumber)}`,
    Date: formatDate(inClubTime(call, row.createdAt)),
    For: row.description,
    Method: describeMethod(row),
    Amount: formatMoney(row.amountCents),
  };
  const cells = Object.entries(lines).map(
    ([label, value]) =>
      `<tr><th style="text-align:left;padding:4px 24px 4px 0">${label}</th><td>${escapeHtml(value)}</td></tr>`,
  );
  return stationery(call.club.name, `Receipt ${row.number}`, `<table>${cells.join('')}</table>`);
}
