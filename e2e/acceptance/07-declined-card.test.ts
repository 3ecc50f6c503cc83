import { expect, test } from 'vitest';
import { addProgram, GOOD_CARD } from '../../apps/server/test/money';
import { fill, follow, press, see } from '../support/actions';
import { openSite, screenshot } from '../support/browser';

async function enterCard(page, button, number) {
  await press(page, button);
  await fill(page, { 'Card number': number, 'Expiry month': '12', 'Expiry year': '2035', 'Security code': '123' });
  await press(page, 'Save card');
}

test('with a card that declines, a priced league makes no registration, and a failed transaction shows why', async () => {
  const { club, visit } = await openSite();
  await club.settings({ testPayments: true });
  await addProgram(club);
  const phone = await visit(await club.person(), '/book?what=programs');
  await follow(phone, /League/);
  await press(phone, 'Register · $120.00');
  await enterCard(phone, 'Add a card', '4000 0000 0000 0341');
  await press(phone, 'Pay $120.00');
  await see(phone, 'The card was declined.');
  await screenshot(phone, 'pay-declined');
  expect(await club.rows('select from program_registrations')).toEqual([]);

  await enterCard(phone, 'Change card', GOOD_CARD);
  await see(phone, 'Visa ending 4242');
  await press(phone, 'Pay $120.00');
  await see(phone, /^Receipt \d+/);
  await phone.goto('/account/transactions');
  await phone.getByRole('link', { name: /League.*The card was declined.*Failed/ }).waitFor();
  expect(await phone.evaluate(() => JSON.stringify(localStorage))).not.toMatch(/0341|4242/);
});
