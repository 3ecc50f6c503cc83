import { id } from '@club/domain/common/schemas';
import type { App, Call } from '../context';
import { callBySessionId } from './callers';
import { isSigned, sign } from './tokens';

/**
 * An address for an image, which cannot send a header. It opens that one path, as the caller, for as long
 * as the caller's session lasts. The route declares `access: 'signed-url'`.
 */
export function mediaUrl({ club, actor }: Call, path: string): string {
  return `${path}?key=${actor.sessionId}.${sign(club, 'media', `${actor.sessionId} ${path}`)}`;
}

export async function callByMediaUrl(app: App, url: string): Promise<Call | undefined> {
  const [path, query] = url.split('?');
  const [sessionId = '', signature = ''] = new URLSearchParams(query).get('key')?.split('.') ?? [];
  const call = id.safeParse(sessionId).success ? await callBySessionId(app, sessionId) : undefined;
  return call && isSigned(call.club, 'media', `${sessionId} ${path}`, signature) ? call : undefined;
}

export function photoUrl(call: Call, member: { id: string; photoVersion: number | null }): string | null {
  return member.photoVersion === null
    ? null
    : mediaUrl(call, `/api/members/${member.id}/photos/${member.photoVersion}`);
}
