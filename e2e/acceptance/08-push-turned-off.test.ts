import { expect, test } from 'vitest';
import { fill, follow, press, see, sheetCloses } from '../support/actions';
import { openSite } from '../support/browser';

test('with announcement pushes off, a member gets no push but sees it in the list', async () => {
  const { club, visit } = await openSite();
  const [quiet, keen] = await club.people(2);
  const quietPhone = await visit(quiet, '/account/preferences');
  await see(quietPhone, 'SMS is not set up');
  await press(quietPhone, 'Announcements by Push', 'switch');
  await quietPhone.getByRole('switch', { name: 'Announcements by Push', checked: false }).waitFor();
  await follow(quietPhone, 'Home');
  const keenPhone = await visit(keen, '/account');
  await see(keenPhone, 'Sign out');

  const office = await visit(club.manager, '/manage/announcements', { size: 'desktop' });
  await press(office, 'New announcement');
  await fill(office, { Title: 'Sauna closed', Message: 'Until Friday.' });
  await press(office, 'Notify members', 'switch');
  await see(office, '3 in the inbox, 2 by push');
  await press(office, 'Publish');
  await sheetCloses(office);
  await club.catchUp();

  await keenPhone.getByRole('alert').filter({ hasText: 'Sauna closed' }).waitFor();
  await quietPhone.getByRole('button', { name: 'Inbox, 1 unread' }).waitFor();
  await press(quietPhone, 'See all announcements');
  await follow(quietPhone, /Sauna closed/);
  await see(quietPhone, 'Until Friday.');
  expect(await quietPhone.getByRole('alert').count()).toBe(0);
});
