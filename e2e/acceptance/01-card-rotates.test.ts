import { expect, test } from 'vitest';
import { cardCodeOn, scanWithCamera, see } from '../support/actions';
import { openSite } from '../support/browser';

test('after 61 seconds the QR has changed, and a scan of it, in dark mode too, is Allowed', async () => {
  const { club, visit } = await openSite();
  const phone = await visit(await club.person(), '/api/health', { colorScheme: 'dark' });
  await phone.clock.install();
  await phone.goto('/card');
  const before = await cardCodeOn(phone).innerHTML();
  club.advance(61 / 60);
  await phone.clock.fastForward(61_000);
  await expect.poll(() => cardCodeOn(phone).innerHTML()).not.toBe(before);

  const desk = await visit(await club.person('desk'), '/desk', { size: 'desktop' });
  await scanWithCamera(desk, phone);
  await see(desk, 'Allowed');
  expect(await club.rows('select method from check_ins where counted')).toEqual([{ method: 'qr' }]);
});
