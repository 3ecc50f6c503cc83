import { expect, test } from 'vitest';
import { scanWithCamera, see } from '../support/actions';
import { openSite } from '../support/browser';

test('a frozen member’s card is "Denied: frozen", and the scan is stored', async () => {
  const { club, visit } = await openSite();
  const phone = await visit(await club.person('member', { status: 'frozen' }), '/card');
  const desk = await visit(await club.person('desk'), '/desk');
  await scanWithCamera(desk, phone);
  await see(desk, 'Denied: frozen');
  expect((await club.rows('select result, reason from check_ins'))[0]).toEqual({ result: 'denied', reason: 'frozen' });
});
