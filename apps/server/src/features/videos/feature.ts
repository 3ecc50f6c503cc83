import { idParams, ok, pageOf } from '@club/domain/common/schemas';
import {
  LARGEST_VIDEO_MB,
  linkedVideo,
  positionInput,
  uploadQuery,
  videoChanges,
  videoView,
} from '@club/domain/videos/schemas';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import { wholeList } from '../../core/database/page';
import type { Feature } from '../../core/feature';
import { uploadsFolder } from '../../core/files/uploads';
import type { Api } from '../../core/http/api';
import { readUpload, streamUpload } from '../../core/http/upload';
import { packagePath } from '../../core/package-path';
import { addDemoWatching, listVideos, savePosition, viewVideo } from './library';
import { addLinkedVideo, addUploadedVideo, changeVideo, removeVideo, saveThumbnail } from './manage-videos';

const LARGEST_THUMBNAIL_MB = 2;

/** Range requests are answered, so that a player can seek. */
const sendMedia = (reply: FastifyReply, folder: string, name: string): FastifyReply =>
  reply.header('cache-control', 'private, max-age=86400').sendFile(name, folder, { cacheControl: false });

function memberRoutes(api: Api): void {
  api.get(
    '/api/videos',
    { summary: 'The library, with where I stopped', access: 'signed-in', reply: pageOf(videoView) },
    async (call) => wholeList(await listVideos(call)),
  );
  api.get(
    '/api/videos/:id',
    { summary: 'One video', access: 'signed-in', params: idParams, reply: videoView },
    (call, { params }) => viewVideo(call, params.id),
  );
  api.put(
    '/api/videos/:id/position',
    { summary: 'Remember where I stopped', access: 'signed-in', params: idParams, body: positionInput, reply: ok },
    (call, { params, body }) => savePosition(call, params.id, body.seconds),
  );
  api.get(
    '/api/clips/:file',
    {
      summary: 'An animated demonstration, or its thumbnail',
      access: 'public',
      params: z.object({ file: z.string().regex(/^[a-z-]{1,60}\.(mp4|jpg)$/) }),
    },
    async (_ctx, { params, reply }) => sendMedia(reply, packagePath('apps/server/assets/clips'), params.file),
  );
  api.get(
    '/api/videos/:id/file',
    { summary: 'The file at an upload’s `url`', access: 'signed-url', params: idParams },
    async ({ app }, { params, reply }) => sendMedia(reply, uploadsFolder(app.config), `${params.id}.mp4`),
  );
  api.get(
    '/api/videos/:id/thumbnails/:version',
    { summary: 'The picture at a `thumbUrl`', access: 'signed-url', params: idParams.extend({ version: z.string() }) },
    async ({ app }, { params, reply }) => sendMedia(reply, uploadsFolder(app.config), `${params.id}.jpg`),
  );
}

function staffRoutes(api: Api): void {
  api.post(
    '/api/videos',
    { summary: 'Add a video by its address', access: 'manager', body: linkedVideo, reply: videoView },
    (call, { body }) => addLinkedVideo(call, body),
  );
  api.post(
    '/api/video-uploads',
    { summary: 'Add a video; the body is the MP4 file', access: 'manager', query: uploadQuery, reply: videoView },
    (call, { query, request }) => addUploadedVideo(call, query, streamUpload(request, LARGEST_VIDEO_MB)),
  );
  api.put(
    '/api/videos/:id',
    { summary: 'Change a video', access: 'manager', params: idParams, body: videoChanges, reply: ok },
    (call, { params, body }) => changeVideo(call, params.id, body),
  );
  api.put(
    '/api/videos/:id/thumbnail',
    { summary: 'Set the thumbnail; the body is a JPEG file', access: 'manager', params: idParams, reply: ok },
    async (call, { params, request }) =>
      saveThumbnail(call, params.id, await readUpload(request, LARGEST_THUMBNAIL_MB)),
  );
  api.delete(
    '/api/videos/:id',
    { summary: 'Remove a video', access: 'manager', params: idParams, reply: ok },
    (call, { params }) => removeVideo(call, params.id),
  );
}

export const videosFeature: Feature = {
  name: 'videos',
  routes(api) {
    memberRoutes(api);
    staffRoutes(api);
  },
  fillDemo: addDemoWatching,
};
