import { expect, test } from 'vitest';
import { errorOf, must } from '../../../test/club';
import { addFamily } from '../../../test/family';
import { openPayingClub } from '../../../test/money';

test('a missing waiver is flagged at the desk, a guardian signs for a minor, and a new version asks again', async () => {
  const club = await openPayingClub();
  const { parent, child } = await addFamily(club);
  const flagged = async () =>
    (await must(club.manager.post('/api/check-ins', { memberNumber: child.memberNumber }))).waiverMissing;
  const publishWaiver = (body) => must(club.manager.put('/api/documents/waiver', { body }));
  const signAs = (who) => who.post('/api/waivers', { version: 1, name: 'Pat', memberId: child.id });
  expect(await flagged()).toBe(false);
  await publishWaiver('First');
  expect([await flagged(), await errorOf(signAs(child))]).toEqual([true, 'forbidden']);
  await must(signAs(parent));
  await publishWaiver('First');
  expect(await flagged()).toBe(false);
  await publishWaiver('Second');
  expect([await flagged(), await errorOf(signAs(parent))]).toEqual([true, 'waiver_changed']);
});

test('the desk records a signed paper, and an earlier version can still be read', async () => {
  const club = await openPayingClub();
  const [member, desk] = [await club.person(), await club.person('desk')];
  for (const body of ['First', 'Second']) await must(club.manager.put('/api/documents/waiver', { body }));
  await must(desk.post('/api/waivers', { version: 2, name: 'Pat', memberId: member.id }));
  expect([
    (await must(member.get('/api/waivers'))).items,
    (await must(club.anonymous.get('/api/documents/waiver?version=1'))).body,
    await errorOf(club.anonymous.get('/api/documents/waiver?version=3')),
  ]).toMatchObject([[{ state: 'signed', signedName: 'Pat', onPaper: true }], 'First', 'not_found']);
});
