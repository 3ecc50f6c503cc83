import { chunks } from '@club/domain/common/collections';
import type { Tx } from '../../core/context';
import { lockRows } from '../../core/database/lock';
import { conflict } from '../../core/errors';
import { publish } from '../../core/live/publish';
import { type Notice, notify } from '../notifications/public';
import type { ChallengeRow } from './tables';
import { loadChallenge } from './views';

export async function lockChallenge(tx: Tx, challengeId: string): Promise<ChallengeRow> {
  await lockRows(tx, 'challenges', [challengeId]);
  return loadChallenge(tx, challengeId);
}

/** For a manager's change, which every open app hears of. */
export async function lockUndecided(tx: Tx, challengeId: string): Promise<ChallengeRow> {
  const challenge = await lockChallenge(tx, challengeId);
  if (challenge.confirmedAt) throw conflict('results_frozen', 'The winners are confirmed, so this cannot change.');
  await publish(tx, ['/api/challenges']);
  return challenge;
}

export const entriesOf = ({ db }: Tx, challengeId: string) =>
  db.updateTable('challengeEntries').where('challengeId', '=', challengeId);

export async function tell(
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
