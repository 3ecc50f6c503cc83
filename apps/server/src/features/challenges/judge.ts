import type { disqualification } from '@club/domain/challenges/schemas';
import type { z } from 'zod';
import { audit } from '../../core/audit';
import type { Call, Ctx, Tx } from '../../core/context';
import { transaction } from '../../core/database/transaction';
import { conflict, notFound } from '../../core/errors';
import { notifyManagers } from '../notifications/public';
import { entriesOf, lockChallenge, lockUndecided, tell } from './entrants';
import { liveChallenges, recomputeChallenge, recomputeProgress } from './recompute';
import { finishersOf, loadChallenge, loadEntry, stateOf } from './views';

async function isDisqualified(tx: Tx, challengeId: string, memberId: string): Promise<boolean> {
  const entry = await loadEntry(tx, challengeId, memberId);
  if (!entry) throw notFound('entrant');
  return entry.disqualifiedFor !== null;
}

export function disqualify(
  call: Call,
  challengeId: string,
  { memberId, reason }: z.infer<typeof disqualification>,
): Promise<void> {
  return transaction(call, async (tx) => {
    const challenge = await lockUndecided(tx, challengeId);
    if (await isDisqualified(tx, challengeId, memberId)) return;
    await entriesOf(tx, challengeId)
      .set({ disqualifiedFor: reason, standing: null })
      .where('memberId', '=', memberId)
      .execute();
    await audit(tx, [{ area: 'status', summary: `Disqualified from ${challenge.title}`, memberId, reason }]);
    await tell(tx, challenge, [{ memberId }], {
      type: 'challenge_disqualified',
      title: `You are out of ${challenge.title}`,
      body: reason,
    });
  });
}

export function reinstate(call: Call, challengeId: string, memberId: string): Promise<void> {
  return transaction(call, async (tx) => {
    const challenge = await lockUndecided(tx, challengeId);
    if (!(await isDisqualified(tx, challengeId, memberId))) return;
    await entriesOf(tx, challengeId)
      .set({ disqualifiedFor: null, standing: 0, progress: 0, completedAt: null })
      .where('memberId', '=', memberId)
      .execute();
    await recomputeProgress(tx, challenge, [memberId]);
    await audit(tx, [{ area: 'status', summary: `Reinstated in ${challenge.title}`, memberId }]);
    await tell(tx, challenge, [{ memberId }], {
      type: 'challenge_reinstated',
      title: `You are back in ${challenge.title}`,
      body: 'All your progress counts.',
    });
  });
}

/** Once for each challenge, when its grace has ended. */
export async function remindManagers(ctx: Ctx): Promise<void> {
  for (const challenge of await liveChallenges(ctx)) {
    if (stateOf(ctx, challenge) !== 'judging') continue;
    await transaction(ctx, async (tx) => {
      const { id, title, managersTold, entrants } = await lockChallenge(tx, challenge.id);
      if (managersTold || entrants === 0) return;
      await tx.db.updateTable('challenges').set({ managersTold: true }).where('id', '=', id).execute();
      await notifyManagers(tx, {
        topic: 'challenges',
        type: 'challenge_ended',
        id,
        title: 'Winners are ready to confirm',
        body: title,
        link: `/challenges/${id}`,
      });
    });
  }
}

/** Counts one last time, gives out the prizes and freezes the results. Confirming again changes nothing. */
export async function confirmWinners(ctx: Ctx, challengeId: string): Promise<void> {
  const found = await loadChallenge(ctx, challengeId);
  if (found.confirmedAt) return;
  if (stateOf(ctx, found) !== 'judging')
    throw conflict('too_early', 'Winners can be confirmed after the month, once trackers have had time to sync.');
  await recomputeChallenge(ctx, found);
  await transaction(ctx, async (tx) => {
    if ((await lockChallenge(tx, challengeId)).confirmedAt) return;
    const challenge = await lockUndecided(tx, challengeId);
    if (challenge.target !== found.target)
      throw conflict('challenge_changed', 'The target was just changed. Check the results and confirm again.');
    await entriesOf(tx, challengeId).set({ live: false }).execute();
    const finishers = finishersOf(tx, challengeId)
      .select('memberId')
      .orderBy('standing')
      .orderBy('seq')
      .limit(challenge.prizeCount ?? challenge.entrants);
    const winners = await entriesOf(tx, challengeId)
      .set({ won: true })
      .where('memberId', 'in', finishers)
      .returning('memberId')
      .execute();
    await tx.db.updateTable('challenges').set({ confirmedAt: tx.now }).where('id', '=', challengeId).execute();
    await tell(tx, challenge, winners, {
      type: 'challenge_won',
      title: `You won ${challenge.title}`,
      body: `Your prize: ${challenge.prize}. Collect it at the front desk.`,
    });
  });
}
