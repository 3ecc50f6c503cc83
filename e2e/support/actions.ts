import { expect } from 'vitest';
import { PASSWORD } from '../../apps/server/test/club';
import { holdUpToCamera } from './browser';

const exactly = (name) => ({ name, exact: typeof name === 'string' });

// The last match is the one on top: a dialog comes after the screen that it covers.
export async function press(page, name, role = 'button') {
  await page.getByRole(role, exactly(name)).last().click();
}

export const follow = (page, name) => press(page, name, 'link');

export async function fill(page, values) {
  for (const [label, value] of Object.entries(values))
    await page.getByLabel(label, { exact: true }).filter({ visible: true }).last().fill(value);
}

export async function see(page, text) {
  const found = page.getByText(text, { exact: false }).filter({ visible: true }).first();
  await found.waitFor();
  expect(await found.isVisible()).toBe(true);
}

export const seeNoMore = (page, text) =>
  expect.poll(() => page.getByText(text).filter({ visible: true }).count()).toBe(0);

export const sheetCloses = (page) => expect.poll(() => page.getByRole('dialog').count()).toBe(0);

export async function signInThroughScreen(page, email, password = PASSWORD) {
  await fill(page, { 'E-mail': email, Password: password });
  await press(page, 'Sign in');
}

export async function chooseFile(page, button, file) {
  const chooser = page.waitForEvent('filechooser');
  await press(page, button);
  await (await chooser).setFiles(file);
}

export const cardCodeOn = (page) => page.getByRole('img', { name: 'Check-in code' });

export async function scanWithCamera(desk, phone) {
  await holdUpToCamera(cardCodeOn(phone));
  await desk.context().grantPermissions(['camera']);
  await press(desk, 'Use camera');
}

export async function addCourtThroughScreen(page, name) {
  await press(page, 'Add court');
  await fill(page, { Name: name, Closes: '10 pm' });
  await press(page, 'Squash', 'checkbox');
  await page.getByRole('dialog').getByRole('button', { name: 'Add court' }).click();
  await sheetCloses(page);
}

/** Tomorrow at 6:30 pm. `more` can change the form before it is sent. */
export async function addClassThroughScreen(page, title, instructor, more = async () => undefined) {
  await press(page, 'Add class');
  await fill(page, { Title: title, Room: 'Studio A', 'Starts: time': '6:30 pm' });
  await press(page, instructor, 'radio');
  await more();
  await page.getByRole('dialog').getByRole('button', { name: 'Add class' }).click();
  await sheetCloses(page);
}

/** From Home. */
export async function bookClassAndCourt(page, title, court) {
  await follow(page, 'Book a class');
  await press(page, 'Tomorrow', 'radio');
  await follow(page, new RegExp(title));
  await press(page, 'Register');
  await see(page, 'You’re booked. See you there.');
  await follow(page, 'Home');
  await follow(page, 'Book a court');
  await press(page, `${court} at 10:00 am`);
  await press(page, 'Confirm');
  await see(page, 'Your court is booked.');
  await openMyBookings(page);
  await see(page, `Today 10:00 am · ${court}`);
  await see(page, 'Tomorrow 6:30 pm · Studio A');
}

export async function logMeal(page, name, calories = '400') {
  await press(page, 'Log a meal');
  await fill(page, { 'What you ate': name, Calories: calories });
  await press(page, 'Save meal');
  await sheetCloses(page);
}

/** Waits until the app can start with no network, with the reply from `path` stored. */
export const keptOffline = (page, path) =>
  expect
    .poll(() =>
      page.evaluate(
        (wanted) => Boolean(navigator.serviceWorker.controller) && localStorage.getItem('club-cache')?.includes(wanted),
        path,
      ),
    )
    .toBe(true);

export async function openMyBookings(page) {
  await follow(page, 'Home');
  await press(page, 'My bookings');
}
