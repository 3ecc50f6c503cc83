import { expect, test } from 'vitest';
import { addCourt } from '../../apps/server/test/steps';
import { fill, press, see } from '../support/actions';
import { openSite } from '../support/browser';

test('two devices confirm one squash slot: one gets it, and the other keeps its guest and takes a nearby one', async () => {
  const { club, visit } = await openSite();
  await addCourt(club, { name: 'Squash 1' });
  const phones = [];
  for (const member of await club.people(2)) {
    const phone = await visit(member, '/book?what=courts');
    await press(phone, 'Squash 1 at 10:00 am');
    await fill(phone, { 'Guest’s member number': (await club.person()).memberNumber });
    await press(phone, 'Add guest');
    phones.push(phone);
  }
  await Promise.all(phones.map((phone) => press(phone, 'Confirm')));
  const outcomes = await Promise.all(
    phones.map((phone) => phone.getByText(/^(Slot just taken|Your court is booked\.)$/).textContent()),
  );
  expect([...outcomes].sort()).toEqual(['Slot just taken', 'Your court is booked.']);

  const loser = phones[outcomes.indexOf('Slot just taken')];
  await press(loser, 'Squash 1 · 11:00 am');
  await press(loser, 'Confirm');
  await see(loser, 'Your court is booked.');
  expect(await club.rows('select cardinality(guest_ids) as guests from court_reservations')).toEqual([
    { guests: 1 },
    { guests: 1 },
  ]);
});
