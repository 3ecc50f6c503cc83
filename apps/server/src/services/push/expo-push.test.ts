import { randomUUID } from 'node:crypto';
import { beforeAll, beforeEach, expect, test } from 'vitest';
import { must, openClub } from '../../../test/club';
import { failuresOf, localService } from '../../../test/local-services';
import { addCourt, reserve } from '../../../test/steps';
import { expoPush } from './expo-push';

const TOKEN = 'ExponentPushToken[phone]';
const FOREIGN = 'ExponentPushToken[another-project]';
const failure = (error) => ({ status: 'error', message: `${TOKEN} failed`, details: { error } });
const expo = {};

// The SDK reads its address once, when it is first imported.
beforeAll(async () => {
  const { url } = await localService((request, raw) => {
    const body = JSON.parse(raw);
    if (expo.down) return [503, { errors: [{ code: 'UNAVAILABLE', message: 'Try later' }] }];
    if (request.url === '/--/api/v2/push/getReceipts')
      return [200, { data: Object.fromEntries(body.ids.map((id) => [id, expo.receipt])) }];
    const [ours, theirs] = [true, false].map((own) =>
      body.map(({ to }) => to).filter((to) => own !== (to === FOREIGN)),
    );
    if (ours.length > 0 && theirs.length > 0)
      return [400, { errors: [{ code: 'PUSH_TOO_MANY_EXPERIENCE_IDS', message: 'Mixed', details: { ours, theirs } }] }];
    expo.requests.push(body);
    return [200, { data: body.map(() => expo.ticket ?? { status: 'ok', id: randomUUID() }) }];
  });
  process.env.EXPO_BASE_URL = url;
});
beforeEach(() => {
  Object.assign(expo, { requests: [], down: false, ticket: undefined, receipt: { status: 'ok' } });
});

const usePhone = (who) => must(who.put('/api/me/push-device', { kind: 'expo', address: TOKEN }));

async function bookedWithPhone() {
  const club = await openClub({ env: { EXPO_PUSH: 'on' } });
  const member = await club.person();
  await usePhone(member);
  const { id } = await must(reserve(member, await addCourt(club)));
  await club.catchUp();
  return { club, member, id };
}

test('a notice is pushed with what it is about, and is done when its receipt is good', async () => {
  const { club, id } = await bookedWithPhone();
  expect(expo.requests).toMatchObject([
    [
      {
        to: TOKEN,
        title: 'Your court is booked',
        channelId: 'default',
        data: { type: 'court_booked', id, link: `/reservations/${id}` },
      },
    ],
  ]);
  club.advance(15);
  await club.catchUp();
  expect([
    expo.requests.length,
    await club.rows('select from deliveries'),
    (await club.rows('select from push_devices')).length,
  ]).toEqual([1, [], 1]);
});

test('250 messages go in chunks of 100', async () => {
  const messages = Array.from({ length: 250 }, () => ({
    device: { kind: 'expo', address: TOKEN },
    title: 'A',
    body: 'B',
    data: {},
  }));
  expect(await expoPush(undefined).send({}, messages)).toHaveLength(250);
  expect(expo.requests.map(({ length }) => length)).toEqual([100, 100, 50]);
});

test.each(['ticket', 'receipt'])('a token that is dead in its %s is forgotten', async (where) => {
  expo[where] = failure('DeviceNotRegistered');
  const { club } = await bookedWithPhone();
  club.advance(15);
  await club.catchUp();
  expect(await club.rows('select from push_devices')).toEqual([]);
});

test('an outage is retried, and bad credentials are shown to managers without the token', async () => {
  expo.down = true;
  const { club } = await bookedWithPhone();
  expect((await failuresOf(club))[0].retryAt).not.toBeNull();
  Object.assign(expo, { down: false, ticket: failure('InvalidCredentials') });
  club.advance(1);
  await club.catchUp();
  expect(await failuresOf(club)).toMatchObject([{ error: 'Expo push: InvalidCredentials', retryAt: null }]);
});

test.each(['signs out', 'does not sign out'])(
  'when A %s and B signs in on that phone, A’s notices no longer reach it',
  async (how) => {
    const club = await openClub({ env: { EXPO_PUSH: 'on' } });
    const [a, b] = await club.people(2);
    await usePhone(a);
    if (how === 'signs out') await must(a.delete('/api/sessions/current'));
    await usePhone(b);
    await must(reserve(club.manager, await addCourt(club), undefined, { memberId: a.id }));
    await club.catchUp();
    expect([expo.requests, (await must(b.delete('/api/me/push-queue'))).items]).toEqual([[], []]);
  },
);

test('a token of another project does not stop the others’ pushes', async () => {
  const messages = [TOKEN, FOREIGN, TOKEN].map((address) => ({ device: { kind: 'expo', address }, title: 'A' }));
  expect(await expoPush(undefined).send({}, messages)).toEqual(Array(3).fill({ ticket: expect.any(String) }));
});

test('the receipt for a phone’s old token does not remove its new one', async () => {
  expo.receipt = failure('DeviceNotRegistered');
  const { club, member } = await bookedWithPhone();
  await must(member.put('/api/me/push-device', { kind: 'expo', address: 'ExponentPushToken[new]' }));
  club.advance(15);
  await club.catchUp();
  expect(await club.rows('select from push_devices')).toHaveLength(1);
});
