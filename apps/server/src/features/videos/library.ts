import { CLIP_SECONDS, EXERCISES } from '@club/domain/videos/exercises';
import type { videoView } from '@club/domain/videos/schemas';
import { sql } from 'kysely';
import type { z } from 'zod';
import { mediaUrl } from '../../core/auth/media-url';
import type { Call, Ctx } from '../../core/context';
import type { Db } from '../../core/database/database';
import { insertRows } from '../../core/database/rows';
import type { Demo } from '../../core/demo';
import { Refusal } from '../../core/errors';
import type { VideoRow } from './tables';

type VideoView = z.infer<typeof videoView>;

const NAMES = new Map<string | null, string>(EXERCISES.map(({ slug, name }) => [slug, name]));

/** Adds whichever of the clips that ship with the server this club lacks. One that staff removed stays removed. */
export async function installClips(db: Db): Promise<void> {
  const rows = EXERCISES.map(({ name, ...exercise }) => ({ ...exercise, title: name, durationSec: CLIP_SECONDS }));
  await insertRows(db, 'videos', rows)
    .onConflict((existing) => existing.doNothing())
    .execute();
}

function locate(
  call: Call,
  { id, slug, address, thumbnailVersion }: VideoRow,
): Pick<VideoView, 'source' | 'url' | 'thumbUrl'> {
  const thumbUrl =
    thumbnailVersion === null
      ? slug && `/api/clips/${slug}.jpg`
      : mediaUrl(call, `/api/videos/${id}/thumbnails/${thumbnailVersion}`);
  if (slug) return { source: 'clip', url: `/api/clips/${slug}.mp4`, thumbUrl };
  return address
    ? { source: 'link', url: address, thumbUrl }
    : { source: 'upload', url: mediaUrl(call, `/api/videos/${id}/file`), thumbUrl };
}

/** Every video, or one, with where the caller stopped. */
export async function listVideos(call: Call, videoId?: string): Promise<VideoView[]> {
  const all = call.db
    .selectFrom('videos')
    .leftJoin('watchPositions', (on) => on.onRef('videoId', '=', 'videos.id').on('memberId', '=', call.actor.id))
    .selectAll('videos')
    .select(['seconds', 'watchedAt'])
    .where('removed', '=', false)
    .orderBy(sql`lower(title)`);
  const rows = await (videoId ? all.where('videos.id', '=', videoId) : all).execute();
  return rows.map((row) => ({
    ...row,
    ...locate(call, row),
    exercise: NAMES.get(row.slug) ?? null,
    positionSec: row.seconds ?? 0,
  }));
}

export async function viewVideo(call: Call, videoId: string): Promise<VideoView> {
  const [video] = await listVideos(call, videoId);
  if (!video) throw new Refusal(404, 'not_found', 'This video is no longer in the library.');
  return video;
}

export async function savePosition(call: Call, videoId: string, seconds: number): Promise<void> {
  await viewVideo(call, videoId);
  const position = { memberId: call.actor.id, videoId, seconds, watchedAt: call.now };
  await call.db
    .insertInto('watchPositions')
    .values(position)
    .onConflict((existing) => existing.columns(['memberId', 'videoId']).doUpdateSet(position))
    .execute();
}

export async function addDemoWatching(_ctx: Ctx, { as }: Demo): Promise<void> {
  const stops: Record<string, number> = { Deadlift: 4, 'Split step': 8, 'Shadow serve': 6 };
  for (const { id, title } of await listVideos(as('member')))
    if (stops[title]) await savePosition(as('member'), id, stops[title]);
}
