import { sql } from 'kysely';
import type { Call } from '../../core/context';
import { matching, PERSONAL_DATA } from './personal-data';

/** Everything that the club holds about the caller, as JSON with a list for each kind of record. */
export async function downloadData({ db, actor }: Call): Promise<string> {
  const parts: string[] = [];
  for (const [table, { download, omit = [] }] of Object.entries(PERSONAL_DATA)) {
    if (!download) continue;
    const { rows } = await sql<{ json: string }>`
      select jsonb_pretty(coalesce(jsonb_agg(to_jsonb(t) - ${omit}::text[]), '[]')) as json
      from ${sql.table(table)} t, ${matching(download, actor.id)}`.execute(db);
    parts.push(`"${table}": ${rows[0]?.json}`);
  }
  return `{\n${parts.join(',\n')}\n}\n`;
}
