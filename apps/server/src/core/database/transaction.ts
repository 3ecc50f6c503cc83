import type pg from 'pg';
import type { Ctx, Tx } from '../context';
import { createDb } from './database';
import { type Lease, withClient } from './engine';

const MOST_ATTEMPTS = 8;
const DEADLOCK = '40P01';

/** Thrown by work that locked the members it had read, read again, and found others. The transaction starts over. */
export class StartOver extends Error {}

/**
 * Kysely's own transactions wait for each statement's answer before they send the next. Here statements go out as they
 * are made, and the database runs them in that order, so those in one `Promise.all` cost one round trip.
 */
async function runOn<Base extends Ctx, Result>(
  client: pg.ClientBase,
  ctx: Base,
  work: (tx: Tx<Base>) => Promise<Result>,
): Promise<Result> {
  let open = true;
  const close = async (): Promise<void> => {
    open = false;
  };
  // When one of several steps fails, the others must not carry on outside the transaction.
  const query = (statement: pg.QueryConfig): Promise<unknown> =>
    open ? client.query(statement) : Promise.reject(new Error('This transaction has ended.'));
  const lease = { client: { query }, release: () => undefined } as Lease;
  const db = createDb({ connect: async () => lease, close });
  const worked = async (): Promise<Result> => work({ ...ctx, db, inTransaction: true });
  try {
    const [, result] = await Promise.all([client.query('begin'), worked()]).finally(close);
    const { command } = await client.query('commit');
    if (command !== 'COMMIT') throw new Error('A statement failed, so this transaction was rolled back.');
    return result;
  } catch (error) {
    await client.query('rollback');
    throw error;
  }
}

/**
 * Runs `work` in a transaction, or in the one that `ctx` is already in. Inside it use only the context it is given:
 * the embedded database has one connection, so the outer one would wait for ever.
 */
export async function transaction<Base extends Ctx, Result>(
  ctx: Base,
  work: (tx: Tx<Base>) => Promise<Result>,
): Promise<Result> {
  if ('inTransaction' in ctx) return work(ctx as Tx<Base>);
  for (let attempt = 1; ; attempt++) {
    try {
      return await withClient(ctx.app.engine, (client) => runOn(client, ctx, work));
    } catch (error) {
      const repeatable = error instanceof StartOver || (error as { code?: string }).code === DEADLOCK;
      if (!repeatable || attempt === MOST_ATTEMPTS) throw error;
    }
  }
}

class Rehearsed<Result> {
  constructor(readonly result: Result) {}
}

/** A transaction that is rolled back when `preview` is set. A preview is then the real work, and cannot differ from it. */
export async function transactionOrPreview<Base extends Ctx, Result>(
  ctx: Base,
  preview: boolean | undefined,
  work: (tx: Tx<Base>) => Promise<Result>,
): Promise<Result> {
  if (!preview) return transaction(ctx, work);
  return transaction(ctx, async (tx) => Promise.reject(new Rehearsed(await work(tx)))).catch((thrown) => {
    if (thrown instanceof Rehearsed) return thrown.result;
    throw thrown;
  });
}
