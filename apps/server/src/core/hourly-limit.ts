import { HOUR_MS } from '@club/domain/time/plain-date';
import { type Ctx, perApp } from './context';
import { Refusal } from './errors';

/** Refuses a caller's uses past `most` in one hour of the clock. Each server counts for itself. */
export function hourlyLimit(most: number): (ctx: Ctx, caller: string) => void {
  const tallyOf = perApp(() => ({ hour: 0, uses: new Map<string, number>() }));
  return ({ app, now }, caller) => {
    const [tally, hour] = [tallyOf(app), Math.floor(now.getTime() / HOUR_MS)];
    if (hour > tally.hour) Object.assign(tally, { hour, uses: new Map() });
    const used = tally.uses.get(caller) ?? 0;
    if (used >= most) throw new Refusal(429, 'too_many_attempts', 'Too many tries. Try again in an hour.');
    tally.uses.set(caller, used + 1);
  };
}
