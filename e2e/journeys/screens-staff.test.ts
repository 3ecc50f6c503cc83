import { readdirSync } from 'node:fs';
import { test } from 'vitest';
import { expectAccessible, openDemo } from '../support/tour';

test('every screen of the staff’s console meets WCAG 2.2 AA', async () => {
  const { visit, signIn } = await openDemo();
  const [member, manager] = [await signIn('member'), await signIn('manager')];
  const managed = readdirSync('apps/client/src/app/(club)/manage').map(
    (name) => `/manage/${name.replace(/(index)?\.tsx$/, '')}`,
  );
  await expectAccessible(await visit(manager, '/api/health'), [
    '/desk',
    ...managed,
    `/manage/members/${member.id}`,
    '/manage/reports?report=courts',
    '/manage/reports?report=owed',
    `/rosters/${await member.first('/api/bookings', ({ kind }) => kind === 'class')}`,
  ]);
});
