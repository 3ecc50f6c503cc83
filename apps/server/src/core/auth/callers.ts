import { DAY_MS } from '@club/domain/time/plain-date';
import { sql } from 'kysely';
import { batched } from '../batch';
import { contextOf } from '../club/current-club';
import type { Actor, App, Call } from '../context';
import { anyOf } from '../database/rows';
import { dependantIdsOn } from './family';
import { hashToken } from './tokens';

/** A sign-in ends when it has not been used for this long, or at its `expiresAt`. */
export const SESSION_IDLE_MS = 60 * DAY_MS;

interface SessionRow extends Omit<Actor, 'dependantIds'> {
  key: string;
  unseenToday: boolean;
  revision: string;
  oneFactor: boolean;
  dependantIds: string[] | null;
}

/** The live sessions among `keys`, each as a context. Role and status are read every time and never cached. */
export async function loadCalls(app: App, by: 'tokenHash' | 'id', keys: string[]): Promise<(Call | undefined)[]> {
  const now = app.clock.now();
  // Every request runs this, and the query builder would cost more than the query.
  const key = sql.raw(by === 'id' ? 'sessions.id' : 'token_hash');
  const { rows } = await sql<SessionRow>`
    select ${key} as key, sessions.id as session_id, members.id, role, staff_level, status,
      last_seen_at < ${new Date(now.getTime() - DAY_MS)} as unseen_today,
      (select revision from club) as revision,
      role = 'staff' and not exists (select from second_factors where member_id = members.id and confirmed) as one_factor,
      ${dependantIdsOn(sql<string>`(select ${now}::timestamptz at time zone time_zone from club)`)} as dependant_ids
    from sessions join members on members.id = sessions.member_id
    where ${key} = any(${[...new Set(keys)]})
      and expires_at > ${now} and last_seen_at > ${new Date(now.getTime() - SESSION_IDLE_MS)}`.execute(app.db);
  if (rows.length === 0) return keys.map(() => undefined);

  const unseen = rows.filter((row) => row.unseenToday).map((row) => row.sessionId);
  if (unseen.length > 0)
    await app.db.updateTable('sessions').set({ lastSeenAt: now }).where('id', '=', anyOf(unseen)).execute();

  const { db, club } = await contextOf(app, rows[0]?.revision);
  const calls = new Map<string, Call>();
  for (const { key, id, sessionId, role, staffLevel, status, dependantIds, oneFactor } of rows) {
    const standing =
      oneFactor && club.settings.staffSecondFactor
        ? ({ role: 'member', staffLevel: null, heldBack: true } as const)
        : { role, staffLevel };
    calls.set(key, {
      app,
      db,
      club,
      now,
      actor: { id, sessionId, ...standing, status, dependantIds: dependantIds ?? [] },
    });
  }
  return keys.map((key) => calls.get(key));
}

const callByTokenHash = batched<string, Call | undefined>((app, hashes) => loadCalls(app, 'tokenHash', hashes));

export function callByToken(app: App, token: string): Promise<Call | undefined> {
  return callByTokenHash(app, hashToken(token));
}

export const callBySessionId = batched<string, Call | undefined>((app, ids) => loadCalls(app, 'id', ids));
