import type { auditView } from '@club/domain/memberships/schemas';
import type { auditQuery } from '@club/domain/reports/schemas';
import { z } from 'zod';
import type { Ctx } from '../../core/context';
import { PAGE_SIZE, type Page, readCursor, toPage } from '../../core/database/page';
import { nameOf } from '../../core/database/rows';

/** The audit log, newest first: all of it, what concerns a member, what a person did or had done, or one area. */
export async function loadHistory(
  { db }: Ctx,
  { memberId, personId, area, cursor }: z.infer<typeof auditQuery> & { memberId?: string },
): Promise<Page<z.infer<typeof auditView>>> {
  const before = readCursor(cursor, [z.coerce.date(), z.int()]);
  let query = db
    .selectFrom('auditEntries')
    .selectAll()
    .select([nameOf('actorId').as('by'), nameOf('memberId').as('member')])
    .orderBy('at', 'desc')
    .orderBy('id', 'desc')
    .limit(PAGE_SIZE + 1);
  if (before) query = query.where((eb) => eb(eb.refTuple('at', 'id'), '<', eb.tuple(...before)));
  if (memberId) query = query.where('memberId', '=', memberId);
  if (personId) query = query.where((eb) => eb.or({ memberId: personId, actorId: personId }));
  if (area) query = query.where('area', '=', area);
  return toPage(await query.execute(), ({ at, id }) => [at, id]);
}
