import { must } from './club';
import { GOOD_CARD, payer } from './money';

/** A parent who pays, another adult, and a child who turns 18 on 10 March 2027. */
export async function addFamily(club, card = GOOD_CARD) {
  const [parent, partner, child] = [
    await payer(club, card),
    await club.person(),
    await club.person('member', { firstName: 'Sam', birthDate: '2009-03-10' }),
  ];
  for (const { id } of [partner, child])
    await must(club.manager.post(`/api/members/${parent.id}/household`, { memberId: id }));
  return { parent, partner, child };
}

export async function turnDuesOn(club, plan = {}) {
  await must(
    club.manager.put('/api/plans', { name: 'Adult', priceCents: 5000, periodMonths: 1, perHousehold: false, ...plan }),
  );
  await must(
    club.manager.put('/api/dues', {
      on: true,
      firstRunCents: (await must(club.manager.get('/api/dues'))).firstRun.totalCents,
    }),
  );
}
