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
  function begin(path, body, type = 'application/octet-stream') {
    const sending = openRequest(url + path, {
      method: path.endsWith('photo') ? 'PUT' : 'POST',
      agent: false,
      headers: { authorization, 'content-type': type, 'content-length': body.length ?? body },
    });
    if (body.length) sending.end(body);
    else sending.flushHeaders();
    return sending.on('error', () => undefined);
  }
  async function firstStatus(requests) {
    const [reply] = await Promise.race(requests.map((sending) => once(sending, 'response')));
    for (const sending of requests) sending.destroy();
    return reply.statusCode;
  }
  const statusOf = (...what) => firstStatus([begin(...what)]);
  const { id } = await request(`${url}/api/me`, token);
  const json = 'application/json';
  expect({
    body: await statusOf('/api/announcements', 2 * MB, json),
    nesting: await statusOf('/api/announcements', `{"title":${'['.repeat(400_000)}${']'.repeat(400_000)}}`, json),
    video: await statusOf('/api/video-uploads?title=A&category=core', 501 * MB),
    photo: await statusOf(`/api/members/${id}/photo`, 3 * MB),
    list: await statusOf('/api/member-imports', 21 * MB),
    history: await statusOf('/api/me/workout-imports', 16 * MB),
    rows: await statusOf('/api/member-imports', `First name,Last name\n${'a,b\n'.repeat(4 * MB)}`),
    columns: await statusOf('/api/member-imports', `First name${',x'.repeat(MB)}\na,b`),
    workbook: await statusOf(
      '/api/member-imports',
      Buffer.from(zipSync({ 'xl/worksheets/sheet1.xml': new Uint8Array(101 * MB) }, { level: 1 })),
    ),
  }).toEqual({
    body: 413,
    nesting: 400,
    video: 413,
    photo: 413,
    list: 413,
    history: 413,
    rows: 413,
    columns: 413,
    workbook: 413,
  });

  expect(await firstStatus(Array.from({ length: 5 }, () => begin('/api/member-imports', 20 * MB)))).toBe(429);
  const guess = () => request(`${url}/api/sessions`, undefined, { email: 'desk@demo.example', password: 'a guess' });
  for (let tries = 0; tries < 5; tries++) await guess();
  expect((await guess()).error).toBe('too_many_attempts');

  const connect = () => new WebSocket(`${url.replace('http', 'ws')}/api/socket`, { headers: { authorization } });
  const sockets = Array.from({ length: 20 }, connect);
  await Promise.all(sockets.map((opening) => once(opening, 'open')));
  expect((await once(connect(), 'close'))[0]).toBe(1013);
  const [socket] = sockets;
  socket.send('x'.repeat(MB));
  expect([1006, 1009]).toContain((await once(socket, 'close'))[0]);

  const card = { number: '4242424242424242', expMonth: 1, expYear: 2100, cvc: '123' };
  expect((await request(`${url}/api/test-gateway/tokens`, token, card)).token).toBeDefined();
  const { code, stderr } = await server.stop('SIGTERM');
  expect([code, [token, card.number, 'demo password'].filter((secret) => stderr.includes(secret))]).toEqual([0, []]);
});
