import { ensureClub } from './core/club/current-club';
import { keepSecretInFile } from './core/club/secret';
import type { Config } from './core/config';
import type { App, Clock, Services } from './core/context';
import { createDb } from './core/database/database';
import type { Engine } from './core/database/engine';
import { migrate } from './core/database/migrate';
import { openQueue } from './core/jobs/queue';
import { createLog } from './core/log';
import { installClips } from './features/videos/library';

const systemClock: Clock = { now: () => new Date() };

/** Brings the database up to date and puts together everything but the HTTP server. */
export async function openApp(config: Config, engine: Engine, services: Services, clock = systemClock): Promise<App> {
  const log = createLog(config.logLevel);
  const db = createDb(engine);
  await migrate(db);
  await ensureClub(db);
  await keepSecretInFile(engine, config);
  await installClips(db);
  return {
    config,
    clock,
    engine,
    db,
    log,
    services,
    queue: await openQueue(engine, log),
    stopping: new AbortController(),
  };
}

/** The engine stays open; it belongs to whoever opened it. */
export function closeApp(app: App): Promise<void> {
  return app.queue.stop({ graceful: false });
}
