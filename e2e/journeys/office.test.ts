import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { must } from '../../apps/server/test/club';
import { addFamily, turnDuesOn } from '../../apps/server/test/family';
import { TODAY } from '../../apps/server/test/training';
import { chooseFile, fill, follow, press, see, seeNoMore, sheetCloses } from '../support/actions';
import { openSite } from '../support/browser';

const OLD_SYSTEM = `Ref,Who,Tier,Standing,Began,Balance
41,"Reed, Ada",Adult,Paid up,03/04/2020,(20.00)
42,"Stone, Ben",Adult,Suspended,05/06/2021,45.00`;

test('a manager corrects how an old system’s list is read, then follows its money through the reports', async () => {
  const { club, visit } = await openSite();
  await turnDuesOn(club);
  const office = await visit(club.manager, '/manage/import', { size: 'desktop' });
  await chooseFile(office, 'Choose a file', { name: 'old.csv', mimeType: 'text/csv', buffer: Buffer.from(OLD_SYSTEM) });
  await see(office, 'No column holds names');
  const columns = {
    Ref: 'Member number',
    Who: 'Full name',
    Tier: 'Membership',
    Standing: 'Status',
    Began: 'Member since',
  };
  for (const [header, field] of Object.entries(columns)) {
    await press(office, new RegExp(`^${header}`));
    await press(office, field, 'radio');
  }
  await press(office, 'Day first', 'radio');
  await see(office, 'The status “Paid up” is not known.');
  for (const [word, name] of Object.entries({ 'Paid up': 'Active', Suspended: 'Frozen' }))
    await office
      .getByRole('radiogroup', { name: `Meaning of ${word}` })
      .getByRole('radio', { name })
      .click();
  await press(office, 'Import 2 members');
  await see(office, 'Importing…');
  await club.catchUp();
  await press(office, 'Open the directory');
  await follow(office, /Ada Reed/);
  await see(office, 'Next bill: $30.00 on Apr 3, 2027');

  await follow(office, 'Reports');
  await follow(office, /^Owed/);
  await see(office, '$45.00 owed today, by 1 member');
  const download = office.waitForEvent('download');
  await press(office, 'Export as CSV');
  expect(readFileSync(await (await download).path(), 'utf8')).toContain(`Ben Stone,45,1,${TODAY},00000042`);
  await follow(office, 'Ben Stone');
  await press(office, 'Waive');
  await office.getByRole('dialog').getByRole('button', { name: 'Waive' }).click();
  await see(office, 'Waived $45.00');
  await press(office, 'Delete account');
  await press(office, 'Delete it for good');
  await see(office, '$0.00 owed today');
  await press(office, 'Joins and leaves', 'radio');
  await press(office, '365 days', 'radio');
  await press(office, 'Mar 9, 2026 – Mar 8, 2027');
  await fill(office, { 'First day': '1/1/2020', 'Last day': '12/31/2021' });
  await press(office, 'Show');
  await see(office, '2 joined and 0 left');

  await follow(office, 'Audit log');
  await see(office, 'Imported 2 new members');
  await fill(office, { 'Changes by or for one person': 'Manager' });
  await press(office, /Manager Number1/);
  await press(office, 'Money', 'radio');
  await seeNoMore(office, 'Started an import');
  await follow(office, /Waived \$45.00/);
  await see(office, 'This account was deleted.');
});

test('the desk looks after a member from their page, and is offered only what it may do', async () => {
  const { club, visit } = await openSite();
  await club.settings({ testPayments: true });
  const { partner } = await addFamily(club);
  await must(
    club.manager.patch(`/api/members/${partner.id}`, { firstName: 'Pia', membershipType: 'Adult', joinedOn: TODAY }),
  );
  await must(
    club.manager.put('/api/plans', { name: 'Senior', priceCents: 4000, periodMonths: 1, perHousehold: false }),
  );
  await turnDuesOn(club);
  await must(club.manager.put('/api/documents/waiver', { body: 'At my own risk.' }));
  await must(partner.put('/api/membership/request', { kind: 'cancel', effectiveOn: TODAY }));

  const desk = await visit(await club.person('desk'), `/manage/members/${partner.id}`, { size: 'desktop' });
  await see(desk, 'Owed · $50.00');
  expect(await desk.getByRole('button', { name: /^(Waive|Delete account)$/ }).count()).toBe(0);
  await press(desk, 'Record a signed paper');
  await fill(desk, { 'Name of who signed it': 'Pia' });
  await press(desk, 'Record the signed paper');
  await see(desk, 'signed on paper by Pia');
  await press(desk, 'Decline');
  await fill(desk, { Reason: 'She is moving to Senior' });
  await press(desk, 'Decline');
  await see(desk, 'Declined: Cancel');
  await press(desk, 'Edit');
  await press(desk, 'Senior', 'radio');
  await press(desk, 'Save');
  await see(desk, 'Next bill: $40.00 on Apr 8, 2027');

  await press(desk, 'Add a note');
  await fill(desk, { Note: 'Left her racquet here' });
  await press(desk, 'Save note');
  await sheetCloses(desk);
  await press(desk, 'Delete this note');
  await press(desk, 'Delete');
  await see(desk, 'No notes yet.');
  await press(desk, 'Change Pia’s place');
  await press(desk, 'Payer', 'radio');
  await press(desk, 'Save');
  await see(desk, 'Payer · Senior');
  await press(desk, 'Change Pia’s place');
  await press(desk, 'Take out of the household');
  await see(desk, 'Not in a household.');
  await press(desk, 'Show past');
  await see(desk, 'No past bookings.');
});
