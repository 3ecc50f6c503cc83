import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { notFound } from '../errors';
import { packagePath } from '../package-path';

// WebAssembly is the desk's QR decoder.
const CONTENT_SECURITY_POLICY = [
  "default-src 'self'",
  "script-src 'self' 'wasm-unsafe-eval'",
  "style-src 'self' 'unsafe-inline'",
  "img-src 'self' data: blob:",
  // Staff can add a video by its address.
  "media-src 'self' data: blob: https:",
  "connect-src 'self' data: blob:",
  "object-src 'none'",
  "base-uri 'none'",
  "frame-ancestors 'none'",
].join('; ');

const HASHED_FILE = /[.-][0-9a-f]{32}(@\dx)?\./;

/** Serves the built web app, and its page for any address that is not the API's. Also gives routes `reply.sendFile`. */
export async function serveWebApp(server: FastifyInstance, publicUrl: string): Promise<void> {
  server.addHook('onSend', (_request, reply, payload, done) => {
    reply.header('x-content-type-options', 'nosniff');
    if (String(reply.getHeader('content-type')).startsWith('text/html')) {
      reply.header('content-security-policy', CONTENT_SECURITY_POLICY).header('referrer-policy', 'same-origin');
      if (publicUrl.startsWith('https:')) reply.header('strict-transport-security', 'max-age=31536000');
    }
    done(null, payload);
  });

  await server.register(fastifyStatic, {
    root: packagePath('dist/web'),
    serve: false,
    preCompressed: true,
    cacheControl: false,
    suppressWarning: true,
  });

  server.get('/*', { schema: { hide: true } }, (request, reply) => {
    const path = (request.params as { '*': string })['*'];
    if (path.startsWith('api/')) throw notFound('address');
    reply.header('cache-control', HASHED_FILE.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache');
    return reply.sendFile(/\.\w+$/.test(path) ? path : 'index.html');
  });
}
