import { test } from 'vitest';
import { expectAccessible, openDemo } from '../support/tour';

test('every screen for progress, videos and coaching meets WCAG 2.2 AA', async () => {
  const { visit, signIn } = await openDemo();
  const member = await signIn('member');
  await expectAccessible(await visit(member, '/api/health'), [
    ...['overview', 'workouts', 'meals', 'weight'].map((view) => `/progress?view=${view}`),
    '/progress/records',
    '/progress/sources',
    '/challenges',
    '/trainer',
    '/videos',
    `/chat/${member.id}`,
    `/challenges/${await member.first('/api/challenges', ({ mine }) => mine)}`,
    `/videos/${await member.first('/api/videos')}`,
  ]);
  await expectAccessible(await visit(await signIn('trainer'), '/api/health'), [
    '/clients',
    ...['chat', 'logs', 'results', 'edit'].map((view) => `/clients/${member.id}?view=${view}`),
    '/teaching',
  ]);
});
