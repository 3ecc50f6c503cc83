import { sql } from 'kysely';
import { whenText } from '../../core/club/current-club';
import type { Tx } from '../../core/context';

const MOST_WARNINGS = 20;

/** Staff are warned, not stopped: two classes may really share a hall. */
export async function clashWarnings(tx: Tx, classIds: string[]): Promise<string[]> {
  const { rows } = await sql<{ startsAt: Date; problem: string }>`
    select own.starts_at, case
      when fold(other.room) = fold(own.room) then other.room || ' is in use for ' || other.title
      else 'the instructor is teaching ' || other.title end as problem
    from classes own join classes other on other.id <> own.id and not other.cancelled
      and other.starts_at < own.ends_at and other.starts_at > own.starts_at - interval '1 day' and other.ends_at > own.starts_at
      and (fold(other.room) = fold(own.room) or other.instructor_id = own.instructor_id)
    where own.id = any(${classIds})
    union all
    select own.starts_at, 'the club is closed (' || reason || ')'
    from classes own join closure_periods period on period.ends_at > own.starts_at and period.starts_at < own.ends_at
      join closures on closures.id = period.closure_id and court_ids is null
    where own.id = any(${classIds})
    order by 1 limit ${MOST_WARNINGS}`.execute(tx.db);
  return rows.map(({ startsAt, problem }) => `${whenText(tx, startsAt)}: ${problem}.`);
}
