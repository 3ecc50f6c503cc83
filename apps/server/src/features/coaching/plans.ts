import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import type { PlanContent, TrainingPlan, templateView } from '@club/domain/coaching/schemas';
import type { z } from 'zod';
import type { Call } from '../../core/context';
import { lockRows } from '../../core/database/lock';
import { jsonb } from '../../core/database/rows';
import { transaction } from '../../core/database/transaction';
import { conflict, notFound } from '../../core/errors';
import { notify } from '../notifications/public';
import { asTrainerOf } from './pair';

const MOST_TEMPLATES = 100;

/** Refused if the plan has been saved since `version` was read, unless by this same request. */
export function saveTrainingPlan(call: Call, memberId: string, { title, weeks, version }: TrainingPlan): Promise<void> {
  return asTrainerOf(call, memberId, async (tx) => {
    const stored = await tx.db
      .selectFrom('trainingPlans')
      .select(['title', 'weeks', 'version'])
      .where('memberId', '=', memberId)
      .executeTakeFirst();
    if (isDeepStrictEqual(stored, { title, weeks, version: version + 1 })) return;
    if ((stored?.version ?? 0) !== version)
      throw conflict(
        'stale_plan',
        'This plan was changed somewhere else after you opened it. Your edits are still here.',
      );
    const plan = { memberId, title, weeks: jsonb(weeks), version: version + 1, updatedAt: tx.now };
    await tx.db
      .insertInto('trainingPlans')
      .values(plan)
      .onConflict((existing) => existing.column('memberId').doUpdateSet(plan))
      .execute();
    await notify(tx, [
      {
        memberId,
        topic: 'trainer',
        type: 'plan_updated',
        id: memberId,
        title: stored ? 'Your training plan has changed' : 'Your training plan is ready',
        body: 'Open the app to see it.',
        link: '/trainer',
      },
    ]);
  });
}

export function listTemplates({ db, actor }: Call): Promise<z.infer<typeof templateView>[]> {
  return db.selectFrom('planTemplates').selectAll().where('trainerId', '=', actor.id).orderBy('title').execute();
}

/** A template with the same title is replaced. */
export function saveTemplate(call: Call, { title, weeks }: PlanContent): Promise<{ id: string }> {
  return transaction(call, async (tx) => {
    const trainerId = tx.actor.id;
    await lockRows(tx, 'members', [trainerId]);
    await tx.db.deleteFrom('planTemplates').where('trainerId', '=', trainerId).where('title', '=', title).execute();
    if (
      (await tx.db.selectFrom('planTemplates').select('id').where('trainerId', '=', trainerId).execute()).length >=
      MOST_TEMPLATES
    )
      throw conflict('too_many_templates', `Keep at most ${MOST_TEMPLATES} templates.`);
    return tx.db
      .insertInto('planTemplates')
      .values({ id: randomUUID(), trainerId, title, weeks: jsonb(weeks) })
      .returning('id')
      .executeTakeFirstOrThrow();
  });
}

export async function removeTemplate({ db, actor }: Call, templateId: string): Promise<void> {
  await db
    .deleteFrom('planTemplates')
    .where('id', '=', templateId)
    .where('trainerId', '=', actor.id)
    .returning('id')
    .executeTakeFirstOrThrow(() => notFound('template'));
}
