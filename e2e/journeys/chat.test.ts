import { expect, test } from 'vitest';
import { must } from '../../apps/server/test/club';
import { coachedMember, PLAN, say } from '../../apps/server/test/training';
import { fill, follow, press, see, seeNoMore, signInThroughScreen } from '../support/actions';
import { openSite } from '../support/browser';

test('two browsers chat live, a failed message keeps its text, and a former trainer’s open chat closes', async () => {
  const { club, visit } = await openSite();
  const { member, trainer } = await coachedMember(club);
  const [phone, studio] = [await visit(member), await visit(trainer, `/clients/${member.id}`, { size: 'desktop' })];
  await fill(studio, { Message: 'How was <b>today</b>?' });
  await studio.keyboard.press('Enter');
  await follow(phone, /1 unread message/);
  await see(phone, 'How was <b>today</b>?');
  await see(studio, '· Read');
  await phone.context().setOffline(true);
  await fill(phone, { Message: 'Hard work' });
  await press(phone, 'Send');
  await see(phone, "Not sent. You're offline");
  await phone.context().setOffline(false);
  await phone.reload();
  await expect.poll(() => phone.getByRole('textbox').inputValue()).toBe('Hard work');
  await press(phone, 'Send');
  await see(studio, 'Hard work');

  await press(studio, 'Report');
  await press(studio, 'Report this message');
  await fill(studio, { Reason: 'A test' });
  await press(studio, 'Send report');
  await see(studio, 'Reported to the managers');
  const office = await visit(club.manager, '/manage/reported');
  await press(office, 'Leave it');
  await see(office, 'Nothing is reported');
  await press(phone, 'Block');
  await press(phone.getByRole('dialog'), 'Block');
  await see(studio, 'This chat is blocked.');

  await must(club.manager.patch(`/api/members/${member.id}`, { trainerId: null }));
  await see(studio, 'This is not one of your clients.');
  await seeNoMore(studio, 'Hard work');
});

test('scrolling back fetches earlier messages', async () => {
  const { club, visit } = await openSite();
  const { member, trainer } = await coachedMember(club);
  for (let index = 0; index < 52; index++) await say(index % 2 ? member : trainer, member, `Line ${index}.`);
  const phone = await visit(member, `/chat/${member.id}`);
  await phone.getByText('Line 51.').hover();
  await expect.poll(() => phone.mouse.wheel(0, -2000).then(() => phone.getByText('Line 0.').count())).toBe(1);
});

test('when A signs out and B signs in, that phone has nothing of A’s training, and hears only B’s trainer', async () => {
  const { club, visit } = await openSite();
  const [a, b] = [await coachedMember(club), await coachedMember(club)];
  await must(a.trainer.put(`/api/coaching/${a.member.id}/plan`, { ...PLAN, title: 'Private plan' }));
  await must(a.member.delete('/api/me/push-queue'));
  const phone = await visit(a.member, '/trainer');
  await see(phone, 'Private plan');
  await follow(phone, /Your trainer/);
  await fill(phone, { Message: 'Private draft' });
  await follow(phone, 'Account');
  await press(phone, 'Sign out');
  await signInThroughScreen(phone, b.member.email);
  await follow(phone, 'Trainer');
  await follow(phone, /Your trainer/);
  await say(a.trainer, a.member, 'Private message');
  await say(b.trainer, b.member, 'Welcome');
  await see(phone, 'Welcome');
  expect(await phone.evaluate(() => document.body.textContent + JSON.stringify(localStorage))).not.toMatch(
    /Private|New message/,
  );
  expect((await must(a.trainer.get(`/api/chats/${a.member.id}/messages`))).items).toMatchObject([{ readAt: null }]);
});
