import { randomInt, randomUUID } from 'node:crypto';
import type { linkedVideo, VideoDetails, videoChanges, videoView } from '@club/domain/videos/schemas';
import type { z } from 'zod';
import type { Call } from '../../core/context';
import { conflict, invalid } from '../../core/errors';
import { imageType } from '../../core/files/image-type';
import { keepUpload, removeUpload } from '../../core/files/uploads';
import { viewVideo } from './library';
import { playableSeconds } from './mp4';

// The app fetches the library whole, so that searching it takes no request.
const MOST_VIDEOS = 1000;

async function checkRoom({ db }: Call): Promise<void> {
  if (
    await db
      .selectFrom('videos')
      .select('id')
      .where('removed', '=', false)
      .offset(MOST_VIDEOS - 1)
      .executeTakeFirst()
  )
    throw conflict('library_full', `The library holds at most ${MOST_VIDEOS} videos. Remove one first.`);
}

export async function addLinkedVideo(
  call: Call,
  { url, ...details }: z.infer<typeof linkedVideo>,
): Promise<z.infer<typeof videoView>> {
  await checkRoom(call);
  const { id } = await call.db
    .insertInto('videos')
    .values({ ...details, address: url })
    .returning('id')
    .executeTakeFirstOrThrow();
  return viewVideo(call, id);
}

export async function addUploadedVideo(
  call: Call,
  details: VideoDetails,
  content: AsyncIterable<Buffer>,
): Promise<z.infer<typeof videoView>> {
  await checkRoom(call);
  const id = randomUUID();
  const durationSec = await keepUpload(call.app.config, `${id}.mp4`, content, playableSeconds);
  await call.db
    .insertInto('videos')
    .values({ ...details, id, durationSec })
    .execute();
  return viewVideo(call, id);
}

export async function changeVideo(
  call: Call,
  videoId: string,
  { url, durationSec, ...details }: z.infer<typeof videoChanges>,
): Promise<void> {
  const { source } = await viewVideo(call, videoId);
  await call.db
    .updateTable('videos')
    .set({ ...details, ...(source === 'link' && { address: url, durationSec }) })
    .where('id', '=', videoId)
    .execute();
}

export async function saveThumbnail(call: Call, videoId: string, image: Buffer): Promise<void> {
  await viewVideo(call, videoId);
  if (imageType(image) !== 'image/jpeg') throw invalid('thumbnail', 'Use a JPEG picture.');
  await keepUpload(call.app.config, `${videoId}.jpg`, [image]);
  await call.db
    .updateTable('videos')
    .set({ thumbnailVersion: randomInt(2 ** 31) })
    .where('id', '=', videoId)
    .execute();
}

/** Its files go. Plans that name it stay as they are, without a tutorial. */
export async function removeVideo(call: Call, videoId: string): Promise<void> {
  await viewVideo(call, videoId);
  await call.db.updateTable('videos').set({ removed: true }).where('id', '=', videoId).execute();
  for (const type of ['mp4', 'jpg']) await removeUpload(call.app.config, `${videoId}.${type}`);
}
