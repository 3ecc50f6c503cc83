import type { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { perApp } from '../context';
import { Refusal } from '../errors';
import { isDiskFull, storageFull } from '../files/disk-space';

const MEGABYTE = 1024 * 1024;
const MOST_HELD_MB = 64;

/** An upload is the request's whole body. It stays unread until its route asks for it with a limit. */
export function acceptUploads(server: FastifyInstance): void {
  server.addContentTypeParser(
    /^(application\/(octet-stream|vnd\.)|image\/|video\/|text\/csv)/,
    (_request, _body, done) => done(null),
  );
}

export async function* streamUpload(request: FastifyRequest, limitMb: number): AsyncGenerator<Buffer> {
  const tooLarge = new Refusal(413, 'too_large', `This file is larger than ${limitMb} MB.`);
  if (Number(request.headers['content-length']) > limitMb * MEGABYTE) throw tooLarge;
  let size = 0;
  for await (const chunk of (request.raw as Readable).iterator({ destroyOnReturn: false })) {
    size += chunk.length;
    if (size > limitMb * MEGABYTE) throw tooLarge;
    // A long upload must not use up the room that the database needs.
    if (isDiskFull(request.ctx.app)) throw storageFull();
    yield chunk;
  }
  if (size === 0) throw new Refusal(400, 'empty_file', 'This file is empty.');
}

const heldBy = perApp(() => new Map<string | undefined, number>());

/** The whole file, in memory. What one caller has on its way at once is limited too. */
export async function readUpload(request: FastifyRequest, limitMb: number): Promise<Buffer> {
  const [held, caller] = [heldBy(request.ctx.app), request.ctx.actor?.id];
  const hold = (megabytes: number): unknown => held.set(caller, (held.get(caller) ?? 0) + megabytes);
  if ((held.get(caller) ?? 0) >= MOST_HELD_MB)
    throw new Refusal(429, 'too_fast', 'Wait for your other uploads to finish.');
  hold(limitMb);
  return buffer(streamUpload(request, limitMb)).finally(() => hold(-limitMb));
}
