import type { Named } from '@club/domain/format/names';
import { sql } from 'kysely';
import type { Call, Tx } from '../../core/context';
import { lockRows } from '../../core/database/lock';
import { transaction } from '../../core/database/transaction';
import { forbidden } from '../../core/errors';
import { publish } from '../../core/live/publish';

type Person = Named & { id: string };

export interface Pair {
  member: Person;
  trainer: Person | null;
}

/** A member and their trainer as of now. Nobody else may ask, staff included. */
export async function loadPair({ db, actor }: Call, memberId: string): Promise<Pair> {
  const people = await db
    .selectFrom('members')
    .select(['id', 'firstName', 'lastName', 'trainerId'])
    .where(
      'id',
      '=',
      sql<string>`any(array[${memberId}::uuid, (select trainer_id from members where id = ${memberId})])`,
    )
    .execute();
  const member = people.find(({ id }) => id === memberId);
  if (!member || ![member.id, member.trainerId].includes(actor.id)) throw forbidden('This is not one of your clients.');
  return { member, trainer: people.find(({ id }) => id === member.trainerId) ?? null };
}

/** For a write by the trainer. The lock makes it wait for, or come before, a change of trainer. */
export function asTrainerOf<Result>(
  call: Call,
  memberId: string,
  work: (tx: Tx<Call>) => Promise<Result>,
): Promise<Result> {
  return transaction(call, async (tx) => {
    await lockRows(tx, 'members', [memberId]);
    if ((await loadPair(tx, memberId)).trainer?.id !== tx.actor.id) throw forbidden('Only their trainer can do this.');
    await publish(tx, ['/api/coaching'], [memberId, tx.actor.id]);
    return work(tx);
  });
}
