import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { chromium } from 'playwright-core';
import { expect, onTestFinished } from 'vitest';
import { openClub, ZONE } from '../../apps/server/test/club';
import { scratchFolder } from '../../apps/server/test/database';

export const SIZES = { phone: { width: 390, height: 844 }, desktop: { width: 1280, height: 860 } };
const FRAME = { width: 640, height: 480 };
const axeSource = readFileSync(createRequire(import.meta.url).resolve('axe-core/axe.min.js'), 'utf8');

let launched: ReturnType<typeof launch> | undefined;

function writeFrame(file, luma) {
  const header = `YUV4MPEG2 W${FRAME.width} H${FRAME.height} F10:1 Ip A1:1 C420jpeg\nFRAME\n`;
  writeFileSync(file, Buffer.concat([Buffer.from(header), luma, Buffer.alloc(luma.length / 2, 128)]));
}

async function launch() {
  const cameraFile = `${scratchFolder()}.y4m`;
  writeFrame(cameraFile, Buffer.alloc(FRAME.width * FRAME.height));
  const args = ['--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${cameraFile}`];
  return { cameraFile, browser: await chromium.launch({ executablePath: process.env.CHROMIUM_PATH, args }) };
}

/** A club that is being served, and a way to visit it. Any console error or request to another host fails the test. */
export async function openSite(options = {}) {
  const club = await openClub(options);
  const url = await club.listen();
  launched ??= launch();
  const { browser } = await launched;
  const problems = [];
  club.closers.push(() => expect(problems).toEqual([]));

  /** Opens `path` on a device of its own, signed in as `person` if one is given. */
  async function visit(person, path = '/', { size = 'phone', ...device } = {}) {
    const context = await browser.newContext({
      baseURL: url,
      viewport: SIZES[size],
      serviceWorkers: 'block',
      timezoneId: ZONE,
      ...device,
    });
    context.setDefaultTimeout(30_000);
    const page = await context.newPage();
    // A refused or offline request is logged by the browser itself, and is something that tests provoke.
    page.on(
      'console',
      (message) =>
        message.type() === 'error' &&
        !/status of 4\d\d|net::ERR_|^WebSocket connection/.test(message.text()) &&
        problems.push(message.text()),
    );
    page.on('pageerror', (error) => problems.push(error.stack));
    context.on(
      'request',
      (request) =>
        /^https?:/.test(request.url()) &&
        !request.url().startsWith(url) &&
        problems.push(`Request to ${request.url()}`),
    );
    onTestFinished(async ({ task }) => {
      if (task.result?.state === 'fail')
        await screenshot(page, `failed-${task.name.replace(/\W+/g, '-').slice(0, 40)}-${browser.contexts().length}`);
      await context.close();
    });
    if (person) {
      await context.addCookies([{ name: 'club-session', value: person.token, url, httpOnly: true }]);
      await page.goto('/api/health');
      await page.evaluate(() => localStorage.setItem('club-session', '{"id":"test"}'));
    }
    await page.goto(path);
    return page;
  }
  return { club, url, visit };
}

export async function screenshot(page, name) {
  mkdirSync('screenshots', { recursive: true });
  await page.screenshot({ path: `screenshots/${name}.png` });
}

/** What the next camera to be opened will see: this part of a page, exactly as it is drawn. */
export async function holdUpToCamera(locator) {
  const png = (await locator.screenshot()).toString('base64');
  const luma = await locator.page().evaluate(
    async ({ png, width, height }) => {
      const image = await createImageBitmap(await (await fetch(`data:image/png;base64,${png}`)).blob());
      const canvas = new OffscreenCanvas(width, height).getContext('2d');
      canvas.drawImage(image, (width - image.width) / 2, (height - image.height) / 2);
      return btoa(
        Array.from(
          canvas.getImageData(0, 0, width, height).data.filter((_, index) => index % 4 === 1),
          (value) => String.fromCharCode(value),
        ).join(''),
      );
    },
    { png, ...FRAME },
  );
  writeFrame((await launched).cameraFile, Buffer.from(luma, 'base64'));
}

export async function accessibilityViolations(page, rules = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa']) {
  if (await page.evaluate(() => !window.axe)) await page.evaluate(axeSource);
  const { violations } = await page.evaluate(
    (runOnly) => window.axe.run({ runOnly, resultTypes: ['violations'] }),
    rules,
  );
  return violations.flatMap(({ id, nodes }) =>
    nodes.slice(0, 2).map(({ html }) => `${id}: ${html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 160)}`),
  );
}
