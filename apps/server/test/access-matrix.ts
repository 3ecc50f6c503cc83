import { randomUUID } from 'node:crypto';
import { ANYONE, FAMILY_AND_STAFF, MANAGER, SIGNED_IN, STAFF } from './access-people';
import {
  CARD,
  CLOSURE,
  court,
  forOwner,
  JPEG,
  linkOf,
  NEWS,
  newFee,
  newLesson,
  PROGRAM,
  signedUrl,
  things,
  unsubscribe,
} from './access-things';
import { must, PASSWORD, ZONE } from './club';
import { useFakeStripe } from './fake-stripe';
import { giveCard } from './money';
import { turnOnSecondFactor } from './second-factor';
import { fixture, TOMORROW } from './steps';

const AREAS = import.meta.glob('./access-{office,play,progress,training}.ts', { eager: true });

// Route: who may call it, the thing that its {id} names, and the rest of a valid request. Written by hand.
export const MATRIX = {
  ...Object.assign({}, ...Object.values(AREAS).flatMap(Object.values)),
  'GET /api/health': [ANYONE],
  'GET /api/openapi.json': [ANYONE],
  'GET /api/club': [ANYONE],
  'GET /api/time-zones': [ANYONE],
  'POST /api/club': [
    ANYONE,
    null,
    async (cast) => ({
      body: {
        token: await linkOf(cast, 'set-up', null),
        name: 'Club',
        timeZone: ZONE,
        firstName: 'A',
        lastName: 'B',
        email: `${randomUUID()}@example.com`,
        password: PASSWORD,
      },
    }),
  ],
  'PATCH /api/club': [MANAGER, null, { name: 'Renamed' }],
  'GET /api/club/checklist': [MANAGER],

  'POST /api/sessions': [ANYONE, null, ({ owner }) => ({ body: { email: owner.email, password: PASSWORD } })],
  'DELETE /api/sessions/current': [SIGNED_IN],
  'DELETE /api/me/sessions': [SIGNED_IN],
  'POST /api/me/second-factor/recovery-codes': [
    SIGNED_IN,
    null,
    async ({ club, caller }) => {
      if ((await caller.get('/api/me')).status === 200) await turnOnSecondFactor(club, caller);
      return { body: { current: PASSWORD } };
    },
  ],
  'POST /api/members/{id}/activation': [STAFF, 'newcomer'],
  'GET /api/activations': [
    ANYONE,
    null,
    async (cast) => ({ query: `?token=${await linkOf(cast, 'activate', (await things.newcomer(cast)).id)}` }),
  ],
  'POST /api/activations': [
    ANYONE,
    null,
    async (cast) => ({
      body: { token: await linkOf(cast, 'activate', (await things.newcomer(cast)).id), password: PASSWORD },
    }),
  ],
  'POST /api/password-resets': [ANYONE, null, { email: 'a@example.com' }],
  'PUT /api/password': [
    ANYONE,
    null,
    async (cast) => ({ body: { token: await linkOf(cast, 'reset-password', cast.owner.id), password: PASSWORD } }),
  ],

  'GET /api/me': [SIGNED_IN],
  'GET /api/team': [STAFF],
  'GET /api/members': [STAFF],
  'POST /api/members': [STAFF, null, { firstName: 'A', lastName: 'B' }],
  'GET /api/members/{id}': [STAFF, 'member'],
  'PATCH /api/members/{id}': [STAFF, 'member', { status: 'frozen' }],
  'GET /api/members/{id}/history': [STAFF, 'member'],
  'PUT /api/members/{id}/photo': [FAMILY_AND_STAFF, 'member', JPEG],
  'DELETE /api/members/{id}/photo': [FAMILY_AND_STAFF, 'member'],
  'GET /api/members/{id}/photos/{version}': [
    FAMILY_AND_STAFF,
    null,
    async ({ club, owner, manager, caller }) => {
      await must(manager.put(`/api/members/${owner.id}/photo`, JPEG));
      return signedUrl({ club, caller }, `/api/members/${owner.id}/photos/1`);
    },
  ],
  'POST /api/member-imports': [MANAGER, null, fixture('members-clean.csv')],
  'GET /api/member-imports/{id}': [MANAGER, 'upload'],
  'POST /api/member-imports/{id}/preview': [MANAGER, 'upload', {}],
  'POST /api/member-imports/{id}/run': [MANAGER, 'upload', {}],

  'GET /api/me/card': [['owner', 'guardian'], null, forOwner],
  'GET /api/me/check-ins': [SIGNED_IN],
  'GET /api/check-ins': [STAFF, null, forOwner],
  'POST /api/check-ins': [STAFF, null, { memberNumber: '1' }],

  'GET /api/bookings': [FAMILY_AND_STAFF, null, forOwner],
  'GET /api/bookings/{id}/booking.ics': [['owner'], 'reservation'],
  'GET /api/me/calendar-feed': [SIGNED_IN],
  'POST /api/me/calendar-feed': [SIGNED_IN],
  'DELETE /api/me/calendar-feed': [SIGNED_IN],
  'GET /api/calendar-feeds/{id}/{signature}/bookings.ics': [
    ANYONE,
    null,
    async ({ owner }) => ({ url: new URL((await must(owner.post('/api/me/calendar-feed'))).url).pathname }),
  ],

  'GET /api/classes': [FAMILY_AND_STAFF, null, forOwner],
  'POST /api/classes': [
    MANAGER,
    null,
    ({ ownTrainer }) => ({
      body: {
        title: 'A',
        kind: 'group',
        instructorId: ownTrainer.id,
        room: 'B',
        startsAt: `${TOMORROW}T10:00`,
        durationMin: 30,
        capacity: 1,
      },
    }),
  ],
  'GET /api/classes/{id}': [FAMILY_AND_STAFF, 'session', forOwner],
  'PATCH /api/classes/{id}': [MANAGER, 'session', { capacity: 2 }],
  'DELETE /api/classes/{id}': [MANAGER, 'session'],
  'POST /api/classes/{id}/registrations': [
    FAMILY_AND_STAFF,
    'session',
    ({ owner }) => ({ body: { id: randomUUID(), memberId: owner.id } }),
  ],
  'DELETE /api/registrations/{id}': [FAMILY_AND_STAFF, 'registration'],
  'GET /api/classes/{id}/roster': [['ownTrainer', ...STAFF], 'session'],
  'PUT /api/classes/{id}/roster': [['ownTrainer', ...STAFF], 'startedClass', { presentIds: [] }],
  'GET /api/class-marks': [FAMILY_AND_STAFF, null, forOwner],
  'DELETE /api/class-marks/{id}': [STAFF, 'lateMark'],

  'GET /api/courts': [SIGNED_IN],
  'POST /api/courts': [MANAGER, null, () => ({ body: court() })],
  'PUT /api/courts/{id}': [MANAGER, 'court', () => ({ body: court() })],
  'DELETE /api/courts/{id}': [MANAGER, 'court'],
  'GET /api/court-grid': [SIGNED_IN],
  'GET /api/court-sheet': [STAFF],
  'GET /api/partners': [FAMILY_AND_STAFF, null, forOwner],
  'POST /api/court-reservations': [
    FAMILY_AND_STAFF,
    null,
    async (cast) => ({
      body: {
        id: randomUUID(),
        courtId: (await things.court(cast)).id,
        startsAt: `${TOMORROW}T10:00`,
        durationMin: 60,
        memberId: cast.owner.id,
      },
    }),
  ],
  'GET /api/court-reservations/{id}': [FAMILY_AND_STAFF, 'reservation'],
  'DELETE /api/court-reservations/{id}': [FAMILY_AND_STAFF, 'reservation'],
  'PATCH /api/court-reservations/{id}': [
    STAFF,
    'reservation',
    async (cast) => ({
      body: { courtId: (await things.court(cast)).id, startsAt: `${TOMORROW}T10:00`, durationMin: 60 },
    }),
  ],
  'PUT /api/court-reservations/{id}/guests': [FAMILY_AND_STAFF, 'reservation', {}],
  'DELETE /api/court-reservations/{id}/guests/me': [FAMILY_AND_STAFF, 'invitation', forOwner],
  'GET /api/closures': [STAFF],
  'POST /api/closures': [MANAGER, null, CLOSURE],
  'PUT /api/closures/{id}': [MANAGER, 'closure', CLOSURE],
  'DELETE /api/closures/{id}': [MANAGER, 'closure'],

  'GET /api/programs': [FAMILY_AND_STAFF, null, forOwner],
  'POST /api/programs': [MANAGER, null, PROGRAM],
  'GET /api/programs/{id}': [FAMILY_AND_STAFF, 'program', forOwner],
  'PUT /api/programs/{id}': [MANAGER, 'program', PROGRAM],
  'DELETE /api/programs/{id}': [MANAGER, 'program'],
  'GET /api/programs/{id}/roster': [STAFF, 'program'],
  'PUT /api/programs/{id}/courts': [
    MANAGER,
    'program',
    async (cast) => ({ body: { ...CLOSURE, courtIds: [(await things.court(cast)).id] } }),
  ],
  'POST /api/programs/{id}/registrations': [
    FAMILY_AND_STAFF,
    'program',
    async ({ owner }) => ({ body: { id: randomUUID(), priceCents: 12_000, memberId: (await giveCard(owner)).id } }),
  ],
  'PUT /api/registrations/{id}/attendance': [STAFF, 'purchase', { attendance: 'attended' }],
  'GET /api/packs': [FAMILY_AND_STAFF, null, forOwner],
  'POST /api/packs/{id}/lessons': [['ownTrainer', ...STAFF], 'purchase', () => ({ body: newLesson() })],
  'DELETE /api/lessons/{id}': [['ownTrainer', ...FAMILY_AND_STAFF], 'lesson'],

  'GET /api/billing': [FAMILY_AND_STAFF, null, forOwner],
  'GET /api/billing/problems': [STAFF],
  'POST /api/test-gateway/tokens': [SIGNED_IN, null, CARD],
  'PUT /api/me/payment-method': [
    SIGNED_IN,
    null,
    async ({ owner }) => ({ body: await must(owner.post('/api/test-gateway/tokens', CARD)) }),
  ],
  'POST /api/me/payment-method/setup': [
    SIGNED_IN,
    null,
    async ({ club }) => useFakeStripe(club).then(() => ({ body: {} })),
  ],
  'POST /api/stripe/webhook': [
    ANYONE,
    null,
    async ({ club }) => (await useFakeStripe(club)).signed('payment_intent.created', {}),
  ],
  'GET /api/stripe/return': [ANYONE],
  'GET /api/me/transactions': [SIGNED_IN],
  'GET /api/members/{id}/transactions': [STAFF, 'member'],
  'GET /api/transactions/{id}': [FAMILY_AND_STAFF, 'purchase'],
  'GET /api/transactions/{id}/receipt': [
    FAMILY_AND_STAFF,
    null,
    async (cast) => signedUrl(cast, `/api/transactions/${(await things.purchase(cast)).id}/receipt`),
  ],
  'POST /api/transactions/{id}/refunds': [
    MANAGER,
    'purchase',
    () => ({ body: { id: randomUUID(), amountCents: 100 } }),
  ],
  'POST /api/transactions/{id}/handover': [STAFF, 'refund'],
  'POST /api/members/{id}/fees': [STAFF, 'member', () => ({ body: newFee() })],
  'POST /api/bills/{id}/payments': [FAMILY_AND_STAFF, 'bill', () => ({ body: { id: randomUUID() } })],
  'DELETE /api/bills/{id}': [STAFF, 'bill'],
  'GET /api/dues': [MANAGER],
  'PUT /api/dues': [MANAGER, null, { on: false }],
  'PUT /api/plans': [MANAGER, null, { name: 'Plan', priceCents: 100, periodMonths: 1, perHousehold: false }],

  'GET /api/announcements': [SIGNED_IN],
  'GET /api/announcements/{id}': [SIGNED_IN, 'announcement'],
  'GET /api/announcements/all': [MANAGER],
  'GET /api/announcement-audience': [MANAGER],
  'POST /api/announcements': [MANAGER, null, NEWS],
  'PUT /api/announcements/{id}': [MANAGER, 'announcement', NEWS],
  'DELETE /api/announcements/{id}': [MANAGER, 'announcement'],
  'GET /api/me/notifications': [SIGNED_IN],
  'GET /api/me/notifications/unread': [SIGNED_IN],
  'PUT /api/me/notifications/read': [SIGNED_IN, null, { through: 1 }],
  'DELETE /api/me/push-queue': [SIGNED_IN],
  'PUT /api/me/push-device': [SIGNED_IN, null, { kind: 'expo', address: 'ExponentPushToken[a]' }],
  'GET /api/me/preferences': [SIGNED_IN],
  'PUT /api/me/preferences': [SIGNED_IN, null, { topic: 'bookings', channel: 'push', enabled: false }],
  'GET /api/unsubscribe/{id}/{topic}/{signature}': [ANYONE, null, unsubscribe],
  'POST /api/unsubscribe/{id}/{topic}/{signature}': [ANYONE, null, unsubscribe],
  'GET /api/channels': [MANAGER],
  'GET /api/channels/failures': [MANAGER],
  'POST /api/channels/tests': [MANAGER, null, { channel: 'push' }],
};
