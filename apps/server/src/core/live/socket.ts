import websocket from '@fastify/websocket';
import type { FastifyInstance } from 'fastify';
import type { App, Call } from '../context';
import { admit } from '../http/access';
import { createHub } from './hub';
import { LIVE_CHANNEL } from './publish';

const PATROL_MS = 45_000;
// The app sends nothing over the socket.
const LARGEST_MESSAGE_BYTES = 128;

/** `GET /api/socket`: sends `{changed: [path prefix, …]}`, and closes with 4401 when the session ends. */
export async function serveSocket(app: App, server: FastifyInstance): Promise<void> {
  const hub = createHub(app);
  await server.register(websocket, {
    options: { maxPayload: LARGEST_MESSAGE_BYTES },
    errorHandler: (_error, socket) => socket.terminate(),
  });
  server.route({
    method: 'GET',
    url: '/api/socket',
    schema: { hide: true },
    onRequest: async (request) => {
      request.ctx = await admit(app, 'signed-in', request);
    },
    handler: (_request, reply) =>
      reply.code(426).send({ error: 'upgrade_required', message: 'Open this as a WebSocket.' }),
    wsHandler: (socket, request) => hub.join((request.ctx as Call).actor, socket),
  });

  let stop: (() => Promise<void>) | undefined;
  server.addHook('onListen', async () => {
    const patrol = setInterval(hub.patrol, PATROL_MS).unref();
    const unlisten = await app.engine.listen(
      LIVE_CHANNEL,
      (payload) => hub.receive(JSON.parse(payload)),
      () => hub.receive({ changed: ['/api/'] }),
    );
    stop = () => {
      clearInterval(patrol);
      return unlisten();
    };
  });
  server.addHook('onClose', async () => stop?.());
}
