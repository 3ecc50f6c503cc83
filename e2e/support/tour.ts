import { expect } from 'vitest';
import { prepareDemo } from '../../apps/server/src/demo-club';
import { must, PASSWORD } from '../../apps/server/test/club';
import { itemsAt } from '../../apps/server/test/training';
import { accessibilityViolations, openSite, SIZES, screenshot } from './browser';

/** The demo club, and a way to sign in to it. */
export async function openDemo() {
  const site = await openSite({ setUp: false, now: '2027-03-18T10:40' });
  await prepareDemo(site.club.app, 120, PASSWORD);
  async function signIn(login) {
    const { token } = await must(
      site.club.anonymous.post('/api/sessions', { email: `${login}@demo.example`, password: PASSWORD }),
    );
    const caller = site.club.as({ token });
    return {
      ...caller,
      token,
      id: (await must(caller.get('/api/me'))).id,
      first: async (url, pick = () => true) => (await itemsAt(caller, url)).find(pick).id,
    };
  }
  return { ...site, signIn };
}

const TEXT = { light: 'rgb(21, 32, 27)', dark: 'rgb(237, 242, 239)' };

/** Checks each screen at both widths and in both themes, and leaves its pictures in screenshots/ for a person to look at. */
export async function expectAccessible(page, paths, prefix = '') {
  const violations = [];
  for (const path of paths) {
    await page.goto(path, { waitUntil: 'networkidle' });
    for (const [size, viewport] of Object.entries(SIZES)) {
      await page.setViewportSize(viewport);
      await page.getByRole('heading', { level: 1 }).waitFor();
      await expect.poll(() => page.getByRole('progressbar', { name: 'Loading' }).count()).toBe(0);
      for (const colorScheme of ['light', 'dark']) {
        await page.emulateMedia({ colorScheme });
        await expect
          .poll(() => page.getByRole('heading', { level: 1 }).evaluate((heading) => getComputedStyle(heading).color), {
            interval: 10,
          })
          .toBe(TEXT[colorScheme]);
        // The themes differ in nothing but colour.
        const found = await accessibilityViolations(page, colorScheme === 'dark' ? ['color-contrast'] : undefined);
        violations.push(...found.map((violation) => `${path} ${size} ${colorScheme} ${violation}`));
        await screenshot(
          page,
          `${prefix}${size}-${colorScheme}${path.replace(/[\da-f-]{36}/, 'one').replace(/\W+/g, '-')}`,
        );
      }
    }
  }
  expect(violations).toEqual([]);
}
