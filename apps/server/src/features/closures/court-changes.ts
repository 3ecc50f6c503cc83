import { combineImpacts } from '@club/domain/bookings/rules';
import type { Impact } from '@club/domain/bookings/schemas';
import { canHost } from '@club/domain/courts/rules';
import type { CourtInput } from '@club/domain/courts/schemas';
import type { Tx } from '../../core/context';
import { changeCourt, type Displaces, removeCourt } from '../courts/public';
import { displaceHolders } from './displace';

/** Shorter hours, or a sport taken away, close the court to whatever no longer fits. */
export async function reviseCourt(tx: Tx, id: string, input: CourtInput): Promise<Impact> {
  const [why, zone] = ['The court is no longer available then.', tx.club.timeZone];
  const { before, impact } = await changeCourt(tx, id, input, why);
  const displaces: Displaces = (use) =>
    use.courtId === id && canHost(before, use, zone) && !canHost({ ...input, id }, use, zone);
  return combineImpacts(impact, await displaceHolders(tx, displaces, why));
}

export async function retireCourt(tx: Tx, id: string): Promise<Impact> {
  const why = 'The court is no longer in use.';
  return combineImpacts(
    await removeCourt(tx, id, why),
    await displaceHolders(tx, ({ courtId }) => courtId === id, why),
  );
}
