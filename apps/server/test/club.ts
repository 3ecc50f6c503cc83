import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { capitalise } from '@club/domain/format/names';
import { toInstant } from '@club/domain/time/zone';
import { sql } from 'kysely';
import { simpleParser } from 'mailparser';
import { expect, onTestFinished } from 'vitest';
import { updateClub } from '../src/core/club/current-club';
import { readConfig } from '../src/core/config';
import { openPostgres } from '../src/core/database/postgres';
import { buildServer, listen } from '../src/core/http/server';
import { catchUp } from '../src/core/jobs/run';
import { features } from '../src/feature-list';
import { hashPassword } from '../src/features/accounts/passwords';
import { startSession } from '../src/features/accounts/sessions';
import { closeApp, openApp } from '../src/open-app';
import { createServices } from '../src/services/create-services';
import { emptyDatabase, scratchFolder } from './database';

export const ZONE = 'America/Chicago';
export const PASSWORD = 'lob over the net';
/** A Monday morning, six days before the clocks go forward. */
export const START = '2027-03-08T08:00';

const ROLES = {
  member: {},
  trainer: { role: 'trainer' },
  desk: { role: 'staff', staffLevel: 'desk' },
  manager: { role: 'staff', staffLevel: 'manager' },
};
let passwordHash: Promise<string> | undefined;

function callerOf(server, token?, defaults = {}) {
  const call =
    (method) =>
    async (url, payload?, options = {}) => {
      const headers = {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(Buffer.isBuffer(payload) && { 'content-type': 'application/octet-stream' }),
        ...options.headers,
      };
      const reply = await server.inject({ method, url, payload, ...defaults, ...options, headers });
      const body = reply.headers['content-type']?.includes('json') ? reply.json() : reply.body;
      return { status: reply.statusCode, body, headers: reply.headers };
    };
  return { get: call('GET'), post: call('POST'), put: call('PUT'), patch: call('PATCH'), delete: call('DELETE') };
}

/** The body of a reply that must have succeeded. */
export async function must(replying) {
  const { status, body } = await replying;
  expect(status, JSON.stringify(body)).toBe(200);
  return body;
}

export async function errorOf(replying) {
  const { status, body } = await replying;
  expect(status, JSON.stringify(body)).toBeGreaterThanOrEqual(400);
  return body.error;
}

/** The real app on an empty database, with a clock that stands still until the test moves it. */
export async function openClub({
  env = {},
  setUp = true,
  now = START,
  database = undefined,
  dataDir = scratchFolder(),
} = {}) {
  const { engine, url } = database ?? (await emptyDatabase());
  let time = toInstant(now, ZONE).getTime();
  const clock = { now: () => new Date(time) };
  const closers = [];
  const close = async () => {
    for (const closer of closers.splice(0).reverse()) await closer();
  };
  onTestFinished(close);

  async function startServer(on) {
    const config = readConfig({ data: dataDir, port: '0' }, { CLUB_LOG_LEVEL: 'error', ...env });
    const app = await openApp(config, on, createServices(config), clock);
    const server = await buildServer(app, features);
    closers.push(
      () => closeApp(app),
      () => server.close(),
    );
    return {
      app,
      server,
      as: (person) => callerOf(server, person.token),
      async listen() {
        await listen(app, server);
        closers.push(async () => server.server.closeAllConnections());
        return `http://127.0.0.1:${server.server.address().port}`;
      },
    };
  }

  const first = await startServer(engine);
  const { app, server } = first;
  if (setUp) await updateClub(app.db, { name: 'Test Club', timeZone: ZONE, setUpAt: clock.now() });
  let count = 0;

  /** Someone who can sign in, and is. */
  async function person(role = 'member', columns = {}) {
    const number = ++count;
    const values = {
      memberNumber: String(90_000_000 + number),
      firstName: capitalise(role),
      lastName: `Number${number}`,
      email: `${role}${number}@example.com`,
      createdAt: clock.now(),
      ...ROLES[role],
      ...columns,
    };
    const row = await app.db.insertInto('members').values(values).returningAll().executeTakeFirstOrThrow();
    passwordHash ??= hashPassword(PASSWORD);
    await app.db
      .insertInto('logins')
      .values({ memberId: row.id, email: row.email, passwordHash: await passwordHash, createdAt: clock.now() })
      .execute();
    const token = await startSession({ db: app.db, now: clock.now() }, row.id);
    return { ...row, token, ...callerOf(server, token) };
  }

  const club = {
    ...first,
    db: app.db,
    databaseUrl: url,
    clock,
    closers,
    close,
    person,
    anonymous: callerOf(server),
    from: (remoteAddress) => callerOf(server, undefined, { remoteAddress }),
    people: (howMany) => Promise.all(Array.from({ length: howMany }, () => person())),
    manager: setUp ? await person('manager') : undefined,
    /** Club wall time, or an instant with its offset. */
    setTime(text) {
      time = toInstant(text, ZONE).getTime();
    },
    advance(minutes) {
      time += minutes * 60_000;
    },
    settings: (settings) => must(club.manager.patch('/api/club', { settings })),
    /** Runs every job, sweep and daily task that is due. */
    catchUp: () => catchUp(app, features),
    rows: async (text) => (await sql.raw(text).execute(app.db)).rows,
    async mail(to?) {
      await club.catchUp();
      const folder = join(dataDir, 'mail');
      const all = await Promise.all(
        (existsSync(folder) ? readdirSync(folder).sort() : []).map((file) =>
          simpleParser(readFileSync(join(folder, file))),
        ),
      );
      return all.filter((mail) => !to || mail.to.text === to);
    },
    /** Another server process's worth of app, with its own connections to the same PostgreSQL. */
    async secondServer() {
      const other = url ? await openPostgres(url) : engine;
      if (url) closers.push(() => other.close());
      return startServer(other);
    },
  };
  return club;
}
