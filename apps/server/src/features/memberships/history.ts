import type { auditView } from '@club/domain/memberships/schemas';
import type { auditQuery } from '@club/domain/reports/schemas';
import { z } from 'zod';
import type { Ctx } from '../../core/context';
import { PAGE_SIZE, type Page, readCursor, toPage } from '../../core/database/page';
import { nameOf } from '../../core/database/rows';

/** The audit log, newest first: all of it, one member's part, or one area's. */
export async function loadHistory(
  { db }: Ctx,
  { memberId, area, cursor }: z.infer<typeof auditQuery> & { memberId?: string },
): Promise<Page<z.infer<typeof auditView>>> {
  const [before] = readCursor(cursor, [z.int()]) ?? [Number.MAX_SAFE_INTEGER];
  let query = db
    .selectFrom('auditEntries')
    .selectAll()
    .select([nameOf('actorId').as('by'), nameOf('memberId').as('member')])
    .where('id', '<', before)
    .orderBy('id', 'desc')
    .limit(PAGE_SIZE + 1);
  if (memberId) query = query.where('memberId', '=', memberId);
  if (area) query = query.where('area', '=', area);
  return toPage(await query.execute(), ({ id }) => [id]);
}
