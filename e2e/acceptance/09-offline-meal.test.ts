import { expect, test } from 'vitest';
import { log, logsOf } from '../../apps/server/test/training';
import { fill, keptOffline, logMeal, press, see, seeNoMore } from '../support/actions';
import { openSite, screenshot } from '../support/browser';

test('in airplane mode a meal shows as pending, survives a restart, and syncs on reconnecting', async () => {
  const { club, visit } = await openSite();
  const member = await club.person();
  await log(member, 'nutrition', { name: 'Porridge', calories: 300 });
  const phone = await visit(member, '/', { serviceWorkers: 'allow' });
  await keptOffline(phone, 'Porridge');
  await phone.context().setOffline(true);
  await phone.goto('/progress?view=meals');
  await see(phone, 'Porridge');
  await logMeal(phone, 'Soup', '3750');
  await phone.reload();
  await press(phone, /Soup.*Pending/);
  await fill(phone, { Calories: '375' });
  await press(phone, 'Save meal');
  await see(phone, '675 kcal');
  await screenshot(phone, 'meal-pending');
  expect(await logsOf(member, 'nutrition')).toHaveLength(1);
  await phone.context().setOffline(false);
  await seeNoMore(phone, 'Pending');
  await see(phone, 'Soup');
  expect((await logsOf(member, 'nutrition')).map(({ calories }) => calories).sort()).toEqual([300, 375]);
});
