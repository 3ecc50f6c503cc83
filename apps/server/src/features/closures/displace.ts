import { combineImpacts } from '@club/domain/bookings/rules';
import type { Impact } from '@club/domain/bookings/schemas';
import type { Tx } from '../../core/context';
import type { Displaces } from '../courts/public';
import { postponeMatchesWhere } from '../leagues/public';
import { callOffSessionsWhere, cancelLessonsWhere } from '../programs/public';

/** Deals with the lessons, league matches and programs that lose their time or court. The caller has locked the courts. */
export async function displaceHolders(tx: Tx, displaces: Displaces, why: string): Promise<Impact> {
  return combineImpacts(
    await cancelLessonsWhere(tx, displaces, why),
    await postponeMatchesWhere(tx, displaces, why),
    await callOffSessionsWhere(tx, displaces, why),
  );
}
