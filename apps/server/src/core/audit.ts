import type { AuditArea } from '@club/domain/reports/schemas';
import type { Tx } from './context';
import { insertRows } from './database/rows';

export interface AuditEntry {
  area: AuditArea;
  /** What was done, without anyone's name: "Changed status from active to frozen". */
  summary: string;
  /** Whom it concerns. */
  memberId?: string | undefined;
  reason?: string | undefined;
  /** Who did it, in a batch of several people's requests. Otherwise the context's actor. */
  actorId?: string;
}

export async function audit(tx: Tx, entries: AuditEntry[]): Promise<void> {
  if (entries.length === 0) return;
  const rows = entries.map(({ area, summary, memberId, reason, actorId = tx.actor?.id }) => ({
    at: tx.now,
    area,
    summary,
    memberId,
    reason,
    actorId,
  }));
  await insertRows(tx.db, 'auditEntries', rows).execute();
}
