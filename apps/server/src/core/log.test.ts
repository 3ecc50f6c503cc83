import { expect, onTestFinished, test, vi } from 'vitest';
import { must, PASSWORD } from '../../test/club';
import { GOOD_CARD, giveCard, openPayingClub } from '../../test/money';
import { tokenIn } from '../../test/steps';
import { TODAY } from '../../test/training';

test('the fullest log holds no token, password, card number, address or health data, even of requests that fail', async () => {
  const written = vi.spyOn(process.stderr, 'write').mockReturnValue(true);
  onTestFinished(() => written.mockRestore());
  const club = await openPayingClub({ env: { CLUB_LOG_LEVEL: 'debug' } });
  const member = await giveCard(await club.person());
  const { token } = await must(club.anonymous.post('/api/sessions', { email: member.email, password: PASSWORD }));
  await must(club.anonymous.post('/api/password-resets', { email: member.email }));
  const link = tokenIn((await club.mail(member.email)).find(({ text }) => text.includes('token=')).text);
  await club.anonymous.get(`/api/activations?token=${link}`);
  club.app.log.error({ err: new Error(`550 <${member.email}> is unknown`) }, 'mail failed');

  // The database's error then quotes the whole row.
  await club.rows('alter table nutrition_logs add constraint broken check (false)');
  const reply = await member
    .put(`/api/me/nutrition-logs/${member.id}`, { date: TODAY, name: 'Private porridge', calories: 1 })
    .finally(() => club.rows('alter table nutrition_logs drop constraint broken'));

  const text = written.mock.calls.join();
  expect([reply.status, text.includes('request failed'), text.includes('mail failed')]).toEqual([500, true, true]);
  const secrets = [token, member.token, link, PASSWORD, GOOD_CARD, '42424242', member.email, 'porridge'];
  expect(secrets.filter((secret) => text.includes(secret))).toEqual([]);
});
