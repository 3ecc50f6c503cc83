import { expect, test } from 'vitest';
import { must } from '../../apps/server/test/club';
import { addProgram, ledgerOf, payer } from '../../apps/server/test/money';
import { addClass } from '../../apps/server/test/steps';
import { itemsAt } from '../../apps/server/test/training';
import { fill, follow, openMyBookings, press, scanWithCamera, see, seeNoMore, sheetCloses } from '../support/actions';
import { openSite, screenshot } from '../support/browser';

test('the desk builds a household, and the parent signs, shows the card, and books and pays for the child’s lesson', async () => {
  const { club, visit } = await openSite();
  await club.settings({ testPayments: true });
  const [parent, child] = [
    await payer(club),
    await must(club.manager.post('/api/members', { firstName: 'Sam', lastName: 'Small', birthDate: '2016-05-01' })),
  ];
  await addProgram(club, { kind: 'lesson', title: 'Junior lesson', priceCents: 3000 });
  await addClass(club, { title: 'Mini tennis' });
  const office = await visit(club.manager, '/manage/documents', { size: 'desktop' });
  await press(office, 'Edit Waiver');
  await fill(office, { Text: 'I play at my own risk.' });
  await press(office, 'Publish');
  await sheetCloses(office);
  await office.goto(`/manage/members/${parent.id}`);
  await fill(office, { 'Add to the household by name or number': 'Sam' });
  await press(office, /Sam Small/);
  await see(office, 'Dependant');

  const phone = await visit(parent);
  await follow(phone, /Sign the club’s waiver/);
  await phone.getByRole('status').filter({ hasText: 'not signed for Sam' }).getByRole('button').click();
  await fill(phone, { 'Your full name': 'Pat Small' });
  await press(phone, 'I agree and sign');
  await seeNoMore(phone, 'not signed for Sam');
  await follow(phone, 'Home');
  await press(phone, 'Sam', 'radio');
  await follow(phone, /Membership card/);
  await follow(office, 'Front desk');
  await scanWithCamera(office, phone);
  await see(office, 'Allowed');
  await see(office, 'Sam Small');
  await follow(phone, 'Book');
  await press(phone, 'Tomorrow', 'radio');
  await follow(phone, /Mini tennis/);
  await press(phone, 'Register');
  await see(phone, 'You’re booked');
  await follow(phone, 'Book');
  await press(phone, 'Programs', 'tab');
  await follow(phone, /Junior lesson/);
  await press(phone, 'Register · $30.00');
  await press(phone, 'Pay $30.00');
  await see(phone, /^Receipt \d+/);
  await openMyBookings(phone);
  await see(phone, 'Junior lesson');
  await screenshot(phone, 'family');
  await press(phone, 'Back to me');
  await see(phone, 'No bookings yet');
  expect([await ledgerOf(parent), (await itemsAt(parent, `/api/bookings?memberId=${child.id}`)).length]).toEqual([
    ['3000 paid'],
    2,
  ]);
});
