import { HOUR_MS, MINUTE_MS } from '../time/plain-date';

/** Failed sign-ins are counted over this time. */
export const FAILURE_WINDOW_MS = HOUR_MS;

const FREE_TRIES = 5;
const UNDER_ATTACK = 50;
const MOST_PER_ACCOUNT = 99;
const MOST_PER_ADDRESS = 500;
const FIRST_WAIT_MS = 15_000;
const LONGEST_WAIT_MS = 15 * MINUTE_MS;

export interface Failures {
  /** For this account from this address, and when the last of them was. */
  here: number;
  lastHere: Date | null;
  onAccount: number;
  fromAddress: number;
}

/**
 * How long this attempt must wait. Short of the two ceilings, only someone who has themselves failed on this account
 * waits, so neither a stranger nor a busy lobby on one Wi-Fi address locks a member out. It takes many addresses to
 * reach an account's ceiling, and a password reset lifts it.
 */
export function signInWaitMs({ here, lastHere, onAccount, fromAddress }: Failures, now: Date): number {
  if (onAccount >= MOST_PER_ACCOUNT || fromAddress >= MOST_PER_ADDRESS) return LONGEST_WAIT_MS;
  const underAttack = onAccount >= UNDER_ATTACK;
  if (!lastHere || (here < FREE_TRIES && !underAttack)) return 0;
  const wait = underAttack ? LONGEST_WAIT_MS : Math.min(FIRST_WAIT_MS * 2 ** (here - FREE_TRIES), LONGEST_WAIT_MS);
  return Math.max(0, lastHere.getTime() + wait - now.getTime());
}
