import type { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { Refusal } from '../errors';

const MEGABYTE = 1024 * 1024;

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
    yield chunk;
  }
  if (size === 0) throw new Refusal(400, 'empty_file', 'This file is empty.');
}

export function readUpload(request: FastifyRequest, limitMb: number): Promise<Buffer> {
  return buffer(streamUpload(request, limitMb));
}
