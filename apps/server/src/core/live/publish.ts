import { chunks } from '@club/domain/common/collections';
import { sql } from 'kysely';
import type { Tx } from '../context';

export const LIVE_CHANNEL = 'club_live';

// A NOTIFY holds 8,000 bytes.
const IDS_PER_NOTIFY = 150;

export interface Signal {
  /** Prefixes of the API paths whose replies are out of date. A hint carries no data: the app asks again. */
  changed?: string[];
  /** Who is told. Left out, everyone who is signed in. */
  memberIds?: string[];
  /** Some of these members' sessions may have ended. */
  recheck?: true;
}

async function send({ db }: Tx, signal: Signal): Promise<void> {
  const parts = signal.memberIds
    ? chunks([...new Set(signal.memberIds)], IDS_PER_NOTIFY).map((memberIds) => ({ ...signal, memberIds }))
    : [signal];
  if (parts.length === 0) return;
  const payloads = parts.map((part) => JSON.stringify(part));
  await sql`select pg_notify(${LIVE_CHANNEL}, payload) from unnest(${payloads}::text[]) as payload`.execute(db);
}

/** After commit, tells open apps on every server to refetch: `publish(tx, ['/api/classes'])`. */
export function publish(tx: Tx, changed: string[], memberIds?: string[]): Promise<void> {
  return send(tx, { changed, memberIds });
}

/** After commit, closes any socket of these members whose session no longer exists. */
export function publishSessionsEnded(tx: Tx, memberIds: string[]): Promise<void> {
  return send(tx, { recheck: true, memberIds });
}
