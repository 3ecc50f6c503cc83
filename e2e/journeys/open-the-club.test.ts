import { expect, test } from 'vitest';
import { contextOf } from '../../apps/server/src/core/club/current-club';
import { startBackground } from '../../apps/server/src/core/jobs/background';
import { features } from '../../apps/server/src/feature-list';
import { issueLink } from '../../apps/server/src/features/accounts/links';
import { PASSWORD } from '../../apps/server/test/club';
import { fixture } from '../../apps/server/test/steps';
import {
  addClassThroughScreen,
  addCourtThroughScreen,
  bookClassAndCourt,
  chooseFile,
  fill,
  follow,
  press,
  scanWithCamera,
  see,
  signInThroughScreen,
} from '../support/actions';
import { openSite, screenshot } from '../support/browser';

test('an empty club is set up, imports 5,000 members, and one of them checks in and books', async () => {
  const { club, visit } = await openSite({ setUp: false });
  club.closers.push(startBackground(club.app, features));
  const { url } = await issueLink(await contextOf(club.app), 'set-up', null);

  const desk = await visit(undefined, url, { size: 'desktop' });
  await fill(desk, {
    'Club name': 'Oak Hill',
    'First name': 'Ida',
    'Last name': 'Marsh',
    'E-mail': 'ida@example.com',
    Password: PASSWORD,
  });
  await press(desk, 'Open the club');
  await see(desk, 'Get your club ready');

  await follow(desk, /Bring in your members/);
  await chooseFile(desk, 'Choose a file', {
    name: 'members.csv',
    mimeType: 'text/csv',
    buffer: fixture('members-5000.csv'),
  });
  await see(desk, 'Currently Active · 4,254 rows');
  await screenshot(desk, 'import-preview');
  await press(desk, 'Import 5,000 members');
  await see(desk, 'Import finished');

  await follow(desk, 'Members');
  await fill(desk, { 'Search by name, number or e-mail': '102976' });
  await follow(desk, /Tariq Núñez.*0010 2976/);
  await press(desk, 'Show activation QR code');
  const activationUrl = await desk.getByLabel('Link', { exact: true }).inputValue();
  await press(desk, 'Close');

  await follow(desk, 'Courts');
  await addCourtThroughScreen(desk, 'Squash 1');
  await follow(desk, 'Timetable');
  await addClassThroughScreen(desk, 'Evening Spin', 'Ida Marsh');

  const phone = await visit(undefined, activationUrl);
  await see(phone, 'Welcome, Tariq');
  await fill(phone, { Password: 'my own drop shot' });
  await press(phone, 'Activate my account');
  await follow(phone, 'Account');
  await press(phone, 'Sign out');
  await signInThroughScreen(phone, 'tariq.nunez102976@example.com', 'my own drop shot');

  await follow(phone, /Membership card/);
  await follow(desk, 'Front desk');
  await scanWithCamera(desk, phone);
  await desk
    .getByRole('alert')
    .filter({ hasText: /Allowed.*Tariq Núñez/ })
    .waitFor();
  await screenshot(desk, 'desk-allowed');

  await press(phone, 'Back');
  await bookClassAndCourt(phone, 'Evening Spin', 'Squash 1');
  expect(await club.rows('select kind from agenda_entries order by 1')).toEqual([{ kind: 'class' }, { kind: 'court' }]);
});
