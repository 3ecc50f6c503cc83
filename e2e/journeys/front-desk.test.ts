import { expect, test } from 'vitest';
import { cardCode } from '../../apps/server/test/steps';
import { press, see, seeNoMore } from '../support/actions';
import { openSite } from '../support/browser';

test('the desk takes a keyboard scanner, a number and a name, and never says Denied when it is cut off', async () => {
  const { club, visit } = await openSite();
  const [a, b] = await club.people(2);
  const named = await club.person('member', { firstName: 'José', lastName: 'Núñez' });
  const desk = await visit(await club.person('desk'), '/desk', { size: 'desktop' });
  const banner = (text) => desk.getByRole('alert').filter({ hasText: text }).waitFor();
  const scan = (code) => desk.keyboard.type(`${code}\n`);

  await press(desk, 'Use camera');
  await see(desk, 'The camera is not available');
  await scan('https://pizza.example/menu');
  await banner('Denied: not a club card');
  for (const who of [a, a, a, b]) await scan(await cardCode(club, who));
  await banner(new RegExp(`^Allowed(?!,).*${b.lastName}`));
  expect(await club.rows('select from check_ins where counted')).toHaveLength(2);

  await scan(a.memberNumber);
  await banner('Allowed, already checked in at 8:00 am');
  await desk.keyboard.type('nunez');
  await press(desk, /José Núñez/);
  await banner(/Allowed.*José/);

  await desk.context().setOffline(true);
  await scan(named.memberNumber);
  await banner('Not checked');
  await seeNoMore(desk, 'Denied');
});
