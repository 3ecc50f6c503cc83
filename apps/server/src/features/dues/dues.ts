import { chunks } from '@club/domain/common/collections';
import type { duesSwitch, duesView } from '@club/domain/dues/schemas';
import { addDays, addMonths } from '@club/domain/time/plain-date';
import type { z } from 'zod';
import { audit } from '../../core/audit';
import { today } from '../../core/club/current-club';
import type { Ctx } from '../../core/context';
import { insertRows } from '../../core/database/rows';
import { transaction } from '../../core/database/transaction';
import { conflict } from '../../core/errors';
import { billsBetween } from './due-bills';
import { describePlans } from './plans';
import type { DuesBill } from './tables';

export async function duesAreOn({ db }: Ctx): Promise<boolean> {
  return (await db.selectFrom('duesRuns').selectAll().executeTakeFirst()) !== undefined;
}

/** Looks at its last day again, for memberships that began on it after that day's run. */
export async function billDues(ctx: Ctx): Promise<void> {
  const run = await ctx.db.selectFrom('duesRuns').selectAll().executeTakeFirst();
  if (!run) return;
  for (const part of chunks(await billsBetween(ctx, run.billedThrough, today(ctx)), 500)) {
    await insertRows(ctx.db, 'bills', part)
      .onConflict((existing) => existing.doNothing())
      .execute();
  }
  await ctx.db
    .updateTable('duesRuns')
    .set({ billedThrough: today(ctx) })
    .execute();
}

const summarise = (bills: DuesBill[]) => ({
  count: bills.length,
  totalCents: bills.reduce((total, { amountCents }) => total + amountCents, 0),
});

export async function describeDues(ctx: Ctx): Promise<z.infer<typeof duesView>> {
  const date = today(ctx);
  const coming = await billsBetween(ctx, date, addDays(addMonths(date, 1), -1));
  return {
    ...(await describePlans(ctx)),
    on: await duesAreOn(ctx),
    firstRun: summarise(coming.filter(({ periodOn }) => periodOn === date)),
    nextMonth: summarise(coming),
  };
}

/** Dues begin today, so turning them on never charges for an earlier period. */
export function switchDues(ctx: Ctx, { on, firstRunCents }: z.infer<typeof duesSwitch>): Promise<void> {
  return transaction(ctx, async (tx) => {
    if (on && (await describeDues(tx)).firstRun.totalCents !== firstRunCents)
      throw conflict('preview_changed', 'The first run is not what you were shown. Look at it again.');
    if (on)
      await tx.db
        .insertInto('duesRuns')
        .values({ billedThrough: today(tx) })
        .onConflict((existing) => existing.doNothing())
        .execute();
    else await tx.db.deleteFrom('duesRuns').execute();
    await billDues(tx);
    await audit(tx, [{ area: 'money', summary: `Turned dues ${on ? 'on' : 'off'}` }]);
  });
}
