import { once } from 'node:events';
import { statSync } from 'node:fs';
import { createServer } from 'node:net';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { ADDRESS, clubPortal, request, temporaryFolder } from '../support/command';

async function expectOneSentence(command, cause) {
  const { code, stderr } = await command.ended;
  expect([code, stderr.trim().split('\n')]).toEqual([1, [expect.stringContaining(cause)]]);
}

test('a new club prints its set-up link, refuses a second process, and loses nothing to kill -9', async () => {
  const data = join(temporaryFolder(), 'club');
  const serve = () => clubPortal(['serve', '--data', data, '--port', '0']);
  const first = serve();
  const link = new URL(await first.printed(/http\S+set-up\S+(?=\n)/));
  const manager = {
    name: 'Oak Hill',
    timeZone: 'UTC',
    firstName: 'Ida',
    lastName: 'Marsh',
    email: 'ida@example.com',
    password: 'lob over the net',
  };
  const { token } = await request(`${link.origin}/api/club`, undefined, {
    ...manager,
    token: link.searchParams.get('token'),
  });
  await expectOneSentence(serve(), 'in use by another');

  const { id } = await request(`${link.origin}/api/members`, token, { firstName: 'Last', lastName: 'Write' });
  await first.stop('SIGKILL');
  const second = serve();
  expect((await request(`${await second.printed(ADDRESS)}/api/members/${id}`, token)).lastName).toBe('Write');
  expect(await second.stop('SIGTERM')).toMatchObject({ code: 0, stderr: '' });
  expect(statSync(data).mode & 0o077).toBe(0);

  const [file, restored] = [`${data}.backup`, `${data}-restored`];
  expect((await clubPortal(['backup', file, '--data', data]).ended).code).toBe(0);
  expect((await clubPortal(['restore', file, '--data', restored]).ended).code).toBe(0);
  const { code, stderr } = await clubPortal(['demo', '--data', restored, '--port', '0']).ended;
  expect([code, stderr]).toEqual([1, expect.stringContaining('holds a real club')]);
});

test('a busy port gets one sentence', async () => {
  const other = createServer().listen(0, '127.0.0.1');
  await once(other, 'listening');
  onTestFinished(() => void other.close());
  await expectOneSentence(
    clubPortal(['serve', '--data', temporaryFolder(), '--port', String(other.address().port)]),
    'already in use',
  );
});

test.each([
  [['--port', 'eighty'], {}, '--port must be a number'],
  [[], { DATABASE_URL: 'mysql://club' }, 'DATABASE_URL must start'],
  [[], { CLUB_PUBLIC_URL: 'club.example' }, 'CLUB_PUBLIC_URL must be'],
  [[], { SMTP_URL: 'smtp://mail.example' }, 'MAIL_FROM must be set'],
  [[], { TWILIO_ACCOUNT_SID: 'AC1' }, 'TWILIO_AUTH_TOKEN must be set'],
])('bad configuration gets one sentence: %j %j', (args, env, cause) =>
  expectOneSentence(clubPortal(['serve', '--data', temporaryFolder(), ...args], { env }), cause),
);
