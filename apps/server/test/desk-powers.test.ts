import { expect, test } from 'vitest';
import { signedUrl } from './access-things';
import { must, openClub, PASSWORD } from './club';
import { turnDuesOn } from './family';
import { accountOf, openPayingClub } from './money';
import { TOMORROW } from './steps';
import { TODAY } from './training';

test('the desk reaches a manager’s powers by no side path', async () => {
  const club = await openPayingClub();
  const [desk, member] = [
    await club.person('desk'),
    await club.person('member', { membershipType: 'Adult', joinedOn: '2026-03-08' }),
  ];
  const newManager = await must(
    club.manager.post('/api/members', { firstName: 'New', lastName: 'Boss', role: 'staff', staffLevel: 'manager' }),
  );
  await turnDuesOn(club);
  const [dues] = (await accountOf(member)).bills;
  const request = await must(club.manager.put('/api/membership/request', { kind: 'cancel', effectiveOn: TOMORROW }));
  const attempts = {
    'promote themselves': desk.patch(`/api/members/${desk.id}`, { staffLevel: 'manager' }),
    'promote a member': desk.patch(`/api/members/${member.id}`, { role: 'staff' }),
    'add a manager': desk.post('/api/members', { firstName: 'A', lastName: 'B', role: 'staff', staffLevel: 'manager' }),
    'activate a manager': desk.post(`/api/members/${newManager.id}/activation`),
    'redirect a manager’s reset link': desk.patch(`/api/members/${club.manager.id}`, {
      email: 'desk@elsewhere.example',
    }),
    'take over a member': desk.patch(`/api/members/${member.id}`, { email: 'desk@elsewhere.example' }),
    'adopt a manager': desk.post(`/api/members/${member.id}/household`, { memberId: club.manager.id }),
    'charge a manager as a payer': desk.post(`/api/members/${club.manager.id}/household`, { memberId: member.id }),
    'end a manager’s membership': desk.put(`/api/membership-requests/${request.id}`, { confirm: true }),
    'waive dues': desk.delete(`/api/bills/${dues.id}`),
    'sign their own export link': signedUrl({ club, caller: desk }, '/api/reports/members/export.csv').then(({ url }) =>
      desk.get(`${url}&from=${TODAY}&to=${TODAY}`),
    ),
  };
  for (const [name, reply] of Object.entries(attempts)) expect((await reply).status, name).toBe(403);
});

test('a link is built from the configured address, and a forwarded address is believed only from the club’s proxy', async () => {
  async function addressSeen(env) {
    const club = await openClub({ env: { CLUB_PUBLIC_URL: 'https://members.example', ...env } });
    const headers = {
      host: 'elsewhere.example',
      'x-forwarded-host': 'elsewhere.example',
      'x-forwarded-for': '203.0.113.9',
    };
    await must(club.anonymous.post('/api/password-resets', { email: club.manager.email }, { headers }));
    expect((await club.mail())[0].text).toContain('https://members.example/reset-password');
    const signIn = (password) =>
      club.anonymous.post('/api/sessions', { email: club.manager.email, password }, { headers });
    expect((await signIn(PASSWORD)).headers['set-cookie']).toMatch(/^__Host-.*HttpOnly; Secure; SameSite=Lax/);
    await signIn('wrong');
    const [{ address }] = await club.rows('select address from sign_in_failures');
    await club.close();
    return address;
  }
  expect([await addressSeen({}), await addressSeen({ CLUB_TRUST_PROXY: '127.0.0.1' })]).toEqual([
    '127.0.0.1',
    '203.0.113.9',
  ]);
});
