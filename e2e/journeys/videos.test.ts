import { expect, test } from 'vitest';
import { chooseFile, fill, follow, press, see, seeNoMore } from '../support/actions';
import { openSite, screenshot } from '../support/browser';

const timeIn = (page) => page.locator('video').evaluate((video) => video.currentTime);

test('a video found by equipment resumes, on another device, where it stopped', async () => {
  const { club, visit } = await openSite();
  const member = await club.person();
  const phone = await visit(member);
  await follow(phone, 'Videos');
  await press(phone, 'Kettlebell', 'radio');
  await fill(phone, { 'Search videos': 'squat' });
  await seeNoMore(phone, 'Back squat');
  await follow(phone, /Goblet squat/);
  await expect.poll(() => timeIn(phone)).toBeGreaterThan(0);
  await phone.locator('video').evaluate((video) => {
    video.pause();
    video.currentTime = 7.5;
  });
  await expect.poll(() => club.rows('select seconds from watch_positions')).toEqual([{ seconds: 7 }]);
  await screenshot(phone, 'video');
  const laptop = await visit(member, '/videos', { size: 'desktop' });
  await laptop.evaluate(() => document.addEventListener('seeked', ({ target }) => target.pause(), true));
  await follow(laptop, /Goblet squat.*0:07 of 0:12/);
  await expect
    .poll(() => laptop.locator('video').evaluate((video) => video.paused && Math.floor(video.currentTime)))
    .toBe(7);
});

test('a manager uploads a video that plays, and one whose file is gone shows an error', async () => {
  const { club, visit } = await openSite();
  const office = await visit(club.manager, '/manage/videos', { size: 'desktop' });
  await press(office, 'Add a video');
  await chooseFile(office, 'Choose a file', 'apps/server/assets/clips/plank.mp4');
  await fill(office, { Title: 'A warm-up & more' });
  await press(office, 'Upload video');
  await follow(office, /A warm-up & more.*0:12/);
  await expect.poll(() => office.locator('video').evaluate((video) => video.duration)).toBe(12);
  await office.route('**/file?*', (route) => route.fulfill({ status: 404 }));
  await office.reload();
  await see(office, 'This video could not be played');
  await office.unrouteAll();
  await press(office, 'Try again');
  await expect.poll(() => office.locator('video').evaluate((video) => video.duration)).toBe(12);
});
