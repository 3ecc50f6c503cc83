import { id } from '@club/domain/common/schemas';
import { TOPICS, type Topic } from '@club/domain/notifications/topics';
import { z } from 'zod';
import { isSigned, sign } from '../../core/auth/tokens';
import type { Ctx } from '../../core/context';
import { notFound } from '../../core/errors';

export function unsubscribeUrl({ app, club }: Ctx, memberId: string, topic: Topic): string {
  return `${app.config.publicUrl}/api/unsubscribe/${memberId}/${topic}/${sign(club, 'unsubscribe', `${memberId} ${topic}`)}`;
}

export const unsubscribeParams = z.object({ id, topic: z.enum(TOPICS), signature: z.string() });

export function checkUnsubscribeUrl({ club }: Ctx, { id, topic, signature }: z.infer<typeof unsubscribeParams>): void {
  if (!isSigned(club, 'unsubscribe', `${id} ${topic}`, signature)) throw notFound('link');
}
