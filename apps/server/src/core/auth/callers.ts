import { DAY_MS } from '@club/domain/time/plain-date';
import { sql } from 'kysely';
import { batched } from '../batch';
import { contextOf } from '../club/current-club';
import type { App, Call } from '../context';
import { anyOf } from '../database/rows';
import { dependantIdsOn } from './family';
import { hashToken } from './tokens';

/** A sign-in ends when it has not been used for this long, or at its `expiresAt`. */
export const SESSION_IDLE_MS = 60 * DAY_MS;

/** The live sessions among `keys`, each as a context. Role and status are read every time and never cached. */
export async function loadCalls(app: App, by: 'tokenHash' | 'id', keys: string[]): Promise<(Call | undefined)[]> {
  const now = app.clock.now();
  const rows = await app.db
    .selectFrom('sessions')
    .innerJoin('members', 'members.id', 'sessions.memberId')
    .select([`sessions.${by} as key`, 'sessions.id as sessionId', 'members.id', 'role', 'staffLevel', 'status'])
    .select((eb) => [
      eb('lastSeenAt', '<', new Date(now.getTime() - DAY_MS)).as('unseenToday'),
      eb.selectFrom('club').select('revision').as('revision'),
      sql<boolean>`case when role = 'staff' then not exists (select from second_factors where member_id = members.id and confirmed) end`.as(
        'oneFactor',
      ),
      dependantIdsOn(sql<string>`(select ${now}::timestamptz at time zone time_zone from club)`).as('dependantIds'),
    ])
    .where(`sessions.${by}`, '=', anyOf([...new Set(keys)]))
    .where('expiresAt', '>', now)
    .where('lastSeenAt', '>', new Date(now.getTime() - SESSION_IDLE_MS))
    .execute();
  if (rows.length === 0) return keys.map(() => undefined);

  const unseen = rows.filter((row) => row.unseenToday).map((row) => row.sessionId);
  if (unseen.length > 0)
    await app.db.updateTable('sessions').set({ lastSeenAt: now }).where('id', '=', anyOf(unseen)).execute();

  const { db, club } = await contextOf(app, rows[0]?.revision ?? undefined);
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
