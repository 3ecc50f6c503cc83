import { expect } from 'vitest';
import { prepareDemo } from '../../apps/server/src/demo-club';
import { must, PASSWORD } from '../../apps/server/test/club';
import { itemsAt } from '../../apps/server/test/training';
import { accessibilityViolations, openSite, SIZES, screenshot } from './browser';
import { brokenText, unreachableControls, withLargeText } from './page-checks';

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

/** Checks each screen at both widths, in both themes and with large text, and leaves its pictures in screenshots/. */
export async function expectAccessible(page, paths, prefix = '') {
  const [violations, large] = [[], await withLargeText(page)];
  for (const path of paths) {
    const name = path.replace(/[\da-f-]{36}/, 'one').replace(/\W+/g, '-');
    await Promise.all([page, large].map((tab) => tab.goto(path, { waitUntil: 'networkidle' })));
    for (const size of ['desktop', 'phone']) {
      await page.setViewportSize(SIZES[size]);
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
        await screenshot(page, `${prefix}${size}-${colorScheme}${name}`);
      }
    }
    const others = [...(await unreachableControls(page)), ...(await brokenText(large))];
    violations.push(...others.map((violation) => `${path} ${violation}`));
    await screenshot(large, `${prefix}large-text${name}`);
  }
  const sizeIn = (tab) =>
    tab.getByRole('heading', { level: 1 }).evaluate((heading) => Number.parseFloat(getComputedStyle(heading).fontSize));
  expect(await sizeIn(large)).toBeGreaterThan(1.5 * (await sizeIn(page)));
  expect(violations).toEqual([]);
}
