import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { gunzipSync } from 'node:zlib';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { onTestFinished } from 'vitest';
import { must } from './club';

/** A stand-in for an outside service, on loopback. `answer` gives `[status, json]` for each request. */
export async function localService(answer) {
  const server = createServer(async (request, response) => {
    const raw = await buffer(request);
    const [status, json] = answer(request, request.headers['content-encoding'] === 'gzip' ? gunzipSync(raw) : raw);
    response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(json ?? {}));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  server.unref();
  return { port: server.address().port, url: `http://127.0.0.1:${server.address().port}` };
}

/** A real SMTP server. Set `refuseWith` to a reply code to have it turn recipients away. */
export async function localSmtp() {
  const smtp = { received: [], refuseWith: undefined };
  const server = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    allowInsecureAuth: true,
    disableReverseLookup: true,
    onAuth: ({ username, password }, _session, done) =>
      password === 'p@ss' ? done(null, { user: username }) : done(new Error('Bad password')),
    onMailFrom: ({ address }, _session, done) =>
      done(address === 'desk@club.example' ? null : new Error('Unknown sender')),
    onRcptTo: (_address, _session, done) =>
      done(smtp.refuseWith && Object.assign(new Error('Not now'), { responseCode: smtp.refuseWith })),
    onData: (stream, _session, done) => simpleParser(stream).then((mail) => done(void smtp.received.push(mail))),
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => new Promise((resolve) => server.close(resolve)));
  return Object.assign(smtp, {
    env: { SMTP_URL: `smtp://club:p%40ss@127.0.0.1:${server.server.address().port}`, MAIL_FROM: 'desk@club.example' },
  });
}

export const failuresOf = async (club) => (await must(club.manager.get('/api/channels/failures'))).items;
