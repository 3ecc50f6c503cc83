import { isJoinable } from '@club/domain/challenges/kinds';
import type { Call, Tx } from '../../core/context';
import { transaction } from '../../core/database/transaction';
import { conflict } from '../../core/errors';
import { entriesOf, lockChallenge } from './entrants';
import { recomputeProgress } from './recompute';
import type { ChallengeRow } from './tables';
import { loadEntry, stateOf } from './views';

async function countEntrant({ db }: Tx, { id, entrants }: ChallengeRow, change: 1 | -1): Promise<void> {
  await db
    .updateTable('challenges')
    .set({ entrants: entrants + change })
    .where('id', '=', id)
    .execute();
}

/** Someone who has joined can use this at any time to change how they are shown. */
export function joinChallenge(call: Call, challengeId: string, anonymous: boolean): Promise<void> {
  return transaction(call, async (tx) => {
    const memberId = tx.actor.id;
    const challenge = await lockChallenge(tx, challengeId);
    const joined = await entriesOf(tx, challengeId)
      .set({ anonymous })
      .where('memberId', '=', memberId)
      .returning('seq')
      .executeTakeFirst();
    if (joined) return;
    if (tx.actor.status !== 'active')
      throw conflict('membership_inactive', `This membership is ${tx.actor.status}, so it cannot join.`);
    if (!isJoinable(stateOf(tx, challenge))) throw conflict('joining_closed', 'Joining has closed for this challenge.');
    await tx.db.insertInto('challengeEntries').values({ challengeId, memberId, anonymous }).execute();
    await countEntrant(tx, challenge, 1);
    await recomputeProgress(tx, challenge, [memberId]);
  });
}

export function leaveChallenge(call: Call, challengeId: string): Promise<void> {
  return transaction(call, async (tx) => {
    const challenge = await lockChallenge(tx, challengeId);
    const entry = await loadEntry(tx, challengeId, tx.actor.id);
    if (!entry) return;
    // Leaving and joining again would otherwise undo a disqualification.
    if (!entry.live || entry.disqualifiedFor)
      throw conflict('results_frozen', 'Your result in this challenge is settled.');
    await tx.db
      .deleteFrom('challengeEntries')
      .where('challengeId', '=', challengeId)
      .where('memberId', '=', tx.actor.id)
      .execute();
    await countEntrant(tx, challenge, -1);
  });
}
