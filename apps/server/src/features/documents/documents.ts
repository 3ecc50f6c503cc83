import { DOCUMENT_TITLES, type DocumentKind, type documentView } from '@club/domain/documents/schemas';
import { sql } from 'kysely';
import type { z } from 'zod';
import { audit } from '../../core/audit';
import type { Ctx } from '../../core/context';
import { transaction } from '../../core/database/transaction';
import { notFound } from '../../core/errors';
import { publish } from '../../core/live/publish';
import { startingText } from './starting-texts';

export async function loadDocument(
  { db, club }: Ctx,
  kind: DocumentKind,
  version?: number,
): Promise<z.infer<typeof documentView>> {
  const versions = db.selectFrom('documents').selectAll().where('kind', '=', kind);
  if (version) return versions.where('version', '=', version).executeTakeFirstOrThrow(() => notFound('version'));
  const latest = await versions.orderBy('version', 'desc').limit(1).executeTakeFirst();
  return latest ?? { version: 0, body: startingText(kind, club.name), publishedAt: null };
}

/** A changed text is a new version. Earlier ones are kept, as the record of what was signed. */
export function publishDocument(ctx: Ctx, kind: DocumentKind, body: string): Promise<void> {
  return transaction(ctx, async (tx) => {
    await sql`select pg_advisory_xact_lock(hashtext('documents'))`.execute(tx.db);
    const current = await loadDocument(tx, kind);
    if (current.body === body) return;
    const version = current.version + 1;
    await tx.db.insertInto('documents').values({ kind, version, body, publishedAt: tx.now }).execute();
    await audit(tx, [
      { area: 'settings', summary: `Published version ${version} of the ${DOCUMENT_TITLES[kind].toLowerCase()}` },
    ]);
    await publish(tx, ['/api/documents', '/api/waivers']);
  });
}
