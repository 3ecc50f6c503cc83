import { setTimeout } from 'node:timers/promises';
import type { App } from '../context';
import { afterRush } from '../rush';

const REST_PER_WORK = 2;

/**
 * Repeats `step` while it returns true and the server is not stopping. It rests between steps in proportion to the
 * processor time that the server used meanwhile, so that long work leaves most of the machine to members' requests.
 */
export async function inTurns(app: App, step: () => Promise<boolean>): Promise<void> {
  while (!app.stopping.signal.aborted) {
    await afterRush(app);
    const before = performance.eventLoopUtilization();
    if (!(await step())) return;
    await setTimeout(Math.min(performance.eventLoopUtilization(before).active * REST_PER_WORK, 250));
  }
}
