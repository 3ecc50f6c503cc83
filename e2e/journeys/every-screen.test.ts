import { expect, test } from 'vitest';
import { prepareDemo } from '../../apps/server/src/demo-club';
import { must, PASSWORD } from '../../apps/server/test/club';
import { bookingsOf } from '../../apps/server/test/steps';
import { accessibilityViolations, openSite, screenshot } from '../support/browser';

async function demoPaths(member, manager) {
  const bookings = await bookingsOf(member);
  const idOf = (kind) => bookings.find((booking) => booking.kind === kind).id;
  const [news] = (await must(member.get('/api/announcements'))).items;
  const { id } = await must(member.get('/api/me'));
  const [program] = (await must(member.get('/api/programs'))).items;
  const [payment] = (await must(member.get('/api/me/transactions'))).items;
  const staffPaths = [
    'members',
    `members/${id}`,
    'timetable',
    'programs',
    'payments',
    'dues',
    'court-sheet',
    'courts',
    'closures',
    'announcements',
    'import',
    'messaging',
    'settings',
  ];
  return [
    [undefined, ['/sign-in', '/set-up?token=x']],
    [
      member,
      [
        '/',
        '/card',
        '/book',
        '/book?what=courts',
        `/classes/${idOf('class')}`,
        `/reservations/${idOf('court')}`,
        '/book?what=programs',
        `/programs/${program.id}`,
        '/packs',
        '/account/billing',
        '/account/transactions',
        `/transactions/${payment.id}`,
        '/bookings',
        '/inbox',
        '/account',
        '/account/check-ins',
        '/account/preferences',
        '/account/calendar',
        `/announcements/${news.id}`,
      ],
    ],
    [manager, ['/desk', '/manage', `/rosters/${idOf('class')}`, ...staffPaths.map((path) => `/manage/${path}`)]],
  ];
}

// This also leaves a picture of each screen in screenshots/, for a person to look at.
test.each([
  ['phone', 'light'],
  ['phone', 'dark'],
  ['desktop', 'light'],
  ['desktop', 'dark'],
])('every screen of the demo meets WCAG 2.2 AA on a %s, %s', async (size, colorScheme) => {
  const { club, visit } = await openSite({ setUp: false, now: '2027-03-08T10:40' });
  await prepareDemo(club.app, 300, PASSWORD);
  const signIn = async (login) => {
    const { token } = await must(
      club.anonymous.post('/api/sessions', { email: `${login}@demo.example`, password: PASSWORD }),
    );
    return { token, ...club.as({ token }) };
  };
  const violations = [];
  for (const [person, paths] of await demoPaths(await signIn('member'), await signIn('manager'))) {
    const page = await visit(person, '/api/health', { size, colorScheme });
    for (const path of paths) {
      await page.goto(path, { waitUntil: 'networkidle' });
      await page.getByRole('heading', { level: 1 }).waitFor();
      await expect.poll(() => page.getByRole('progressbar', { name: 'Loading' }).count()).toBe(0);
      await screenshot(page, `${size}-${colorScheme}${path.replace(/[\da-f-]{36}/, 'one').replace(/\W+/g, '-')}`);
      violations.push(...(await accessibilityViolations(page)).map((violation) => `${path} ${violation}`));
    }
  }
  expect(violations).toEqual([]);
});
