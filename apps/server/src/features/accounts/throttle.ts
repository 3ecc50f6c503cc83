import { FAILURE_WINDOW_MS, signInWaitMs } from '@club/domain/accounts/rules';
import { countOf } from '@club/domain/format/names';
import { MINUTE_MS } from '@club/domain/time/plain-date';
import { sql } from 'kysely';
import { sign } from '../../core/auth/tokens';
import type { Ctx, Tx } from '../../core/context';
import { transaction } from '../../core/database/transaction';
import { Refusal } from '../../core/errors';

// People type passwords into the e-mail field, so what was typed is kept only as a signature.
const accountOf = ({ club }: Ctx, email: string): string => sign(club, 'sign-in', email);

/** An attempt counts as failed until it succeeds, so parallel guesses are throttled too. */
export function countAttempt(ctx: Ctx, email: string, address: string): Promise<void> {
  const account = accountOf(ctx, email);
  return transaction(ctx, async ({ db, now }) => {
    await sql`select pg_advisory_xact_lock(hashtext(${account}))`.execute(db);
    const failures = await db
      .selectFrom('signInFailures')
      .select(({ fn, and }) => [
        fn.countAll<number>().filterWhere(and({ account, address })).as('here'),
        fn.max('at').filterWhere(and({ account, address })).as('lastHere'),
        fn.countAll<number>().filterWhere('account', '=', account).as('onAccount'),
        fn.countAll<number>().filterWhere('address', '=', address).as('fromAddress'),
      ])
      .where((eb) => eb.or({ account, address }))
      .where('at', '>', new Date(now.getTime() - FAILURE_WINDOW_MS))
      .executeTakeFirstOrThrow();
    const waitMs = signInWaitMs(failures, now);
    if (waitMs > 0) {
      const wait = countOf(Math.ceil(waitMs / MINUTE_MS), 'minute');
      throw new Refusal(429, 'too_many_attempts', `Too many tries. Wait ${wait}, or reset your password.`);
    }
    await db.insertInto('signInFailures').values({ account, address, at: now }).execute();
  });
}

export async function forgetAttempts(tx: Tx, email: string, address?: string): Promise<void> {
  const own = tx.db.deleteFrom('signInFailures').where('account', '=', accountOf(tx, email));
  await (address ? own.where('address', '=', address) : own).execute();
}
