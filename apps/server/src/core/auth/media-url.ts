import { id } from '@club/domain/common/schemas';
import { DAY_MS } from '@club/domain/time/plain-date';
import type { App, Call } from '../context';
import { callBySessionId } from './callers';
import { isSigned, sign } from './tokens';

// An address stays the same all day, so that what it opens can be cached.
const dayOf = (now: Date): number => Math.floor(now.getTime() / DAY_MS);

/**
 * An address for an image or a download, which cannot send a header. It opens that one path, as the caller, until
 * their session or the next UTC day ends, because addresses linger in histories and proxies' logs. The route declares
 * `access: 'signed-url'`.
 */
export function mediaUrl({ club, actor, now }: Call, path: string): string {
  return `${path}?key=${actor.sessionId}.${sign(club, 'media', `${actor.sessionId} ${dayOf(now)} ${path}`)}`;
}

export async function callByMediaUrl(app: App, url: string): Promise<Call | undefined> {
  const [path, query] = url.split('?');
  const [sessionId = '', signature = ''] = new URLSearchParams(query).get('key')?.split('.') ?? [];
  const call = id.safeParse(sessionId).success ? await callBySessionId(app, sessionId) : undefined;
  if (!call) return undefined;
  const madeOn = (day: number): boolean => isSigned(call.club, 'media', `${sessionId} ${day} ${path}`, signature);
  return madeOn(dayOf(call.now)) || madeOn(dayOf(call.now) - 1) ? call : undefined;
}

export function photoUrl(call: Call, member: { id: string; photoVersion: number | null }): string | null {
  return member.photoVersion === null
    ? null
    : mediaUrl(call, `/api/members/${member.id}/photos/${member.photoVersion}`);
}
