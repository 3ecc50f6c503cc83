import { expect, test } from 'vitest';
import { prepareDemo } from '../src/demo-club';
import { must, openClub, PASSWORD } from './club';
import { expectInvariants } from './invariants';
import { bookingsOf } from './steps';
import { itemsAt } from './training';

test('on whatever day the demo is opened, it has games to join, a recent draw and a league in mid-season', async () => {
  const club = await openClub({ setUp: false, now: '2027-03-06T23:30' });
  // A day later, either side of a season's last weeks, and long after it has ended.
  for (const days of [0, 1, 13, 1, 6, 60]) {
    club.advance(days * 1440);
    await prepareDemo(club.app, 60, PASSWORD);
    const member = club.as(
      await must(club.anonymous.post('/api/sessions', { email: 'member@demo.example', password: PASSWORD })),
    );
    const [league] = await itemsAt(member, '/api/leagues');
    const table = await itemsAt(member, `/api/leagues/${league.id}/standings`);
    expect(
      {
        finished: league.finished,
        hasResults: table.some(({ played }) => played >= 2),
        hasMatch: (await bookingsOf(member)).some(({ kind }) => kind === 'match'),
        hasDraw: (await club.rows(`select from draws where date > '${club.clock.now().toISOString()}'`)).length > 0,
        hasGames: (await itemsAt(member, '/api/open-games')).filter(({ me }) => !me).length >= 3,
      },
      club.clock.now().toISOString(),
    ).toEqual({ finished: false, hasResults: true, hasMatch: true, hasDraw: true, hasGames: true });
    await expectInvariants(club);
  }
});
