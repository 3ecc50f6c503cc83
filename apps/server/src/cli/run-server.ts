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
  await Promise.all([server.close(), stopBackground()]);
}
