import type { Call, Tx } from '../../core/context';
import { lockRows } from '../../core/database/lock';
import { transaction } from '../../core/database/transaction';
import { conflict } from '../../core/errors';
import { recomputeProgress } from './recompute';
import type { ChallengeRow } from './tables';
import { loadChallenge, stateOf } from './views';

export async function lockChallenge(tx: Tx, challengeId: string): Promise<ChallengeRow> {
  await lockRows(tx, 'challenges', [challengeId]);
  return loadChallenge(tx, challengeId);
}

/** Someone who has joined can use this at any time to change how they are shown. */
export function joinChallenge(call: Call, challengeId: string, anonymous: boolean): Promise<void> {
  return transaction(call, async (tx) => {
    const memberId = tx.actor.id;
    const challenge = await lockChallenge(tx, challengeId);
    const joined = await tx.db
      .updateTable('challengeEntries')
      .set({ anonymous })
      .where('challengeId', '=', challengeId)
      .where('memberId', '=', memberId)
      .returning('seq')
      .executeTakeFirst();
    if (joined) return;
    if (tx.actor.status !== 'active')
      throw conflict('membership_inactive', `This membership is ${tx.actor.status}, so it cannot join.`);
    if (!['upcoming', 'open'].includes(stateOf(tx, challenge)))
      throw conflict('joining_closed', 'Joining has closed for this challenge.');
    await tx.db.insertInto('challengeEntries').values({ challengeId, memberId, anonymous }).execute();
    await tx.db
      .updateTable('challenges')
      .set({ entrants: challenge.entrants + 1 })
      .where('id', '=', challengeId)
      .execute();
    await recomputeProgress(tx, challenge, [memberId]);
  });
}
