import { type ImportOptions, type importProgress, importReport } from '@club/domain/member-import/schemas';
import { DAY_MS } from '@club/domain/time/plain-date';
import { sql, type Updateable } from 'kysely';
import type { z } from 'zod';
import { audit } from '../../core/audit';
import type { Ctx } from '../../core/context';
import type { Tables } from '../../core/database/tables';
import { transaction } from '../../core/database/transaction';
import { notFound, Refusal } from '../../core/errors';
import { offThread } from '../../core/files/off-thread';
import { defineJob } from '../../core/jobs/job';
import { importMembers, planMembers } from './import-members';
import type { Planned } from './plan-sheet';

type Progress = z.infer<typeof importProgress>;

const sheetJson = sql<string | null>`sheet::text`.as('sheet');
const importJob = defineJob<{ id: string }>('member-import.run');

export async function storeUpload(ctx: Ctx, file: Buffer): Promise<Progress> {
  const sheet = await offThread('readSheetAsJson', file);
  return ctx.db
    .insertInto('memberImports')
    .values({ sheet, createdAt: ctx.now })
    .returning(['id', 'state', 'progress', 'report'])
    .executeTakeFirstOrThrow();
}

export function loadProgress({ db }: Ctx, importId: string): Promise<Progress> {
  return db
    .selectFrom('memberImports')
    .select(['id', 'state', 'progress', 'report'])
    .where('id', '=', importId)
    .executeTakeFirstOrThrow(() => notFound('import'));
}

export async function previewUpload(ctx: Ctx, importId: string, options: ImportOptions): Promise<Planned> {
  const upload = await ctx.db
    .selectFrom('memberImports')
    .select(sheetJson)
    .where('id', '=', importId)
    .executeTakeFirst();
  if (!upload?.sheet) throw notFound('import');
  return planMembers(ctx, upload.sheet, options);
}

export async function startImport(ctx: Ctx, importId: string, options: ImportOptions): Promise<Progress> {
  const { problem } = await previewUpload(ctx, importId, options);
  if (problem) throw new Refusal(400, 'import_unclear', problem);
  return transaction(ctx, async (tx) => {
    const started = await tx.db
      .updateTable('memberImports')
      .set({ state: 'running', options })
      .where('id', '=', importId)
      .where('state', '=', 'uploaded')
      .returning('id')
      .executeTakeFirst();
    if (started) {
      await audit(tx, [{ area: 'status', summary: 'Started an import of members' }]);
      await importJob.queue(tx, started);
    }
    return loadProgress(tx, importId);
  });
}

export const runImport = importJob.handledBy(async (ctx, { id }) => {
  const upload = await ctx.db
    .selectFrom('memberImports')
    .select([sheetJson, 'options'])
    .where('id', '=', id)
    .executeTakeFirst();
  if (!upload?.sheet) return;
  const update = (columns: Updateable<Tables['memberImports']>) =>
    ctx.db.updateTable('memberImports').set(columns).where('id', '=', id).execute();
  const planned = await planMembers(ctx, upload.sheet, upload.options ?? {});
  await importMembers(ctx, planned, (progress) => update({ progress }));
  await update({ state: 'done', progress: 1, sheet: null, report: importReport.parse(planned) });
});

export async function forgetOldUploads({ db, now }: Ctx): Promise<void> {
  await db
    .deleteFrom('memberImports')
    .where('createdAt', '<', new Date(now.getTime() - DAY_MS))
    .execute();
}
