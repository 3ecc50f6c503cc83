import { plainDate } from '@club/domain/common/schemas';
import { addDays } from '@club/domain/time/plain-date';
import type { LogKind } from '@club/domain/tracking/kinds';
import { exerciseKey } from '@club/domain/tracking/rules';
import type { logsQuery } from '@club/domain/tracking/schemas';
import { sql } from 'kysely';
import type { z } from 'zod';
import type { Ctx } from '../../core/context';
import { PAGE_SIZE, type Page, readCursor, toCursor } from '../../core/database/page';
import type { LogRow } from './tables';

// The three tables share every column that this file names, so one of them stands for all in the types.
export const tableOf = (kind: LogKind) => `${kind}Logs` as 'workoutLogs';

export function ownLogs({ db }: Ctx, kind: LogKind, memberId: string) {
  const own = db.selectFrom(tableOf(kind)).where('memberId', '=', memberId);
  return kind === 'workout' ? own.where('deleted', '=', false) : own;
}

/** Newest first. A page ends with a whole day, so that its totals are right. */
export async function listLogs<Kind extends LogKind>(
  ctx: Ctx,
  kind: Kind,
  memberId: string,
  { from = '1900-01-01', to = '2200-01-01', cursor, exercise }: z.infer<typeof logsQuery>,
): Promise<Page<LogRow<Kind>>> {
  const [last] = readCursor(cursor, [plainDate]) ?? [to];
  const within = ownLogs(ctx, kind, memberId)
    .where('date', '>=', from)
    .where('date', '<=', last)
    .$if(kind === 'workout' && exercise !== undefined, (query) =>
      query.where(sql<boolean>`${exerciseKey(exercise ?? '')} = any(exercise_keys)`),
    )
    .orderBy('date', 'desc');
  const edge = await within.select('date').offset(PAGE_SIZE).limit(1).executeTakeFirst();
  const items = await within
    .selectAll()
    .where('date', '>=', edge?.date ?? from)
    .orderBy('createdAt', 'desc')
    .orderBy('id')
    .execute();
  return { items: items as LogRow<Kind>[], next: edge ? toCursor([addDays(edge.date, -1)]) : null };
}

export async function allLogs<Kind extends LogKind>(ctx: Ctx, kind: Kind, memberId: string): Promise<LogRow<Kind>[]> {
  return (await ownLogs(ctx, kind, memberId)
    .selectAll()
    .orderBy('date')
    .orderBy('createdAt')
    .execute()) as LogRow<Kind>[];
}
