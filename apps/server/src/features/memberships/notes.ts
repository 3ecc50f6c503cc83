import type { noteView } from '@club/domain/memberships/schemas';
import type { z } from 'zod';
import type { Call, Ctx } from '../../core/context';
import { nameOf } from '../../core/database/rows';
import { transaction } from '../../core/database/transaction';
import { lockMember } from '../members/public';

export function listNotes({ db }: Ctx, memberId: string): Promise<z.infer<typeof noteView>[]> {
  return db
    .selectFrom('memberNotes')
    .selectAll()
    .select(nameOf('authorId').as('author'))
    .where('memberId', '=', memberId)
    .orderBy('createdAt', 'desc')
    .limit(200)
    .execute();
}

export function addNote(call: Call, memberId: string, body: string): Promise<{ id: string }> {
  return transaction(call, async (tx) => {
    await lockMember(tx, memberId);
    return tx.db
      .insertInto('memberNotes')
      .values({ memberId, body, authorId: tx.actor.id, createdAt: tx.now })
      .returning('id')
      .executeTakeFirstOrThrow();
  });
}

export async function removeNote({ db }: Ctx, noteId: string): Promise<void> {
  await db.deleteFrom('memberNotes').where('id', '=', noteId).execute();
}
