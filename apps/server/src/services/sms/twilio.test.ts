import { expect, test } from 'vitest';
import { must, openClub } from '../../../test/club';
import { failuresOf, localService } from '../../../test/local-services';
import { TOMORROW } from '../../../test/steps';
import { connectTwilio, twilioSms } from './twilio';

const ENV = { TWILIO_ACCOUNT_SID: 'AC123', TWILIO_AUTH_TOKEN: 'secret', TWILIO_FROM: '+13125550199' };

async function textingClub() {
  const twilio = { sent: [], refusal: undefined, receipt: { status: 'delivered' } };
  const { url } = await localService((request, body) => {
    if (request.method === 'GET') return [200, twilio.receipt];
    if (twilio.refusal) return [twilio.refusal.status, twilio.refusal];
    twilio.sent.push({ path: request.url, ...Object.fromEntries(new URLSearchParams(String(body))) });
    return [201, { sid: 'SM1', status: 'queued' }];
  });
  const club = await openClub({ env: ENV });
  club.app.services.sms = twilioSms(
    { accountSid: 'AC123', authToken: 'secret', from: ENV.TWILIO_FROM },
    async (account) => {
      const client = await connectTwilio(account);
      client.api.baseUrl = url;
      return client;
    },
  );
  const member = await club.person('member', { phone: '+13125550101' });
  for (const topic of ['announcements', 'marketing'])
    await must(member.put('/api/me/preferences', { topic, channel: 'sms', enabled: true }));
  const announce = (marketing = false) =>
    must(
      club.manager.post('/api/announcements', {
        title: 'We’re open',
        body: '“All” day — 6–10.',
        push: true,
        marketing,
      }),
    ).then(club.catchUp);
  return { club, twilio, member, announce };
}

test('a member who opted in is texted, until their number changes', async () => {
  const { club, twilio, member, announce } = await textingClub();
  await announce();
  expect(twilio.sent).toEqual([
    {
      path: '/2010-04-01/Accounts/AC123/Messages.json',
      To: '+13125550101',
      From: '+13125550199',
      Body: `Test Club: We're open. "All" day - 6-10. Reply STOP to opt out.`,
    },
  ]);
  await must(club.manager.patch(`/api/members/${member.id}`, { phone: '312 555 0102' }));
  await announce();
  expect(twilio.sent).toHaveLength(1);
});

test('after STOP the number is not tried again, and the member is told why', async () => {
  const { club, twilio, member, announce } = await textingClub();
  twilio.refusal = { status: 400, code: 21610, message: 'Attempt to send to unsubscribed recipient' };
  await announce();
  twilio.refusal = undefined;
  club.advance(1440);
  await announce();
  expect([twilio.sent, (await must(member.get('/api/me/preferences'))).sms]).toEqual([[], 'stopped']);
});

test.each([
  [{ status: 429, code: 20429 }, 1],
  [{ status: 400, code: 21211 }, 0],
  [{ status: 504, code: 20504 }, 0],
])('after %o, a later try sends %i', async (refusal, sent) => {
  const { club, twilio, announce } = await textingClub();
  twilio.refusal = refusal;
  await announce();
  expect(await failuresOf(club)).toMatchObject([{ channel: 'sms', error: `Twilio error ${refusal.code}` }]);
  twilio.refusal = undefined;
  club.advance(1);
  await club.catchUp();
  expect(twilio.sent).toHaveLength(sent);
});

test('a marketing text waits for the morning', async () => {
  const { club, twilio, announce } = await textingClub();
  club.setTime('2027-03-08T21:00');
  await announce(true);
  expect(twilio.sent).toEqual([]);
  club.setTime(`${TOMORROW}T09:00`);
  await club.catchUp();
  expect(twilio.sent).toHaveLength(1);
});

test.each([
  [{ status: 'delivered' }, []],
  [{ status: 'undelivered', error_code: 30034 }, [{ error: 'Twilio error 30034', retryAt: null }]],
])('an accepted text that ends %o is not sent again, and managers see a failure', async (receipt, failures) => {
  const { club, twilio, announce } = await textingClub();
  twilio.receipt = receipt;
  await announce();
  club.advance(15);
  await club.catchUp();
  expect([twilio.sent.length, await failuresOf(club)]).toMatchObject([1, failures]);
});
