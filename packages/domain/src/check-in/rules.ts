import type { MemberStatus } from '../members/roles';
import { plusMinutes } from '../time/span';

export interface ScanFacts {
  /** Undefined when the code or number is nobody's. */
  status: MemberStatus | undefined;
  staleCode: boolean;
  lastVisit: Date | null;
}

export interface ScanOutcome {
  result: 'allowed' | 'denied';
  reason: string | null;
  /** The visit that this scan repeats. */
  alreadyAt: Date | null;
}

export function decideScan({ status, staleCode, lastVisit }: ScanFacts, repeatMinutes: number, now: Date): ScanOutcome {
  const denied = (reason: string): ScanOutcome => ({ result: 'denied', reason, alreadyAt: null });
  if (!status) return denied('not a club card');
  if (staleCode) return denied('expired code');
  if (status !== 'active') return denied(status);
  return {
    result: 'allowed',
    reason: null,
    alreadyAt: lastVisit && now < plusMinutes(lastVisit, repeatMinutes) ? lastVisit : null,
  };
}
