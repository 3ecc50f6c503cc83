import { plainDate } from '@club/domain/common/schemas';
import type { DrawOutcome, drawRecord, drawSummary } from '@club/domain/draw/schemas';
import { sql } from 'kysely';
import type { z } from 'zod';
import type { Ctx } from '../../core/context';
import { PAGE_SIZE, type Page, readCursor, toPage } from '../../core/database/page';
import { nameOf } from '../../core/database/rows';
import { notFound } from '../../core/errors';

/** The newest first. */
export async function listDrawRecords({ db }: Ctx, cursor?: string): Promise<Page<z.infer<typeof drawSummary>>> {
  const before = readCursor(cursor, [plainDate]);
  const all = db
    .selectFrom('draws')
    .select([
      'date',
      sql<number>`(select count(*) from draw_entries where date = draws.date)`.as('entrants'),
      sql<number>`(select count(*) from draw_entries where date = draws.date and outcome = 'won')`.as('winners'),
    ])
    .orderBy('date', 'desc')
    .limit(PAGE_SIZE + 1);
  return toPage(await (before ? all.where('date', '<', before[0]) : all).execute(), ({ date }) => [date]);
}

export async function loadDrawRecord({ db }: Ctx, date: string): Promise<z.infer<typeof drawRecord>> {
  const draw = await db
    .selectFrom('draws')
    .selectAll()
    .where('date', '=', date)
    .executeTakeFirstOrThrow(() => notFound('draw'));
  const entries = await db
    .selectFrom('drawEntries')
    .select(['memberId', nameOf('memberId').as('name'), 'losses', 'wishes', 'outcome'])
    .where('date', '=', date)
    .where('outcome', 'is not', null)
    .$narrowType<{ losses: number; outcome: DrawOutcome }>()
    .orderBy('position')
    .execute();
  return { ...draw, entries };
}
