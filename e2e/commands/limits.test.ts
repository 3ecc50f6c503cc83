import { once } from 'node:events';
import { request as openRequest } from 'node:http';
import { zipSync } from 'fflate';
import { expect, test } from 'vitest';
import WebSocket from 'ws';
import { request, startDemo, temporaryFolder } from '../support/command';

const MB = 1024 * 1024;

test('under a 256 MB heap, whatever is past a limit gets its refusal, and the server goes on', async () => {
  const { server, url, token } = await startDemo(temporaryFolder(), {
    NODE_OPTIONS: '--max-old-space-size=256',
    CLUB_LOG_LEVEL: 'debug',
  });
  const authorization = `Bearer ${token}`;
  /** A number is a size that is announced and never sent. */
  async function statusOf(path, body, type = 'application/octet-stream') {
    const sending = openRequest(url + path, {
      method: 'POST',
      agent: false,
      headers: { authorization, 'content-type': type, 'content-length': body.length ?? body },
    });
    if (body.length) sending.end(body);
    else sending.flushHeaders();
    const [reply] = await once(sending, 'response');
    sending.on('error', () => undefined).destroy();
    return reply.statusCode;
  }
  const json = 'application/json';
  expect({
    body: await statusOf('/api/announcements', 2 * MB, json),
    nesting: await statusOf('/api/announcements', `{"title":${'['.repeat(400_000)}${']'.repeat(400_000)}}`, json),
    video: await statusOf('/api/video-uploads?title=A&category=core', 501 * MB),
    list: await statusOf('/api/member-imports', 21 * MB),
    history: await statusOf('/api/me/workout-imports', 16 * MB),
    rows: await statusOf('/api/member-imports', `First name,Last name\n${'a,b\n'.repeat(4 * MB)}`),
    columns: await statusOf('/api/member-imports', `First name${',x'.repeat(MB)}\na,b`),
    workbook: await statusOf(
      '/api/member-imports',
      Buffer.from(zipSync({ 'xl/worksheets/sheet1.xml': new Uint8Array(101 * MB) }, { level: 1 })),
    ),
  }).toEqual({ body: 413, nesting: 400, video: 413, list: 413, history: 413, rows: 413, columns: 413, workbook: 413 });

  const socket = new WebSocket(`${url.replace('http', 'ws')}/api/socket`, { headers: { authorization } });
  await once(socket, 'open');
  socket.send('x'.repeat(MB));
  expect([1006, 1009]).toContain((await once(socket, 'close'))[0]);

  const card = { number: '4242424242424242', expMonth: 1, expYear: 2100, cvc: '123' };
  expect((await request(`${url}/api/test-gateway/tokens`, token, card)).token).toBeDefined();
  const { code, stderr } = await server.stop('SIGTERM');
  expect([code, [token, card.number, 'demo password'].filter((secret) => stderr.includes(secret))]).toEqual([0, []]);
});
