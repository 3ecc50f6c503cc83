import { contextOf, today } from '../club/current-club';
import type { App } from '../context';
import { loadDemo } from '../demo';
import type { Chore, Feature } from '../feature';
import { afterRush } from '../rush';
import { QUEUE, type QueuedJob } from './queue';

/** Runs queued jobs until none is due or the server is stopping. Returns the errors of those that will be retried. */
export async function runJobs(app: App, features: Feature[]): Promise<unknown[]> {
  const handlers = features.flatMap((feature) => feature.jobs ?? []);
  const errors: unknown[] = [];
  while (!app.stopping.signal.aborted) {
    await afterRush(app);
    const [queued] = await app.queue.fetch<QueuedJob>(QUEUE, { batchSize: 1 });
    if (!queued) break;
    const { job, payload } = queued.data;
    try {
      for (const { run } of handlers.filter(({ name }) => name === job))
        await run(await contextOf(app), payload as never);
      await app.queue.deleteJob(QUEUE, queued.id);
    } catch (err) {
      errors.push(err);
      app.log.error({ err, job }, 'job failed');
      await app.queue.fail(QUEUE, queued.id);
    }
  }
  return errors;
}

function oncePerDay(name: string, chore: Chore): Chore {
  return async (ctx) => {
    const finishedFor = today(ctx);
    const last = await ctx.db.selectFrom('dailyRuns').select('finishedFor').where('name', '=', name).executeTakeFirst();
    if (last?.finishedFor === finishedFor) return;
    await chore(ctx);
    await ctx.db
      .insertInto('dailyRuns')
      .values({ name, finishedFor })
      .onConflict((conflict) => conflict.column('name').doUpdateSet({ finishedFor }))
      .execute();
  };
}

/** Every feature's daily work, in the order of the feature list. */
export function dailyChore(features: Feature[]): Chore {
  const chores = features.flatMap(({ name, daily = {}, refreshDemo }) => {
    const all = { ...daily };
    if (refreshDemo) all.demo = async (ctx) => (ctx.club.demo ? refreshDemo(ctx, await loadDemo(ctx)) : undefined);
    return Object.entries(all).map(([key, chore]) => oncePerDay(`${name}.${key}`, chore));
  });
  return async (ctx) => {
    if (!ctx.club.setUpAt) return;
    const errors: unknown[] = [];
    for (const chore of chores) await chore({ ...ctx, now: ctx.app.clock.now() }).catch((error) => errors.push(error));
    if (errors.length > 0) throw errors[0];
  };
}

export function sweepsOf(features: Feature[]): Chore[] {
  return features.flatMap((feature) => Object.values(feature.sweeps ?? {}));
}

/** Does everything that is due now, and throws the first failure. For commands and tests; a server uses timers. */
export async function catchUp(app: App, features: Feature[]): Promise<void> {
  const errors = await runJobs(app, features);
  for (const chore of [dailyChore(features), ...sweepsOf(features)]) await chore(await contextOf(app));
  errors.push(...(await runJobs(app, features)));
  if (errors.length > 0) throw errors[0];
}
