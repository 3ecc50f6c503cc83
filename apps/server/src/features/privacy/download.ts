import { sql } from 'kysely';
import type { Call } from '../../core/context';
import { PERSONAL_DATA, rowsOf } from './personal-data';

/** Everything that the club holds about the caller, as JSON with a list for each kind of record. */
export async function downloadData({ db, actor }: Call): Promise<string> {
  const parts: string[] = [];
  for (const [table, { omit = [] }] of Object.entries(PERSONAL_DATA)) {
    if (omit === 'all') continue;
    const { rows } = await sql<{
      json: string;
    }>`select coalesce(jsonb_agg(to_jsonb(t) - ${omit}::text[]), '[]')::text as json from ${rowsOf(table, actor.id)}`.execute(
      db,
    );
    parts.push(`"${table}": ${rows[0]?.json}`);
  }
  return `{\n${parts.join(',\n')}\n}\n`;
}
