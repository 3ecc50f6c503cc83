import type { FastifyInstance } from 'fastify';
import type { App } from '../core/context';
import { OperatorError } from '../core/errors';
import { buildServer, listen } from '../core/http/server';
import { startBackground } from '../core/jobs/background';
import { features } from '../feature-list';

const LISTEN_PROBLEMS: Record<string, string> = {
  EADDRINUSE: 'is already in use; choose another with --port',
  EACCES: 'needs more privileges than this user has; choose another with --port',
  EADDRNOTAVAIL: 'cannot be opened, because --host is not an address of this machine',
  ENOTFOUND: 'cannot be opened, because --host is not an address of this machine',
};

// The app has given up on a request by then.
const DRAIN_MS = 10_000;
const IDLE_CHECK_MS = 100;

/** Neither a connection that is kept alive after its last reply nor a caller who has stalled holds the server up. */
async function drain(server: FastifyInstance): Promise<void> {
  const idle = setInterval(() => server.server.closeIdleConnections(), IDLE_CHECK_MS);
  const stalled = setTimeout(() => server.server.closeAllConnections(), DRAIN_MS);
  await server.close();
  clearInterval(idle);
  clearTimeout(stalled);
}

/** Serves until SIGINT or SIGTERM, then finishes the requests and jobs under way. */
export async function runServer(app: App, onListening: () => Promise<void>): Promise<void> {
  const stopped = new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  const server = await buildServer(app, features);
  await listen(app, server).catch((error: NodeJS.ErrnoException) => {
    const problem = LISTEN_PROBLEMS[error.code ?? ''];
    throw problem ? new OperatorError(`Port ${app.config.port} ${problem}.`) : error;
  });
  const stopBackground = startBackground(app, features);
  await onListening();
  await stopped;
  await Promise.all([drain(server), stopBackground()]);
}
