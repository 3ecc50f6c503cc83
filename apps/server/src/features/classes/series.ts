import type { SeriesScope } from '@club/domain/classes/schemas';
import type { Tx } from '../../core/context';
import { loadClass, loadClasses, lockClasses } from './class-store';
import type { ClassRow } from './tables';

/** Locks and loads what a change to one class reaches: it, the later ones of its series, or all still to come. */
export async function lockScope(
  tx: Tx,
  classId: string,
  scope: SeriesScope,
): Promise<{ chosen: ClassRow; sessions: ClassRow[] }> {
  const { seriesId, startsAt } = await loadClass(tx, classId);
  const others =
    seriesId && scope !== 'one'
      ? await tx.db
          .selectFrom('classes')
          .select('id')
          .where('seriesId', '=', seriesId)
          .where('startsAt', '>', scope === 'future' && startsAt > tx.now ? startsAt : tx.now)
          .execute()
      : [];
  const ids = [classId, ...others.map(({ id }) => id)];
  await lockClasses(tx, ids);
  const sessions = (await loadClasses(tx, ids)).filter(
    (session) => !session.cancelled && !session.rosterTakenAt && session.endsAt > tx.now,
  );
  return { chosen: await loadClass(tx, classId), sessions };
}
