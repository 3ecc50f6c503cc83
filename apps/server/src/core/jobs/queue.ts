import PgBoss from 'pg-boss';
import type { Logger } from 'pino';
import { type Engine, withClient } from '../database/engine';

export const QUEUE = 'club';
export type JobQueue = PgBoss;

export interface QueuedJob {
  job: string;
  payload: unknown;
}

export async function openQueue(engine: Engine, log: Logger): Promise<JobQueue> {
  const executeSql = (text: string, values: unknown[]): Promise<{ rows: unknown[] }> =>
    withClient(engine, (client) =>
      // pg-boss sends whole transactions as one text; one that fails must not stay open on a shared connection.
      client.query(text, values).catch(async (error) => {
        await client.query('rollback');
        throw error;
      }),
    );
  const queue = new PgBoss({
    db: { executeSql },
    schedule: false,
    maintenanceIntervalSeconds: 30,
    archiveCompletedAfterSeconds: 600,
    deleteAfterHours: 1,
    expireInSeconds: 300,
    retryLimit: 8,
    retryDelay: 2,
    retryBackoff: true,
  });
  queue.on('error', (err) => log.error({ err }, 'job queue upkeep failed'));
  await queue.start();
  await queue.createQueue(QUEUE);
  return queue;
}
