import { randomUUID } from 'node:crypto';
import { byId } from '@club/domain/common/collections';
import { addDays, timeAt } from '@club/domain/time/plain-date';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { openClub } from './club';
import { expectInvariants } from './invariants';
import { addClass, addCourt, closeCourts, register, reserve } from './steps';

const MEMBERS = 6;
const pick = (count) => fc.nat(count - 1);
const when = { day: fc.nat(2), halfHour: fc.constantFrom(2, 3, 4, 5, 6, 36, 37) };

const step = fc.oneof(
  { weight: 8, arbitrary: fc.record({ do: fc.constant('register'), who: pick(MEMBERS), which: pick(4) }) },
  {
    weight: 5,
    arbitrary: fc.record({
      do: fc.constant('reserve'),
      who: pick(MEMBERS),
      guest: pick(MEMBERS * 2),
      which: pick(3),
      ...when,
    }),
  },
  { weight: 4, arbitrary: fc.record({ do: fc.constant('cancel'), which: fc.nat() }) },
  {
    weight: 2,
    arbitrary: fc.record({ do: fc.constant('resize'), which: pick(4), capacity: fc.integer({ min: 1, max: 4 }) }),
  },
  { weight: 1, arbitrary: fc.record({ do: fc.constant('move'), which: pick(4), ...when }) },
  { weight: 1, arbitrary: fc.record({ do: fc.constant('close'), which: pick(4), ...when }) },
  {
    weight: 2,
    arbitrary: fc.record({
      do: fc.constant('status'),
      who: pick(MEMBERS),
      status: fc.constantFrom('frozen', 'active', 'active'),
    }),
  },
  { weight: 1, arbitrary: fc.record({ do: fc.constant('wait'), minutes: fc.nat(600) }) },
);

// Each run starts the day before a change of the clocks, and books the hours around 2 am.
test.each([
  ['2027-03-13', 1],
  ['2027-03-13', 2],
  ['2027-11-06', 3],
  ['2027-11-06', 4],
])('random booking from %s (seed %i) keeps every invariant', async (first, seed) => {
  const club = await openClub({ now: `${first}T00:00` });
  const people = await club.people(MEMBERS);
  const at = ({ day, halfHour }, later = 0) => `${addDays(first, day)}T${timeAt((halfHour + later) * 30)}`;
  const allDay = { sports: ['tennis'], opensAt: '00:00', closesAt: '24:00' };
  const floor = await addCourt(club, allDay);
  const courts = [
    floor,
    await addCourt(club, { ...allDay, linedOnId: floor.id }),
    await addCourt(club, { ...allDay, linedOnId: floor.id }),
  ];
  const classes = [];
  for (const [day, halfHour] of [
    [1, 3],
    [1, 36],
    [1, 37],
    [2, 36],
  ])
    classes.push(await addClass(club, { startsAt: at({ day, halfHour }), capacity: 2 }));

  const made = [];
  const keep = (path) => (reply) => {
    if (reply.status === 200) made.push(`${path}/${reply.body.id}`);
    return reply;
  };
  const actions = {
    register: (s) => register(people[s.who], classes[s.which]).then(keep('/api/registrations')),
    reserve: (s) =>
      reserve(people[s.who], courts[s.which], at(s), { guests: people.slice(s.guest, s.guest + 1) }).then(
        keep('/api/court-reservations'),
      ),
    cancel: (s) => club.manager.delete(made[s.which % made.length] ?? `/api/registrations/${randomUUID()}`),
    resize: (s) => club.manager.patch(`/api/classes/${classes[s.which].id}`, { capacity: s.capacity }),
    move: (s) => club.manager.patch(`/api/classes/${classes[s.which].id}`, { startsAt: at(s) }),
    close: (s) => closeCourts(club, courts[s.which] && [courts[s.which]], at(s), at(s, 1)),
    status: (s) => club.manager.patch(`/api/members/${people[s.who].id}`, { status: s.status }),
    wait: (s) => {
      club.advance(s.minutes);
      return club.anonymous.get('/api/health');
    },
  };

  const bookedCounts = () => club.rows('select id, booked_count, capacity from classes');
  for (const next of fc.sample(step, { seed, numRuns: 90 })) {
    const before = byId(await bookedCounts());
    expect((await actions[next.do](next)).status, JSON.stringify(next)).toBeLessThan(500);
    await expectInvariants(club);
    // Lowering a capacity evicts nobody, so what must hold is that no class ever grows past it.
    for (const { id, bookedCount, capacity } of await bookedCounts())
      expect(bookedCount).toBeLessThanOrEqual(Math.max(capacity, before.get(id).bookedCount));
  }

  expect(made.length).toBeGreaterThan(10);
  for (const { id } of classes) {
    const views = await Promise.all(people.map((who) => who.get(`/api/classes/${id}`)));
    const positions = views.flatMap(({ body }) => body.mine?.position ?? []).sort();
    expect(positions).toEqual(positions.map((_, index) => index + 1));
  }
});
