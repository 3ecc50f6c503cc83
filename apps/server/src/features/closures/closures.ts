import { combineImpacts, NO_IMPACT } from '@club/domain/bookings/rules';
import type { savedWithImpact } from '@club/domain/bookings/schemas';
import type { ClosureInput, closureView } from '@club/domain/closures/schemas';
import { countOf } from '@club/domain/format/names';
import type { z } from 'zod';
import { audit } from '../../core/audit';
import { whenText } from '../../core/club/current-club';
import type { Ctx, Tx } from '../../core/context';
import { notFound } from '../../core/errors';
import { cancelClassesDuring } from '../classes/public';
import { closeCourts, displacedBy, loadCourts, readBlock, removeBlocks } from '../courts/public';
import { displaceHolders } from './displace';

/** Courts that are held are not closures: they are changed through their lesson, program or match. */
const selectClosures = ({ db }: Ctx) => db.selectFrom('closures').selectAll().where('held', '=', false);

async function lift(tx: Tx, closureId: string): Promise<{ reason: string }> {
  const closure = await selectClosures(tx)
    .where('id', '=', closureId)
    .forUpdate()
    .executeTakeFirstOrThrow(() => notFound('closure'));
  await removeBlocks(tx, [closureId]);
  return closure;
}

export async function removeClosure(tx: Tx, closureId: string): Promise<void> {
  const { reason } = await lift(tx, closureId);
  await audit(tx, [{ area: 'bookings', summary: 'Removed a closure', reason }]);
}

/** Closes, and cancels what is in the way. With `replacing`, that closure gives way to this one; what it cancelled stays cancelled. */
export async function close(tx: Tx, input: ClosureInput, replacing?: string): Promise<z.infer<typeof savedWithImpact>> {
  const block = await readBlock(tx, input, replacing);
  const { id, courtIds, periods, reason, startsAt } = block;
  if (replacing) await lift(tx, replacing);
  const why = `Closed: ${reason.replace(/\.$/, '')}.`;
  const impact = combineImpacts(
    courtIds ? NO_IMPACT : await cancelClassesDuring(tx, periods, why),
    await closeCourts(tx, block, why),
    await displaceHolders(tx, displacedBy([block], await loadCourts(tx)), why),
  );
  const what = courtIds ? countOf(courtIds.length, 'court') : 'the club';
  await audit(tx, [{ area: 'bookings', summary: `Closed ${what} from ${whenText(tx, startsAt)}`, reason }]);
  return { id, impact };
}

/** Those that are not over. */
export function listClosures(ctx: Ctx): Promise<z.infer<typeof closureView>[]> {
  return selectClosures(ctx)
    .where('id', 'in', (eb) =>
      eb.selectFrom('closurePeriods').select('closureId').where('closurePeriods.endsAt', '>', ctx.now),
    )
    .orderBy('startsAt')
    .execute();
}
