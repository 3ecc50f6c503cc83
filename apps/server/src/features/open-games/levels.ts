import { id } from '@club/domain/common/schemas';
import type { Sport } from '@club/domain/courts/sports';
import { shortName } from '@club/domain/format/names';
import type { levelInput, levelView, listedPlayer, playersQuery } from '@club/domain/open-games/schemas';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Call } from '../../core/context';
import { PAGE_SIZE, type Page, readCursor, toPage } from '../../core/database/page';

export function listLevels({ db, actor }: Call): Promise<z.infer<typeof levelView>[]> {
  return db.selectFrom('playerLevels').selectAll().where('memberId', '=', actor.id).execute();
}

export async function saveLevel(
  { db, actor }: Call,
  sport: Sport,
  { level, listed }: z.infer<typeof levelInput>,
): Promise<void> {
  const key = { memberId: actor.id, sport };
  await (level === null
    ? db.deleteFrom('playerLevels').where((eb) => eb.and(key))
    : db
        .insertInto('playerLevels')
        .values({ ...key, level, listed })
        .onConflict((existing) => existing.columns(['memberId', 'sport']).doUpdateSet({ level, listed }))
  ).execute();
}

/** Active members who chose to be listed, by level. */
export async function listPlayers(
  { db, actor }: Call,
  { sport, level, cursor }: z.infer<typeof playersQuery>,
): Promise<Page<z.infer<typeof listedPlayer>>> {
  const after = readCursor(cursor, [z.int(), id]);
  let query = db
    .selectFrom('playerLevels')
    .innerJoin('members', 'members.id', 'memberId')
    .select(['id', 'firstName', 'lastName', 'level'])
    .where('sport', '=', sport)
    .where(sql<boolean>`listed`)
    .where('status', '=', 'active')
    .where('id', '<>', actor.id)
    .orderBy('level')
    .orderBy('memberId')
    .limit(PAGE_SIZE + 1);
  if (level) query = query.where('level', '=', level);
  if (after) query = query.where((eb) => eb(eb.refTuple('level', 'memberId'), '>', eb.tuple(...after)));
  return toPage(
    (await query.execute()).map((row) => ({ ...row, name: shortName(row) })),
    (row) => [row.level, row.id],
  );
}
