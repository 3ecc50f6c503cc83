import { randomUUID } from 'node:crypto';
import { mediaUrl } from '../src/core/auth/media-url';
import { hashToken } from '../src/core/auth/tokens';
import { contextOf } from '../src/core/club/current-club';
import { issueLink } from '../src/features/accounts/links';
import { unsubscribeUrl } from '../src/features/notifications/unsubscribe-url';
import { must, START } from './club';
import { addProgram, buy, GOOD_CARD, giveCard } from './money';
import { addClass, addCourt, fixture, register, reserve, TOMORROW } from './steps';

export const JPEG = Buffer.from('ffd8ffe000', 'hex');
export const NEWS = { title: 'News', body: 'Text' };
export const court = () => ({ name: randomUUID(), sports: ['squash'], opensAt: '06:00', closesAt: '22:00' });
export const CLOSURE = { courtIds: null, startsAt: '2027-06-01T10:00', endsAt: '2027-06-01T11:00', reason: 'Works' };

export const PROGRAM = {
  kind: 'event',
  title: 'Social',
  startsAt: '2027-06-01T10:00',
  endsAt: '2027-06-01T11:00',
  priceCents: 0,
  capacity: 5,
};
export const CARD = { number: GOOD_CARD, expMonth: 1, expYear: 2035, cvc: '123' };
export const newFee = () => ({ id: randomUUID(), description: 'Fee', amountCents: 500 });
export const newLesson = () => ({ id: randomUUID(), startsAt: `${TOMORROW}T10:00`, durationMin: 60 });

export async function signedUrl({ club, caller }, path) {
  const session = await club.db
    .selectFrom('sessions')
    .select('id')
    .where('tokenHash', '=', hashToken(caller.token ?? ''))
    .executeTakeFirst();
  return { url: mediaUrl({ ...(await contextOf(club.app)), actor: { sessionId: session?.id ?? randomUUID() } }, path) };
}

// Things that belong to the owner, whose trainer also teaches the class. Each is made when a row first names it.
export const things = {
  member: ({ owner }) => owner,
  newcomer: ({ manager }) =>
    must(manager.post('/api/members', { firstName: 'New', lastName: 'Comer', email: `${randomUUID()}@example.com` })),
  session: ({ club, ownTrainer }) => addClass(club, { instructorId: ownTrainer.id }),
  registration: async (cast) => must(register(cast.owner, await things.session(cast))),
  court: ({ club }) => addCourt(club),
  reservation: async (cast) => must(reserve(cast.owner, await things.court(cast))),
  invitation: async (cast) =>
    must(reserve(await cast.club.person(), await things.court(cast), undefined, { guests: [cast.owner] })),
  closure: ({ manager }) => must(manager.post('/api/closures', CLOSURE)),
  announcement: ({ manager }) => must(manager.post('/api/announcements', NEWS)),
  upload: ({ manager }) => must(manager.post('/api/member-imports', fixture('members-clean.csv'))),
  startedClass: ({ club, ownTrainer }) => addClass(club, { instructorId: ownTrainer.id, startsAt: START }),
  program: ({ club, ownTrainer }) => addProgram(club, { pack: { sessions: 5, trainerId: ownTrainer.id } }),
  purchase: async (cast) =>
    must(buy(cast.manager, await things.program(cast), { memberId: cast.owner.id, method: 'cash' })),
  refund: async (cast) =>
    must(
      cast.manager.post(`/api/transactions/${(await things.purchase(cast)).id}/refunds`, {
        id: randomUUID(),
        amountCents: 100,
      }),
    ),
  async lesson(cast) {
    const lesson = newLesson();
    await must(cast.manager.post(`/api/packs/${(await things.purchase(cast)).id}/lessons`, lesson));
    return lesson;
  },
  async bill({ manager, owner }) {
    const fee = newFee();
    await must(manager.post(`/api/members/${(await giveCard(owner)).id}/fees`, fee));
    return fee;
  },
  async lateMark({ club, owner }) {
    const { id } = await must(register(owner, await addClass(club, { startsAt: '2027-03-08T09:00' })));
    return must(owner.delete(`/api/registrations/${id}`));
  },
};

export const forOwner = ({ owner }) => ({ query: `?memberId=${owner.id}` });
export const linkOf = async (cast, purpose, memberId) =>
  (await issueLink(await contextOf(cast.club.app), purpose, memberId)).token;
export const unsubscribe = async ({ club, owner }) => ({
  url: new URL(unsubscribeUrl(await contextOf(club.app), owner.id, 'marketing')).pathname,
});
