import type { ChallengeInput } from '@club/domain/challenges/schemas';
import { today } from '../../core/club/current-club';
import type { Call, Ctx } from '../../core/context';
import { transaction } from '../../core/database/transaction';
import { conflict, invalid } from '../../core/errors';
import { publish } from '../../core/live/publish';
import { entriesOf, lockUndecided, tell } from './entrants';
import { recomputeJob } from './recompute';

export function saveChallenge(ctx: Ctx, input: ChallengeInput, challengeId?: string): Promise<{ id: string }> {
  return transaction(ctx, async (tx) => {
    const before = challengeId ? await lockUndecided(tx, challengeId) : undefined;
    if (input.month !== before?.month && input.month < today(tx).slice(0, 7))
      throw invalid('month', 'Choose this month or a later one.');
    if (!before) {
      await publish(tx, ['/api/challenges']);
      return tx.db.insertInto('challenges').values(input).returning('id').executeTakeFirstOrThrow();
    }
    if (before.entrants > 0 && (input.month !== before.month || input.metric !== before.metric))
      throw conflict('challenge_in_use', 'Members have joined, so the month and what counts cannot change.');
    await tx.db.updateTable('challenges').set(input).where('id', '=', before.id).execute();
    await recomputeJob.queue(tx, { challengeId: before.id });
    return before;
  });
}

/** One that nobody joined is deleted. Any other is cancelled, and its entrants are told. */
export function removeChallenge(call: Call, challengeId: string): Promise<void> {
  return transaction(call, async (tx) => {
    const challenge = await lockUndecided(tx, challengeId);
    const entries = await entriesOf(tx, challengeId).set({ live: false }).returning('memberId').execute();
    await (entries.length > 0
      ? tx.db.updateTable('challenges').set({ cancelled: true }).where('id', '=', challengeId)
      : tx.db.deleteFrom('challenges').where('id', '=', challengeId)
    ).execute();
    await tell(tx, challenge, entries, {
      type: 'challenge_cancelled',
      title: 'A challenge was cancelled',
      body: challenge.title,
      link: '/challenges',
    });
  });
}
