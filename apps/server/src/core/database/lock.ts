import { sql } from 'kysely';
import type { Tx } from '../context';
import type { Tables } from './tables';
import { StartOver } from './transaction';

/**
 * Locks rows in id order until the transaction ends. Lock members first, then the class, program or court, and load
 * facts in a later statement, which sees whatever was committed during the wait.
 */
export async function lockRows({ db }: Tx, table: keyof Tables, ids: readonly string[] | 'all'): Promise<void> {
  if (ids.length === 0) return;
  await sql`select count(*) from (
    select from ${sql.table(table)} ${ids === 'all' ? sql`` : sql`where id = any(${ids})`} order by id for no key update
  ) as locked`.execute(db);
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
  if (current.some((id) => !locked.has(id))) throw new StartOver();
  return current;
}
