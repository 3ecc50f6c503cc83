import type { checkInView } from '@club/domain/check-in/schemas';
import { z } from 'zod';
import { photoUrl } from '../../core/auth/media-url';
import type { Call } from '../../core/context';
import { PAGE_SIZE, type Page, readCursor, toPage } from '../../core/database/page';

/** Newest first: one member's scans, or everyone's. */
export async function listCheckIns(
  call: Call,
  memberId: string | undefined,
  cursor: string | undefined,
): Promise<Page<z.infer<typeof checkInView>>> {
  const before = readCursor(cursor, [z.int()]);
  let query = call.db
    .selectFrom('checkIns')
    .leftJoin('members', 'members.id', 'checkIns.memberId')
    .select(['checkIns.id', 'at', 'method', 'result', 'reason', 'counted', 'memberId'])
    .select(['firstName', 'lastName', 'memberNumber', 'membershipType', 'photoVersion'])
    .$narrowType<{ firstName: string; lastName: string; memberNumber: string }>()
    .orderBy('checkIns.id', 'desc')
    .limit(PAGE_SIZE + 1);
  if (memberId) query = query.where('memberId', '=', memberId);
  if (before) query = query.where('checkIns.id', '<', before[0]);
  const rows = (await query.execute()).map((row) => {
    const member = row.memberId === null ? null : { ...row, id: row.memberId };
    return { ...row, member: member && { ...member, photoUrl: photoUrl(call, member) } };
  });
  return toPage(rows, ({ id }) => [id]);
}
