import { randomInt } from 'node:crypto';
import { actingFor } from '../../core/auth/acting-for';
import type { Call } from '../../core/context';
import type { Tables } from '../../core/database/tables';
import { transaction } from '../../core/database/transaction';
import { invalid, notFound } from '../../core/errors';
import { imageType } from '../../core/files/image-type';
import { checkMayManage, lockMember, setMemberColumns } from './save-member';

export const LARGEST_PHOTO_MB = 2;

/** Null removes the photo. Each photo has a new address, so an old one is never shown from a cache. */
export function savePhoto(call: Call, memberId: string, image: Buffer | null): Promise<void> {
  const contentType = image && imageType(image);
  if (image && !contentType) throw invalid('photo', 'Use a JPEG or PNG photo.');
  return transaction(call, async (tx) => {
    const member = await lockMember(tx, memberId);
    if (memberId !== call.actor.id) checkMayManage(tx, member);
    await tx.db.deleteFrom('memberPhotos').where('memberId', '=', memberId).execute();
    if (image && contentType) await tx.db.insertInto('memberPhotos').values({ memberId, contentType, image }).execute();
    await setMemberColumns(tx, memberId, { photoVersion: image && randomInt(2 ** 31) });
  });
}

export async function loadPhoto(call: Call, memberId: string): Promise<Tables['memberPhotos']> {
  const photo = await call.db
    .selectFrom('memberPhotos')
    .selectAll()
    .where('memberId', '=', actingFor(call, memberId))
    .executeTakeFirst();
  if (!photo) throw notFound('photo');
  return photo;
}
