import { expect, test } from 'vitest';
import { PASSWORD } from '../../apps/server/test/club';
import { addClass } from '../../apps/server/test/steps';
import { see, sheetCloses } from '../support/actions';
import { openSite } from '../support/browser';

const MOST_TABS = 60;

/** Presses Tab until the control has the focus, and then `key`. */
async function tabTo(control, key = 'Enter') {
  const { keyboard } = control.page();
  await control.waitFor();
  const focused = () => control.evaluate((element) => element === document.activeElement);
  for (let tabs = 0; tabs < MOST_TABS && !(await focused()); tabs++) await keyboard.press('Tab');
  expect(await focused(), String(control)).toBe(true);
  if (key) await keyboard.press(key);
}

test('with only a keyboard, a member signs in, books a class, backs out of cancelling, and cancels', async () => {
  const { club, visit } = await openSite();
  const member = await club.person();
  await addClass(club);
  const page = await visit(undefined, '/', { size: 'desktop' });
  const control = (role, name) => page.getByRole(role, { name, exact: typeof name === 'string' }).last();

  await tabTo(page.getByLabel('E-mail', { exact: true }), null);
  await page.keyboard.type(member.email);
  await tabTo(page.getByLabel('Password', { exact: true }), null);
  await page.keyboard.type(`${PASSWORD}\n`);

  await tabTo(control('link', 'Book a class'));
  await tabTo(control('radio', 'Tomorrow'), 'Space');
  await tabTo(control('link', /Spin/));
  await tabTo(control('button', 'Register'), 'Space');
  await see(page, 'You’re booked. See you there.');

  await tabTo(control('link', 'Home'));
  await tabTo(control('button', 'My bookings'));
  await tabTo(control('button', 'Cancel Spin'));
  await tabTo(control('button', 'Cancel booking'), 'Escape');
  await sheetCloses(page);
  await page.keyboard.press('Enter');
  await tabTo(control('button', 'Cancel booking'));
  await expect.poll(() => control('button', 'Cancel Spin').count()).toBe(0);
});
