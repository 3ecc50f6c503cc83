import type { Ctx, Tx } from '../context';

const MOST_ATTEMPTS = 8;
const DEADLOCK = '40P01';

/** Thrown by work that locked the members it had read, read again, and found others. The transaction starts over. */
export class StartOver extends Error {}

/**
 * Runs `work` in a transaction, or in the one that `ctx` is already in. Inside it use only the context it is given:
 * the embedded database has one connection, so the outer one would wait for ever.
 */
export async function transaction<Base extends Ctx, Result>(
  ctx: Base,
  work: (tx: Tx<Base>) => Promise<Result>,
): Promise<Result> {
  if (ctx.db.isTransaction) return work(ctx as Tx<Base>);
  for (let attempt = 1; ; attempt++) {
    try {
      return await ctx.db.transaction().execute((db) => work({ ...ctx, db }));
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
