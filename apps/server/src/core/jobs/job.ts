import { CompiledQuery } from 'kysely';
import type { Ctx, Tx } from '../context';
import { QUEUE, type QueuedJob } from './queue';

export interface JobHandler {
  name: string;
  run(ctx: Ctx, payload: never): Promise<void>;
}

export interface Job<Payload> {
  /** Queues the job in this transaction, so it runs exactly when the transaction commits. */
  queue(tx: Tx, payload: Payload): Promise<void>;
  /** For the `jobs` of a feature, which may be a higher one than the feature that defines and queues it. */
  handledBy(run: (ctx: Ctx, payload: Payload) => Promise<void>): JobHandler;
}

/** Work that may follow a moment later. The payload is JSON, and a handler must be safe to repeat. */
export function defineJob<Payload>(name: string): Job<Payload> {
  return {
    async queue({ app, db }, payload) {
      const data: QueuedJob = { job: name, payload };
      const executeSql = (text: string, values: unknown[]): Promise<{ rows: unknown[] }> =>
        db.executeQuery(CompiledQuery.raw(text, values));
      await app.queue.insert([{ name: QUEUE, data }], { db: { executeSql } });
    },
    handledBy: (run) => ({ name, run }),
  };
}
