import type { historyEntry } from '@club/domain/memberships/schemas';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Ctx } from '../../core/context';
import { PAGE_SIZE, type Page, readCursor, toPage } from '../../core/database/page';

/** What staff have done to one member's account and bookings, newest first. */
export async function loadHistory(
  { db }: Ctx,
  memberId: string,
  cursor: string | undefined,
): Promise<Page<z.infer<typeof historyEntry>>> {
  const [before] = readCursor(cursor, [z.int()]) ?? [Number.MAX_SAFE_INTEGER];
  const rows = await db
    .selectFrom('auditEntries as entry')
    .leftJoin('members', 'members.id', 'entry.actorId')
    .select(['entry.id', 'at', 'summary', 'reason', sql<string | null>`first_name || ' ' || last_name`.as('by')])
    .where('memberId', '=', memberId)
    .where('entry.id', '<', before)
    .orderBy('entry.id', 'desc')
    .limit(PAGE_SIZE + 1)
    .execute();
  return toPage(rows, ({ id }) => [id]);
}
