import { z } from 'zod';
import { invalid } from '../errors';

export const PAGE_SIZE = 50;

export interface Page<Item> {
  items: Item[];
  next: string | null;
}

type Key = (string | number | Date)[];

/** Makes a page from a query limited to `PAGE_SIZE + 1` rows. `keyOf` gives the values that it is ordered by. */
export function toPage<Item>(rows: Item[], keyOf: (row: Item) => Key): Page<Item> {
  const last = rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1] : undefined;
  const next = last === undefined ? null : toCursor(keyOf(last));
  return { items: rows.slice(0, PAGE_SIZE), next };
}

/** The key that `toPage` put in a cursor, for `where((eb) => eb(eb.refTuple(…), '>', eb.tuple(…)))`. */
export function readCursor<const Parts extends [z.ZodType, ...z.ZodType[]]>(
  cursor: string | undefined,
  parts: Parts,
): z.output<z.ZodTuple<Parts, null>> | undefined {
  if (!cursor) return undefined;
  try {
    return z.tuple(parts).parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw invalid('cursor', 'This is not a page of this list.');
  }
}

/** A list that is short by nature and is sent whole. */
export function wholeList<Item>(items: Item[]): Page<Item> {
  return { items, next: null };
}

export function toCursor(key: Key): string {
  return Buffer.from(JSON.stringify(key)).toString('base64url');
}
