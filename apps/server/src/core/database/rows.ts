import { remember } from '@club/domain/common/collections';
import {
  type Expression,
  type Insertable,
  type InsertQueryBuilder,
  type InsertResult,
  type RawBuilder,
  sql,
} from 'kysely';
import type { Db } from './database';
import type { Tables } from './tables';

const snakeCase = (name: string): string => name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);

/** `= any($1)`, which unlike `in (…)` is one prepared statement for any number of values, none included. */
export function anyOf<T>(values: readonly T[]): RawBuilder<T> {
  return sql<T>`any(${values})`;
}

/** A value for a jsonb column. The driver would send a bare array as a PostgreSQL array. */
export function jsonb<T>(value: T): RawBuilder<T> {
  return sql<T>`${JSON.stringify(value)}::jsonb`;
}

/**
 * An insert of any number of rows as one prepared statement with one parameter. The first row names the columns,
 * so there must be one. Chain `onConflict` and `returning` as usual.
 */
export function insertRows<Table extends keyof Tables>(
  db: Db,
  table: Table,
  rows: readonly Insertable<Tables[Table]>[],
): InsertQueryBuilder<Tables, Table, InsertResult> {
  const keys = Object.keys(rows[0] ?? {}) as (keyof Tables[Table] & string)[];
  const columns = keys.map((key) => [key, snakeCase(key)] as const);
  // Rows share a few dates, and writing one out costs as much as the rest of a row.
  const dates = new Map<Date, string>();
  const records = rows.map((row) => {
    const record: Record<string, unknown> = {};
    for (const [key, column] of columns) {
      const value = (row as Record<string, unknown>)[key];
      record[column] = value instanceof Date ? remember(dates, value, () => value.toJSON()) : value;
    }
    return record;
  });
  const source: Expression<unknown> = sql`select ${sql.join(keys.map((key) => sql.ref(key)))}
    from json_populate_recordset(null::${sql.table(table)}, ${JSON.stringify(records)})`;
  return db.insertInto(table).columns(keys).expression(source);
}

/** The name of the unique, exclusion or foreign-key constraint that an error broke, if it is such an error. */
export function brokenConstraint(error: unknown): string | undefined {
  return (error as { constraint?: string } | undefined)?.constraint;
}

/** The full name of the member whose id is in `column`, which must not be called `id`. */
export function nameOf(column: string): RawBuilder<string> {
  return sql<string>`(select trim(named.first_name || ' ' || named.last_name) from members named where named.id = ${sql.ref(column)})`;
}
