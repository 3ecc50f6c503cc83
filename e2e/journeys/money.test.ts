import { fullName } from '@club/domain/format/names';
import { expect, test } from 'vitest';
import { addProgram, GOOD_CARD, ledgerOf, payer } from '../../apps/server/test/money';
import { fill, follow, press, see, sheetCloses } from '../support/actions';
import { openSite } from '../support/browser';

test('a lost reply reads "Checking your payment", and ends in one charge', async () => {
  const { club, visit } = await openSite();
  await club.settings({ testPayments: true });
  const member = await payer(club);
  const phone = await visit(member, `/programs/${(await addProgram(club)).id}`);
  await phone.route('**/registrations', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await press(phone, 'Register · $120.00');
  await press(phone, 'Pay $120.00');
  await see(phone, 'You will not be charged twice');
  await see(phone, /^Receipt \d+/);
  expect(await ledgerOf(member)).toEqual(['12000 paid']);
});

test('staff sell a pack for cash, schedule a lesson, refund a part, and turn dues on', async () => {
  const { club, visit } = await openSite();
  const [trainer, member] = [
    await club.person('trainer'),
    await club.person('member', { membershipType: 'Senior', joinedOn: '2026-03-08' }),
  ];
  const office = await visit(club.manager, '/manage/programs', { size: 'desktop' });
  await press(office, 'Add program');
  await fill(office, { Title: 'Ten lessons', Price: '500' });
  await press(office, 'Lesson', 'radio');
  await press(office, 'A pack of sessions', 'switch');
  await press(office, fullName(trainer), 'radio');
  await press(office, 'Save program');
  await follow(office, /Ten lessons/);
  await fill(office, { 'Register a member by name or number': member.memberNumber });
  await press(office, new RegExp(fullName(member)));
  await press(office, 'Record $500.00 by cash');
  await press(office, 'Refund');
  await fill(office, { Amount: '20' });
  await press(office, 'Refund this amount');
  await sheetCloses(office);
  await follow(office, 'Failed payments');
  await follow(office, /Cash to hand over/);
  await press(office, 'Mark handed over in cash');
  await see(office, 'Marked as handed over');

  const studio = await visit(trainer, '/packs');
  await press(studio, 'Schedule');
  await press(studio, 'Schedule lesson');
  await see(studio, '9 of 10 sessions left');

  await follow(office, 'Plans and dues');
  await press(office, /Senior/);
  await fill(office, { Price: '65' });
  await press(office, 'Save plan');
  await sheetCloses(office);
  await press(office, 'Bill dues', 'switch');
  await see(office, 'The first run bills 1 membership, $65.00');
  await press(office, 'Turn dues on');
  await office.getByRole('switch', { checked: true }).waitFor();
  await office.goto(`/manage/members/${member.id}`);
  await press(office, 'Take payment');
  await press(office, 'Record $65.00 by cheque');
  await see(office, /^Receipt \d+/);
  expect(await ledgerOf(member)).toEqual(['50000 paid', '-2000 paid', '6500 paid']);
});

test('the desk adds two fees and waives one, and the member sees each at once and pays the other with a new card', async () => {
  const { club, visit } = await openSite();
  await club.settings({ testPayments: true });
  const member = await club.person();
  const phone = await visit(member, '/account/billing');
  await see(phone, 'You owe nothing.');
  const desk = await visit(await club.person('desk'), `/manage/members/${member.id}`, { size: 'desktop' });
  for (const [For, Amount] of Object.entries({ Restring: '28', 'Guest pass': '15.50' })) {
    await press(desk, 'Add a fee');
    await fill(desk, { For, Amount });
    await press(desk, 'Add fee');
    await sheetCloses(desk);
  }
  await see(phone, 'Owed · $43.50');
  await desk.getByRole('group', { name: 'Guest pass' }).getByRole('button', { name: 'Waive' }).click();
  await press(desk, 'Waive it');
  await see(phone, 'Owed · $28.00');

  await press(phone, 'Pay now');
  await press(phone, 'Add a card');
  await fill(phone, { 'Card number': GOOD_CARD, 'Expiry month': '1', 'Expiry year': '2035', 'Security code': '123' });
  await press(phone, 'Save card');
  await press(phone, 'Pay $28.00');
  await press(phone, 'Printable receipt');
  await phone.getByRole('cell', { name: '$28.00' }).waitFor();
  expect(await ledgerOf(member)).toEqual(['2800 paid']);
});
