import type { noteView } from '@club/domain/memberships/schemas';
import type { z } from 'zod';
import type { Call, Ctx } from '../../core/context';
import { nameOf } from '../../core/database/rows';
import { loadMember } from '../members/public';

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

export async function addNote(call: Call, memberId: string, body: string): Promise<{ id: string }> {
  await loadMember(call, memberId);
  return call.db
    .insertInto('memberNotes')
    .values({ memberId, body, authorId: call.actor.id, createdAt: call.now })
    .returning('id')
    .executeTakeFirstOrThrow();
}

export async function removeNote({ db }: Ctx, noteId: string): Promise<void> {
  await db.deleteFrom('memberNotes').where('id', '=', noteId).execute();
}
