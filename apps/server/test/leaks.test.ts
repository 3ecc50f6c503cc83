import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { castFor, contactOf, operationsOf } from './access-cast';
import { FAMILY_AND_STAFF, SIGNED_IN, STAFF } from './access-people';
import { newFee, newLesson, things } from './access-things';
import { must } from './club';
import { buy, giveCard, openPayingClub } from './money';
import { register, reserve, TOMORROW } from './steps';
import { log, PLAN, say, TODAY } from './training';

// What is known about the owner, and who may come to see it by any route. Written by hand.
const PRIVATE = {
  'Canary note': ['owner', ...STAFF],
  'Canary fee': FAMILY_AND_STAFF,
  'Canary chat': ['owner', 'ownTrainer'],
  'Canary plan': ['owner', 'ownTrainer'],
  'Canary result': ['owner', 'ownTrainer'],
  'Canary meal': ['owner'],
  'Canary workout': ['owner'],
  ':71.37': ['owner'],
};

async function plant(cast) {
  const { owner, ownTrainer, manager } = cast;
  await must(manager.post(`/api/members/${owner.id}/notes`, { body: 'Canary note' }));
  const [fee, payment] = [{ ...newFee(), description: 'Canary fee' }, randomUUID()];
  await must(manager.post(`/api/members/${owner.id}/fees`, fee));
  await must(manager.post(`/api/bills/${fee.id}/payments`, { id: payment, method: 'cash' }));
  await say(owner, owner, 'Canary chat');
  await must(ownTrainer.put(`/api/coaching/${owner.id}/plan`, { ...PLAN, title: 'Canary plan' }));
  const result = { date: TODAY, weightKg: 80, notes: 'Canary result' };
  await must(ownTrainer.put(`/api/coaching/${owner.id}/results/${randomUUID()}`, result));
  await log(owner, 'nutrition', { name: 'Canary meal', calories: 1 });
  await log(owner, 'weight', { weightKg: 71.37 });
  const session = await things.session(cast);
  await must(register(owner, session));
  const workout = await log(owner, 'workout', { title: 'Canary workout' });
  const reservation = await must(reserve(owner, await things.court(cast), `${TOMORROW}T13:00`));
  return [owner.id, payment, session.id, workout, reservation.id];
}

/** Everything that the caller can read: each route with each id, about themselves and about the owner, and its links. */
async function everythingFor({ club, caller, owner }, ids) {
  const paths = Object.keys(await operationsOf(club))
    .filter((route) => route.startsWith('GET') && !route.includes('openapi'))
    .flatMap((route) => ids.map((id) => route.slice(4).replace('{id}', id)));
  const range = `from=${TODAY}&to=${TOMORROW}&days=7`;
  const urls = new Set(paths.flatMap((path) => [path, `${path}?${range}&memberId=${owner.id}`]));
  let text = '';
  for (const url of urls) {
    const reply = JSON.stringify((await caller.get(url)).body);
    for (const link of reply.match(/\/api\/[^"]+\?key=[^"]+/g) ?? []) if (urls.size < 2000) urls.add(link);
    text += reply;
  }
  return text;
}

test.each(SIGNED_IN)('by reading every route, %s learns of a member only what they may', async (name) => {
  const cast = await castFor(await openPayingClub(), name);
  const text = await everythingFor(cast, await plant(cast));
  const facts = Object.keys(PRIVATE);
  expect(facts.filter((fact) => text.includes(fact))).toEqual(facts.filter((fact) => PRIVATE[fact].includes(name)));
  if (!FAMILY_AND_STAFF.includes(name)) expect(contactOf(cast.owner).test(text)).toBe(false);
});

test('an id that the app chose for one member’s booking, payment, fee or message is refused for another’s', async () => {
  const club = await openPayingClub();
  const [first, second] = [await castFor(club, 'owner'), await castFor(club, 'owner')];
  const uses = {
    registration: async (cast, id) => register(cast.owner, await things.session(cast), { id }),
    reservation: async (cast, id) => reserve(cast.owner, await things.court(cast), `${TOMORROW}T13:00`, { id }),
    purchase: async (cast, id) => buy(await giveCard(cast.owner), await things.program(cast), { id }),
    fee: ({ manager, owner }, id) => manager.post(`/api/members/${owner.id}/fees`, { ...newFee(), id }),
    payment: async (cast, id) => cast.owner.post(`/api/bills/${(await things.bill(cast)).id}/payments`, { id }),
    refund: async (cast, id) =>
      cast.manager.post(`/api/transactions/${(await things.purchase(cast)).id}/refunds`, { id, amountCents: 100 }),
    lesson: async (cast, id) =>
      cast.manager.post(`/api/packs/${(await things.purchase(cast)).id}/lessons`, { ...newLesson(), id }),
    message: ({ owner }, id) => owner.post(`/api/chats/${owner.id}/messages`, { id, body: 'Hello' }),
  };
  for (const [name, use] of Object.entries(uses)) {
    const id = randomUUID();
    await must(use(first, id));
    expect([403, 409], name).toContain((await use(second, id)).status);
  }
});
