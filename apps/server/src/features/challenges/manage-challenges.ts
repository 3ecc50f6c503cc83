import type { ChallengeInput, disqualification } from '@club/domain/challenges/schemas';
import type { z } from 'zod';
import { audit } from '../../core/audit';
import { today } from '../../core/club/current-club';
import type { Call, Ctx, Tx } from '../../core/context';
import { chunks } from '../../core/database/rows';
import { transaction } from '../../core/database/transaction';
import { conflict, invalid, notFound } from '../../core/errors';
import { publish } from '../../core/live/publish';
import { type Notice, notify } from '../notifications/public';
import { lockChallenge } from './join';
import { recomputeChallenge, recomputeJob } from './recompute';
import type { ChallengeRow } from './tables';
import { loadChallenge, stateOf } from './views';

async function lockUndecided(tx: Tx, challengeId: string): Promise<ChallengeRow> {
  const challenge = await lockChallenge(tx, challengeId);
  if (challenge.confirmedAt) throw conflict('results_frozen', 'The winners are confirmed, so this cannot change.');
  await publish(tx, ['/api/challenges']);
  return challenge;
}

const entriesOf = ({ db }: Tx, challengeId: string) =>
  db.updateTable('challengeEntries').where('challengeId', '=', challengeId);

async function tell(
  tx: Tx,
  { id }: ChallengeRow,
  entries: { memberId: string }[],
  notice: Pick<Notice, 'type' | 'title' | 'body'> & { link?: string },
): Promise<void> {
  for (const part of chunks(entries, 500))
    await notify(
      tx,
      part.map(({ memberId }) => ({ memberId, topic: 'challenges', id, link: `/challenges/${id}`, ...notice })),
    );
}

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
    await recomputeJob.queue(tx, null);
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

export function disqualify(
  call: Call,
  challengeId: string,
  { memberId, reason }: z.infer<typeof disqualification>,
): Promise<void> {
  return transaction(call, async (tx) => {
    const challenge = await lockUndecided(tx, challengeId);
    const entry = await entriesOf(tx, challengeId)
      .set({ disqualifiedFor: reason, standing: null })
      .where('memberId', '=', memberId)
      .returning('memberId')
      .executeTakeFirstOrThrow(() => notFound('entrant'));
    await audit(tx, [{ area: 'status', summary: `Disqualified from ${challenge.title}`, memberId, reason }]);
    await tell(tx, challenge, [entry], {
      type: 'challenge_disqualified',
      title: `You are out of ${challenge.title}`,
      body: reason,
    });
  });
}

/** Counts one last time, gives out the prizes and freezes the results. Confirming again changes nothing. */
export async function confirmWinners(ctx: Ctx, challengeId: string): Promise<void> {
  const found = await loadChallenge(ctx, challengeId);
  if (found.confirmedAt) return;
  if (stateOf(ctx, found) !== 'judging')
    throw conflict('too_early', 'Winners can be confirmed after the month, once trackers have had time to sync.');
  await recomputeChallenge(ctx, found);
  await transaction(ctx, async (tx) => {
    const challenge = await lockUndecided(tx, challengeId);
    await entriesOf(tx, challengeId).set({ live: false }).execute();
    const finishers = tx.db
      .selectFrom('challengeEntries')
      .select('memberId')
      .where('challengeId', '=', challengeId)
      .where('completedAt', 'is not', null)
      .where('standing', 'is not', null)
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
