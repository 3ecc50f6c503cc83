import { test } from 'vitest';
import { expectAccessible, openDemo } from '../support/tour';

test('every screen for signing in, booking and paying meets WCAG 2.2 AA', async () => {
  const { visit, signIn } = await openDemo();
  await expectAccessible(await visit(undefined, '/api/health'), ['/sign-in', '/set-up?token=x', '/legal/privacy']);
  const member = await signIn('member');
  const booked = (kind) => member.first('/api/bookings', (booking) => booking.kind === kind);
  await expectAccessible(await visit(member, '/api/health'), [
    '/',
    '/card',
    '/bookings',
    '/inbox',
    '/packs',
    '/waivers',
    '/find-court',
    '/partners',
    '/draw',
    '/account',
    ...['classes', 'programs', 'courts', 'play'].map((what) => `/book?what=${what}`),
    ...['billing', 'transactions', 'check-ins', 'preferences', 'calendar', 'membership', 'security', 'data'].map(
      (name) => `/account/${name}`,
    ),
    `/classes/${await booked('class')}`,
    `/reservations/${await booked('court')}`,
    `/matches/${await booked('match')}`,
    `/programs/${await member.first('/api/programs')}`,
    `/leagues/${await member.first('/api/leagues')}`,
    `/transactions/${await member.first('/api/me/transactions')}`,
    `/announcements/${await member.first('/api/announcements')}`,
  ]);
});
