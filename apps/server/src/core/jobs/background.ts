import { setMaxListeners } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import { backUpNightly } from '../backup/nightly';
import { answerSnapshotRequests } from '../backup/snapshot';
import { contextOf } from '../club/current-club';
import type { App } from '../context';
import { tidyEmbedded } from '../database/upkeep';
import type { Feature } from '../feature';
import { watchDiskSpace } from '../files/disk-space';
import { afterRush } from '../rush';
import { dailyChore, runJobs, sweepsOf } from './run';

const JOB_WORKERS = 3;
const JOB_POLL_MS = 750;
const SWEEP_MS = 10_000;
const DAILY_CHECK_MS = 60_000;
const BACKUP_CHECK_MS = 15 * 60_000;
const TIDY_MS = 5 * 60_000;

/** Starts jobs, sweeps and daily work. The function it returns stops them and waits for what is running. */
export function startBackground(app: App, features: Feature[]): () => Promise<void> {
  const stop = app.stopping;
  setMaxListeners(0, stop.signal);
  async function repeat(everyMs: number, work: () => Promise<unknown>, firstAfterMs = 0): Promise<void> {
    for (
      let wait = firstAfterMs;
      await setTimeout(wait, true, { signal: stop.signal }).catch(() => false);
      wait = everyMs
    ) {
      await afterRush(app);
      await work().catch((err) => app.log.error({ err }, 'background work failed'));
    }
  }
  const daily = dailyChore(features);
  const loops = [
    ...Array.from({ length: JOB_WORKERS }, (_, worker) =>
      repeat(JOB_POLL_MS, () => runJobs(app, features), (worker * JOB_POLL_MS) / JOB_WORKERS),
    ),
    ...sweepsOf(features).map((sweep) => repeat(SWEEP_MS, () => contextOf(app).then(sweep))),
    repeat(DAILY_CHECK_MS, () => contextOf(app).then(daily)),
    ...(app.engine.kind === 'embedded'
      ? [
          repeat(TIDY_MS, () => tidyEmbedded(app.engine), SWEEP_MS),
          repeat(JOB_POLL_MS, () => answerSnapshotRequests(app)),
          repeat(JOB_POLL_MS, () => watchDiskSpace(app)),
          repeat(BACKUP_CHECK_MS, () => contextOf(app).then(backUpNightly), BACKUP_CHECK_MS),
        ]
      : []),
  ];
  return async () => {
    stop.abort();
    await Promise.all(loops);
  };
}
