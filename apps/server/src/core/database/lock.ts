import { type RawBuilder, sql } from 'kysely';
import type { Tx } from '../context';
import type { Tables } from './tables';
import { StartOver } from './transaction';

/**
 * Locks rows in id order until the transaction ends. Lock members first, then the class, program or court, and load
 * facts in a later statement, which sees whatever was committed during the wait.
 */
export async function lockRows(tx: Tx, table: keyof Tables, ids: readonly string[] | 'all'): Promise<void> {
  if (ids.length > 0) await lockWhere(tx, table, ids === 'all' ? sql`true` : sql`id = any(${ids})`);
}

export async function lockWhere({ db }: Tx, table: keyof Tables, condition: RawBuilder<boolean>): Promise<void> {
  await sql`select count(*) from (
    select from ${sql.table(table)} where ${condition} order by id for no key update
  ) as locked`.execute(db);
}

/** Out of order, so it never waits, which could deadlock. */
async function lockMembersIfFree({ db }: Tx, ids: string[]): Promise<boolean> {
  const { rows } = await sql`select id from members where id = any(${ids}) for no key update skip locked`.execute(db);
  return rows.length === ids.length;
}

/** For work that learns its members from the resource, such as a promotion or a closure. Returns those members. */
export async function lockWithMembers(
  tx: Tx,
  table: keyof Tables,
  ids: readonly string[] | 'all',
  readMemberIds: () => Promise<string[]>,
): Promise<string[]> {
  const locked = new Set(await readMemberIds());
  await lockRows(tx, 'members', [...locked]);
  await lockRows(tx, table, ids);
  const current = await readMemberIds();
  // In a rush someone joins during every wait, so starting over each time would never end.
  const newcomers = [...new Set(current)].filter((id) => !locked.has(id));
  if (newcomers.length > 0 && !(await lockMembersIfFree(tx, newcomers))) throw new StartOver();
  return current;
}
