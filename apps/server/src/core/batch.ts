import { type App, perApp } from './context';
import { overloaded, Refusal } from './errors';
import { noteRush, RUSH_SIZE } from './rush';

const LARGEST_BATCH = 500;
const LONGEST_QUEUE = 10_000;

interface Waiting<Request, Result> {
  request: Request;
  resolve(result: Result): void;
  reject(error: unknown): void;
}

/**
 * Turns a function of many requests into a function of one. Requests that arrive while a batch runs form the next,
 * with no timer. `run` answers each request in order, and a Refusal among its answers is thrown to that caller alone.
 * Where their order does not matter, `atOnce` batches run side by side in a rush.
 */
export function batched<Request, Result>(
  run: (app: App, requests: Request[]) => Promise<(Result | Refusal)[]>,
  atOnce = 1,
): (app: App, request: Request) => Promise<Result> {
  const stateOf = perApp(() => ({ queue: [] as Waiting<Request, Result>[], running: 0 }));

  async function settle(app: App, batch: Waiting<Request, Result>[]): Promise<void> {
    if (batch.length >= RUSH_SIZE) noteRush(app);
    try {
      const answers = await run(
        app,
        batch.map(({ request }) => request),
      );
      for (const [index, { resolve, reject }] of batch.entries()) {
        const answer = answers[index] as Result | Refusal;
        if (answer instanceof Refusal) reject(answer);
        else resolve(answer);
      }
    } catch (error) {
      // One bad request must not fail the others.
      if (batch.length > 1) for (const waiting of batch) await settle(app, [waiting]);
      else batch[0]?.reject(error);
    }
  }

  async function drain(app: App): Promise<void> {
    const state = stateOf(app);
    while (state.queue.length >= (state.running > 1 ? RUSH_SIZE : 1))
      await settle(app, state.queue.splice(0, LARGEST_BATCH));
    state.running--;
  }

  return (app, request) =>
    new Promise((resolve, reject) => {
      const state = stateOf(app);
      if (state.queue.length >= LONGEST_QUEUE) return reject(overloaded());
      if (state.queue.push({ request, resolve, reject }) === RUSH_SIZE) noteRush(app);
      if (state.running >= (state.queue.length < RUSH_SIZE ? 1 : atOnce)) return;
      state.running++;
      // Requests already read from their sockets join this batch.
      setImmediate(drain, app);
    });
}
