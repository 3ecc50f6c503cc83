import { failureReason } from '@club/domain/billing/rules';
import type { problemView, TransactionView } from '@club/domain/billing/schemas';
import { id } from '@club/domain/common/schemas';
import { sql } from 'kysely';
import { z } from 'zod';
import { actingFor } from '../../core/auth/acting-for';
import { paidForBy } from '../../core/auth/family';
import type { Call, Ctx } from '../../core/context';
import { PAGE_SIZE, type Page, readCursor, toPage } from '../../core/database/page';
import { notFound } from '../../core/errors';
import { loadTransactions } from './settle';
import type { TransactionRow } from './tables';

export function toTransactionView(row: TransactionRow): TransactionView {
  return { ...row, failureReason: row.status === 'failed' ? failureReason(row.failureCode ?? '') : null };
}

export async function loadOwnTransaction(call: Call, id: string): Promise<TransactionRow> {
  const [row] = await loadTransactions(call, [id]);
  if (!row) throw notFound('transaction');
  actingFor(call, row.memberId);
  return row;
}

/** A dependant's row, in their payer's list, says whose it is. */
export function namingWhose<Row extends { memberId: string; description: string }>(
  family: Map<string, string | undefined>,
  row: Row,
): Row {
  const name = family.get(row.memberId);
  return name ? { ...row, description: `${row.description} (${name})` } : row;
}

export async function listTransactions(
  ctx: Ctx,
  memberId: string,
  cursor: string | undefined,
): Promise<Page<TransactionView>> {
  const [before] = readCursor(cursor, [z.int()]) ?? [Number.MAX_SAFE_INTEGER];
  const family = await paidForBy(ctx, memberId);
  const { rows } = await sql<TransactionRow>`select own.* from unnest(${[...family.keys()]}::uuid[]) as person,
    lateral (select * from transactions where member_id = person and number < ${before} order by number desc limit ${PAGE_SIZE + 1}) own
    order by number desc limit ${PAGE_SIZE + 1}`.execute(ctx.db);
  return toPage(
    rows.map((row) => toTransactionView(namingWhose(family, row))),
    ({ number }) => [number],
  );
}

/** Bills that failed, and refunds that staff must pay by hand. */
export async function listProblems(
  { db }: Ctx,
  cursor: string | undefined,
): Promise<Page<z.infer<typeof problemView>>> {
  const [after] = readCursor(cursor, [id]) ?? [null];
  const { rows } = await sql<z.infer<typeof problemView>>`select problem.*, first_name, last_name from (
      select id, member_id, 'failed_payment' as what, description, amount_cents from bills where status = 'open' and failed_on is not null
      union all
      select id, member_id, case status when 'failed' then 'failed_refund' else 'refund_owed' end, description, -amount_cents from transactions
      where kind = 'refund' and status <> 'paid' and check_at is null and failure_code is distinct from 'repaid'
    ) problem join members on members.id = member_id
    where ${after}::uuid is null or problem.id > ${after} order by problem.id limit ${PAGE_SIZE + 1}`.execute(db);
  return toPage(rows, (row) => [row.id]);
}
