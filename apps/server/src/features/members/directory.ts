import { id } from '@club/domain/common/schemas';
import type { MemberView, memberSearch, memberSummary, teamMember } from '@club/domain/members/schemas';
import { sql } from 'kysely';
import { z } from 'zod';
import { photoUrl } from '../../core/auth/media-url';
import type { Call, Ctx } from '../../core/context';
import { PAGE_SIZE, type Page, readCursor, toPage } from '../../core/database/page';
import { notFound } from '../../core/errors';

const MOST_SEARCH_WORDS = 5;

export async function loadMember(call: Call, memberId: string): Promise<MemberView> {
  const row = await call.db
    .selectFrom('members')
    .selectAll()
    .select(sql<boolean>`exists (select from logins where member_id = members.id)`.as('activated'))
    .where('id', '=', memberId)
    .executeTakeFirst();
  if (!row) throw notFound('member');
  return { ...row, deleted: row.deletedAt !== null, photoUrl: photoUrl(call, row) };
}

/** Each word typed must start a word of the name, or the number, key tag or e-mail address. */
export async function searchMembers(
  call: Call,
  { q = '', status, cursor }: z.infer<typeof memberSearch>,
): Promise<Page<z.infer<typeof memberSummary>>> {
  const after = readCursor(cursor, [z.string(), id]);
  let matching = call.db.selectFrom('members').selectAll().where('deletedAt', 'is', null);
  const words = q
    .replace(/^(\d{4}) (\d{1,4})$/, '$1$2')
    .split(/[\s,]+/)
    .filter(Boolean);
  for (const word of words.slice(0, MOST_SEARCH_WORDS)) {
    matching = matching.where(
      'searchText',
      'like',
      sql<string>`(select '%' || searchable(${word.replace(/[\\%_]/g, '\\$&')}) || '%')`,
    );
  }
  // A letter or two match so many that walking the names in order fills a page at once. Anything longer is found by
  // the search index and then sorted; left to itself, the planner would walk every name for it too.
  const selective = words.some((word) => word.length > 2);
  let query = call.db
    .with(
      (cte) => (selective ? cte('found').materialized() : cte('found')),
      () => matching,
    )
    .selectFrom('found')
    .selectAll()
    .orderBy('sortName')
    .orderBy('id')
    .limit(PAGE_SIZE + 1);
  if (status) query = query.where('status', '=', status);
  if (after) query = query.where((eb) => eb(eb.refTuple('sortName', 'id'), '>', eb.tuple(...after)));
  const rows = (await query.execute()).map((row) => ({ ...row, photoUrl: photoUrl(call, row) }));
  return toPage(rows, (row) => [row.sortName, row.id]);
}

/** Trainers and staff: anyone who can instruct a class. */
export function listTeam({ db }: Ctx): Promise<z.infer<typeof teamMember>[]> {
  return db
    .selectFrom('members')
    .select(['id', 'firstName', 'lastName', 'role'])
    .where(sql<boolean>`role <> 'member'`)
    .orderBy('sortName')
    .execute();
}
