/** For a program or a league. */
export const DAYS_LISTED_AFTER_END = 90;

export interface Purchase {
  paidCents: number;
  /** What has not been refunded already. */
  refundableCents: number;
  sessions: number | null;
  usedSessions: number;
}

/** A full refund, which for a pack covers only its unused sessions. */
export function refundFor({ paidCents, refundableCents, sessions, usedSessions }: Purchase): number {
  const usedCents = sessions ? Math.round((paidCents * usedSessions) / sessions) : 0;
  return Math.max(0, refundableCents - usedCents);
}
