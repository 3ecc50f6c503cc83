import type { AddressInfo } from 'node:net';
import { ok } from '@club/domain/common/schemas';
import cookie from '@fastify/cookie';
import Fastify, { type FastifyBaseLogger, type FastifyInstance, LogController } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import { localUrl } from '../config';
import type { App } from '../context';
import { notFound } from '../errors';
import type { Feature } from '../feature';
import { serveSocket } from '../live/socket';
import { createApi } from './api';
import { describeApi } from './api-reference';
import { serveAppLinks } from './app-links';
import { handleError } from './error-handler';
import { acceptUploads } from './upload';
import { serveWebApp } from './web-app';

const LARGEST_JSON_BYTES = 1024 * 1024;

function acceptJson(server: FastifyInstance): void {
  const parse = server.getDefaultJsonParser('error', 'error');
  // Many HTTP clients name JSON on every request, a DELETE with no body included.
  server.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) =>
    body === '' ? done(null) : parse(request, body, done),
  );
}

/** The HTTP side of the app, not yet listening. */
export async function buildServer(app: App, features: Feature[]): Promise<FastifyInstance> {
  const server = Fastify({
    loggerInstance: app.log as FastifyBaseLogger,
    // Addresses can hold tokens, so requests are not logged, and they share one logger.
    logController: new LogController({ disableRequestLogging: true }),
    childLoggerFactory: (logger) => logger,
    bodyLimit: LARGEST_JSON_BYTES,
    trustProxy: app.config.trustProxy ?? false,
    frameworkErrors: handleError,
  });
  server.decorateRequest('ctx');
  server.setValidatorCompiler(validatorCompiler);
  server.setSerializerCompiler(serializerCompiler);
  server.setErrorHandler(handleError);
  server.setNotFoundHandler(() => Promise.reject(notFound('address')));
  acceptJson(server);
  acceptUploads(server);

  await server.register(cookie, { hook: 'onRequest' });
  await describeApi(server);
  await serveWebApp(server, app.config.publicUrl);
  await serveSocket(app, server);
  serveAppLinks(server, app.config.env);

  const api = createApi(app, server, 'server');
  api.get(
    '/api/health',
    { summary: 'Whether the server and its database answer', access: 'public', reply: ok },
    async () => undefined,
  );
  api.get('/api/openapi.json', { summary: 'This document', access: 'public' }, async (_ctx, { reply }) =>
    reply.type('application/json').send(JSON.stringify(server.swagger())),
  );
  for (const { name, routes } of features) {
    server.register(async (scope) => routes?.(createApi(app, scope, name)));
  }
  await server.ready();
  return server;
}

// A rush opens hundreds of connections in the same instant.
const CONNECTION_BACKLOG = 4096;

export async function listen({ config }: App, server: FastifyInstance): Promise<void> {
  await server.listen({ host: config.host, port: config.port, backlog: CONNECTION_BACKLOG });
  // With port 0 the system chooses, and links need the port that it chose.
  if (config.publicUrl === localUrl(config.host, 0))
    config.publicUrl = localUrl(config.host, (server.server.address() as AddressInfo).port);
}
